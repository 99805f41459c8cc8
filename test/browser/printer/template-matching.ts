import type { Page } from '@playwright/test';
import UPNG from 'upng-js';

import { isBlackDot, type RasterBlock } from '@/dev/stand-ins/esc-pos-decoder';

interface Dot {
  x: number;
  y: number;
}

const BLACK_THRESHOLD = 160;
/** Anti-aliasing differences limit identical text to about 0.65; unrelated text scores below 0.3. */
const MIN_SIMILARITY = 0.4;

function collectDots(width: number, height: number, isBlack: (dot: Dot) => boolean): Dot[] {
  const dots = Array.from({ length: width * height }, (_, index) => ({
    x: index % width,
    y: Math.floor(index / width),
  }));
  return dots.filter(isBlack);
}

export function getBlackDots(block: RasterBlock): Dot[] {
  return collectDots(block.width, block.height, ({ x, y }) => isBlackDot(block, x, y));
}

/** Counts the groups of dots that blank columns separate. A word whose letters are all joined has one. */
export function countColumnRuns(dots: Dot[]): number {
  const columns = new Set(dots.map(({ x }) => x));
  return [...columns].filter((x) => !columns.has(x - 1)).length;
}

function normalizeDots(dots: Dot[]): Set<string> {
  const minX = Math.min(...dots.map(({ x }) => x));
  const minY = Math.min(...dots.map(({ y }) => y));
  return new Set(dots.map(({ x, y }) => `${x - minX},${y - minY}`));
}

/** Intersection over union, after aligning the bounding boxes. */
function computeSimilarity(first: Dot[], second: Dot[]): number {
  const secondKeys = normalizeDots(second);
  const intersectionSize = [...normalizeDots(first)].filter((key) => secondKeys.has(key)).length;
  return intersectionSize / (first.length + second.length - intersectionSize);
}

/** Renders `text` with a browser screenshot, independently of the app's capture and encoding. */
async function renderTemplate(page: Page, text: string, fontFamily: string): Promise<Dot[]> {
  const element = await page.evaluateHandle(
    (template) => {
      const node = document.body.appendChild(document.createElement('div'));
      node.textContent = template.text;
      node.style.cssText = `position:fixed;top:0;left:0;z-index:99999;width:200px;padding:8px;text-align:right;
        background:#fff;color:#000;font:24px/48px ${template.fontFamily};font-variant-numeric:tabular-nums`;
      return node;
    },
    { text, fontFamily },
  );
  const image = UPNG.decode(new Uint8Array(await element.screenshot({ scale: 'css' })).buffer);
  await element.evaluate((node) => node.remove());
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]!);
  const getGreenChannel = ({ x, y }: Dot): number => pixels[(y * image.width + x) * 4 + 1]!;
  return collectDots(image.width, image.height, (dot) => getGreenChannel(dot) < BLACK_THRESHOLD);
}

/** Returns the candidate that `dots` resembles most, or null if none exceeds `MIN_SIMILARITY`. */
export async function recognizeText(
  page: Page,
  dots: Dot[],
  fontFamily: string,
  candidates: string[],
): Promise<string | null> {
  let best = { text: null as string | null, similarity: MIN_SIMILARITY };
  for (const text of candidates) {
    const similarity = computeSimilarity(dots, await renderTemplate(page, text, fontFamily));
    if (similarity > best.similarity) best = { text, similarity };
  }
  return best.text;
}
