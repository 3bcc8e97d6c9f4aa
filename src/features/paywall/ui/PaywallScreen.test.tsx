import {act, screen} from '@testing-library/react-native';

import {unavailableBilling} from '@/native/unavailableBilling';
import {SLOW_RESPONSE_MS} from '@dev/fakes/ModeControl';
import {FREE_SETTINGS, PAYWALL} from '@dev/scenarios/settingsScenarios';
import {
  advanceTimers,
  createScenarioServices,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const OFFLINE_MESSAGE = "You're offline — try again when connected";
const TRIAL_OFFER = 'Free for 7 days, until 16 Jan 2027.';
const FEATURE_TITLE =
  /^(Advanced routes|Unlimited (custom stores|Quick Meals)|Automatic staples|Full (history|analytics)|Map image and PDF export|Premium accent colours|Alternate app icons)$/;

async function renderReleasePaywall() {
  await renderApp(PAYWALL, {
    ...createScenarioServices(PAYWALL),
    billing: unavailableBilling,
  });
}

describe('the offer', () => {
  it.each([undefined, 'fullHistory'])(
    'shows the nine Pro features when opened for %s',
    async feature => {
      await renderApp({stack: [{name: 'Paywall', params: {feature}}]});

      expect(screen.getAllByText(FEATURE_TITLE)).toHaveLength(9);
    },
  );

  it('leads with the feature that opened it', async () => {
    await renderApp({
      stack: [{name: 'Paywall', params: {feature: 'fullHistory'}}],
    });

    expect(screen.getAllByText(FEATURE_TITLE)[0]).toHaveTextContent(
      'Full history',
    );
  });

  it.each([
    ['trial', TRIAL_OFFER],
    ['subscribed', 'Your subscription renews on 9 Feb 2027.'],
    ['lapsed', 'Your free trial ended on 8 Jan 2027.'],
  ])('states the terms in billing mode %s', async (billing, expectedTerms) => {
    await renderApp({...PAYWALL, modes: {billing}});

    expect(screen.getByText(expectedTerms)).toBeVisible();
  });

  it('says that the device is offline before any request', async () => {
    await renderApp({...PAYWALL, modes: {connectivity: 'offline'}});

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
  });
});

describe('Subscribe', () => {
  it.each(['online', 'offline'])(
    'acceptance 11: tells a subscriber who is %s "You\'re subscribed" with no error',
    async connectivity => {
      await renderApp({...PAYWALL, isPro: true, modes: {connectivity}});

      await pressButton('Subscribe');

      expect(screen.getByRole('alert')).toHaveTextContent("You're subscribed");
    },
  );

  it('starts a one-week trial that survives a relaunch', async () => {
    const services = await renderApp(PAYWALL);

    await pressButton('Subscribe');
    await relaunchApp(services, PAYWALL);

    expect(
      screen.getByText('Your free trial ends on 16 Jan 2027.'),
    ).toBeVisible();
  });

  it.each([
    ['cancelled', "Purchase cancelled. You weren't charged."],
    ['refusing', /^The payment was declined/],
    ['pending', /^Your purchase is pending/],
    ['slow', 'Waiting for the app store…'],
    ['offline', OFFLINE_MESSAGE],
  ])(
    'explains billing mode %s and grants nothing',
    async (billing, expectedMessage) => {
      await renderApp({...PAYWALL, modes: {billing}});

      await pressButton('Subscribe');

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByText(TRIAL_OFFER)).toBeVisible();
    },
  );

  it('replaces an unexpected error with a plain message', async () => {
    const {billing} = await renderApp(PAYWALL);
    jest.spyOn(billing, 'subscribe').mockRejectedValue(new Error('E_UNKNOWN'));

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't reach the app store. Please try again.",
    );
  });

  it('succeeds on a retry after a refusal', async () => {
    const {billing} = await renderApp({
      ...PAYWALL,
      modes: {billing: 'refusing'},
    });
    await pressButton('Subscribe');

    billing.mode.set('trial');
    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent("You're subscribed");
  });

  it('confirms a pending purchase once a refresh finds it approved', async () => {
    const {billing, connectivity} = await renderApp({
      ...PAYWALL,
      modes: {billing: 'pending'},
    });
    await pressButton('Subscribe');

    billing.mode.set('subscribed');
    await act(() => connectivity.mode.set('offline'));
    await act(() => connectivity.mode.set('online'));

    expect(screen.getByText("You're subscribed")).toBeVisible();
  });
});

describe('a slow purchase', () => {
  beforeEach(async () => {
    await renderApp({...FREE_SETTINGS, ...PAYWALL, modes: {billing: 'slow'}});
    await pressButton('Subscribe');
  });

  it('says that it is taking longer than usual', async () => {
    await advanceTimers(SLOW_RESPONSE_MS / 2);

    expect(screen.getByText(/^This is taking longer/)).toBeVisible();
  });

  it('cannot be started twice, even from a reopened Paywall', async () => {
    await pressButton('Back');
    await pressButton('Free plan');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
  });

  it('grants Pro after the user has left the Paywall', async () => {
    await pressButton('Back');
    await advanceTimers(SLOW_RESPONSE_MS);

    expect(screen.getByText('Free trial until 16 Jan 2027')).toBeVisible();
  });
});

describe('Restore', () => {
  it('recovers a subscription bought on another phone', async () => {
    const {billing} = await renderApp(PAYWALL);
    billing.mode.set('subscribed');

    await pressButton('Restore');

    expect(screen.getByRole('heading', {name: 'You have Pro'})).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp(PAYWALL);

    await pressButton('Restore');

    expect(screen.getByText(/^No subscription was found/)).toBeVisible();
  });
});

describe('the release billing', () => {
  it('says that purchases are unavailable instead of offering a trial', async () => {
    await renderReleasePaywall();

    expect(screen.getByText(/^Purchases aren't available/)).toBeVisible();
    expect(screen.queryByText(TRIAL_OFFER)).toBeNull();
  });

  it.each(['Subscribe', 'Restore'])('grants nothing on %s', async label => {
    await renderReleasePaywall();

    await pressButton(label);

    expect(screen.getByText("You're on the free plan.")).toBeVisible();
  });
});

describe('a gate', () => {
  beforeEach(async () => {
    await renderApp(FREE_SETTINGS);
    await pressControl('radio', 'Shortest');
  });

  it('continues the interrupted action after a purchase', async () => {
    await pressButton('Subscribe');

    expect(screen.getByRole('radio', {name: /^Shortest, /})).toBeChecked();
  });

  it('does not run an abandoned action after a later purchase', async () => {
    await pressButton('Back');
    await pressButton('Free plan');
    await pressButton('Subscribe');
    await pressButton('Back');

    expect(screen.getByRole('radio', {name: /^Aisle order, /})).toBeChecked();
  });
});
