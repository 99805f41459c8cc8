/** The books worked out again from their facts, the slow and obvious way, sharing no code with core. */
import assert from 'node:assert/strict';

const scaled = (text: string, decimals: number) => {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(decimals, '0'));
};
const inCents = (text: string) => scaled(text, 2);
const sum = (values: bigint[]) => values.reduce((total, value) => total + value, 0n);
const converted = (amount: bigint, rate: string) => (amount * scaled(rate, 10) + 5n * 10n ** 9n) / 10n ** 10n;

function effect(fact) {
  if (fact.type === 'credit_note') return fact.refundMethod ? 0n : -inCents(fact.baseTotal);
  if (fact.type) {
    const paid = sum(fact.tenders.map((tender) => inCents(tender.amount)));
    return converted(inCents(fact.total), fact.fxRate) - converted(paid, fact.fxRate);
  }
  return fact.kind === 'opening' || fact.kind === 'refund' ? inCents(fact.amount) : -inCents(fact.amount);
}

function checkAccount(customer, facts) {
  assert.equal(inCents(customer.balance), sum(facts.map(effect)), `balance of ${customer.name}`);

  const key = (fact) => fact.date + fact.createdAt + fact.id;
  const entries = facts
    .sort((a, b) => (key(a) < key(b) ? -1 : 1))
    .map((fact) => ({ fact, open: effect(fact), spent: [] }));
  entries.forEach((entry, index) => {
    const earlier = entries.slice(0, index);
    const named = earlier.filter(({ fact }) => fact.id === (entry.fact.refDocId ?? entry.fact.docId));
    for (const other of [...named, ...earlier]) {
      if (entry.open * other.open >= 0n) continue;
      const [charge, credit] = entry.open > 0n ? [entry, other] : [other, entry];
      const share = charge.open < -credit.open ? charge.open : -credit.open;
      charge.open -= share;
      credit.open += share;
      credit.spent.push([charge.fact.id, share]);
    }
  });

  for (const { fact, open, spent } of entries) {
    assert.equal(
      inCents(fact.due ?? '0') - inCents(fact.unallocated ?? '0'),
      open,
      `open amount of ${fact.id}`,
    );
    const allocations = (fact.allocations ?? []).map(({ docId, amount }) => [docId, inCents(amount)]);
    assert.deepEqual(allocations, spent, `allocations of ${fact.id}`);
    if (!fact.tenders) continue;
    const untouched = fact.tenders.length === 0 && open === effect(fact);
    assert.equal(
      fact.status,
      open === 0n ? 'paid' : untouched ? 'unpaid' : 'partial',
      `status of ${fact.id}`,
    );
  }
}

function checkStock(product, movements, documents) {
  const own = movements.filter((each) => each.productId === product.id);
  const level = (some) => sum(some.map((each) => scaled(each.qtyDelta, 3)));
  const traded = documents.flatMap(({ type, lines }) =>
    lines
      .filter((line) => line.productId === product.id && line.stockMoved)
      .map((line) => scaled(line.qty, 3) * (type === 'credit_note' ? 1n : -1n)),
  );
  assert.equal(scaled(product.stockQty, 3), level(own), `movements of ${product.name}`);
  assert.equal(
    level(own),
    level(own.filter(({ docId }) => !docId)) + sum(traded),
    `stock of ${product.name}`,
  );
}

function checkReturns(sale, notes) {
  sale.lines.forEach((line, index) => {
    const returned = notes.flatMap(({ lines }) => lines.filter((each) => each.index === index));
    assert.equal(
      scaled(line.returnedQty, 3),
      sum(returned.map(({ qty }) => scaled(qty, 3))),
      `returns of ${sale.id}`,
    );
  });
  if (sale.lines.some((line) => line.returnedQty !== line.qty)) return;
  for (const figure of ['total', 'baseTotal', 'taxAmount']) {
    assert.equal(
      sum(notes.map((note) => inCents(note[figure]))),
      inCents(sale[figure]),
      `${figure} of ${sale.id}`,
    );
  }
}

/** Throws unless every derived figure in a business's records is what its facts give. */
export function checkByRecount({
  customers = [],
  products = [],
  documents = [],
  payments = [],
  adjustments = [],
  stockMovements = [],
}) {
  const standing = [...documents, ...payments, ...adjustments].filter((fact) => !fact.voided);
  const standingDocuments = standing.filter((fact) => fact.type);
  for (const customer of customers) {
    checkAccount(
      customer,
      standing.filter((fact) => fact.customerId === customer.id),
    );
  }
  for (const product of products) checkStock(product, stockMovements, standingDocuments);
  for (const sale of documents.filter((document) => document.tenders)) {
    checkReturns(
      sale,
      standingDocuments.filter((note) => note.refDocId === sale.id),
    );
  }
  const numbers = documents.map(({ number }) => Number(number.split('-')[1])).sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
    'document numbers',
  );
}

/** In cents of the business currency: positive if the shop received money when the fact was recorded. */
function getMoneyReceived(fact) {
  if (fact.tenders) return converted(sum(fact.tenders.map(({ amount }) => inCents(amount))), fact.fxRate);
  if (fact.type === 'credit_note') return fact.refundMethod ? -inCents(fact.baseTotal) : 0n;
  if (fact.kind) return fact.kind === 'refund' ? -inCents(fact.amount) : 0n;
  return inCents(fact.amount);
}

/** The cents that a business received and paid out from `from` to `to`, counted over all of its records. */
export function recountMoneyMoved({ documents = [], payments = [], adjustments = [] }, { from, to }) {
  const amounts: bigint[] = [];
  for (const fact of [...documents, ...payments, ...adjustments]) {
    if (fact.date >= from && fact.date <= to) amounts.push(getMoneyReceived(fact));
    if (fact.voided && fact.voided.date >= from && fact.voided.date <= to)
      amounts.push(-getMoneyReceived(fact));
  }
  return {
    received: sum(amounts.filter((amount) => amount > 0n)),
    paidOut: -sum(amounts.filter((amount) => amount < 0n)),
    net: sum(amounts),
  };
}
