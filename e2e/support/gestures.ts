import type { Locator, Page } from "@playwright/test";

type Point = { x: number; y: number };

const DIRECTIONS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

const SWIPE_STEP_COUNT = 12;
const SWIPE_END_DELAY_MS = 150;
const LONG_PRESS_DURATION_MS = 900;

export function waitForNextFrame(page: Page): Promise<number> {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** The page's own timer cannot overtake the app's timers on a busy machine. */
function waitInPage(page: Page, durationMs: number) {
  return page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), durationMs);
}

async function getCenter(target: Locator): Promise<Point> {
  // The trial run scrolls target into view and waits until it is stable and uncovered.
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function startTouch(page: Page, point: Point) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] });
  return {
    moveTo: (nextPoint: Point) =>
      devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [nextPoint] }),
    end: () => devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
    cancel: () =>
      devTools.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] }),
  };
}

/** Drags a finger by distance pixels, along a line whose midpoint is the centre of target. */
export async function swipe(target: Locator, direction: keyof typeof DIRECTIONS, distance = 260) {
  const center = await getCenter(target);
  const getPoint = (progress: number) => ({
    x: center.x + DIRECTIONS[direction].x * distance * (progress - 0.5),
    y: center.y + DIRECTIONS[direction].y * distance * (progress - 0.5),
  });

  const touch = await startTouch(target.page(), getPoint(0));
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await touch.moveTo(getPoint(step / SWIPE_STEP_COUNT));
    await waitForNextFrame(target.page());
  }
  // Lifting a moving finger starts a fling, and Chromium uses the next tap only to stop it.
  await waitInPage(target.page(), SWIPE_END_DELAY_MS);
  await touch.end();
}

export async function longPress(target: Locator) {
  const page = target.page();
  const touch = await startTouch(page, await getCenter(target));
  await waitInPage(page, LONG_PRESS_DURATION_MS);
  // Unlike a phone, Chromium would follow touchEnd with a click on whatever has opened there.
  await touch.cancel();
}
