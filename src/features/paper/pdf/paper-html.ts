import { hasIsolate } from '@/core/format/bidi';
import { fromByteArray } from 'base64-js';

import { html, trustedHtml, type Html, type HtmlValue } from '@/core/format/html';
import { getPictureMimeType } from '@/src/data/pictures';

import { DESIGNS, scriptsIn, type Typeface } from '../designs';
import type { Paper, PaperFigure, PaperTable } from '../paper';
import { paperCss } from './paper-css';

/** A PDF is made from one self-contained page: it can load nothing. */
export interface PaperAssets {
  /** A PNG or a JPEG. */
  logo: Uint8Array | null;
  /** A typeface's files as data URIs, by weight. */
  fontsOf: (typeface: Typeface) => Promise<{ weight: string; uri: string }[]>;
}

/** Plain text takes the direction of its first letter. Text composed of isolates takes the document's. */
const renderText = (text: string): Html =>
  hasIsolate(text) ? html`<span>${text}</span>` : html`<bdi>${text}</bdi>`;
const paragraphs = (lines: string[]): Html[] => lines.map((line) => html`<p>${renderText(line)}</p>`);

function figureList(name: string, figures: PaperFigure[]): HtmlValue {
  const items = figures.map(
    ({ label, value, emphasis }) =>
      html`<div class="${emphasis}">
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return items.length > 0 && html`<dl class="${name}">${items}</dl>`;
}

function tableOf({ heading, columns, rows }: PaperTable): Html {
  const head = columns.map(({ label, kind }) => html`<th class="${kind}">${label}</th>`);
  const body = rows.map(({ cells, note }) => {
    const row = columns.map(({ kind }, at) => {
      const content =
        kind === 'name' ? [renderText(cells[at] ?? ''), note && html`<small>${note}</small>`] : cells[at];
      return html`<td class="${kind}">${content}</td>`;
    });
    return html`<tr>
      ${row}
    </tr>`;
  });
  return html`<table>
    ${
      heading &&
      html`<caption>
        ${heading}
      </caption>`
    }
    <thead>
      <tr>
        ${head}
      </tr>
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}

function logoOf(bytes: Uint8Array): Html {
  return html`<img alt="" src="data:${getPictureMimeType(bytes)};base64,${fromByteArray(bytes)}" />`;
}

function bodyOf(paper: Paper, logo: Uint8Array | null): Html {
  const { shop, party, headline, stamp, footer } = paper;
  const notes = paper.notes.map(
    ({ heading, lines }) => html`<div>${heading && html`<h3>${heading}</h3>`}${paragraphs(lines)}</div>`,
  );
  return html`
    <header>
      <div class="shop">
        ${logo && logoOf(logo)}
        <div>
          <h2>${renderText(shop.name)}</h2>
          ${paragraphs(shop.lines)}
        </div>
      </div>
      <div class="title">
        <h1>${paper.title}</h1>
        ${paper.number && html`<p class="number">${paper.number}</p>`}
      </div>
    </header>
    <section class="about">
      ${
        party &&
        html`<div class="party">
          <h3>${party.label}</h3>
          <b>${renderText(party.name)}</b>${paragraphs(party.lines)}
        </div>`
      }
      ${figureList('facts', paper.facts)}
      ${
        headline &&
        html`<div class="headline">
          <h3>${headline.label}</h3>
          <b>${headline.value}</b>
        </div>`
      }
    </section>
    ${paper.tables.map(tableOf)}
    <section class="closing">
      <div class="notes">${notes}${stamp && html`<p class="stamp ${stamp.kind}">${stamp.text}</p>`}</div>
      ${figureList('totals', paper.totals)}
    </section>
    ${footer.length > 0 && html`<footer>${paragraphs(footer)}</footer>`}
  `;
}

/** The paper as an A4 page, with the fonts of its design and of the scripts that its text uses. */
export async function paperHtml(paper: Paper, { logo, fontsOf }: PaperAssets): Promise<string> {
  const body = bodyOf(paper, logo);
  const design = DESIGNS[paper.design];
  const typefaces = new Set([design.body, design.display, ...scriptsIn(String(body))]);
  const fontRules = await Promise.all(
    [...typefaces].map(async (typeface) =>
      (await fontsOf(typeface)).map(
        ({ weight, uri }) =>
          `@font-face { font-family: "${typeface}"; font-weight: ${weight}; src: url(${uri}) }`,
      ),
    ),
  );
  const style = trustedHtml(`<style>${fontRules.flat().join('\n')}${paperCss(paper)}</style>`);
  return String(
    html`<!doctype html>
      <html lang="${paper.language}" dir="${paper.direction}">
        <head>
          <meta charset="utf-8" />
          <title>${paper.fileName}</title>
          ${style}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
