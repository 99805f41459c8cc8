import type { Day, Instant } from './dates';
import type { Decimal } from './decimal';

export const METHODS = ['cash', 'transfer', 'card', 'other'] as const;
export type Method = (typeof METHODS)[number];
export type Role = 'owner' | 'manager' | 'cashier';

/** A record that `*.save` edits. The stamp decides last-write-wins. */
export interface Editable {
  id: string;
  savedAt: Instant;
  /** The phone that made the standing edit. */
  savedBy: string;
  createdAt: Instant;
}

export interface BankDetails {
  bankName: string | null;
  accountName: string | null;
  accountNumber: string | null;
}

export interface Business extends Editable {
  ownerUid: string;
  name: string;
  logoUrl: string | null;
  address: string | null;
  phone: string | null;
  taxId: string | null;
  bank: BankDetails | null;
  currency: string;
  currencyLocked: boolean;
  language: string;
  timeZone: string;
  /** ISO 3166 code: completes local phone numbers, and picks the grouping of amounts. */
  country: string | null;
  defaultTaxRate: Decimal;
  taxIncluded: boolean;
  roundTo: Decimal | null;
  paymentTermDays: number;
  footer: string | null;
  /** The owner's own wording for reminders. */
  reminderMessage: string | null;
  nextDocNumber: number;
  designId: string;
  premium: boolean;
  premiumUntil: Instant | null;
}

export interface Member extends Editable {
  /** Null until the invitation is accepted. */
  uid: string | null;
  businessId: string;
  email: string;
  name: string | null;
  role: Role;
  maxDiscountPct: Decimal;
  canVoid: boolean;
  status: 'invited' | 'active' | 'disabled';
  deleted: boolean;
}

export interface Customer extends Editable {
  name: string;
  phone: string | null;
  email: string | null;
  creditLimit: Decimal | null;
  balance: Decimal;
  /** The `entryOrder` of the last entry: one that sorts after it needs no settled history. */
  lastEntry: string | null;
  lastPaymentDate: Day | null;
  lastPaymentAmount: Decimal | null;
  /** When a reminder to this customer was last opened. */
  remindedAt: Instant | null;
  /** The public statement link. Only the server sets it. */
  statementUrl: string | null;
  deleted: boolean;
}

export interface Product extends Editable {
  name: string;
  price: Decimal;
  barcode: string | null;
  /** Never sent to a cashier. */
  cost?: Decimal | null;
  costAt: Instant | null;
  photoUrl: string | null;
  categoryId: string | null;
  trackStock: boolean;
  /** The latest spell of tracking. A sale moves stock only if it was made inside it. */
  trackedSince: Instant | null;
  trackedUntil: Instant | null;
  stockQty: Decimal;
  reorderLevel: Decimal | null;
  deleted: boolean;
}

export interface Category extends Editable {
  name: string;
  /** Set when another phone had already made this name: products sent here go to that category. */
  mergedInto: string | null;
  deleted: boolean;
}

export interface Supplier extends Editable {
  name: string;
  phone: string | null;
  note: string | null;
  deleted: boolean;
}

export interface Reminder extends Editable {
  customerId: string;
  remindAt: Instant;
  message: string;
  done: boolean;
  deleted: boolean;
}

export interface Voiding {
  date: Day;
  at: Instant;
  by: string;
  reason: string | null;
}

interface FactBase {
  id: string;
  date: Day;
  createdAt: Instant;
  createdBy: string;
  voided: Voiding | null;
}

export type AdjustmentKind = 'opening' | 'write_off' | 'refund';
export type DocumentType = 'receipt' | 'invoice' | 'credit_note';
export type DocumentStatus = 'paid' | 'partial' | 'unpaid' | 'voided';
export type EntryKind = DocumentType | AdjustmentKind | 'payment';

/** Part of a credit, spent on a sale or on an adjustment that charges. */
export interface Allocation {
  docId: string;
  amount: Decimal;
}

/** The same link, seen from the charge. */
export interface Settlement {
  id: string;
  kind: EntryKind;
  amount: Decimal;
}

/** Amounts on both sides are in the business currency. */
interface ChargeSide {
  due: Decimal;
  settledBy: Settlement[];
}

interface CreditSide {
  unallocated: Decimal;
  allocations: Allocation[];
}

export interface Tender {
  method: Method;
  amount: Decimal;
}

export interface DocLine {
  productId: string | null;
  name: string;
  qty: Decimal;
  unitPrice: Decimal;
  discountPct: Decimal;
  /** In the business currency. Never sent to a cashier. */
  unitCost?: Decimal | null;
  lineTotal: Decimal;
  returnedQty: Decimal;
  stockMoved: boolean;
}

export interface ReturnedLine extends DocLine {
  /** The line of the sale, from 0. */
  index: number;
  damaged: boolean;
}

export interface Totals {
  subtotal: Decimal;
  taxAmount: Decimal;
  rounding: Decimal;
  total: Decimal;
  /** The total in the business currency. */
  baseTotal: Decimal;
}

export interface PricingTerms {
  taxRate: Decimal;
  taxIncluded: boolean;
  roundTo: Decimal | null;
  fxRate: Decimal;
}

interface DocumentBase extends FactBase, Totals, PricingTerms {
  /** Equal to `tempNumber` until the server has numbered it. */
  number: string;
  tempNumber: string;
  status: DocumentStatus;
  customerId: string | null;
  customerName: string | null;
  currency: string;
  amountPaid: Decimal;
  due: Decimal;
  dueDate: Day | null;
}

export interface Sale extends DocumentBase, ChargeSide {
  type: 'receipt' | 'invoice';
  lines: DocLine[];
  tenders: Tender[];
  /** Its credit notes that are not voided, oldest first. */
  creditNoteIds: string[];
}

export interface CreditNote extends DocumentBase, CreditSide {
  type: 'credit_note';
  lines: ReturnedLine[];
  refDocId: string;
  refNumber: string;
  /** Null when the value was kept on account. */
  refundMethod: Method | null;
}

export type Document = Sale | CreditNote;

export interface Payment extends FactBase, CreditSide {
  customerId: string;
  amount: Decimal;
  method: Method;
  note: string | null;
  /** The invoice to settle first. */
  docId: string | null;
}

export interface Adjustment extends FactBase, ChargeSide, CreditSide {
  customerId: string;
  kind: AdjustmentKind;
  /** Positive, except for an opening balance in the customer's favour. */
  amount: Decimal;
  method: Method | null;
  note: string | null;
}

/** Whatever can stand in a customer's ledger. */
export type Fact = Document | Payment | Adjustment;

export interface StockMovement {
  id: string;
  productId: string;
  type: 'sale' | 'return' | 'receive' | 'adjust';
  qtyDelta: Decimal;
  unitCost: Decimal | null;
  supplierId: string | null;
  docId: string | null;
  docNumber: string | null;
  /** True when it undoes the movement of a voided document. */
  reversal: boolean;
  note: string | null;
  date: Day;
  at: Instant;
  by: string;
}

export interface ActivityItem {
  name: string;
  qty?: Decimal;
  unitPrice?: Decimal;
}

export interface ActivityItemList {
  /** The first few of `totalCount`. */
  items: ActivityItem[];
  totalCount: number;
}

/** Unformatted values for an entry's sentences and its link. */
export interface ActivityParams {
  name?: string;
  number?: string;
  /** The number of the sale that a credit note returns. */
  sale?: string;
  amount?: Decimal;
  /** Of `amount` and of each `unitPrice`. */
  currency?: string;
  change?: Decimal;
  items?: ActivityItemList;
  manual?: ActivityItemList;
  underpriced?: ActivityItemList;
  /** The `date` of the document or payment that `targetId` names. */
  targetDate?: Day;
  customerId?: string;
  productId?: string;
}

export interface Activity {
  id: string;
  uid: string;
  /** A key of `activity` in `locales/en.json`, such as `payment.create`. */
  action: string;
  targetId: string;
  date: Day;
  at: Instant;
  /** In English; the app words `action` and `params` in the reader's language. */
  detail: string;
  params: ActivityParams;
}

export interface Records {
  businesses: Business;
  members: Member;
  customers: Customer;
  products: Product;
  categories: Category;
  suppliers: Supplier;
  reminders: Reminder;
  documents: Document;
  payments: Payment;
  adjustments: Adjustment;
  stockMovements: StockMovement;
  activity: Activity;
}
