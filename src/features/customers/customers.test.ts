import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { instantAt } from '@/core/dates';
import type { Customer } from '@/core/records';
import { matcherFor } from '@/src/hooks/search';

import { candidatesOf, importWrite, isImportable } from './contact-import';
import { listCustomersByBalance, usefulFilters } from './customer-list';
import { customerSearchText, detailsFromQuery } from './customer-search';
import { customerEdit, detailsOfContact } from './customer-writes';
import { twinFinder } from './directory';
import { sortByRecency, recentCustomers } from './recent-customers';

const BLANK = {
  phone: null,
  email: null,
  creditLimit: null,
  balance: '0.00',
  lastEntry: null,
  deleted: false,
};
const customer = (name: string, more: Partial<Customer> = {}) =>
  ({ ...BLANK, id: name, name, createdAt: instantAt(0), ...more }) as Customer;
const contact = (name: string, ...phones: string[]) => ({ id: name + phones, name, phones, email: null });
const namesOf = (customers: Customer[]) => customers.map(({ name }) => name);

describe('recent customers', () => {
  it('go by when their last entry was made, or else they were', () => {
    const all = [
      customer('Old buyer', { lastEntry: `2027-01-05 ${instantAt(10)} a` }),
      customer('New', { createdAt: instantAt(20) }),
      customer('Backdated', { lastEntry: `2020-01-01 ${instantAt(30)} b` }),
      customer('Gone', { createdAt: instantAt(40), deleted: true }),
    ];
    expect(namesOf(recentCustomers(all, 5))).toEqual(['Backdated', 'New', 'Old buyer']);
  });

  it('are the head of the full order', () => {
    const agrees = fc.property(fc.array(fc.nat(50)), fc.nat(8), (times, count) => {
      const all = times.map((time, index) => customer(String(index), { createdAt: instantAt(time) }));
      expect(recentCustomers(all, count)).toEqual(sortByRecency(all).slice(0, count));
    });
    fc.assert(agrees, { seed: 1 });
  });
});

describe('the list', () => {
  const all = [
    customer('zed'),
    customer('Émile'),
    customer('Nine', { balance: '9.00', creditLimit: '9.00' }),
    customer('Ten', { balance: '10.00', deleted: true }),
    customer('Gone', { deleted: true }),
  ];

  it('sorts by balance as a number, then by name', () => {
    expect(namesOf(listCustomersByBalance(all, 'all'))).toEqual(['Ten', 'Nine', 'Émile', 'zed']);
  });

  it('offers the filters that show somebody, and the one in use', () => {
    expect(usefulFilters(all, 'credit')).toEqual(['all', 'owing', 'credit', 'settled', 'deleted']);
  });

  it.each(['0803555', '803 555', '+234 803', '2348035550141', 'obi ada'])(
    'finds a customer by %s',
    (query) => {
      const matches = matcherFor(query, customerSearchText);
      expect(matches(customer('Ada Obi', { phone: '+234 803 555 0141' }))).toBe(true);
      expect(matches(customer('Bola', { phone: '0701 222 3333' }))).toBe(false);
    },
  );

  it('starts a new customer from a searched name or number', () => {
    expect(detailsFromQuery('Shop 24')).toEqual({ name: 'Shop 24', phone: null });
    expect(detailsFromQuery('0803 555')).toEqual({ name: '', phone: '0803 555' });
  });
});

describe('a twin', () => {
  const find = twinFinder(
    [
      customer('Gone', { phone: '08035550141', deleted: true }),
      customer('Ada Obi', { phone: '0803 555 0141' }),
      customer('Bola'),
    ],
    'NG',
  );

  it('is the standing holder of the number, before any namesake', () => {
    expect(find({ name: 'Bola', phones: ['+2348035550141'] })).toMatchObject({
      by: 'phone',
      customer: { name: 'Ada Obi' },
    });
    expect(find({ name: ' ada  OBI', phones: [] })).toMatchObject({ by: 'name' });
  });

  it('is neither a number that only ends alike, nor the customer being edited', () => {
    expect(find({ name: 'Chidi', phones: ['0701 555 0141'] })).toBeNull();
    expect(find({ name: 'Bola', phones: ['none'] }, 'Bola')).toBeNull();
  });
});

it('an edit holds only the optional fields that changed', () => {
  const before = customer('Ada', { phone: '111', email: 'ada@example.com' });
  const { data } = customerEdit('id', before, { ...before, email: null, creditLimit: '5.00' });
  expect(data).toStrictEqual({ id: 'id', name: 'Ada', email: null, creditLimit: '5.00' });
});

describe('importing contacts', () => {
  it('adds each person once, and mends the customers who are already there', () => {
    const books = [
      customer('Ada', { phone: '08035550141' }),
      customer('Bola'),
      customer('Gone', { phone: '08035550199', deleted: true }),
    ];
    const candidates = candidatesOf(
      [
        contact('Sister Ada', '0701 000 0001', '+2348035550141'),
        contact('Ada', '0701 000 0002'),
        contact('bola', '0701 000 0003'),
        contact('Bola', '0701 000 0004'),
        contact('Back again', '0803 555 0199'),
        contact('Chidi', '0701 000 0005'),
        contact('Chidi work', '+234 701 000 0005'),
        contact('Chidi'),
        contact(''),
      ],
      books,
      'NG',
    );
    expect(candidates.map(({ outcome }) => outcome).join(' ')).toBe(
      'known namesake complete namesake restore new repeat repeat',
    );
    const writes = candidates.filter(isImportable).map((each) => importWrite(each, () => 'new').data);
    expect(writes.filter(({ id }) => id !== 'new')).toEqual([
      { id: 'Bola', name: 'Bola', phone: '0701 000 0003' },
      { id: 'Gone', name: 'Gone', deleted: false },
    ]);
  });

  it('cuts a name that the books would refuse, between characters', () => {
    expect(detailsOfContact(contact('😀'.repeat(300))).name).toBe('😀'.repeat(200));
  });
});
