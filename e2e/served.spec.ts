import {expect, test} from './support';

test('the served app starts within its policy, and Lottie may load', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.locator('#root')).not.toBeEmpty();
  const exported = await page.evaluate(async () => {
    const player = await WebAssembly.compileStreaming(
      fetch('/dotlottie-player.wasm'),
    );
    return WebAssembly.Module.exports(player).length;
  });
  expect(exported).toBeGreaterThan(0);
});
