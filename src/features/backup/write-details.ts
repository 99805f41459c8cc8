import { money, type Decimal } from '@/core/decimal';
import { paidAtSale } from '@/core/pricing';
import type { Fact } from '@/core/records';
import type { Write } from '@/core/writes';

import type { Wording } from './write-summary';

type Detail = [label: string, value: string];
type MaybeDetail = [label: string, value: string | false | null | undefined];

/** A wholesaler's sale has a thousand lines. Its form shows them all. */
const MOST_LINES = 30;

/** The document, payment or adjustment that a void or a return names. */
export function namedFactId({ type, data }: Write): string | null {
  if (type === 'return.create') return data.refDocId;
  return type.endsWith('.void') ? data.id : null;
}

function factDetails(fact: Fact | null, { t, format, customers }: Wording): MaybeDetail[] {
  if (!fact) return [];
  return [
    [t('common.customer'), customers.get(fact.customerId ?? '')?.name],
    'number' in fact
      ? [format.leftToRight(fact.number), format.money(fact.total, fact.currency)]
      : [t('common.amount'), format.money(fact.amount)],
  ];
}

function lineDetails({ type, data }: Write, fact: Fact | null, { t, format, products }: Wording): Detail[] {
  const unnamed = t('backup.kind.product');
  switch (type) {
    case 'sale.create':
      return data.lines.map(({ name, qty, unitPrice, discountPct }) => {
        const line = { quantity: format.quantity(qty), price: format.money(unitPrice, data.currency) };
        const discount = format.percent(discountPct);
        return [
          name,
          discountPct === '0'
            ? t('backup.detail.line', line)
            : t('backup.detail.lineOff', { ...line, discount }),
        ];
      });
    case 'return.create': {
      const sold = fact && 'lines' in fact ? fact.lines : [];
      return data.lines.map(({ index, qty }) => [sold[index]?.name ?? unnamed, format.quantity(qty)]);
    }
    case 'stock.receive':
      return data.lines.map(({ productId, qty, unitCost }) => [
        products.get(productId)?.name ?? unnamed,
        t('backup.detail.line', { quantity: format.quantity(qty), price: format.money(unitCost) }),
      ]);
    default:
      return [];
  }
}

function fieldDetails({ data }: Write, { t, format }: Wording): MaybeDetail[] {
  const amount = (value?: Decimal | null): string | null => (value ? format.money(value) : null);
  return [
    [t('backup.detail.paid'), 'tenders' in data && format.money(money(paidAtSale(data)), data.currency)],
    [t('backup.detail.number'), 'tempNumber' in data && format.leftToRight(data.tempNumber)],
    [t('common.phone'), 'phone' in data && data.phone && format.leftToRight(data.phone)],
    [t('common.email'), 'email' in data && data.email],
    [t('backup.detail.role'), 'role' in data && t(`common.role.${data.role}`)],
    [t('customers.creditLimit'), 'creditLimit' in data && amount(data.creditLimit)],
    [t('common.price'), 'price' in data && amount(data.price)],
    [t('backup.detail.cost'), 'cost' in data && amount(data.cost)],
    [t('backup.detail.barcode'), 'barcode' in data && data.barcode],
    [t('common.paidBy'), 'method' in data && data.method && t(`common.method.${data.method}`)],
    [t('common.date'), 'date' in data && format.day(data.date)],
    [t('common.date'), 'remindAt' in data && format.dateTime(data.remindAt)],
    [t('common.note'), 'note' in data && data.note],
    [t('common.note'), 'reason' in data && data.reason],
    [t('common.note'), 'message' in data && data.message],
  ];
}

/** What was typed into a write, so that it can be read, or entered again, before it is discarded. */
export function detailsOf(write: Write, namedFact: Fact | null, wording: Wording): Detail[] {
  const lines = lineDetails(write, namedFact, wording);
  const unlisted = lines.length - MOST_LINES;
  const details: MaybeDetail[] = [
    ...factDetails(namedFact, wording),
    ...lines.slice(0, MOST_LINES),
    [wording.t('backup.detail.moreLines'), unlisted > 0 && wording.format.count(unlisted)],
    ...fieldDetails(write, wording),
  ];
  return details.filter((detail): detail is Detail => Boolean(detail[1]));
}
