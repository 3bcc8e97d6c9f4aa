import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {
  createOfflineSubscriber,
  PAYWALL,
} from '@dev/scenarios/settingsScenarios';
import {
  createScenarioServices,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';

const WEEK_MINUTES = 7 * 24 * 60;

function hasPro() {
  return screen.queryByRole('heading', {name: 'You have Pro'}) !== null;
}

async function renderOfflineSubscriber(ageMinutes) {
  return renderApp({...PAYWALL, ...createOfflineSubscriber(ageMinutes)});
}

async function returnToForeground() {
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) {
    await act(() => listener('active'));
  }
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
});

describe('the cached entitlement', () => {
  it.each([
    ['just under 7 days old', WEEK_MINUTES - 1, true],
    ['exactly 7 days old', WEEK_MINUTES, true],
    ['just over 7 days old', WEEK_MINUTES + 1, false],
    ['dated in the future', -1, false],
  ])('decides the plan offline when %s', async (_, ageMinutes, expectedPro) => {
    await renderOfflineSubscriber(ageMinutes);

    expect(hasPro()).toBe(expectedPro);
  });

  it('explains why Pro is paused once it has expired', async () => {
    await renderOfflineSubscriber(WEEK_MINUTES + 1);

    expect(
      screen.getByText('Pro is paused until you reconnect.'),
    ).toBeVisible();
  });

  it('expires while the app is in the background', async () => {
    const {clock} = await renderOfflineSubscriber(WEEK_MINUTES - 1);

    clock.advanceMinutes(2);
    await returnToForeground();

    expect(hasPro()).toBe(false);
  });

  it('is refreshed when the connection returns', async () => {
    const services = await renderOfflineSubscriber(WEEK_MINUTES + 1);

    services.billing.mode.set('subscribed');
    await act(() => services.connectivity.mode.set('online'));

    expect(hasPro()).toBe(true);
  });

  it('is used at launch without waiting for billing', async () => {
    await renderApp({...PAYWALL, isPro: true, modes: {billing: 'slow'}});

    expect(hasPro()).toBe(true);
  });

  it('is not overwritten by a refresh that began before a purchase', async () => {
    const services = createScenarioServices();
    const freeEntitlement = await services.billing.getEntitlement();
    const refresh = Promise.withResolvers();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValue(refresh.promise);
    await renderApp(PAYWALL, services);
    await pressButton('Subscribe');

    await act(() => refresh.resolve(freeEntitlement));

    expect(hasPro()).toBe(true);
  });
});
