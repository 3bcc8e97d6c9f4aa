import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '@playwright/test';

import {SCENARIOS} from '@dev/scenarios/scenarios';

import {openScenario} from './support/scenario';

for (const name of Object.keys(SCENARIOS)) {
  test(`${name} has no serious accessibility violation`, async ({page}) => {
    await openScenario(page, name);

    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      .setLegacyMode()
      .analyze();

    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
    expect(seriousViolations).toEqual([]);
  });
}
