/** The people that a shop deals with, and reminders about them. */
import { later } from '../dates';
import { NO_MONEY } from '../decimal';
import type { Customer, Reminder, Supplier } from '../records';
import type { WriteData } from '../writes';
import { editDeed, edited, firstStamp, loses } from './editing';
import { mustFind, type Outcome, type Step } from './step';

export async function saveCustomer(
  { books, context }: Step,
  data: WriteData<'customer.save'>,
): Promise<Outcome> {
  const existing = await books.find('customers', data.id);
  if (loses(existing, context)) return { changes: {} };
  const before: Customer = existing ?? {
    ...firstStamp(data.id, context),
    name: data.name,
    phone: null,
    email: null,
    creditLimit: null,
    balance: NO_MONEY,
    lastEntry: null,
    lastPaymentDate: null,
    lastPaymentAmount: null,
    remindedAt: null,
    statementUrl: null,
    deleted: false,
  };
  const customer = edited(before, data, context);
  return { changes: { customers: [customer] }, deed: editDeed('customer', existing, customer) };
}

/** Notes that a reminder was opened. It is no edit, so it cannot undo another phone's. */
export async function remindCustomer(step: Step, { id }: WriteData<'customer.remind'>): Promise<Outcome> {
  const customer = await mustFind(step, 'customers', id);
  return {
    changes: { customers: [{ ...customer, remindedAt: later(customer.remindedAt ?? '', step.context.at) }] },
    deed: { action: 'customer.remind', params: { name: customer.name } },
  };
}

export async function saveSupplier(
  { books, context }: Step,
  data: WriteData<'supplier.save'>,
): Promise<Outcome> {
  const existing = await books.find('suppliers', data.id);
  if (loses(existing, context)) return { changes: {} };
  const blank = { name: data.name, phone: null, note: null, deleted: false };
  const supplier = edited<Supplier>(existing ?? { ...firstStamp(data.id, context), ...blank }, data, context);
  return { changes: { suppliers: [supplier] }, deed: editDeed('supplier', existing, supplier) };
}

export async function saveReminder(
  step: Step,
  { message, ...data }: WriteData<'reminder.save'>,
): Promise<Outcome> {
  const { books, context } = step;
  await mustFind(step, 'customers', data.customerId);
  const existing = await books.find('reminders', data.id);
  if (loses(existing, context)) return { changes: {} };
  const blank = { ...data, message: '', done: false, deleted: false };
  const reminder = edited<Reminder>(existing ?? { ...firstStamp(data.id, context), ...blank }, data, context);
  if (message !== undefined) reminder.message = message ?? '';
  return { changes: { reminders: [reminder] } };
}
