import { latinDigits } from '@/core/format/digits';
import type { Customer } from '@/core/records';

export function digitsOf(phone: string): string {
  return latinDigits(phone).replace(/\D/g, '');
}

const COUNTRY_CODE_LENGTHS = [1, 2, 3];

/**
 * A number is found however it was spaced, and one kept with its country code by its local spelling too.
 * Parsing thousands of numbers would stall typing, so each length of country code is tried instead.
 */
export function customerSearchText({ name, phone }: Pick<Customer, 'name' | 'phone'>): string {
  if (!phone) return name;
  const digits = digitsOf(phone);
  const local = phone.startsWith('+') ? COUNTRY_CODE_LENGTHS.map((length) => `0${digits.slice(length)}`) : [];
  return [name, phone, digits, ...local].join(' ');
}

/** What was searched for in vain, as the start of a new customer. */
export function detailsFromQuery(query: string): Pick<Customer, 'name' | 'phone'> {
  const isNumber = /^\+?[\d\s().-]{5,}$/.test(latinDigits(query));
  return isNumber ? { name: '', phone: query } : { name: query, phone: null };
}
