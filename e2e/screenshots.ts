import {expect, test} from '@playwright/test';

import {SCENARIOS} from '@dev/scenarios/scenarios';

import {emulateFontScale} from './support/fontScale';
import {openScenario} from './support/scenario';

for (const name of Object.keys(SCENARIOS)) {
  test(`captures ${name}`, async ({page}, {project}) => {
    await emulateFontScale(page, project.metadata.fontScale);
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
        path: `screenshots/${project.name.replace('screenshots-', '')}/${name}-${colorScheme}.png`,
      });
    }

    expect(await page.pageErrors()).toEqual([]);
  });
}
