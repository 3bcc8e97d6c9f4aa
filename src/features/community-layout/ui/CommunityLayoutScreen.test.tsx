import {screen} from '@testing-library/react-native';

import {
  createLayoutScenario,
  createLondonScenario,
} from '@dev/scenarios/communityScenarios';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';
import {
  enterCode,
  flushRequests,
  pressAndFlush,
  requestCode,
} from '@dev/testing/communityActions';
import {
  fillField,
  getControl,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';

const GREEN_BASKET = createLayoutScenario('green-basket');
const WITH_TODAY_STORE = {
  ...GREEN_BASKET,
  stores: [CORNER_FRESH],
  storeId: CORNER_FRESH.id,
};

async function openScenario(scenario = GREEN_BASKET) {
  const services = await renderApp(scenario);
  await flushRequests();
  return services;
}

describe('preview', () => {
  it('shows the photo, area and date', async () => {
    await openScenario();

    expect(screen.getByLabelText('Storefront photo')).toBeVisible();
    expect(
      screen.getByText(/^Old Street · Published 1\d Dec 2026$/),
    ).toBeVisible();
  });

  it.each([
    ['newer-format', 'Update Aisleway'],
    ['damaged-layout', 'This layout is damaged'],
    ['unknown', 'Layout removed'],
  ])('offers no import of the layout "%s"', async (recordId, title) => {
    await openScenario(createLayoutScenario(recordId));

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
  });

  it('loads on a retry after a timeout', async () => {
    const {communityApi} = await openScenario({
      ...GREEN_BASKET,
      modes: {communityApi: 'timeout'},
    });
    communityApi.mode.set('working');

    await pressAndFlush('Try again');

    expect(screen.getByRole('button', {name: 'Import'})).toBeVisible();
  });
});

describe('import', () => {
  it("makes the store today's when none is set", async () => {
    await openScenario();

    await pressButton('Import');
    await pressButton('Back');

    expect(getControl('button', "Today's store: Green Basket")).toBeVisible();
  });

  it("leaves today's store alone when one is set", async () => {
    await openScenario(WITH_TODAY_STORE);

    await pressButton('Import');
    await pressButton('Back');

    expect(getControl('button', "Today's store: Corner Fresh")).toBeVisible();
  });

  it('lets a free user with a custom store shop in the import', async () => {
    await openScenario(WITH_TODAY_STORE);

    await pressButton('Import');
    await pressButton('Shop here today');

    expect(getControl('button', "Today's store: Green Basket")).toBeVisible();
  });

  it('cannot be repeated, even after a relaunch', async () => {
    const services = await openScenario(WITH_TODAY_STORE);
    await pressButton('Import');

    await relaunchApp(services, GREEN_BASKET);
    await flushRequests();

    expect(screen.getByText('In My stores')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
  });
});

describe('hiding an author', () => {
  async function hideGreenBasketAuthor() {
    await openScenario(createLondonScenario());
    await pressAndFlush('Pin: Green Basket');
    await pressButton('Report or hide');
    await pressAndFlush('Hide author');
  }

  it('takes their pins off the map', async () => {
    await hideGreenBasketAuthor();

    expect(screen.getByText('4 layouts in this area')).toBeVisible();
    expect(screen.queryByLabelText('Pin: Green Basket')).toBeNull();
  });

  it('can be undone', async () => {
    await hideGreenBasketAuthor();

    await pressButton('Undo');

    expect(screen.getByLabelText('Pin: Green Basket')).toBeVisible();
  });
});

describe('reporting', () => {
  async function openReportForm() {
    const {communityApi} = await openScenario();
    await pressButton('Report or hide');
    await pressButton('Report layout');
    return jest.spyOn(communityApi, 'reportLayout');
  }

  it('needs a reason', async () => {
    await openReportForm();

    await pressAndFlush('Send report');

    expect(screen.getByText('Choose a reason')).toBeVisible();
  });

  it('sends what was entered before signing in', async () => {
    const reportSpy = await openReportForm();
    await pressControl('radio', 'Spam or advertising');
    await fillField('Details', 'The aisles are adverts');
    await pressAndFlush('Send report');
    await requestCode();
    await enterCode();

    await pressAndFlush('Send report');

    expect(reportSpy.mock.calls).toEqual([
      [
        'sample-token',
        'green-basket',
        {reason: 'spam', details: 'The aisles are adverts'},
      ],
    ]);
  });
});
