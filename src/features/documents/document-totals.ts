import { NO_MONEY, money, signOf, sumCents, type Decimal } from '@/core/decimal';
import { paidAtSale, toBase } from '@/core/pricing';
import type { CreditNote, Document, Sale, Settlement } from '@/core/records';
import type { PaperFigure } from '@/src/features/paper/paper';
import type { Stationery } from '@/src/features/paper/stationery';

const SETTLED_BY = ['payments', 'returns', 'credit', 'writeOff'] as const;

/** From the lines down to the total, and on to the shop's currency. */
export function priceFigures({ business, t, format }: Stationery, document: Document): PaperFigure[] {
  const { currency, taxIncluded, taxRate, rounding } = document;
  const figure = (label: string, amount: Decimal): PaperFigure => ({
    label,
    value: format.money(amount, currency),
  });
  const isTaxed = signOf(taxRate) > 0;
  const rate = format.percent(taxRate);
  const figures: PaperFigure[] = [];

  if (isTaxed || rounding !== NO_MONEY) {
    figures.push(
      figure(t(isTaxed && taxIncluded ? 'paper.beforeTax' : 'common.subtotal'), document.subtotal),
    );
  }
  if (isTaxed)
    figures.push(
      figure(t(taxIncluded ? 'paper.taxIncluded' : 'paper.taxAdded', { rate }), document.taxAmount),
    );
  if (rounding !== NO_MONEY)
    figures.push({ label: t('paper.rounding'), value: format.signedMoney(rounding, currency) });
  figures.push({
    ...figure(t('common.total'), document.total),
    emphasis: document.due === NO_MONEY ? 'final' : 'strong',
  });
  if (currency !== business.currency) {
    const label = t('paper.totalIn', { currency: business.currency });
    figures.push({ label, value: format.money(document.baseTotal), emphasis: 'strong' });
  }
  return figures;
}

function tenderFigures({ business, t, format }: Stationery, sale: Sale): PaperFigure[] {
  if (sale.currency === business.currency || sale.tenders.length === 0) {
    return sale.tenders.map(({ method, amount }) => ({
      label: t('paper.paidWith', { how: t(`common.method.${method}`) }),
      value: format.money(amount),
    }));
  }
  // The books convert the tenders' sum, so converting each could be a cent out.
  const paid = paidAtSale(sale);
  const how = format.money(money(paid), sale.currency);
  return [{ label: t('paper.paidWith', { how }), value: format.money(money(toBase(paid, sale.fxRate))) }];
}

function sourceOf(sale: Sale, { id, kind }: Settlement): (typeof SETTLED_BY)[number] {
  if (kind === 'payment') return 'payments';
  if (kind === 'write_off') return 'writeOff';
  return sale.creditNoteIds.includes(id) ? 'returns' : 'credit';
}

/** What became of a sale's total, in the shop's currency. With what is due, the figures add up to it. */
export function settlementFigures(stationery: Stationery, sale: Sale): PaperFigure[] {
  const { t, format } = stationery;
  const figures = tenderFigures(stationery, sale);
  if (sale.voided) return figures;

  for (const source of SETTLED_BY) {
    const settlements = sale.settledBy.filter((each) => sourceOf(sale, each) === source);
    const sum = sumCents(settlements, ({ amount }) => amount);
    if (sum > 0n) figures.push({ label: t(`paper.settledBy.${source}`), value: format.money(money(sum)) });
  }
  if (sale.type === 'invoice') {
    const emphasis = sale.due === NO_MONEY ? 'strong' : 'final';
    figures.push({ label: t('paper.due'), value: format.money(sale.due), emphasis });
  }
  return figures;
}

export function refundFigures({ t, format }: Stationery, note: CreditNote): PaperFigure[] {
  if (!note.refundMethod) return [{ label: t('paper.keptOnAccount'), value: format.money(note.baseTotal) }];
  const how = t(`common.method.${note.refundMethod}`);
  return [{ label: t('paper.handedBack', { how }), value: format.money(note.total, note.currency) }];
}
