/** One day's money in and out. Amounts are in the business currency unless they name another. */
import { isSale } from './collections';
import type { Day } from './dates';
import { NO_MONEY, addMoney, money, subtractMoney, sumCents, type Decimal } from './decimal';
import { effectOf } from './entries';
import { MOVEMENT_KINDS, listMoneyMovements, type MoneyMovement, type MovementKind } from './money-movements';
import { METHODS, type Fact, type Method, type Sale } from './records';

export interface DayScope {
  day: Day;
  /** Null for everyone. */
  uid: string | null;
}

/** `moneyIn` and `moneyOut` are never negative. */
export interface MoneyFlow {
  moneyIn: Decimal;
  moneyOut: Decimal;
  net: Decimal;
}

/** Not converted: the amounts are in `currency`. */
export interface CurrencyFlow extends MoneyFlow {
  currency: string;
}

export interface KindFlow extends MoneyFlow {
  kind: MovementKind;
  factCount: number;
}

export interface MethodFlow extends MoneyFlow {
  method: Method;
  /** The part of this flow that moved in other currencies. */
  foreign: CurrencyFlow[];
}

/** Excludes voided sales, whenever they were voided. */
export interface SalesTotals {
  sales: Decimal;
  saleCount: number;
  /** The part of `sales` that was not paid at sale. */
  creditGiven: Decimal;
}

export interface PersonTotals extends MoneyFlow, SalesTotals {
  uid: string;
}

/** `byKind`, `byMethod` and `byPerson` each add up to the day's flow, and omit empty groups. */
export interface DayTotals extends MoneyFlow, SalesTotals {
  byKind: KindFlow[];
  byMethod: MethodFlow[];
  byPerson: PersonTotals[];
  /** Cash alone: the business currency first, then each other currency that moved. */
  cash: CurrencyFlow[];
}

/** What the user entered for one currency. Null means not entered. */
export interface DrawerCount {
  openingFloat: Decimal | null;
  counted: Decimal | null;
}

export interface Drawer extends CurrencyFlow, DrawerCount {
  expected: Decimal;
  /** `counted − expected`: positive is over and negative is short. Null until counted. */
  variance: Decimal | null;
}

function sumFlow(movements: readonly MoneyMovement[], field: 'amount' | 'baseAmount'): MoneyFlow {
  let moneyIn = 0n;
  let moneyOut = 0n;
  for (const movement of movements) {
    if (movement[field] > 0n) moneyIn += movement[field];
    else moneyOut -= movement[field];
  }
  return { moneyIn: money(moneyIn), moneyOut: money(moneyOut), net: money(moneyIn - moneyOut) };
}

function sumSales(sales: readonly Sale[]): SalesTotals {
  return {
    sales: money(sumCents(sales, (sale) => sale.baseTotal)),
    saleCount: sales.length,
    creditGiven: money(sales.reduce((sum, sale) => sum + effectOf(sale), 0n)),
  };
}

function sumCurrency(movements: readonly MoneyMovement[], currency: string): CurrencyFlow {
  const group = movements.filter((movement) => movement.currency === currency);
  return { currency, ...sumFlow(group, 'amount') };
}

function sumForeignCurrencies(movements: readonly MoneyMovement[], businessCurrency: string): CurrencyFlow[] {
  const currencies = new Set(movements.map(({ currency }) => currency));
  currencies.delete(businessCurrency);
  return [...currencies].sort().map((currency) => sumCurrency(movements, currency));
}

function sumByKind(movements: readonly MoneyMovement[]): KindFlow[] {
  return MOVEMENT_KINDS.flatMap((kind) => {
    const group = movements.filter((movement) => movement.kind === kind);
    const factCount = new Set(group.map(({ factId }) => factId)).size;
    return factCount > 0 ? { kind, factCount, ...sumFlow(group, 'baseAmount') } : [];
  });
}

function sumByMethod(movements: readonly MoneyMovement[], businessCurrency: string): MethodFlow[] {
  return METHODS.flatMap((method) => {
    const group = movements.filter((movement) => movement.method === method);
    if (group.length === 0) return [];
    return {
      method,
      foreign: sumForeignCurrencies(group, businessCurrency),
      ...sumFlow(group, 'baseAmount'),
    };
  });
}

function sumByPerson(movements: readonly MoneyMovement[], sales: readonly Sale[]): PersonTotals[] {
  const uids = new Set([...movements.map(({ uid }) => uid), ...sales.map(({ createdBy }) => createdBy)]);
  return [...uids].sort().map((uid) => {
    const ownMovements = movements.filter((movement) => movement.uid === uid);
    const ownSales = sales.filter((sale) => sale.createdBy === uid);
    return { uid, ...sumFlow(ownMovements, 'baseAmount'), ...sumSales(ownSales) };
  });
}

/** `facts` must hold, once each, every fact that is dated or was voided on `scope.day`. Others are ignored. */
export function sumDay(facts: readonly Fact[], scope: DayScope, businessCurrency: string): DayTotals {
  const isInScope = (day: Day, uid: string): boolean =>
    day === scope.day && (scope.uid === null || uid === scope.uid);
  const sales = facts.filter(isSale).filter((sale) => !sale.voided && isInScope(sale.date, sale.createdBy));
  const movements = facts
    .flatMap((fact) => listMoneyMovements(fact, businessCurrency))
    .filter(({ day, uid }) => isInScope(day, uid));
  const cashMovements = movements.filter(({ method }) => method === 'cash');

  return {
    ...sumFlow(movements, 'baseAmount'),
    ...sumSales(sales),
    byKind: sumByKind(movements),
    byMethod: sumByMethod(movements, businessCurrency),
    byPerson: sumByPerson(movements, sales),
    cash: [
      sumCurrency(cashMovements, businessCurrency),
      ...sumForeignCurrencies(cashMovements, businessCurrency),
    ],
  };
}

export function reconcileDrawer(cash: CurrencyFlow, count: DrawerCount | undefined): Drawer {
  const { openingFloat = null, counted = null } = count ?? {};
  const expected = addMoney(openingFloat ?? NO_MONEY, cash.net);
  const variance = counted === null ? null : subtractMoney(counted, expected);
  return { ...cash, openingFloat, counted, expected, variance };
}
