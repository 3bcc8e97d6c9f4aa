import {expect, test} from '@playwright/test';

import {
  startFakeServer,
  type FakeServer,
} from '@dev/fake-server/startFakeServer';
import {CORNER_FRESH} from '@dev/scenarios/sampleStores';

import {
  API_PORT,
  fillPublishForm,
  launchConnectedApp,
} from './support/community';
import {getControl} from './support/scenario';

const MESSAGES_BY_FAILURE = {
  dropped: "You're offline — try again when connected",
  401: 'Sign in to your cloud account to publish',
  403: 'Sign in to your cloud account to publish',
  500: 'Something went wrong. Please try again.',
  timeout: 'Something went wrong. Please try again.',
};

let fakeServer: FakeServer;

test.beforeEach(async ({page}) => {
  fakeServer = await startFakeServer();
  await page.route(`http://localhost:${API_PORT}/layouts`, route =>
    route.continue({url: `${fakeServer.url}/layouts`}),
  );
});

test.afterEach(() => fakeServer.close());

for (const [failureName, message] of Object.entries(MESSAGES_BY_FAILURE)) {
  test(`publishing explains the server failure "${failureName}"`, async ({
    page,
  }) => {
    fakeServer.setFailure(failureName);
    await launchConnectedApp(
      page,
      {stores: [CORNER_FRESH]},
      'tokenStorage=signedIn',
    );
    await fillPublishForm(page, 'Corner Fresh', '51.5, -0.12');

    await getControl(page, 'Publish').tap();

    await expect(page.getByRole('alert')).toHaveText(message);
  });
}
