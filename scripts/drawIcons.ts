import {chromium} from '@playwright/test';

import {runCommand} from 'server/command';

import {launchOptions} from '../e2e/support/chromium';

// Everything is drawn in a square from -50 to 50.
const PINK = `<linearGradient id="pink" gradientUnits="userSpaceOnUse"
  x1="-30" y1="20" x2="30" y2="-20">
  <stop stop-color="#D53A94"/><stop offset="1" stop-color="#E557B8"/>
</linearGradient>`;

function ticks(scale: number, paint = 'url(#pink)'): string {
  return `<path d="M-33 3-19 17 11-17M-2 12 3 17 33-17" fill="none"
    transform="scale(${scale})" stroke="${paint}" stroke-width="6.5"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function square(paint: string, radius = 0): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${paint}"/>`;
}

const PICTURES = [
  {name: 'icon', size: 1024, art: square('#FFFFFF') + ticks(1)},
  // Launchers crop an adaptive icon to its middle 61%.
  {name: 'adaptive-icon', size: 1024, art: ticks(0.66)},
  {name: 'splash', size: 512, art: ticks(1)},
  {name: 'favicon', size: 96, art: square('#D53A94', 24) + ticks(1.1, '#FFF')},
];

runCommand(async () => {
  const browser = await chromium.launch(launchOptions);
  for (const {name, size, art} of PICTURES) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="-50 -50 100 100" display="block">${PINK}${art}</svg>`,
    );
    await page.screenshot({path: `assets/${name}.png`, omitBackground: true});
  }
  await browser.close();
});
