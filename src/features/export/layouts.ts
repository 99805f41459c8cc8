/** The columns of each exported file. */
import { isCreditNote } from '@/core/collections';
import type { Day } from '@/core/dates';
import { negated, type Decimal } from '@/core/decimal';
import { entryOf } from '@/core/entries';
import type { Adjustment, Customer, DocLine, Document, Fact, Method, Payment, Product } from '@/core/records';
import type { Tables } from '@/src/data/state';
import type { TextKey, Translate } from '@/src/i18n/translator';

import { dayCell, numberCell, type CsvCell } from './csv';

export type Layout<T> = [header: string, cell: (item: T) => CsvCell][];

export interface LineOfDocument {
  document: Document;
  line: DocLine;
  isFirst: boolean;
}

type GetLabel = (key: TextKey) => string;

/** Rows repeat a few labels, and `t` costs more than all the other cells of a row together. */
function createLabelCache(t: Translate): GetLabel {
  const labels: Partial<Record<TextKey, string>> = {};
  return (key) => (labels[key] ??= t(key));
}

function formatMethods(methods: readonly (Method | null)[], getLabel: GetLabel): string {
  return [...new Set(methods)]
    .flatMap((method) => (method ? getLabel(`common.method.${method}`) : []))
    .join(' + ');
}

export function customerLayout(t: Translate, owingSince: (id: string) => Day | undefined): Layout<Customer> {
  return [
    [t('transfer.field.name'), ({ name }) => name],
    [t('transfer.field.phone'), ({ phone }) => phone],
    [t('transfer.field.email'), ({ email }) => email],
    [t('transfer.field.balance'), ({ balance }) => numberCell(balance)],
    [t('transfer.field.since'), ({ id }) => dayCell(owingSince(id))],
    [t('transfer.field.creditLimit'), ({ creditLimit }) => numberCell(creditLimit)],
    [t('transfer.field.id'), ({ id }) => id],
  ];
}

export function productLayout(t: Translate, { categories }: Tables): Layout<Product> {
  return [
    [t('transfer.field.name'), ({ name }) => name],
    [t('transfer.field.price'), ({ price }) => numberCell(price)],
    [t('transfer.field.barcode'), ({ barcode }) => barcode],
    [t('transfer.field.cost'), ({ cost }) => numberCell(cost)],
    [t('transfer.field.category'), ({ categoryId }) => categoryId && categories.get(categoryId)?.name],
    [t('transfer.field.stock'), ({ trackStock, stockQty }) => (trackStock ? numberCell(stockQty) : null)],
    [t('transfer.field.reorderLevel'), ({ reorderLevel }) => numberCell(reorderLevel)],
    [t('transfer.field.id'), ({ id }) => id],
  ];
}

/** Returns are negative, and a document's own figures stand on its first line only, so every column adds up. */
export function documentLayout(t: Translate): Layout<LineOfDocument> {
  const getLabel = createLabelCache(t);
  const signed = (document: Document, value: Decimal): CsvCell =>
    numberCell(isCreditNote(document) ? negated(value) : value);
  const once =
    (figure: 'subtotal' | 'taxAmount' | 'rounding' | 'total' | 'amountPaid' | 'baseTotal' | 'due') =>
    ({ document, isFirst }: LineOfDocument): CsvCell =>
      isFirst ? signed(document, document[figure]) : null;
  const methodsOf = (document: Document): (Method | null)[] =>
    isCreditNote(document) ? [document.refundMethod] : document.tenders.map(({ method }) => method);

  return [
    [t('transfer.export.column.number'), ({ document }) => document.number],
    [t('common.date'), ({ document }) => dayCell(document.date)],
    [t('transfer.export.column.type'), ({ document }) => getLabel(`common.documentType.${document.type}`)],
    [t('transfer.export.column.status'), ({ document }) => getLabel(`common.status.${document.status}`)],
    [t('common.customer'), ({ document }) => document.customerName],
    [t('transfer.export.column.item'), ({ line }) => line.name],
    [t('common.quantity'), ({ document, line }) => signed(document, line.qty)],
    [t('common.price'), ({ line }) => numberCell(line.unitPrice)],
    [t('transfer.export.column.discount'), ({ line }) => numberCell(line.discountPct)],
    [t('transfer.export.column.lineTotal'), ({ document, line }) => signed(document, line.lineTotal)],
    [t('transfer.field.cost'), ({ line }) => numberCell(line.unitCost)],
    [t('common.subtotal'), once('subtotal')],
    [t('common.tax'), once('taxAmount')],
    [t('transfer.export.column.rounding'), once('rounding')],
    [t('common.total'), once('total')],
    [t('transfer.export.column.paid'), once('amountPaid')],
    [t('common.paidBy'), ({ document }) => formatMethods(methodsOf(document), getLabel)],
    [t('common.currency'), ({ document }) => document.currency],
    [t('transfer.export.column.rate'), ({ document }) => numberCell(document.fxRate)],
    [t('transfer.export.column.baseTotal'), once('baseTotal')],
    [t('transfer.export.column.due'), once('due')],
    [t('transfer.export.column.dueDate'), ({ document }) => dayCell(document.dueDate)],
    [
      t('transfer.export.column.returnOf'),
      ({ document }) => (isCreditNote(document) ? document.refNumber : null),
    ],
    [t('transfer.export.column.voidedOn'), ({ document }) => voidedOn(document)],
    [t('transfer.export.column.tempNumber'), ({ document }) => document.tempNumber],
  ];
}

const voidedOn = ({ voided }: Fact): CsvCell => dayCell(voided?.date);

/** A payment is what came in. An adjustment is signed as it moves the debt. */
export function entryLayout(t: Translate, { customers }: Tables): Layout<Payment | Adjustment> {
  const getLabel = createLabelCache(t);
  return [
    [t('common.date'), ({ date }) => dayCell(date)],
    [
      t('transfer.export.column.type'),
      (fact) => getLabel(`ledger.kind.${'kind' in fact ? fact.kind : 'payment'}`),
    ],
    [t('common.customer'), ({ customerId }) => customers.get(customerId)?.name],
    [t('common.amount'), (fact) => numberCell('kind' in fact ? entryOf(fact).amount : fact.amount)],
    [t('common.paidBy'), ({ method }) => formatMethods([method], getLabel)],
    [t('common.note'), ({ note }) => note],
    [t('transfer.export.column.voidedOn'), voidedOn],
  ];
}
