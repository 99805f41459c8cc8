import { nameKey } from '@/core/catalog';
import type { Day } from '@/core/dates';
import { NO_MONEY, signOf, subtractMoney, unsigned, type Decimal } from '@/core/decimal';
import { field } from '@/core/fields';
import { phoneKey } from '@/core/format/phone';
import type { Customer } from '@/core/records';
import type { Intent } from '@/src/data/saving';

import { inSlices } from '../slices';
import { readDay } from '../table/days';
import type { Field } from '../table/fields';
import { onSide } from '../table/numbers';
import { differences, type Importer, type Shop } from './importer';
import { idFrom, type Candidate, type Identity } from './matching';
import type { RowReader } from './row-reader';

interface CustomerValues extends Identity {
  phone: string | null;
  email: string | null;
  creditLimit: Decimal | null;
  balance: Decimal | null;
}

type CustomerRow = Candidate<CustomerValues, Customer>;

function readName(reader: RowReader): string {
  const [name, first, last] = [reader.text('name'), reader.text('firstName'), reader.text('lastName')];
  // Beside `Prénom` or `Apellido` alone, the name column holds the other half of the name.
  const isWhole =
    (reader.has('firstName') && reader.has('lastName')) || ` ${name} `.includes(` ${first || last} `);
  const parts = name !== '' && isWhole ? [name] : [first, name, reader.text('middleName'), last];
  return parts.filter(Boolean).join(' ') || reader.text('company');
}

function balanceIn(reader: RowReader): Decimal | null {
  if (reader.has('balance')) {
    const balance = reader.readAmount('balance');
    return balance && onSide(balance, reader.readValue('side'));
  }
  const [debit, credit] = [reader.readAmount('debit'), reader.readAmount('credit')];
  return (debit ?? credit) && subtractMoney(debit ?? NO_MONEY, unsigned(credit ?? NO_MONEY));
}

function sinceIn(reader: RowReader, today: Day): Day {
  const text = reader.readValue('since');
  const day = text === '' ? today : readDay(text, reader.spelling.order ?? 'dayFirst');
  if (day && day <= today) return day;
  reader.notes.push({ code: day ? 'futureDate' : 'badDate', text });
  return today;
}

/** Once a customer has an entry that stands, the books know their balance better than a list does. */
function openingOf(
  { reader, values: { balance }, existing, id }: CustomerRow,
  undone: ReadonlyMap<string, number>,
  today: Day,
): Intent | null {
  if (balance === null) return null;
  if (existing?.lastEntry && !undone.has(existing.id)) {
    if (balance !== existing.balance) reader.notes.push({ code: 'balanceKept', amount: existing.balance });
    return null;
  }
  if (signOf(balance) === 0) return null;
  const customerId = existing?.id ?? id;
  const date = sinceIn(reader, today);
  return {
    type: 'adjustment.create',
    data: {
      id: idFrom('opening', customerId, String(undone.get(customerId) ?? 0)),
      customerId,
      kind: 'opening',
      amount: balance,
      date,
    },
  };
}

export async function customerImporter(shop: Shop): Promise<Importer<CustomerValues, Customer>> {
  const codeOf = ({ phone }: { phone: string | null }): string | null =>
    phone && phoneKey(phone, shop.country);
  const names = new Set<string>();
  /** For customers whose every entry was voided, as when an import is undone: how many there were. */
  const undone = new Map<string, number>();
  const phoneOwners = new Map<string | null, string>();
  await inSlices(shop.customers.all(), ({ name, deleted }) => deleted || names.add(nameKey(name)));

  function noteLikeness({ reader, values: { name, code }, existing }: CustomerRow): void {
    const owner = phoneOwners.get(code);
    if (existing) {
      const isRenamed = nameKey(existing.name) !== nameKey(name) && reader.ownId !== existing.id;
      if (isRenamed) reader.notes.push({ code: 'knownAs', text: existing.name });
    } else if (names.has(nameKey(name))) reader.notes.push({ code: 'sameName' });
    else if (owner) reader.notes.push({ code: 'samePhone', text: owner });
    names.add(nameKey(name));
    if (code) phoneOwners.set(code, name);
  }

  return {
    records: shop.customers,
    codeOf,
    read(reader) {
      const phone = reader.code('phone') ?? reader.code('otherPhone');
      return {
        name: readName(reader),
        code: codeOf({ phone }),
        phone,
        email: reader.checked('email', reader.readValue('email')),
        creditLimit: reader.readAmount('creditLimit', field.money),
        balance: balanceIn(reader),
      };
    },
    async lookUp(rows) {
      for (const { existing, values } of rows) {
        if (!existing?.lastEntry || existing.balance !== NO_MONEY || signOf(values.balance ?? NO_MONEY) === 0)
          continue;
        const entries = await shop.history.ledger(existing.id);
        if (entries.length > 0 && entries.every(({ voided }) => voided))
          undone.set(existing.id, entries.length);
      }
    },
    write(row) {
      const { reader, values, existing } = row;
      noteLikeness(row);
      const ownId = reader.ownId;
      const name = existing && ownId !== existing.id ? existing.name : values.name;
      const isSamePhone = existing && (existing.phone === values.phone || codeOf(existing) === values.code);
      // Other apps write 0 for no limit, which here would mean no credit at all.
      const creditLimit = values.creditLimit === NO_MONEY && !ownId ? null : values.creditLimit;
      const edits = differences(
        { name, phone: isSamePhone ? null : values.phone, email: values.email, creditLimit },
        existing,
      );
      const changed = Object.keys(edits) as Field[];

      const intents: Intent[] = [];
      if (changed.length > 0 || (existing?.deleted && existing.balance === NO_MONEY)) {
        intents.push({
          type: 'customer.save',
          data: { ...edits, id: existing?.id ?? row.id, name, deleted: false },
        });
      }
      const opening = openingOf(row, undone, shop.today);
      if (!opening) return { intents, changed, amount: null, detail: values.phone };
      return {
        intents: [...intents, opening],
        changed: [...changed, 'balance'],
        amount: values.balance,
        detail: values.phone,
      };
    },
  };
}
