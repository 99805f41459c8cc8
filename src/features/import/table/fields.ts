export const FIELDS = {
  customers: [
    'name',
    'phone',
    'balance',
    'since',
    'email',
    'creditLimit',
    'firstName',
    'middleName',
    'lastName',
    'company',
    'otherPhone',
    'debit',
    'credit',
    'side',
    'id',
  ],
  products: [
    'name',
    'price',
    'barcode',
    'cost',
    'category',
    'stock',
    'reorderLevel',
    'tracked',
    'option1',
    'option2',
    'option3',
    'id',
  ],
} as const;

export type ImportKind = keyof typeof FIELDS;
export type Field = (typeof FIELDS)[ImportKind][number];

/** Which column, from 0, holds each field. */
export type Columns = Partial<Record<Field, number>>;

export const NAME_FIELDS: readonly Field[] = ['name', 'firstName', 'lastName', 'company'];
export const PHONE_FIELDS: readonly Field[] = ['phone', 'otherPhone'];
export const OPTION_FIELDS: readonly Field[] = ['option1', 'option2', 'option3'];
export const BALANCE_FIELDS: readonly Field[] = ['balance', 'debit', 'credit', 'side', 'since'];
export const PREMIUM_FIELDS: readonly Field[] = ['cost', 'category', 'stock', 'reorderLevel', 'tracked'];
export const QUANTITY_FIELDS: readonly Field[] = ['stock', 'reorderLevel'];
/** Where the one amount that a row is about can stand. */
export const AMOUNT_FIELDS: readonly Field[] = ['price', 'balance', 'debit', 'credit'];
export const NUMBER_FIELDS: readonly Field[] = [...AMOUNT_FIELDS, 'cost', 'creditLimit', ...QUANTITY_FIELDS];

export function hasAny(columns: Columns, fields: readonly Field[]): boolean {
  return fields.some((field) => columns[field] !== undefined);
}

export function without(columns: Columns, fields: readonly Field[]): Columns {
  return Object.fromEntries(Object.entries(columns).filter(([field]) => !fields.includes(field as Field)));
}

/** Gives a field a column, or none, and takes that column from any field that had it. */
export function withColumn(columns: Columns, field: Field, column: number | undefined): Columns {
  const others = Object.entries(columns).filter(([, taken]) => taken !== column);
  return { ...Object.fromEntries(others), [field]: column };
}
