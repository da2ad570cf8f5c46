import {chromium} from '@playwright/test';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {startServer} from 'server/index';

import {launchOptions} from '../e2e/support/chromium';
import {type TourSection, runTourSection} from '../e2e/support/tour';

/** For each tour section, the screens to keep, which also name the files. */
const SCREENSHOTS: [TourSection, string[]][] = [
  ['the inbox', ['inbox', 'sweep', 'recently-cleared']],
  ['a pull request', ['thread', 'diff']],
];

/** Writes the README's pictures from the tour of the demo account. */
async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const [section, screens] of SCREENSHOTS) {
    // A tour section clears the inbox, so each gets a fresh demo.
    const dataDir = mkdtempSync(join(tmpdir(), 'notifications-shots-'));
    const server = await startServer({PORT: '0', DATA_DIR: dataDir});
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: {width: 390, height: 844},
      hasTouch: true,
    });
    await runTourSection(page, section, async screen => {
      if (screens.includes(screen))
        await page.screenshot({path: `docs/screenshots/${screen}.png`});
    });
    await page.close();
    await server.close();
    rmSync(dataDir, {recursive: true});
  }
  await browser.close();
}

void main();
