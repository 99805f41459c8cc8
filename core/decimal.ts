/**
 * Exact decimal arithmetic. A number travels and rests as a decimal string, and is computed as a BigInt
 * count of its smallest unit: hundredths for money, thousandths for quantities and percentages.
 */
export type Decimal = string;

export const MONEY_DECIMALS = 2;
export const QUANTITY_DECIMALS = 3;
export const RATE_DECIMALS = 10;

export const NO_MONEY: Decimal = '0.00';

/** `value` must have at most `decimals` decimals: the schemas refuse more, so nothing is ever cut off. */
export function toUnits(value: Decimal, decimals: number): bigint {
  const point = value.indexOf('.');
  const fraction = point < 0 ? '' : value.slice(point + 1);
  if (fraction.length > decimals) throw new RangeError(`More than ${decimals} decimals`);
  return BigInt((point < 0 ? value : value.slice(0, point)) + fraction.padEnd(decimals, '0'));
}

function withAllDecimals(units: bigint, decimals: number): Decimal {
  const digits = absolute(units)
    .toString()
    .padStart(decimals + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** The shortest spelling: `2`, `1.5`. */
export function fromUnits(units: bigint, decimals: number): Decimal {
  return withAllDecimals(units, decimals).replace(/\.?0*$/, '');
}

export function cents(value: Decimal): bigint {
  return toUnits(value, MONEY_DECIMALS);
}

/** Money is always spelled with two decimals, so equal amounts are equal strings. */
export function money(units: bigint): Decimal {
  return units === 0n ? NO_MONEY : withAllDecimals(units, MONEY_DECIMALS);
}

export function thousandths(value: Decimal): bigint {
  return toUnits(value, QUANTITY_DECIMALS);
}

export function quantity(units: bigint): Decimal {
  return fromUnits(units, QUANTITY_DECIMALS);
}

/** Divides by a positive number, rounding halves away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const quotient = (2n * absolute(dividend) + divisor) / (2n * divisor);
  return dividend < 0n ? -quotient : quotient;
}

export function absolute(units: bigint): bigint {
  return units < 0n ? -units : units;
}

export function least(first: bigint, second: bigint): bigint {
  return first < second ? first : second;
}

export function sumCents<T>(items: Iterable<T>, amountOf: (item: T) => Decimal): bigint {
  let sum = 0n;
  for (const item of items) sum += cents(amountOf(item));
  return sum;
}

export function addMoney(first: Decimal, second: Decimal): Decimal {
  return money(cents(first) + cents(second));
}

export function subtractMoney(from: Decimal, amount: Decimal): Decimal {
  return money(cents(from) - cents(amount));
}

export function signOf(value: Decimal): -1 | 0 | 1 {
  if (!/[1-9]/.test(value)) return 0;
  return value.startsWith('-') ? -1 : 1;
}

export function negated(value: Decimal): Decimal {
  return signOf(value) > 0 ? `-${value}` : unsigned(value);
}

export function unsigned(value: Decimal): Decimal {
  return value.startsWith('-') ? value.slice(1) : value;
}

/** Orders any two decimals, for `sort`. */
export function compareDecimals(first: Decimal, second: Decimal): number {
  if (first === second) return 0;
  // Conversion to a float never reverses an order, so only a tie needs the exact comparison.
  const roughly = Number(first) - Number(second);
  if (roughly !== 0) return roughly;
  return Number(toUnits(first, RATE_DECIMALS) - toUnits(second, RATE_DECIMALS));
}
