import {expect, test} from '@playwright/test';

import {SCENARIOS} from '@dev/scenarios/scenarios';

import {openScenario} from './support/scenario';

for (const name of Object.keys(SCENARIOS)) {
  test(`captures ${name}`, async ({page, viewport}) => {
    await openScenario(page, name);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() =>
              requestIdleCallback(resolve, {timeout: 1000}),
            ),
          ),
      );
      await page.screenshot({
        path: `screenshots/${viewport!.width}/${name}-${colorScheme}.png`,
      });
    }

    expect(await page.pageErrors()).toEqual([]);
  });
}
