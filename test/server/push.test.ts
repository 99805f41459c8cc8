import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { shopSettings, startTestServer, write, type TestServer, type TestUser } from '@/test/support/server';
import {
  customer,
  invoice,
  line,
  minutesAgo,
  outcomes,
  payment,
  product,
  recordOf,
  refusal,
  returnOf,
  sale,
  times,
  voidOf,
} from '@/test/support/server-writes';

let server: TestServer;
let owner: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.openShop();
});
afterAll(() => server.close());

describe('founding a business', () => {
  test('the first business.save makes its sender the owner, and the rest of the batch follows', async () => {
    const user = await server.signUp();
    const settings = { ...shopSettings(), premium: true, premiumUntil: '2099-01-01T00:00:00Z' };
    const writes = [customer(), write('business.save', settings), sale()];
    const reply = await user.push(writes, { businessId: settings.id, pull: true });
    expect(outcomes(reply)).toEqual(['no_business', 'ok', 'ok']);
    expect(reply.body.page?.included).toEqual([writes[1]!.id, writes[2]!.id]);
    expect(reply.body.page?.changes).toMatchObject({
      businesses: [
        { id: settings.id, ownerUid: user.session.uid, nextDocNumber: 2, premium: false, premiumUntil: null },
      ],
      members: [{ uid: user.session.uid, role: 'owner', status: 'active' }],
      documents: [{ number: 'RCT-0001' }],
    });
  });

  test('an outbox for another business founds nothing', async () => {
    const user = await server.signUp();
    const founding = write('business.save', shopSettings());
    expect(refusal(await user.push([founding], { businessId: randomUUID() }))).toBe('409 other_business');
    expect(refusal(await user.push([sale()], { businessId: owner.businessId }))).toBe('409 other_business');
    expect((await user.pullAll()).businesses).toEqual([]);
  });

  test.each([
    [{ name: '' }, 'required'],
    [{ timeZone: 'Mars/Olympus' }, 'bad_time_zone'],
  ])('a first business.save with %o is refused with its own error, %s', async (invalidFields, code) => {
    const user = await server.signUp();
    const settings = { ...shopSettings(), ...invalidFields };
    const reply = await user.push([write('business.save', settings)], { businessId: settings.id });
    expect(outcomes(reply)).toEqual([code]);
  });

  test('the id of an existing business is refused, even with the write that founded it', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    const founding = write('business.save', shopSettings());
    await first.save(founding);
    expect(outcomes(await second.push([founding, sale()]))).toEqual(['id_taken', 'no_business']);
    expect((await first.pullAll()).businesses).toMatchObject([{ ownerUid: first.session.uid }]);
  });

  test('racing first saves by one user make one business', async () => {
    const user = await server.signUp();
    const replies = await Promise.all(times(4, () => user.push([write('business.save', shopSettings())])));
    expect(replies.flatMap(outcomes).sort()).toEqual(['ok', ...times(3, () => 'other_business')]);
  });

  test('racing users cannot share an id', async () => {
    const users = await Promise.all(times(3, () => server.signUp()));
    const settings = shopSettings();
    const replies = await Promise.all(users.map((user) => user.push([write('business.save', settings)])));
    expect(replies.flatMap(outcomes).sort()).toEqual(['id_taken', 'id_taken', 'ok']);
  });
});

describe('a batch', () => {
  test('refuses a bad write alone, commits the rest, and leaves no gap in the numbers', async () => {
    const shop = await server.openShop();
    const ada = customer();
    const [receipt, bill] = [sale(), invoice(ada, '5', { tempNumber: 'K7QF-0009' })];
    const bad = [{ ...sale(), type: 'sale.delete' }, sale({ lines: [] }), sale({ tenders: [] })];
    const { status, body } = await shop.push([ada, receipt, ...bad, bill, returnOf(receipt)]);
    const refused = (index: number, code: string) => ({
      id: bad[index]!.id,
      ok: false,
      error: expect.objectContaining({ code, message: expect.any(String) }),
    });
    expect(status).toBe(422);
    expect(body.results).toEqual([
      { id: ada.id, ok: true },
      { id: receipt.id, ok: true, tempNumber: 'K7QF-0001', number: 'RCT-0001' },
      refused(0, 'unknown_write'),
      refused(1, 'no_lines'),
      refused(2, 'walk_in_unpaid'),
      { id: bill.id, ok: true, tempNumber: 'K7QF-0009', number: 'INV-0002' },
      { id: expect.any(String), ok: true, tempNumber: 'K7QF-0002', number: 'CN-0003' },
    ]);
    expect((await shop.pullAll()).documents).toHaveLength(3);
  });

  test('a repeated id gets its first result and changes nothing, whatever it now holds', async () => {
    const sold = sale();
    const [first, twin] = await owner.save(sold, sold);
    const { cursor } = await owner.pullAll();
    const otherPhone = await server.signIn(owner.email);
    const repeats = await otherPhone.save(
      sold,
      { ...sale(), id: sold.id },
      { ...sold, type: 'nonsense', data: 7 },
    );
    expect([twin, ...repeats]).toEqual(times(4, () => first));
    expect((await owner.pull(cursor)).body.cursor).toBe(cursor);
  });

  test('the same push sent many times at once counts once', async () => {
    const ada = customer();
    const writes = [ada, invoice(ada, '70')];
    const replies = await Promise.all(times(8, () => owner.save(...writes)));
    expect(replies).toEqual(times(8, () => replies[0]));
    expect(recordOf((await owner.pullAll()).customers, ada).balance).toBe('70.00');
  });

  test('a refused write can be sent again under its id', async () => {
    const ada = customer();
    const bill = invoice(ada, '5');
    expect(outcomes(await owner.push([bill]))).toEqual(['customer_unknown']);
    expect(outcomes(await owner.push([ada, bill]))).toEqual(['ok', 'ok']);
  });

  test('a fact cannot take an id that is in use', async () => {
    const [ada, sold] = [customer(), sale()];
    const clashes = () => [sale({ id: sold.data.id }), payment(ada, '1', { id: sold.data.id })];
    expect(outcomes(await owner.push([ada, sold, ...clashes()]))).toEqual([
      'ok',
      'ok',
      'id_taken',
      'id_taken',
    ]);
    expect(outcomes(await owner.push(clashes()))).toEqual(['id_taken', 'id_taken']);
  });

  test('may be empty, and is refused whole if its envelope is bad, too long or for another business', async () => {
    const { cursor } = await owner.pullAll();
    expect(await owner.push([])).toMatchObject({ status: 200, body: { results: [] } });
    expect(refusal(await owner.push([sale()], { sentAt: 'noon' }))).toBe('400 bad_date');
    expect(refusal(await owner.push([sale(), { ...sale(), id: '7' }]))).toBe('400 invalid');
    expect(refusal(await owner.push([sale()], { cursor: 'x' }))).toBe('400 bad_cursor');
    expect(refusal(await owner.push(times(501, () => sale())))).toBe('413 too_many_writes');
    expect(refusal(await owner.push([sale()], { businessId: randomUUID() }))).toBe('409 other_business');
    expect((await owner.pull(cursor)).body.cursor).toBe(cursor);
  });

  test.each([
    ['2000 lines', sale({ lines: times(2001, () => line('1', '0')) })],
    ['10^13', sale({ lines: [line('1', '10000000000000')] })],
    ['10^13', sale({ lines: [line('2', '9999999999999')] })],
    ['200 characters', customer({ name: 'n'.repeat(201) })],
    ['2000 characters', payment(customer(), '1', { note: 'n'.repeat(2001) })],
    ['2 decimals', sale({ lines: [line('1', '1.001')] })],
    ['3 decimals', sale({ lines: [line('1.0001', '1')] })],
    ['10 decimals', sale({ currency: 'EUR', fxRate: '1.00000000001' })],
  ])('names the limit of %s', async (limit, over) => {
    const { results } = (await owner.push([over])).body;
    expect(results).toMatchObject([{ ok: false, error: { message: expect.stringContaining(limit) } }]);
  });

  test('a balance may pass the largest single amount', async () => {
    const ada = customer();
    await owner.save(ada, ...times(11, () => invoice(ada, '9999999999999.99')));
    expect(recordOf((await owner.pullAll()).customers, ada).balance).toBe('109999999999999.89');
  });
});

describe('clocks and edits', () => {
  const minutesOld = async (at: string, sentAt: string) => {
    const sold = sale({}, at);
    const { page } = (await owner.push([sold], { sentAt, pull: true })).body;
    return (Date.now() - Date.parse(recordOf(page?.changes.documents, sold).createdAt)) / 60_000;
  };

  test('a time is kept if the clock is right, shifted if it is off, and never in the future', async () => {
    expect(await minutesOld(minutesAgo(60), minutesAgo(1))).toBeCloseTo(60, 0);
    expect(await minutesOld(minutesAgo(3010), minutesAgo(3000))).toBeCloseTo(10, 0);
    expect(await minutesOld(minutesAgo(-2990), minutesAgo(-3000))).toBeCloseTo(10, 0);
    expect(await minutesOld(minutesAgo(-60), minutesAgo(0))).toBeCloseTo(0, 0);
  });

  test('the later edit wins between phones, and a phone always wins over itself', async () => {
    const ada = customer({ name: 'First' }, minutesAgo(10));
    const rename = (name: string, minutes: number) =>
      customer({ id: ada.data.id, name }, minutesAgo(minutes));
    const name = async () => recordOf((await owner.pullAll()).customers, ada).name;
    const other = await server.signIn(owner.email);

    await owner.save(ada);
    await other.save(rename('Stale', 20));
    expect(await name()).toBe('First');
    await owner.save(rename('Clock set back', 30));
    expect(await name()).toBe('Clock set back');

    const deviceId = randomUUID();
    await other.push([rename('Newer', 5)], { deviceId });
    expect(await name()).toBe('Newer');
    await owner.push([rename('Signed in again', 40)], { deviceId });
    expect(await name()).toBe('Signed in again');
  });

  test('a field left out stays, null clears it, and derived fields cannot be sent', async () => {
    const ada = customer({ phone: '0801', email: 'ada@example.com' });
    await owner.save(ada);
    await owner.save(customer({ id: ada.data.id, email: null, balance: '-500.00' }));
    expect(recordOf((await owner.pullAll()).customers, ada)).toMatchObject({
      phone: '0801',
      email: null,
      balance: '0.00',
    });
  });

  test('null resets a setting that has a default, but never lowers the next number', async () => {
    const user = await server.openShop();
    await server.setPremium(user.email);
    const saveSettings = (fields) =>
      user.save(write('business.save', { ...shopSettings(), id: user.businessId, ...fields }));
    await saveSettings({ designId: 'bold', paymentTermDays: 30, nextDocNumber: 500 });

    await saveSettings({ designId: null, paymentTermDays: null, nextDocNumber: null });

    expect((await user.pullAll()).businesses).toMatchObject([
      { designId: 'classic', paymentTermDays: 0, nextDocNumber: 500 },
    ]);
  });
});

describe('two businesses', () => {
  test('may use the same ids for writes and records, and never meet', async () => {
    const [first, second] = [await server.openShop(), await server.openShop()];
    const ada = customer();
    const bill = invoice(ada, '40');
    await first.save(ada, bill);
    const before = await first.pullAll();

    await second.save(
      sale(),
      { ...ada, data: { ...ada.data, name: 'Another Ada' } },
      { ...bill, data: { ...bill.data, lines: [line('1', '90')] } },
      payment(ada, '15'),
    );
    const books = await second.pullAll();
    expect(books.customers).toMatchObject([{ name: 'Another Ada', balance: '75.00' }]);
    expect(recordOf(books.documents, bill)).toMatchObject({ number: 'INV-0002', due: '75.00' });
    expect(await first.pullAll()).toEqual(before);

    const borrowed = (await second.pull(before.cursor)).body;
    expect(borrowed).toMatchObject({ reset: true, changes: { businesses: [{ id: second.businessId }] } });
  });

  test(`cannot name each other's records`, async () => {
    const [ada, rice] = [customer(), product()];
    const [bill, paid] = [invoice(ada, '40'), payment(ada, '5')];
    await owner.save(ada, rice, bill, paid);
    const before = await owner.pullAll();

    const reply = await (
      await server.openShop()
    ).push([
      payment(ada, '1'),
      sale({ lines: [line('1', '10', { productId: rice.data.id })] }),
      returnOf(bill),
      voidOf(bill),
      voidOf(paid),
      write('business.save', shopSettings({ id: owner.businessId })),
    ]);
    expect(outcomes(reply)).toEqual([
      'customer_unknown',
      'product_unknown',
      ...times(3, () => 'entry_unknown'),
      'other_business',
    ]);
    expect(await owner.pullAll()).toEqual(before);
  });
});
