import { factsIn } from '@/core/collections';
import { DAY_MS } from '@/core/dates';

import { dice } from '../support/dice';
import { readPhoneRecords } from '../support/phone-records';
import { SHOP } from '../support/test-shop';
import { randomCommand } from '../support/trade';
import { audit } from './audit';
import { FAULTS, dawdle, type Tally } from './faults';
import { SimulatedPhone } from './phone';

const STEPS = 260;

/** An owner with two phones, and one to three staff. */
async function openShop(world, seed: number) {
  const { roll, backend, ownerEmail } = world;
  const phones = Array.from({ length: roll.between(3, 5) }, () => new SimulatedPhone(world));
  const [first, second, ...staff] = phones;
  const witnesses = phones.map(() => ({ id: roll.uuid(), name: 'Witness' }));
  const members = staff.map((_, index) => ({
    ...{ id: roll.uuid(), email: `staff${index}.${seed}@example.com` },
    ...{ role: roll.pick(['manager', 'cashier']), maxDiscountPct: '10', canVoid: roll.chance(0.5) },
  }));
  const some = (count, make) =>
    Array.from({ length: count }, (_, index) => ({ id: roll.uuid(), ...make(index) }));
  const customers = some(3, (index) => ({ name: `Customer ${index}` }));
  const products = some(4, (index) => ({
    name: `Product ${index}`,
    price: roll.money(50),
    trackStock: true,
  }));

  await first.start({ session: await backend.signUp(ownerEmail), shop: SHOP });
  await backend.grantPremium(ownerEmail);
  await first.books.sync();
  await first.save([
    ...members.map((data) => ({ type: 'member.save', data })),
    ...[...witnesses, ...customers].map((data) => ({ type: 'customer.save', data })),
    ...products.map((data) => ({ type: 'product.save', data })),
  ]);
  await first.books.sync();
  await second.start({ session: await backend.signUp(ownerEmail) });
  for (const [index, phone] of staff.entries())
    await phone.start({ session: await backend.join(members[index].email) });
  for (const [index, phone] of phones.entries()) {
    await phone.books.sync();
    phone.witness = { id: witnesses[index].id, sales: 0, inDoubt: 0 };
  }
  return phones;
}

async function trade({ roll }, phone: SimulatedPhone) {
  const taps = roll.chance(0.1) ? 2 : 1;
  if (roll.chance(0.2)) return phone.sellToWitness(taps);
  const records = await readPhoneRecords(phone.books).catch((error) =>
    phone.life.isOver ? null : Promise.reject(error),
  );
  if (!records) return;

  const staff = records.members.filter(({ role }) => role !== 'owner');
  if (staff.length > 0 && roll.chance(0.03)) {
    return phone.save([
      { type: 'member.save', data: { ...roll.pick(staff), role: roll.pick(['manager', 'cashier']) } },
    ]);
  }
  const customers = records.customers.filter(({ name }) => name !== 'Witness');
  const facts = factsIn(records).filter(
    ({ customerId }) => !customerId || customers.some(({ id }) => id === customerId),
  );
  const command = () => randomCommand(roll, { ...records, customers, facts }, phone.books.today());
  return phone.save(roll.chance(0.15) ? [command(), command()] : [command()], taps);
}

async function misfortune(world, phone: SimulatedPhone) {
  const { roll, tally, backend, weather } = world;
  if (roll.chance(0.1)) phone.life.fuse = roll.between(1, 25);
  if (roll.chance(phone.isFull ? 0.4 : 0.04)) phone.isFull = !phone.isFull;
  if (roll.chance(phone.isOffline ? 0.15 : 0.06)) phone.isOffline = !phone.isOffline;
  if (roll.chance(0.03)) {
    phone.clockError = roll.between(-5 * DAY_MS, 5 * DAY_MS);
    tally['clock changes'] += 1;
  }
  if (roll.chance(0.02)) {
    await backend.expireTokens();
    tally['token expiries'] += 1;
  }
  if (weather.late.length > 0 && roll.chance(0.3)) {
    await weather.late.splice(roll.between(0, weather.late.length - 1), 1)[0]();
  }
  if (backend.dump && roll.chance(0.007)) world.restore = backend.dump(world.ownerEmail);
  if (world.restore && roll.chance(0.01)) {
    await world.restore();
    tally['server restores'] += 1;
  }
}

async function comeToRest({ weather }, phones: SimulatedPhone[]) {
  weather.faultRate = 0;
  for (const phone of phones) {
    Object.assign(phone, { isFull: false, isOffline: false });
    await phone.books.sync();
  }
  for (const deliver of weather.late) await deliver();
  for (const phone of phones) await phone.start();

  const revisions = () => phones.map(({ books }) => books.store.getState().revision).join();
  for (let before = '', round = 0; before !== revisions() && round < 20; round += 1) {
    before = revisions();
    for (const phone of phones) await phone.books.sync();
  }
}

/** Runs one seed, and throws if a promise was broken. `sabotage` replaces parts of each phone, to test the test. */
export async function simulate(seed: number, backend, sabotage = undefined) {
  const roll = dice(seed);
  const tally = Object.fromEntries(FAULTS.map((fault) => [fault, 0])) as Tally;
  const weather = { faultRate: 0, late: [] };
  const world = {
    roll,
    tally,
    backend,
    weather,
    ownerEmail: `owner.${seed}@example.com`,
    sabotage: undefined,
  };
  const phones = await openShop(world, seed);
  world.sabotage = sabotage;
  weather.faultRate = roll.pick([0.03, 0.1, 0.25]);

  for (let step = 0; step < STEPS; step += 1) {
    const phone = roll.pick(phones);
    await backend.letTimePass();
    if (phone.life.isOver) await phone.start();
    await misfortune(world, phone);
    await trade(world, phone);
    // Syncs mostly run on while the next steps are taken.
    const syncing = roll.chance(0.6) && phone.books.sync();
    await (roll.chance(0.2) ? syncing : dawdle(roll, 150));
  }

  await comeToRest(world, phones);
  const refused = await audit(phones);
  return { saved: phones.flatMap((phone) => phone.saved).length, refused, ...tally };
}
