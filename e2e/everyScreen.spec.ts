import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {expect, test} from './support';
import {scaleText} from './support/largeText';
import {layoutFaults} from './support/layoutFaults';
import {TOUR, runTourSection} from './support/tour';

async function axeFaults(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

// Each pass pairs a palette with a hard size, so two walks cover all four.
const PASSES = [
  {name: 'light, 320 wide', colorScheme: 'light', size: [320, 568], text: 1},
  {name: 'dark, text at 200%', colorScheme: 'dark', size: [360, 740], text: 2},
] as const;

test.use({demo: true, isMobile: true, actionTimeout: 15_000});

for (const {name, colorScheme, size, text} of PASSES) {
  test.describe(name, () => {
    test.use({colorScheme, viewport: {width: size[0], height: size[1]}});

    for (const section of TOUR) {
      test(`${section}: no serious axe finding, nothing cut off`, async ({
        page,
      }) => {
        test.slow();
        if (text > 1) await scaleText(page, text);
        await runTourSection(page, section, async screen => {
          const faults = [
            ...(await page.evaluate(layoutFaults)),
            ...(await axeFaults(page)),
          ];
          expect.soft(faults, screen).toEqual([]);
        });
      });
    }
  });
}
