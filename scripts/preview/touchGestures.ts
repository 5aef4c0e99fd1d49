import type { Locator } from "@playwright/test";

const MOVE_STEP_COUNT = 12;
/** An element receives its layout and gesture handlers a few frames after it appears. */
const ATTACH_DELAY_MS = 500;
/** Releasing while moving starts a fling, and Chromium ignores the tap that follows one. */
const RELEASE_DELAY_MS = 200;

/** Horizontal offsets in pixels from the centre of the element. */
type TouchPath = { startOffset: number; endOffset: number };

async function waitForGestureHandlers(target: Locator): Promise<void> {
  await target.waitFor();
  await target.page().waitForTimeout(ATTACH_DELAY_MS);
}

/** Sends real touch events through the DevTools protocol, one finger a path. */
async function dispatchTouchPaths(target: Locator, paths: TouchPath[]): Promise<void> {
  await waitForGestureHandlers(target);
  const bounds = await target.boundingBox();
  if (!bounds) throw new Error(`Touch target ${target} is not visible`);

  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ startOffset, endOffset }, id) => ({
      id,
      x: bounds.x + bounds.width / 2 + startOffset + ((endOffset - startOffset) * step) / MOVE_STEP_COUNT,
      y: bounds.y + bounds.height / 2,
    }));
    await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
  }
  await target.page().waitForTimeout(RELEASE_DELAY_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function tapCenter(target: Locator): Promise<void> {
  await waitForGestureHandlers(target);
  await target.tap();
}

export function swipeLeft(target: Locator): Promise<void> {
  return dispatchTouchPaths(target, [{ startOffset: 70, endOffset: -70 }]);
}

export function pinchOpen(target: Locator): Promise<void> {
  return dispatchTouchPaths(target, [
    { startOffset: -30, endOffset: -120 },
    { startOffset: 30, endOffset: 120 },
  ]);
}
