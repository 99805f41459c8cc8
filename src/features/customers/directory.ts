import { nameKey } from '@/core/catalog';
import { phoneKey } from '@/core/format/phone';
import type { Customer } from '@/core/records';

import { digitsOf } from './customer-search';

/** Every spelling of a number ends alike, so only numbers that share an ending need the slow parser. */
const ENDING_DIGITS = 6;
const endingOf = (phone: string): string => digitsOf(phone).slice(-ENDING_DIGITS);

function file<T>(shelves: Map<string, T[]>, key: string, item: T): void {
  if (!shelves.get(key)?.push(item)) shelves.set(key, [item]);
}

/** Finds who has a number, however it is spelled. */
export class PhoneBook<T> {
  private readonly byEnding = new Map<string, { phone: string; holder: T }[]>();

  constructor(private readonly country: string | null) {}

  add(phone: string, holder: T): void {
    const ending = endingOf(phone);
    if (ending) file(this.byEnding, ending, { phone, holder });
  }

  holdersOf(phone: string): T[] {
    const alike = this.byEnding.get(endingOf(phone)) ?? [];
    const isSame = (other: string): boolean =>
      other === phone || phoneKey(other, this.country) === phoneKey(phone, this.country);
    return alike.filter((each) => isSame(each.phone)).map(({ holder }) => holder);
  }
}

/** A customer who may be the person about to be added. */
export interface Twin {
  customer: Customer;
  by: 'phone' | 'name';
}

export interface Person {
  name: string;
  phones: readonly string[];
}

/** A shared number counts for more than a shared name, and a standing customer for more than a deleted one. */
export type TwinFinder = (person: Person, exceptId?: string) => Twin | null;

export function twinFinder(customers: readonly Customer[], country: string | null): TwinFinder {
  const byPhone = new PhoneBook<Customer>(country);
  const byName = new Map<string, Customer[]>();
  for (const customer of customers) {
    file(byName, nameKey(customer.name), customer);
    if (customer.phone) byPhone.add(customer.phone, customer);
  }

  return ({ name, phones }, exceptId) => {
    const best = (by: Twin['by'], found: Customer[] = []): Twin | null => {
      const others = found.filter(({ id }) => id !== exceptId);
      const customer = others.find(({ deleted }) => !deleted) ?? others[0];
      return customer ? { customer, by } : null;
    };
    const holders = phones.flatMap((phone) => byPhone.holdersOf(phone));
    return best('phone', holders) ?? best('name', byName.get(nameKey(name)));
  };
}
