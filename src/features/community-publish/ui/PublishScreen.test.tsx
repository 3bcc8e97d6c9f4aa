import {screen} from '@testing-library/react-native';

import {encodeLayoutJson} from '@/entities/community-layout/model/layoutJson';
import {ApiError} from '@/shared/api/ApiError';
import {
  createPublishScenario,
  PUBLISHED_STORE,
} from '@dev/scenarios/communityScenarios';
import {SAMPLE_POSITION} from '@dev/scenarios/sampleLayouts';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {
  enterCode,
  flushRequests,
  OFFLINE_MESSAGE,
  pressAndFlush,
  requestCode,
  RETRY_MESSAGE,
  SIGN_IN_MESSAGE,
} from '@dev/testing/communityActions';
import {
  fillField,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

async function openCompletedForm(modes = {}) {
  const services = await renderApp(createPublishScenario(modes));
  await fillField('Area', 'Finsbury');
  await pressButton('Set position');
  await pressAndFlush("I'm at the store");
  await pressButton('Confirm position');
  await pressControl('checkbox', 'I accept the guidelines');
  return services;
}

function getFinsburyLayouts({communityApi}) {
  return [...communityApi.layoutsById.values()].filter(
    layout => layout.areaName === 'Finsbury',
  );
}

function getAlerts() {
  return screen.getAllByRole('alert').map(alert => alert.props.children);
}

describe('publishing', () => {
  it('sends the layout and its details, and nothing else', async () => {
    const {communityApi} = await openCompletedForm();
    const publishSpy = jest.spyOn(communityApi, 'publishLayout');

    await pressAndFlush('Publish');

    expect(publishSpy.mock.lastCall[1]).toEqual({
      storeName: 'Corner Fresh',
      areaName: 'Finsbury',
      ...SAMPLE_POSITION,
      layoutJson: encodeLayoutJson(CORNER_FRESH),
    });
  });

  it('names what is missing from the form', async () => {
    await renderApp(createPublishScenario());

    await pressAndFlush('Publish');

    expect(
      screen.getByText('Please check: area, position, guidelines'),
    ).toBeVisible();
  });

  it('refuses a 61-character name as it is typed', async () => {
    await renderApp(createPublishScenario());

    await fillField('Store name', 'x'.repeat(61));

    expect(getAlerts()).toEqual([
      'Keep the store name to 60 characters or fewer',
    ]);
  });

  it('keeps the form through sign-in', async () => {
    const services = await openCompletedForm({tokenStorage: 'signedOut'});
    await pressAndFlush('Publish');
    await requestCode();
    await enterCode();

    await pressAndFlush('Publish');

    expect(getFinsburyLayouts(services)).toHaveLength(1);
  });

  it('asks before discarding typed details', async () => {
    await renderApp(createPublishScenario());
    await fillField('Area', 'Finsbury');

    await pressButton('Back');

    expect(screen.getByText('Discard these details?')).toBeVisible();
  });
});

describe('failures', () => {
  it('acceptance 9: shows only the offline message in airplane mode', async () => {
    await openCompletedForm({connectivity: 'offline'});

    await pressAndFlush('Publish');

    expect(getAlerts()).toEqual([OFFLINE_MESSAGE]);
  });

  it('reports offline rather than signed out', async () => {
    await openCompletedForm({
      connectivity: 'offline',
      tokenStorage: 'signedOut',
    });

    await pressAndFlush('Publish');

    expect(getAlerts()).toEqual([OFFLINE_MESSAGE]);
  });

  it.each([
    ['offline', OFFLINE_MESSAGE],
    ['unauthorized', SIGN_IN_MESSAGE],
    ['timeout', RETRY_MESSAGE],
    ['authorBanned', expect.stringContaining('community guidelines')],
  ])('explains the failure "%s" and keeps the form', async (kind, message) => {
    await openCompletedForm({communityApi: kind});

    await pressAndFlush('Publish');

    expect(getAlerts()).toEqual([message]);
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('Finsbury');
  });

  it('retries a failed photo without publishing twice', async () => {
    const services = await openCompletedForm();
    jest
      .spyOn(services.communityApi, 'uploadPhoto')
      .mockRejectedValueOnce(new ApiError('timeout'));
    await pressButton('Photos');
    await pressAndFlush('Publish');

    await pressAndFlush('Publish');

    expect(getFinsburyLayouts(services)).toEqual([
      expect.objectContaining({photoUrl: expect.any(String)}),
    ]);
  });

  it('links to the system settings when the camera is denied', async () => {
    const {links} = await renderApp(
      createPublishScenario({photoPicker: 'denied'}),
    );
    const openSettingsSpy = jest.spyOn(links, 'openSystemSettings');
    await pressButton('Camera');

    await pressButton('Settings');

    expect(openSettingsSpy).toHaveBeenCalled();
  });
});

describe('position', () => {
  it('cannot be confirmed on a map of the whole world', async () => {
    await renderApp(createPublishScenario());

    await pressButton('Set position');

    expect(
      screen.getByRole('button', {name: 'Zoom in to place the pin'}),
    ).toBeDisabled();
  });

  it('suggests the town at pasted coordinates as the area', async () => {
    await renderApp(createPublishScenario());
    await pressButton('Set position');
    await pressButton('Paste coordinates');
    await fillField('Coordinates', '48.853° N, 2.349° E');
    await pressButton('Show on map');

    await pressButton('Confirm position');

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('Paris');
  });
});

describe('a store that is already published', () => {
  async function openUpdateForm(store = PUBLISHED_STORE) {
    const services = await renderApp({
      ...createPublishScenario(),
      stores: [store],
    });
    await flushRequests();
    return services;
  }

  it('updates its record instead of adding a second', async () => {
    const services = await openCompletedForm();
    await pressAndFlush('Publish');
    await relaunchApp(services, createPublishScenario());
    await flushRequests();
    await fillField('Store name', 'Corner Fresher');

    await pressAndFlush('Update');

    expect(getFinsburyLayouts(services)).toEqual([
      expect.objectContaining({storeName: 'Corner Fresher'}),
    ]);
  });

  it('can have its photo removed', async () => {
    const {communityApi} = await openUpdateForm();
    await pressButton('Remove photo');

    await pressAndFlush('Update');

    expect(
      communityApi.layoutsById.get('corner-fresh').photoUrl,
    ).toBeUndefined();
  });

  it('can be published as another branch', async () => {
    const services = await openUpdateForm();
    await fillField('Area', 'Finsbury');
    await pressButton('Publish as new');

    await pressAndFlush('Publish');

    expect(services.communityApi.layoutsById.get('corner-fresh').areaName).toBe(
      'Camden Town',
    );
    expect(getFinsburyLayouts(services)).toHaveLength(1);
  });

  it('starts anew when its record is gone', async () => {
    await openUpdateForm({...CORNER_FRESH, communityId: 'unknown'});

    expect(screen.getByRole('button', {name: 'Publish'})).toBeVisible();
  });
});
