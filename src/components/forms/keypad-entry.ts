import { MONEY_DECIMALS, cents, fromUnits, money, signOf, sumCents, type Decimal } from '@/core/decimal';
import { LIMITS } from '@/core/limits';

/** What has been keyed in so far, such as `150+20.5`. It starts empty. */
export type KeypadEntry = string;
export type KeypadKey = `${number}` | '.' | '+' | 'erase' | 'clear';

const TOO_LARGE = cents(`1${'0'.repeat(LIMITS.amountDigits)}`);

export function keypadTotal(entry: KeypadEntry): Decimal {
  return money(sumCents(entry.split('+'), (term) => term || '0'));
}

export function keypadEntryOf(amount: Decimal): KeypadEntry {
  return signOf(amount) > 0 ? fromUnits(cents(amount), MONEY_DECIMALS) : '';
}

/** A key that would make an impossible amount does nothing. */
export function pressKey(entry: KeypadEntry, key: KeypadKey): KeypadEntry {
  const earlier = entry.slice(0, entry.lastIndexOf('+') + 1);
  const term = entry.slice(earlier.length);

  switch (key) {
    case 'clear':
      return '';
    case 'erase':
      return entry.slice(0, -1);
    case '+':
      return signOf(term) > 0 ? `${entry.replace(/\.$/, '')}+` : entry;
    case '.':
      return term.includes('.') ? entry : `${earlier}${term || '0'}.`;
    case '00':
      return pressKey(pressKey(entry, '0'), '0');
    default: {
      if (term.split('.')[1]?.length === MONEY_DECIMALS) return entry;
      const next = earlier + (term === '0' ? '' : term) + key;
      return cents(keypadTotal(next)) < TOO_LARGE ? next : entry;
    }
  }
}
