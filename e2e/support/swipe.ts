import type {Locator} from '@playwright/test';

type Direction = 'left' | 'right';
/** `share` is the fraction of the element's width that the swipe covers. */
type Swipe = (
  target: Locator,
  direction?: Direction,
  share?: number,
) => Promise<void>;
type Point = {x: number; y: number};

const STEPS = 12;
const FRAME_MS = 16;

/** Points across the element's middle, covering `share` of its width. */
async function pathAcross(
  target: Locator,
  direction: Direction = 'left',
  share = 0.7,
): Promise<Point[]> {
  // Waits until the element is on screen, at rest and not covered.
  await target.hover({trial: true});
  const box = (await target.boundingBox())!;
  const [start, sign] = direction === 'right' ? [0.15, 1] : [0.85, -1];
  return Array.from({length: STEPS + 1}, (_, step) => ({
    x: box.x + box.width * (start + (sign * share * step) / STEPS),
    y: box.y + box.height / 2,
  }));
}

/** Swipes with real touch events. */
export const swipeByTouch: Swipe = async (target, direction, share) => {
  const page = target.page();
  const path = await pathAcross(target, direction, share);
  const session = await page.context().newCDPSession(page);
  for (const [step, point] of path.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  // The session stays attached: detaching resets the page's offline state.
};

/** The same swipe, dragged with the mouse. */
export const swipeByMouse: Swipe = async (target, direction, share) => {
  const page = target.page();
  const path = await pathAcross(target, direction, share);
  for (const [step, {x, y}] of path.entries()) {
    await page.mouse.move(x, y);
    if (step === 0) await page.mouse.down();
    await page.waitForTimeout(FRAME_MS);
  }
  await page.mouse.up();
};
