import {
  CHARACTER_WIDTH_DOTS,
  decodeEscPos,
  isBlackDot,
  type PrintedBlock,
  type RasterBlock,
  type TextBlock,
} from '../esc-pos-decoder';
import type { PrintJob } from '../outside';
import { element } from './dom';

const LINE_HEIGHT_DOTS = 30;
/** A 20 px monospace glyph is 12 px wide. Stretched vertically, it approximates a printer's 12 × 24 font. */
const FONT = { css: '20px monospace', verticalStretch: 1.2, baseline: 19 };

const paperElements = new WeakMap<PrintJob, HTMLElement>();

function drawText(context: CanvasRenderingContext2D, block: TextBlock): void {
  context.font = block.isBold ? `bold ${FONT.css}` : FONT.css;
  context.translate(block.x, 0);
  context.scale(block.widthScale, block.heightScale * FONT.verticalStretch);
  [...block.text].forEach((character, index) => {
    context.fillText(character, index * CHARACTER_WIDTH_DOTS, FONT.baseline, CHARACTER_WIDTH_DOTS);
  });
}

function drawRaster(context: CanvasRenderingContext2D, block: RasterBlock): void {
  for (let y = 0; y < block.height; y += 1) {
    for (let x = 0; x < block.width; x += 1) {
      if (isBlackDot(block, x, y)) context.fillRect(block.x + x, y, 1, 1);
    }
  }
}

/** One canvas per block, because a long slip exceeds the maximum height of a single canvas. */
function renderBlock(block: PrintedBlock, widthDots: number): HTMLElement {
  if (block.kind === 'cut') return element('div', { css: 'margin:0 -16px;border-top:2px dashed #888' });
  const height = block.kind === 'text' ? LINE_HEIGHT_DOTS * block.heightScale : block.height;
  const canvas = element('canvas', { width: widthDots, height, css: 'display:block;width:100%' });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for canvas: width=${widthDots}, height=${height}`);
  if (block.kind === 'text') drawText(context, block);
  else drawRaster(context, block);
  return canvas;
}

function createPaperElement({ widthDots }: PrintJob): HTMLElement {
  return element('div', {
    role: 'img',
    ariaLabel: 'Printed slip',
    css: `max-width:${widthDots}px;margin-bottom:8px;padding:16px;background:#fff`,
  });
}

/** Draws the paper from the received bytes. Repeated calls for one `job` append only its new blocks. */
export function renderPrintedPaper(job: PrintJob): HTMLElement {
  const paper = paperElements.get(job) ?? createPaperElement(job);
  paperElements.set(job, paper);
  const newBlocks = decodeEscPos(job.bytes, job.widthDots).slice(paper.childElementCount);
  paper.append(...newBlocks.map((block) => renderBlock(block, job.widthDots)));
  return paper;
}
