import { isSale } from '@/core/collections';
import { signOf } from '@/core/decimal';
import type { DocLine, Document, Fact, ReturnedLine } from '@/core/records';
import { returnedTotals } from '@/core/returns';
import {
  joinDetails,
  type Paper,
  type PaperFigure,
  type PaperNote,
  type PaperRow,
  type PaperTable,
} from '@/src/features/paper/paper';
import { forCustomer, paperOn, type Addressee, type Stationery } from '@/src/features/paper/stationery';

import { wasPaidInFull } from './document-state';
import { priceFigures, refundFigures, settlementFigures } from './document-totals';

interface DocumentContext {
  /** The customer as the books have them now. The document keeps the name that it was made out to. */
  customer?: Addressee;
  /** The server did not take it, so it must not pass for a document of the shop. */
  isRefused?: boolean;
}

function linesTable({ t, format }: Stationery, { lines, currency }: Document): PaperTable {
  const hasDiscounts = lines.some((line) => signOf(line.discountPct) > 0);

  const rowOf = (line: DocLine | ReturnedLine): PaperRow => {
    const qty = format.quantity(line.qty);
    const price = format.money(line.unitPrice, currency);
    const rate = signOf(line.discountPct) > 0 ? format.percent(line.discountPct) : '';
    return {
      cells: [line.name, qty, price, ...(hasDiscounts ? [rate] : []), format.money(line.lineTotal, currency)],
      note: joinDetails([
        'damaged' in line && line.damaged && t('paper.damaged'),
        signOf(line.returnedQty) > 0 && t('paper.returnedQty', { qty: format.quantity(line.returnedQty) }),
      ]),
      narrow: { detail: joinDetails([`${qty} × ${price}`, rate && t('paper.discountOff', { rate })]) },
    };
  };

  const figures = [
    t('paper.qty'),
    t('common.price'),
    ...(hasDiscounts ? [t('common.discount')] : []),
    t('common.amount'),
  ];
  return {
    columns: [
      { label: t('paper.item'), kind: 'name' },
      ...figures.map((label) => ({ label, kind: 'figure' as const })),
    ],
    rows: lines.map(rowOf),
  };
}

function factsOf({ business, t, format }: Stationery, document: Document): PaperFigure[] {
  const facts = [{ label: t('common.date'), value: format.day(document.date) }];
  if (document.dueDate) facts.push({ label: t('paper.dueDate'), value: format.day(document.dueDate) });
  if (!isSale(document))
    facts.push({ label: t('paper.forSale'), value: format.leftToRight(document.refNumber) });
  // A customer may already hold the temporary number.
  if (document.number !== document.tempNumber) {
    facts.push({ label: t('paper.tempNumber'), value: format.leftToRight(document.tempNumber) });
  }
  if (document.currency !== business.currency) {
    const rate = `1 ${document.currency} = ${format.rate(document.fxRate)} ${business.currency}`;
    facts.push({ label: t('paper.rate'), value: format.leftToRight(rate) });
  }
  return facts;
}

function returnNotes({ t, format }: Stationery, document: Document): PaperNote[] {
  if (!isSale(document) || document.creditNoteIds.length === 0) return [];
  const amount = format.money(returnedTotals(document).total, document.currency);
  return [{ lines: [t('paper.returnedWorth', { amount })] }];
}

/** The reason for a void is the shop's own, and stays off the paper. */
export function voidNotes({ t, format }: Stationery, { voided }: Fact): PaperNote[] {
  return voided ? [{ lines: [t('paper.voidedOn', { date: format.day(voided.date) })] }] : [];
}

function stampOf({ t }: Stationery, document: Document, isRefused: boolean): Paper['stamp'] {
  if (isRefused) return { kind: 'void', text: t('paper.stamp.refused') };
  if (document.voided) return { kind: 'void', text: t('paper.stamp.void') };
  return isSale(document) && wasPaidInFull(document) ? { kind: 'paid', text: t('paper.stamp.paid') } : null;
}

/** A receipt, an invoice or a credit note. */
export function documentPaper(
  stationery: Stationery,
  document: Document,
  { customer, isRefused = false }: DocumentContext = {},
): Paper {
  const { t, format } = stationery;
  const name = document.customerName ?? customer?.name;
  const outcome = isSale(document)
    ? settlementFigures(stationery, document)
    : refundFigures(stationery, document);
  const totals = [...priceFigures(stationery, document), ...(isRefused ? [] : outcome)];

  return paperOn(stationery, {
    title: t(`common.documentType.${document.type}`),
    number: format.leftToRight(document.number),
    facts: factsOf(stationery, document),
    headline: totals.find(({ emphasis }) => emphasis === 'final') ?? null,
    tables: [linesTable(stationery, document)],
    totals,
    stamp: stampOf(stationery, document, isRefused),
    ...forCustomer(
      stationery,
      t(document.type === 'invoice' ? 'paper.billTo' : 'common.customer'),
      name ? { name, phone: customer?.phone } : null,
      [...voidNotes(stationery, document), ...returnNotes(stationery, document)],
    ),
  });
}
