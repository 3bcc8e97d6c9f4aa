import {screen} from '@testing-library/react-native';

import {SAMPLE_CODES} from '@dev/fakes/createFakeCommunityApi';
import {SAMPLE_SESSION} from '@dev/scenarios/sampleLayouts';
import {
  enterCode,
  OFFLINE_MESSAGE,
  pressAndFlush,
  requestCode,
} from '@dev/testing/communityActions';
import {
  advanceTimers,
  pressButton,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

function openSignIn(modes = {}) {
  return renderApp({stack: [{name: 'Account'}, {name: 'SignIn'}], modes});
}

async function openCodeStep(modes = {}) {
  const services = await openSignIn(modes);
  await requestCode();
  return services;
}

describe('email', () => {
  it('is cleaned of spaces and capitals', async () => {
    const {communityApi} = await openSignIn();
    const requestSpy = jest.spyOn(communityApi, 'requestCode');

    await requestCode('\u00a0Shopper@Example.com ');

    expect(requestSpy).toHaveBeenCalledWith({email: 'shopper@example.com'});
  });

  it.each(['', 'shopper', 'shopper@example'])('%j is refused', async email => {
    await openSignIn();

    await requestCode(email);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Enter an email address/,
    );
  });

  it('is not sent while offline', async () => {
    await openCodeStep({connectivity: 'offline'});

    expect(screen.getByRole('alert')).toHaveTextContent(OFFLINE_MESSAGE);
  });

  it('is kept for correction', async () => {
    await openCodeStep();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      SAMPLE_SESSION.email,
    );
  });
});

describe('code', () => {
  it.each([
    '123456',
    '123 456',
    '１２３４５６',
    '123456 is your Aisleway code',
  ])('%j signs in', async code => {
    await openCodeStep();

    await enterCode(code);

    expect(screen.getByText(SAMPLE_SESSION.email)).toBeVisible();
  });

  it.each([
    ['000000', /isn't right/],
    [SAMPLE_CODES.expired, /has expired/],
    [SAMPLE_CODES.exhausted, /Too many wrong tries/],
  ])('%s is refused with its reason', async (code, message) => {
    await openCodeStep();

    await enterCode(code);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('can be resent only after 30 seconds', async () => {
    await openCodeStep();
    expect(screen.getByRole('button', {name: /^Resend/})).toBeDisabled();

    await advanceTimers(30_000);

    expect(screen.getByRole('button', {name: /^Resend/})).toBeEnabled();
  });

  it('can be resent at once when it has expired', async () => {
    await openCodeStep();
    await enterCode(SAMPLE_CODES.expired);

    await pressAndFlush('Resend code');

    expect(screen.getByText('New code sent')).toBeVisible();
  });
});

describe('session', () => {
  it('survives a relaunch', async () => {
    const services = await openCodeStep();
    await enterCode();

    await relaunchApp(services, {stack: [{name: 'Account'}]});

    expect(screen.getByText(SAMPLE_SESSION.email)).toBeVisible();
  });

  it('has its token in the keychain only', async () => {
    const {storage, tokenStorage} = await openCodeStep();

    await enterCode();

    expect(await tokenStorage.read()).toContain(SAMPLE_SESSION.token);
    expect(JSON.stringify(storage.entries)).not.toContain(SAMPLE_SESSION.token);
  });

  it('is said to be temporary when the keychain fails', async () => {
    await openCodeStep({tokenStorage: 'failing'});

    await enterCode();

    expect(
      screen.getByText("You're signed in until you close the app"),
    ).toBeVisible();
  });

  it('does not hold up the launch when the keychain is slow', async () => {
    await renderApp({modes: {tokenStorage: 'slow'}});

    expect(screen.getByText('Add your first item')).toBeVisible();
  });
});
