/** Each collection's columns, described once. Its model, its reads and its upserts are derived from this. */
import type { Collection } from '@/core/collections';
import type { CreditNote, Records, Sale } from '@/core/records';

export type SqlType = 'uuid' | 'text' | 'numeric' | 'integer' | 'boolean' | 'date' | 'timestamptz' | 'json';

/** A question mark allows null. */
type Spec = SqlType | `${SqlType}?`;
export type Fields = Readonly<Record<string, Spec>>;

/** `premium` is not stored: it follows from `premiumUntil` and the clock. */
type StoredKey<T> = T extends unknown ? Exclude<keyof T, 'premium'> : never;

const EDITABLE = { id: 'uuid', savedAt: 'timestamptz', savedBy: 'uuid', createdAt: 'timestamptz' } as const;
const NAMED = { ...EDITABLE, name: 'text', deleted: 'boolean' } as const;
const FACT = {
  id: 'uuid',
  date: 'date',
  createdAt: 'timestamptz',
  createdBy: 'uuid',
  voided: 'json?',
} as const;
const CREDIT = { unallocated: 'numeric', allocations: 'json' } as const;

const DOCUMENT = {
  ...FACT,
  type: 'text',
  number: 'text',
  tempNumber: 'text',
  status: 'text',
  customerId: 'uuid?',
  customerName: 'text?',
  currency: 'text',
  fxRate: 'numeric',
  taxRate: 'numeric',
  taxIncluded: 'boolean',
  roundTo: 'numeric?',
  subtotal: 'numeric',
  taxAmount: 'numeric',
  rounding: 'numeric',
  total: 'numeric',
  baseTotal: 'numeric',
  amountPaid: 'numeric',
  due: 'numeric',
  dueDate: 'date?',
  lines: 'json',
} as const;

export const SALE: Record<keyof Sale, Spec> = {
  ...DOCUMENT,
  tenders: 'json',
  settledBy: 'json',
  creditNoteIds: 'json',
};

export const CREDIT_NOTE: Record<keyof CreditNote, Spec> = {
  ...DOCUMENT,
  ...CREDIT,
  refDocId: 'uuid',
  refNumber: 'text',
  refundMethod: 'text?',
};

export const FIELDS: { [C in Collection]: Record<StoredKey<Records[C]>, Spec> } = {
  businesses: {
    ...EDITABLE,
    ownerUid: 'uuid',
    name: 'text',
    logoUrl: 'text?',
    address: 'text?',
    phone: 'text?',
    taxId: 'text?',
    bank: 'json?',
    currency: 'text',
    currencyLocked: 'boolean',
    language: 'text',
    timeZone: 'text',
    country: 'text?',
    defaultTaxRate: 'numeric',
    taxIncluded: 'boolean',
    roundTo: 'numeric?',
    paymentTermDays: 'integer',
    footer: 'text?',
    reminderMessage: 'text?',
    nextDocNumber: 'integer',
    designId: 'text',
    premiumUntil: 'timestamptz?',
  },
  members: {
    ...EDITABLE,
    businessId: 'uuid',
    uid: 'uuid?',
    email: 'text',
    name: 'text?',
    role: 'text',
    maxDiscountPct: 'numeric',
    canVoid: 'boolean',
    status: 'text',
    deleted: 'boolean',
  },
  categories: { ...NAMED, mergedInto: 'uuid?' },
  products: {
    ...NAMED,
    price: 'numeric',
    barcode: 'text?',
    cost: 'numeric?',
    costAt: 'timestamptz?',
    photoUrl: 'text?',
    categoryId: 'uuid?',
    trackStock: 'boolean',
    trackedSince: 'timestamptz?',
    trackedUntil: 'timestamptz?',
    stockQty: 'numeric',
    reorderLevel: 'numeric?',
  },
  customers: {
    ...NAMED,
    phone: 'text?',
    email: 'text?',
    creditLimit: 'numeric?',
    balance: 'numeric',
    lastEntry: 'text?',
    lastPaymentDate: 'date?',
    lastPaymentAmount: 'numeric?',
    remindedAt: 'timestamptz?',
    statementUrl: 'text?',
  },
  suppliers: { ...NAMED, phone: 'text?', note: 'text?' },
  reminders: {
    ...EDITABLE,
    customerId: 'uuid',
    remindAt: 'timestamptz',
    message: 'text',
    done: 'boolean',
    deleted: 'boolean',
  },
  documents: { ...SALE, ...CREDIT_NOTE },
  payments: {
    ...FACT,
    ...CREDIT,
    customerId: 'uuid',
    amount: 'numeric',
    method: 'text',
    note: 'text?',
    docId: 'uuid?',
  },
  adjustments: {
    ...FACT,
    ...CREDIT,
    customerId: 'uuid',
    kind: 'text',
    amount: 'numeric',
    method: 'text?',
    note: 'text?',
    due: 'numeric',
    settledBy: 'json',
  },
  stockMovements: {
    id: 'text',
    productId: 'uuid',
    type: 'text',
    qtyDelta: 'numeric',
    unitCost: 'numeric?',
    supplierId: 'uuid?',
    docId: 'uuid?',
    docNumber: 'text?',
    reversal: 'boolean',
    note: 'text?',
    date: 'date',
    at: 'timestamptz',
    by: 'uuid',
  },
  activity: {
    id: 'uuid',
    uid: 'uuid',
    action: 'text',
    targetId: 'uuid',
    date: 'date',
    at: 'timestamptz',
    detail: 'text',
    params: 'json',
  },
};

export interface Column {
  /** The record's field. */
  key: string;
  name: string;
  type: SqlType;
  nullable: boolean;
}

function snakeCase(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function tableOf(collection: Collection): string {
  return snakeCase(collection);
}

export function columnsOf(fields: Fields): Column[] {
  return Object.entries(fields).map(([key, spec]) => ({
    key,
    name: snakeCase(key),
    type: spec.replace('?', '') as SqlType,
    nullable: spec.endsWith('?'),
  }));
}
