import type {Page} from '@playwright/test';

import type {ScenarioStep} from '@dev/scenarios/Scenario';
import {SCENARIOS} from '@dev/scenarios/scenarios';
import {createLabelPattern} from '@dev/testing/createLabelPattern';

import {longPress} from './touch';

const ANIMATION_MS = 700;

/** Finds the topmost visible control whose label starts with `label`. */
export function getControl(page: Page, label: string) {
  return page
    .getByLabel(createLabelPattern(label))
    .filter({visible: true})
    .last();
}

export async function runStep(page: Page, step: ScenarioStep) {
  if ('press' in step) {
    await getControl(page, step.press).tap();
  } else if ('longPress' in step) {
    await longPress(getControl(page, step.longPress));
  } else if ('fill' in step) {
    await getControl(page, step.fill).fill(step.text);
  } else {
    await page
      .getByText(step.waitForText)
      .filter({visible: true})
      .last()
      .scrollIntoViewIfNeeded();
  }
}

/** Opens a scenario, runs its steps, and lets animations finish. */
export async function openScenario(page: Page, name: string) {
  await page.goto(`/?scenario=${name}`);
  await page.getByRole('heading').first().waitFor();
  for (const step of SCENARIOS[name]().steps ?? []) {
    await runStep(page, step);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_MS);
}
