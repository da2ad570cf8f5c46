import type {Page} from '@playwright/test';

function scaleEachText(scale: number): void {
  // A browser ignores the two props that limit scaling, so ask React for them.
  function limitOf(element: Element): number {
    const key = Object.keys(element).find(name => /^__reactFiber/.test(name));
    let fiber = key && Reflect.get(element, key).return;
    for (; fiber && !(fiber.stateNode instanceof Node); fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return scale;
  }
  const seen = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      if (seen.has(text)) continue;
      seen.add(text);
      const percent = 100 * Math.min(scale, limitOf(text));
      text.style.setProperty('text-size-adjust', `${percent}%`);
    }
  }).observe(document, {childList: true, subtree: true});
}

/**
 * Multiplies font sizes and line heights, and nothing else, as a phone's text
 * size setting does. It needs `isMobile`, and comes before the first `goto`.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.addInitScript(scaleEachText, scale);
  // react-native-web always reports a font scale of 1.
  await page.context().route('**/_expo/**/*.js', async route => {
    const response = await route.fetch();
    const code = await response.text();
    const body = code.replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({response, body});
  });
}
