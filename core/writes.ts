/** Every change to the books is one of these writes. `docs/api.md` describes them. */
import { z } from 'zod';

import type { Instant } from './dates';
import { refuse } from './errors';
import { field, listOf, parseInput } from './fields';
import { LIMITS } from './limits';
import { FREE_DESIGN } from './premium';
import { METHODS } from './records';

const method = z.enum(METHODS);

/** An optional field that is never stored as null: omitted, it is unchanged, and `null` means `defaultValue`. */
function resetOnNull<T>(schema: z.ZodType<T, T>, defaultValue: T): z.ZodOptional<z.ZodType<T, T | null>> {
  return schema
    .nullable()
    .transform((value): T => value ?? defaultValue)
    .optional();
}

const flag = resetOnNull(z.boolean(), false);

function lines<T extends z.ZodType>(line: T): z.ZodType<z.output<T>[], z.input<T>[]> {
  return listOf(line, LIMITS.linesPerDocument, 'too_many_lines').refine(
    (list) => list.length > 0,
    'no_lines',
  );
}

const voiding = z.object({ id: field.id, date: field.day, reason: field.note.nullish() });
const bankLine = field.shortText.nullable().default(null);

export const WRITE_SCHEMAS = {
  'business.save': z.object({
    id: field.id,
    name: field.name,
    currency: field.currency,
    language: field.language,
    timeZone: field.timeZone,
    defaultTaxRate: field.percent,
    logoUrl: field.note.nullish(),
    address: field.note.nullish(),
    phone: field.shortText.nullish(),
    taxId: field.shortText.nullish(),
    bank: z.object({ bankName: bankLine, accountName: bankLine, accountNumber: bankLine }).nullish(),
    country: field.country.nullish(),
    taxIncluded: flag,
    roundTo: field.positiveMoney.nullish(),
    paymentTermDays: resetOnNull(field.termDays, 0),
    footer: field.note.nullish(),
    reminderMessage: field.note.nullish(),
    nextDocNumber: resetOnNull(field.documentNumber, 1),
    designId: resetOnNull(field.name, FREE_DESIGN),
  }),
  'customer.save': z.object({
    id: field.id,
    name: field.name,
    phone: field.shortText.nullish(),
    email: field.shortText.nullish(),
    creditLimit: field.money.nullish(),
    deleted: flag,
  }),
  'customer.remind': z.object({ id: field.id }),
  'product.save': z.object({
    id: field.id,
    name: field.name,
    price: field.money,
    barcode: field.shortText.nullish(),
    cost: field.money.nullish(),
    photoUrl: field.note.nullish(),
    categoryId: field.id.nullish(),
    trackStock: flag,
    reorderLevel: field.stockLevel.nullish(),
    deleted: flag,
  }),
  'category.save': z.object({ id: field.id, name: field.name, deleted: flag }),
  'supplier.save': z.object({
    id: field.id,
    name: field.name,
    phone: field.shortText.nullish(),
    note: field.note.nullish(),
    deleted: flag,
  }),
  'reminder.save': z.object({
    id: field.id,
    customerId: field.id,
    remindAt: field.instant,
    message: field.note.nullish(),
    done: flag,
    deleted: flag,
  }),
  'member.save': z.object({
    id: field.id,
    email: field.email,
    name: field.shortText.nullish(),
    role: z.enum(['manager', 'cashier']),
    maxDiscountPct: field.percent,
    canVoid: z.boolean(),
    disabled: flag,
    deleted: flag,
  }),
  'sale.create': z.object({
    id: field.id,
    tempNumber: field.name,
    type: z.enum(['receipt', 'invoice']),
    date: field.day,
    customerId: field.id.nullish(),
    dueDate: field.day.nullish(),
    currency: field.currency,
    fxRate: field.rate,
    taxRate: field.percent,
    taxIncluded: z.boolean().nullish(),
    roundTo: field.positiveMoney.nullish(),
    lines: lines(
      z.object({
        productId: field.id.nullish(),
        name: field.name,
        qty: field.quantity,
        unitPrice: field.money,
        discountPct: field.percent,
        unitCost: field.money.nullish(),
      }),
    ),
    tenders: listOf(z.object({ method, amount: field.money }), LIMITS.tendersPerSale, 'too_many_tenders'),
  }),
  'return.create': z.object({
    id: field.id,
    tempNumber: field.name,
    date: field.day,
    refDocId: field.id,
    lines: lines(z.object({ index: field.lineIndex, qty: field.quantity, damaged: flag })),
    refundMethod: method.nullish(),
  }),
  'payment.create': z.object({
    id: field.id,
    customerId: field.id,
    amount: field.positiveMoney,
    method,
    date: field.day,
    note: field.note.nullish(),
    docId: field.id.nullish(),
  }),
  'adjustment.create': z
    .object({
      id: field.id,
      customerId: field.id,
      kind: z.enum(['opening', 'write_off', 'refund']),
      amount: field.signedMoney,
      date: field.day,
      method: method.nullish(),
      note: field.note.nullish(),
    })
    .refine((data) => data.kind === 'opening' || !data.amount.startsWith('-'), {
      message: 'not_positive',
      path: ['amount'],
    }),
  'document.void': voiding,
  'payment.void': voiding,
  'adjustment.void': voiding,
  'stock.receive': z.object({
    id: field.id,
    supplierId: field.id.nullish(),
    lines: lines(z.object({ productId: field.id, qty: field.quantity, unitCost: field.money })),
  }),
  'stock.adjust': z.object({
    id: field.id,
    productId: field.id,
    qtyDelta: field.signedQuantity,
    note: field.note.nullish(),
  }),
};

export type WriteType = keyof typeof WRITE_SCHEMAS;
export type WriteData<T extends WriteType> = z.output<(typeof WRITE_SCHEMAS)[T]>;

/** What a write does, apart from when it was made. */
export type Command<T extends WriteType = WriteType> = { [K in T]: { type: K; data: WriteData<K> } }[T];
export type Write<T extends WriteType = WriteType> = Command<T> & { id: string; at: Instant };

/** Checks a write's `type` and `data`, and tidies them. Throws a `Refusal`. */
export function parseCommand({ type, data }: { type?: unknown; data?: unknown }): Command {
  if (typeof type !== 'string' || !Object.hasOwn(WRITE_SCHEMAS, type)) refuse('unknown_write');
  return { type, data: parseInput(WRITE_SCHEMAS[type as WriteType], data) } as Command;
}

const CREATING: readonly WriteType[] = [
  'sale.create',
  'return.create',
  'payment.create',
  'adjustment.create',
  'stock.receive',
  'stock.adjust',
];

/** Whether `data.id` names a new fact, and so must not be in use. */
export function createsFact(type: WriteType): boolean {
  return CREATING.includes(type);
}
