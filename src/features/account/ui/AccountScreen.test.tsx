import {screen} from '@testing-library/react-native';

import {encodeLayoutJson} from '@/entities/community-layout/model/layoutJson';
import {
  createAccountScenario,
  PUBLISHED_STORE,
} from '@dev/scenarios/communityScenarios';
import {SAMPLE_SESSION} from '@dev/scenarios/sampleLayouts';
import {
  flushRequests,
  pressAndFlush,
  RETRY_MESSAGE,
} from '@dev/testing/communityActions';
import {
  fillField,
  getControl,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

async function openAccount(scenario = createAccountScenario()) {
  const services = await renderApp(scenario);
  await flushRequests();
  return services;
}

async function chooseLayoutAction(name) {
  await pressButton('Corner Fresh');
  await pressButton(name);
}

describe('my layouts', () => {
  it('shows a new name after an update', async () => {
    await openAccount();
    await chooseLayoutAction('Update');
    await fillField('Store name', 'Corner Fresher');

    await pressAndFlush('Update');

    expect(getControl('button', 'Corner Fresher')).toBeVisible();
  });

  it("updates the aisles from the phone's store", async () => {
    const store = {...PUBLISHED_STORE, aisles: PUBLISHED_STORE.aisles.slice(1)};
    const {communityApi} = await openAccount({
      ...createAccountScenario(),
      stores: [store],
    });
    await chooseLayoutAction('Update');

    await pressAndFlush('Update');

    expect(communityApi.layoutsById.get('corner-fresh').layoutJson).toBe(
      encodeLayoutJson(store),
    );
  });

  it('keeps the published aisles when the store is not on the phone', async () => {
    const {communityApi} = await openAccount({
      ...createAccountScenario(),
      stores: [],
    });
    const {layoutJson} = communityApi.layoutsById.get('corner-fresh');
    await chooseLayoutAction('Update');
    await fillField('Area', 'Camden');

    await pressAndFlush('Update');

    expect(communityApi.layoutsById.get('corner-fresh')).toMatchObject({
      areaName: 'Camden',
      layoutJson,
    });
  });

  it('unpublishes after a confirmation', async () => {
    const {communityApi} = await openAccount();
    await chooseLayoutAction('Unpublish');

    await pressAndFlush('Unpublish');

    expect(communityApi.layoutsById.has('corner-fresh')).toBe(false);
    expect(screen.getByText('Nothing published yet')).toBeVisible();
  });

  it('says when unpublishing fails', async () => {
    const {communityApi} = await openAccount();
    await chooseLayoutAction('Unpublish');
    communityApi.mode.set('server');

    await pressAndFlush('Unpublish');

    expect(screen.getByRole('alert')).toHaveTextContent(RETRY_MESSAGE);
  });
});

it('unhides an author without an account', async () => {
  await openAccount(createAccountScenario({tokenStorage: 'signedOut'}));

  await pressButton('Unhide the author of Hill Grocer');

  expect(screen.queryByText('Hidden authors')).toBeNull();
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const {communityApi} = await openAccount();
    const revokeSpy = jest.spyOn(communityApi, 'revokeToken');

    await pressAndFlush('Sign out');

    expect(revokeSpy).toHaveBeenCalledWith(SAMPLE_SESSION.token);
  });

  it('clears the keychain, even offline', async () => {
    const {tokenStorage} = await openAccount(
      createAccountScenario({connectivity: 'offline'}),
    );

    await pressAndFlush('Sign out');

    expect(await tokenStorage.read()).toBeUndefined();
  });

  it('follows when the server rejects the token', async () => {
    await openAccount(createAccountScenario({communityApi: 'unauthorized'}));

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});

describe('deleting the account', () => {
  it('deletes its layouts and signs out', async () => {
    const {communityApi} = await openAccount();
    await pressButton('Delete account');

    await pressAndFlush('Delete for good');

    expect(communityApi.layoutsById.has('corner-fresh')).toBe(false);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
  });

  it('says that nothing was deleted when the sign-in has expired', async () => {
    const {communityApi} = await openAccount();
    await pressButton('Delete account');
    communityApi.mode.set('unauthorized');

    await pressAndFlush('Delete for good');

    expect(screen.getByText(/^Nothing was deleted/)).toBeVisible();
  });
});
