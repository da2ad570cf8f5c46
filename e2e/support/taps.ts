import type {Locator} from '@playwright/test';

/** Two taps at one point, 150 ms apart by the page's clock on any machine. */
export async function doubleTap(
  control: Locator,
  between: () => Promise<void>,
) {
  const page = control.page();
  await control.click({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await page.clock.runFor(150);
  await between();
  await tap();
  await page.clock.resume();
}
