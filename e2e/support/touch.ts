import type {Locator, Page} from '@playwright/test';

import type {Point} from '@/shared/lib/geometry';

const MOVE_STEP_COUNT = 10;
/** Releasing in motion starts a fling, and Chromium ignores a tap that stops one. */
const HOLD_BEFORE_RELEASE_MS = 200;
const LONG_PRESS_MS = 900;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Moves one finger along each of `strokes`, with real touch events. */
export async function moveFingers(
  page: Page,
  strokes: {from: Point; to: Point}[],
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const progress = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({from, to}, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });
  }
  await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export async function dragBy(locator: Locator, offset: Point) {
  const from = await getCenter(locator);
  await moveFingers(locator.page(), [
    {from, to: {x: from.x + offset.x, y: from.y + offset.y}},
  ]);
}

export async function longPress(locator: Locator) {
  const page = locator.page();
  await locator.tap({trial: true});
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await getCenter(locator)],
  });
  await page.waitForTimeout(LONG_PRESS_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: [],
  });
}
