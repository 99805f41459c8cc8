import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findChromium } from './chromium';

const ASSETS = join(__dirname, '..', 'assets');
const SOURCE = readFileSync(join(ASSETS, 'mark.svg'), 'utf8');

const ground = (corner: number): string => `<rect width="100" height="100" rx="${corner}" fill="#80583a"/>`;

function mark(scale: number): string {
  const margin = 50 * (1 - scale);
  return `<g transform="translate(${margin} ${margin}) scale(${scale})">${SOURCE}</g>`;
}

/** Android tints these icons itself and reads only their transparency. */
function silhouette(scale: number): string {
  const colours = '--frame:white;--chalk:white;--paper:white;--slate:black;--ink:black;--faint:black';
  return `<mask id="shape" style="${colours}">${mark(scale)}</mask>
    <rect width="100" height="100" fill="white" mask="url(#shape)"/>`;
}

/** A launcher may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.48;

const PICTURES: [name: string, pixels: number, drawing: string][] = [
  ['icon', 1024, ground(0) + mark(0.72)],
  ['adaptive-icon', 1024, mark(ADAPTIVE_SCALE)],
  ['monochrome-icon', 1024, silhouette(ADAPTIVE_SCALE)],
  ['splash', 1024, ground(24) + mark(0.72)],
  ['notification-icon', 96, silhouette(0.96)],
];

async function render(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [name, pixels, drawing] of PICTURES) {
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
      await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void render();
