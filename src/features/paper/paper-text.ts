import { embedValue } from '@/core/format/bidi';
import { translatorFor } from '@/src/i18n/translator';

import { narrowRow, rowCount, type Paper, type PaperFigure, type PaperTable } from './paper';

/** Beyond this a message stops being short, and gives only the number of lines. */
const MOST_ROWS = 12;

const pair = ({ label, value }: PaperFigure): string => `${label}: ${value}`;

/** The paper as a message. An SMS is paid for by its length, so `brief` leaves out the rows and the footer. */
export function paperText(paper: Paper, length: 'full' | 'brief'): string {
  const t = translatorFor(paper.language);
  const embedName = (name: string): string => embedValue(name, paper.direction);

  const tableLines = (table: PaperTable): (string | undefined)[] => [
    table.heading,
    ...table.rows.map((row) => {
      const { name, detail, figure } = narrowRow(table, row);
      return pair({ label: detail ? `${embedName(name)} (${detail})` : embedName(name), value: figure });
    }),
  ];
  const count = rowCount(paper);
  const tables = count > MOST_ROWS ? [[t('paper.lineCount', { count })]] : paper.tables.map(tableLines);

  const { shop, title, number, stamp, party } = paper;
  const paragraphs = [
    [
      shop.name,
      number ? `${title} ${number}` : title,
      stamp?.kind === 'void' && stamp.text,
      party && pair({ label: party.label, value: embedName(party.name) }),
      ...paper.facts.filter((fact) => !paper.totals.includes(fact)).map(pair),
    ],
    ...(length === 'full' ? tables : []),
    paper.totals.map(pair),
    ...paper.notes.map(({ heading, lines }) => [heading, ...lines]),
    length === 'full' ? paper.footer : [],
  ];
  return paragraphs.flatMap((lines) => lines.filter(Boolean).join('\n') || []).join('\n\n');
}
