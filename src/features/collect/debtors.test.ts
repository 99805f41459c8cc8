import { describe, expect, test, vi } from 'vitest';

import { shiftDay } from '@/core/dates';
import type { Entry } from '@/core/entries';
import type { Customer } from '@/core/records';

import { loadDebtors, type Debtor } from './debtors';
import { findNextDebtor } from './next-debtor';

const TODAY = '2027-03-10';

function createCustomer(id: string, balance: string, fields: Partial<Customer> = {}): Customer {
  return { id, name: id, balance, remindedAt: null, ...fields } as Customer;
}

function createCharge(open: string, daysLate: number): Entry {
  return { open, date: shiftDay(TODAY, -daysLate) } as Entry;
}

function createHistory(getCharges: (customerId: string) => Entry[]) {
  return {
    openEntries: vi.fn(async (ids: readonly string[]) => new Map(ids.map((id) => [id, getCharges(id)]))),
  };
}

describe('loadDebtors', () => {
  test('sorts by days late, then by balance', async () => {
    const customers = [
      createCustomer('small', '9.00'),
      createCustomer('large', '80.00'),
      createCustomer('oldest', '1.00'),
    ];
    const history = createHistory((id) => [createCharge('1.00', id === 'oldest' ? 40 : 5)]);
    const debtors = await loadDebtors(history, customers, TODAY);
    expect(debtors.map(({ customer }) => customer.id)).toEqual(['oldest', 'large', 'small']);
  });

  test('lists exactly the customers with a positive balance', async () => {
    const customers = [
      createCustomer('settled', '0.00'),
      createCustomer('credit', '-5.00'),
      createCustomer('deleted', '5.00', { deleted: true }),
    ];
    const debtors = await loadDebtors(
      createHistory(() => []),
      customers,
      TODAY,
    );
    expect(debtors.map(({ customer }) => customer.id)).toEqual(['deleted']);
  });

  test('with 8,000 debtors, a reload reads only the customer who changed', async () => {
    const customers = Array.from({ length: 8000 }, (_, index) => createCustomer(String(index), '5.00'));
    const history = createHistory(() => [createCharge('5.00', 1)]);
    await loadDebtors(history, customers, TODAY);
    customers[17] = createCustomer('17', '5.00', { remindedAt: `${TODAY}T08:00:00.000Z` });
    expect(await loadDebtors(history, customers, TODAY)).toHaveLength(8000);
    expect(history.openEntries).toHaveBeenLastCalledWith(['17']);
  });

  test('recalculates when the date changes', async () => {
    const customers = [createCustomer('ada', '5.00')];
    const history = createHistory(() => [createCharge('5.00', 30)]);
    await loadDebtors(history, customers, TODAY);
    expect(await loadDebtors(history, customers, shiftDay(TODAY, 1))).toMatchObject([{ daysLate: 31 }]);
  });

  test('recalculates once missing entries have downloaded', async () => {
    const customers = [createCustomer('ada', '5.00')];
    await loadDebtors(
      createHistory(() => []),
      customers,
      TODAY,
    );
    const history = createHistory(() => [createCharge('5.00', 70)]);
    expect(await loadDebtors(history, customers, TODAY)).toMatchObject([{ daysLate: 70 }]);
  });
});

describe('findNextDebtor', () => {
  function createDebtor(daysLate: number, remindedAt: string | null): Debtor {
    return { daysLate, customer: createCustomer('ada', '5.00', { remindedAt }) } as Debtor;
  }

  test.each([
    ['Africa/Lagos', false],
    ['UTC', true],
  ])('in %s, a reminder at 23:30 UTC yesterday leaves the debtor eligible: %s', (timeZone, expected) => {
    const debtor = createDebtor(10, '2027-03-09T23:30:00.000Z');
    expect(findNextDebtor([debtor], TODAY, timeZone) === debtor).toBe(expected);
  });

  test('prefers an overdue debtor with no recent reminder', () => {
    const debtors = [
      createDebtor(90, '2027-03-08T10:00:00.000Z'),
      createDebtor(10, '2027-02-01T10:00:00.000Z'),
    ];
    expect(findNextDebtor(debtors, TODAY, 'UTC')).toBe(debtors[1]);
  });

  test('offers a recently reminded overdue debtor before one who is not due', () => {
    const debtors = [createDebtor(90, '2027-03-08T10:00:00.000Z'), createDebtor(0, null)];
    expect(findNextDebtor(debtors, TODAY, 'UTC')).toBe(debtors[0]);
  });
});
