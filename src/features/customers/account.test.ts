import { expect, it } from 'vitest';

import type { Entry } from '@/core/entries';
import { buildNewestRows } from '@/core/ledger';
import { cash, line, testShop } from '@/test/support/test-shop';

import { refundable, standingWriteOffs, writeOffsPaidBy } from './account';

const entriesOf = (rows: { entry: Entry }[]) => [...new Set(rows.map(({ entry }) => entry))];

it('gives the newest rows their true balances before the oldest have arrived', async () => {
  const shop = await testShop();
  await shop.adjust('opening', '30');
  await shop.sell([line('2', '110')], { tenders: cash('150') });
  await shop.pay('70');
  const entries = entriesOf(shop.ledger());

  const balances = (some: Entry[]) => buildNewestRows(shop.balance(), some).map(({ balance }) => balance);
  expect(balances(entries)).toEqual(['30.00', '100.00', '250.00', '30.00']);
  expect(balances(entries.slice(1))).toEqual(['30.00', '100.00', '250.00']);
  expect(balances([])).toEqual([]);
});

it('sets standing write-offs against credit, newest first', async () => {
  const shop = await testShop();
  await shop.adjust('opening', '100');
  await shop.write('adjustment.void', { id: await shop.adjust('write_off', '5') });
  const older = await shop.adjust('write_off', '60');
  const newer = await shop.adjust('write_off', '40');
  const writeOffs = standingWriteOffs(entriesOf(shop.ledger()));

  expect(['-130.00', '-100.00', '-20.00'].map((balance) => refundable(balance, writeOffs))).toEqual([
    '30.00',
    '0.00',
    '0.00',
  ]);
  const paidBy = (credit: string) => writeOffsPaidBy(credit, writeOffs).map(({ id }) => id);
  expect(['0.00', '40.00', '40.01'].map(paidBy)).toEqual([[], [newer], [newer, older]]);
});
