import { stampInks } from '@/src/theme/paper';

import { DESIGNS, type DesignId } from '../designs';
import { joinDetails, type Paper } from '../paper';

const MARGIN_TEXT = 'font: 8pt var(--body); font-variant-ligatures: none; color: var(--quiet)';

/** No tabular figures or contextual forms: a PDF's reader could neither search for those glyphs nor copy them. */
const SHARED = `
@page { @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; ${MARGIN_TEXT} } }
* { box-sizing: border-box; margin: 0; padding: 0; font-variant-ligatures: none !important }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; --tracking: .09em }
html:lang(ar), html:lang(hi) { --tracking: 0 }
body { font: 9.5pt/1.45 var(--body); font-synthesis: none; color: var(--text); overflow-wrap: anywhere }
h1, h2, h3, b, th { font-weight: 600 }
h1, h2 { font-family: var(--display); line-height: 1.2 }
h1:lang(ar), h2:lang(ar), h1:lang(hi), h2:lang(hi) { line-height: 1.55 }
h1 { font-size: 22pt; color: var(--accent) }
h2 { font-size: 15pt; margin-bottom: 3pt }
h3, th { font-size: 7.5pt; color: var(--quiet); text-transform: uppercase; letter-spacing: var(--tracking) }
h3:lang(ar), th:lang(ar), h3:lang(hi), th:lang(hi) { font-size: 9pt }
h3 { margin-bottom: 3pt; break-after: avoid }
.shop p, .party p, dt, small { color: var(--quiet) }
small { display: block; font-size: 8pt }

header, .shop, .about, .closing, dl div { display: flex }
header { justify-content: space-between; gap: 24pt }
.shop { flex: 1; gap: 12pt; align-items: flex-start }
.shop img { flex: none; max-width: 96pt; max-height: 56pt }
.title { max-width: 45%; text-align: end }
.number { font-size: 11pt; font-weight: 600; color: var(--mark) }

.about { flex-wrap: wrap; gap: 12pt 28pt; margin: 22pt 0; justify-content: space-between }
.party { flex: 1; min-width: 110pt }
.party b { font-size: 11.5pt }
.facts { min-width: 160pt }
dl div { justify-content: space-between; align-items: baseline; gap: 14pt }
dd, .figure { text-align: end; white-space: nowrap }
.headline { display: none; white-space: nowrap }
.headline b { font-size: 20pt; line-height: 1.2 }

table { width: 100%; border-collapse: collapse; margin-bottom: 14pt }
caption { text-align: start; font: 600 12pt var(--display); color: var(--accent); padding: 6pt 0; break-after: avoid }
thead { display: table-header-group }
tr, thead, .closing, footer { break-inside: avoid }
th, td { padding: 6.5pt 8pt; text-align: start; vertical-align: baseline }
th, .text { white-space: nowrap }
.name { width: 100% }
.figure { min-width: 56pt }

.closing { gap: 28pt; align-items: flex-start }
.notes { flex: 1; padding-top: 4pt }
.notes > * { margin-bottom: 12pt }
.totals { min-width: 230pt; max-width: 65% }
.totals div { padding: 3.5pt 8pt }
.totals .strong, .totals .final { font-weight: 600 }
.totals .strong dt, .totals .final dt { color: inherit }
.totals .final { font-size: 12pt; padding: 8pt; margin: 5pt 0 }
footer { break-before: avoid; margin-top: 22pt; padding-top: 10pt; border-top: .75pt solid var(--rule); text-align: center; color: var(--quiet) }

.stamp { font-weight: 600; letter-spacing: var(--tracking); white-space: nowrap; border: solid; border-radius: .25em }
.stamp.paid { display: inline-block; margin: 6pt; padding: 1pt 10pt; font-size: 15pt; border-width: 1.75pt; color: ${stampInks.paid}; transform: rotate(-6deg) }
.stamp.void { position: fixed; z-index: 1; top: 230pt; left: 50%; padding: 0 .3em; font-size: 72pt; border-width: 6pt; color: ${stampInks.void}; opacity: .35; transform: translate(-50%, -50%) rotate(-22deg) }
`;

const LAYOUTS: Record<DesignId, string> = {
  classic: `
header { padding-bottom: 18pt; border-bottom: 1.5pt solid var(--accent) }
th, td { border-bottom: .75pt solid var(--rule) }
th:first-child, td:first-child { padding-inline-start: 0 }
.facts { padding-inline-end: 8pt }
.totals .final { background: var(--tint); color: var(--accent); border-radius: 6pt }
`,
  market: `
header { padding: 22pt; align-items: center; background: var(--accent); border-bottom: 6pt solid var(--mark) }
header, header h1, .shop p { color: var(--onAccent) }
.shop img { padding: 4pt; background: var(--ground); border-radius: 4pt }
h1 { font-size: 30pt; text-transform: uppercase }
h2 { font-size: 21pt }
.headline { display: block; padding-inline-start: 14pt; border-inline-start: 3pt solid var(--mark) }
th, .totals .final { background: var(--accent); color: var(--onAccent) }
tbody tr:nth-child(even) { background: var(--tint) }
.totals .final dd { color: var(--mark) }
footer { padding: 10pt; border: 0; background: var(--tint); color: var(--text) }
`,
  boutique: `
body { padding: 0 22pt }
header, .shop { flex-direction: column; align-items: center; text-align: center }
header { gap: 16pt }
.shop { gap: 8pt }
h2 { font-size: 25pt; color: var(--accent) }
.title { width: 100%; max-width: none; padding: 9pt 0; text-align: center; border-top: 3pt double var(--accent); border-bottom: .75pt solid var(--accent) }
h1 { font-size: 14pt; text-transform: uppercase; letter-spacing: calc(var(--tracking) * 3) }
.number { font-size: 9.5pt; font-weight: 400 }
.party b, .totals .final dt, footer { font-family: var(--display) }
th { color: var(--accent); border-bottom: .75pt solid var(--accent) }
td { padding-block: 8pt; border-bottom: .75pt dotted var(--quiet) }
th:first-child, td:first-child { padding-inline-start: 0 }
th:last-child, td:last-child { padding-inline-end: 0 }
.totals div, .totals .final { padding-inline: 0 }
.totals .final { color: var(--accent); border-top: .75pt solid; border-bottom: 3pt double }
footer { border: 0; font-size: 11pt; color: var(--accent) }
`,
  carbon: `
body { font-size: 9pt; padding: 0 1pt }
header, .about { gap: 0; border: 1.5pt solid var(--accent) }
.shop, .title, .party, .facts { padding: 12pt }
.title, .party + .facts { flex: none; width: 42%; border-inline-start: 1.5pt solid var(--accent) }
.title { display: flex; flex-direction: column; justify-content: center; text-align: center; background: var(--tint) }
h1 { font-size: 17pt; text-transform: uppercase; letter-spacing: var(--tracking) }
.number { font-size: 14pt }
.about { margin: 0 0 14pt; border-top: 0 }
.facts { flex: 1 }
.facts div { flex-wrap: wrap; row-gap: 0 }
th, td, .totals div { border: .75pt solid var(--rule) }
th { background: var(--tint); color: var(--text); border-color: var(--accent) }
.totals div, .totals .final { margin: -.75pt 0 0; padding-block: 5.5pt }
.totals .final { position: relative; background: var(--tint); border: 1.5pt solid var(--accent) }
footer { border-top: 1pt dashed var(--accent) }
`,
  studio: `
header { flex-direction: column-reverse; gap: 14pt }
.title { display: flex; max-width: none; justify-content: space-between; align-items: baseline; gap: 20pt; padding-bottom: 8pt; text-align: start; border-bottom: 4pt solid var(--text) }
h1 { font-size: 46pt; color: var(--text); letter-spacing: calc(var(--tracking) * -.4) }
.number { font: 600 16pt var(--display); white-space: nowrap }
.shop { flex-direction: row-reverse; justify-content: space-between }
.about { padding: 16pt; align-items: center; background: var(--tint); border-radius: 12pt }
.headline { display: block; order: -1; color: var(--accent) }
h3, th { font-size: 8.5pt; text-transform: none; letter-spacing: 0 }
th { color: var(--text); border-bottom: 1.5pt solid var(--text) }
th:first-child, td:first-child { padding-inline-start: 0 }
th:last-child, td:last-child { padding-inline-end: 0 }
.totals div, .totals .final { padding-inline: 0 }
.totals .final { font-size: 15pt; color: var(--accent); border-top: 1.5pt solid var(--text) }
footer { border: 0; text-align: start; font: 600 13pt var(--display); color: var(--text) }
`,
};

/** Every character is an escape, so no text can end the string or the style sheet. */
function cssString(text: string): string {
  return `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}"`;
}

/** Names the paper on its later pages, in case they come apart. */
function runningHead({ shop, title, number }: Paper): string {
  const content = cssString(joinDetails([shop.name, title, number]) ?? '');
  return `
@page { @top-center { content: ${content}; ${MARGIN_TEXT} } }
@page :first { @top-center { content: none } }`;
}

/** Font families are named after their `Typeface`. */
export function paperCss(paper: Paper): string {
  const { inks, display, body } = DESIGNS[paper.design];
  const fallback = '"arabic", "devanagari", sans-serif';
  const variables = {
    ...inks,
    body: `"${body}", ${fallback}`,
    display: `"${display}", "${body}", ${fallback}`,
  };
  const declarations = Object.entries(variables).map(([name, value]) => `--${name}: ${value}`);
  return `:root { ${declarations.join('; ')} }${runningHead(paper)}${SHARED}${LAYOUTS[paper.design]}`;
}
