import { isCreditNote, isPayment, isSale } from './collections';
import type { Day } from './dates';
import { cents } from './decimal';
import { toBase } from './pricing';
import type { Fact, Method, Sale } from './records';

export const MOVEMENT_KINDS = ['sale', 'repayment', 'refund', 'void'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** Money that the shop received (positive) or paid out (negative). */
export interface MoneyMovement {
  factId: string;
  kind: MovementKind;
  day: Day;
  /** Who recorded the fact or, for a void, who voided it. */
  uid: string;
  method: Method;
  currency: string;
  /** In cents of `currency`. */
  amount: bigint;
  /** In cents of the business currency. */
  baseAmount: bigint;
}

type MovementValue = Omit<MoneyMovement, 'factId' | 'day' | 'uid'>;

/** Converts the running sum of the tenders, so that their base amounts add up to the ledger's credit. */
function convertTenders({ tenders, currency, fxRate }: Sale): MovementValue[] {
  let paid = 0n;
  return tenders.map((tender) => {
    const amount = cents(tender.amount);
    const baseAmount = toBase(paid + amount, fxRate) - toBase(paid, fxRate);
    paid += amount;
    return { kind: 'sale', method: tender.method, currency, amount, baseAmount };
  });
}

function listMovementValues(fact: Fact, businessCurrency: string): MovementValue[] {
  if (isSale(fact)) return convertTenders(fact);
  if (isCreditNote(fact)) {
    const { refundMethod: method, currency, total, baseTotal } = fact;
    return method
      ? [{ kind: 'refund', method, currency, amount: -cents(total), baseAmount: -cents(baseTotal) }]
      : [];
  }
  // An opening balance or a write-off has no method, because it moves no money.
  if (!fact.method) return [];
  const kind = isPayment(fact) ? 'repayment' : 'refund';
  const amount = kind === 'repayment' ? cents(fact.amount) : -cents(fact.amount);
  return [{ kind, method: fact.method, currency: businessCurrency, amount, baseAmount: amount }];
}

/** A voided fact keeps its original movements, and gains their reverse on the date of the void. */
export function listMoneyMovements(fact: Fact, businessCurrency: string): MoneyMovement[] {
  const { id: factId, date: day, createdBy: uid, voided } = fact;
  const originals = listMovementValues(fact, businessCurrency).map((value) => ({
    ...value,
    factId,
    day,
    uid,
  }));
  if (!voided) return originals;

  const reversals = originals.map((original): MoneyMovement => ({
    ...original,
    kind: 'void',
    day: voided.date,
    uid: voided.by,
    amount: -original.amount,
    baseAmount: -original.baseAmount,
  }));
  return [...originals, ...reversals];
}
