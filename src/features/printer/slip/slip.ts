import type { Language } from '@/core/format/languages';
import { narrowRow, type Paper, type PaperFigure, type PaperTable } from '@/src/features/paper/paper';

export type LineStyle = 'regular' | 'bold' | 'large' | 'banner';

export interface TextLine {
  kind: 'text';
  text: string;
  /** Aligned at the end of the line, or of the next line if both do not fit. Empty for none. */
  value: string;
  align: 'start' | 'center';
  style: LineStyle;
}

export type SlipLine = TextLine | { kind: 'rule' };

/** A `Paper` in a single column, independent of the paper width and of how each line is encoded. */
export interface Slip {
  language: Language;
  logoUrl: string | null;
  lines: SlipLine[];
}

const RULE: SlipLine = { kind: 'rule' };
/** In the `large` style, a longer amount would wrap between its digits on 58 mm paper. */
const MAX_LARGE_VALUE_LENGTH = 17;
/** C0, DEL and C1, which a printer would execute as commands. */
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]+/g;

function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').trim();
}

function createLine(text = '', value = '', style: LineStyle = 'regular'): TextLine {
  return {
    kind: 'text',
    text: removeControlCharacters(text),
    value: removeControlCharacters(value),
    align: 'start',
    style,
  };
}

function createCenteredLine(text: string, style?: LineStyle): TextLine {
  return { ...createLine(text, '', style), align: 'center' };
}

function createFigureLine({ label, value, emphasis }: PaperFigure): TextLine {
  if (!emphasis) return createLine(label, value);
  const isLarge = emphasis === 'final' && value.length <= MAX_LARGE_VALUE_LENGTH;
  return createLine(label, value, isLarge ? 'large' : 'bold');
}

/** The amount shares a line with the unit price, so a non-ASCII currency symbol costs one raster line per row. */
function buildTableLines(table: PaperTable): TextLine[] {
  const rowLines = table.rows.flatMap((row) => {
    const { name, detail, figure, underFigure } = narrowRow(table, row);
    const lines = detail ? [createLine(name), createLine(detail, figure)] : [createLine(name, figure)];
    return underFigure ? [...lines, createLine(table.columns.at(-1)?.label, underFigure)] : lines;
  });
  return [createLine(table.heading, '', 'bold'), ...rowLines];
}

function buildPartyLines({ party }: Paper): TextLine[] {
  if (!party) return [];
  return [createLine(party.label, party.name), ...party.lines.map((line) => createLine('', line))];
}

/** Drops empty lines and sections, and puts a rule between the remaining sections. */
function joinSections(sections: TextLine[][]): SlipLine[] {
  return sections
    .map((lines) => lines.filter(({ text, value }) => text !== '' || value !== ''))
    .filter((lines) => lines.length > 0)
    .flatMap((lines, index) => (index === 0 ? lines : [RULE, ...lines]));
}

export function buildSlip(paper: Paper): Slip {
  const { language, shop, stamp, totals } = paper;
  // Printed at both ends, so that tearing off one end does not leave a valid-looking slip.
  const voidLines = stamp?.kind === 'void' ? [createCenteredLine(`* ${stamp.text} *`, 'banner')] : [];
  const paidLines = stamp?.kind === 'paid' ? [createCenteredLine(`* ${stamp.text} *`, 'bold')] : [];

  const lines = joinSections([
    [createCenteredLine(shop.name, 'large'), ...shop.lines.map((line) => createCenteredLine(line))],
    [
      createLine(paper.title, paper.number ?? '', 'bold'),
      ...voidLines,
      ...paper.facts.filter((fact) => !totals.includes(fact)).map(createFigureLine),
      ...buildPartyLines(paper),
    ],
    ...paper.tables.map(buildTableLines),
    [...totals.map(createFigureLine), ...paidLines, ...voidLines],
    paper.notes.flatMap((note) => [
      createLine(note.heading, '', 'bold'),
      ...note.lines.map((line) => createLine(line)),
    ]),
    paper.footer.map((line) => createCenteredLine(line)),
  ]);
  return { language, logoUrl: shop.logoUrl, lines };
}
