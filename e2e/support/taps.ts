import type {Locator} from '@playwright/test';

/** A tap where the last one landed, slow enough not to make a double tap of them. */
export const tapAfterPause = (control: Locator) => control.click({delay: 360});

/** Two touches at one point, 150 ms apart by their own times on any machine. */
export async function doubleTap(control: Locator, between = async () => {}) {
  await control.click({trial: true});
  const {x, y, width, height} = (await control.boundingBox())!;
  const page = control.page();
  const input = await page.context().newCDPSession(page);
  const startedAt = Date.now() / 1000;
  const tap = async (timestamp: number) => {
    const touchPoints = [{x: x + width / 2, y: y + height / 2}];
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.03,
    });
  };
  await tap(startedAt);
  await between();
  await tap(startedAt + 0.15);
}
