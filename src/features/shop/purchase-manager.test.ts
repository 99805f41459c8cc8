import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { Refusal, problem } from '@/core/errors';
import { startPhone } from '@/dev/headless-phone';
import { createLocalBilling } from '@/dev/stand-ins/local-billing';
import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { purchaseVerifier } from '@/dev/stand-ins/purchase-verifier';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP } from '@/test/support/test-shop';

import { PurchaseManager } from './purchase-manager';

const OWNER_EMAIL = 'owner@example.com';
const UNREACHABLE = new Refusal(problem('unreachable'));

async function createFixture() {
  const server = new SyncServer(randomUUID);
  const { books } = await startPhone({
    adapter: server.adapter,
    pause: async () => undefined,
    session: server.signIn(OWNER_EMAIL),
    shop: SHOP,
  });
  const billing = createLocalBilling(memoryStorage());
  const postProof = vi.fn(async ({ data }) => {
    const { premiumUntil } = await purchaseVerifier.verify(data.proof);
    server.setPremium(OWNER_EMAIL, premiumUntil);
    return { premium: true, premiumUntil };
  });
  /** A new manager on the same storage, as after a restart. */
  const createManager = () => new PurchaseManager(billing, books, postProof);
  return { server, books, billing, postProof, createManager, manager: createManager() };
}

test('a purchase sets premiumUntil in the books', async () => {
  const { manager, books, billing } = await createFixture();
  expect(await manager.buyPlan('monthly')).toBe('confirmed');
  expect(books.store.getState().business).toMatchObject(await billing.status());
});

test('a purchase made offline is confirmed after a restart', async () => {
  const { manager, createManager, postProof } = await createFixture();
  postProof.mockRejectedValueOnce(UNREACHABLE);
  expect(await manager.buyPlan('monthly')).toBe('pending');
  expect(await createManager().resumePurchase()).toBe('confirmed');
});

test('a purchase stays pending until a sync brings it into the books', async () => {
  const { manager, server } = await createFixture();
  server.failing = 'request';
  expect(await manager.buyPlan('monthly')).toBe('pending');
  server.failing = null;
  expect(await manager.resumePurchase()).toBe('confirmed');
});

test('a charge whose proof never reached the app is recovered from Billing', async () => {
  const { manager, createManager, billing } = await createFixture();
  const { purchase } = billing;
  billing.purchase = (planId) => purchase(planId).then(() => Promise.reject(new Error('Disconnected')));
  await expect(manager.buyPlan('monthly')).rejects.toThrow('Disconnected');
  expect(await createManager().resumePurchase()).toBe('confirmed');
});

test('a renewal that failed before the charge is not reported as confirmed', async () => {
  const { manager, billing } = await createFixture();
  await manager.buyPlan('monthly');
  vi.spyOn(billing, 'purchase').mockRejectedValue(new Error('Declined'));
  await expect(manager.buyPlan('monthly')).rejects.toThrow('Declined');
  expect(await manager.resumePurchase()).toBe('none');
});

test('buying while a purchase is pending does not charge again', async () => {
  const { manager, billing, postProof } = await createFixture();
  const purchase = vi.spyOn(billing, 'purchase');
  postProof.mockRejectedValueOnce(UNREACHABLE);
  await manager.buyPlan('monthly');
  expect(await manager.buyPlan('monthly')).toBe('confirmed');
  expect(purchase).toHaveBeenCalledOnce();
});

test('nothing is charged when the phone cannot store the purchase', async () => {
  const { manager, billing, books } = await createFixture();
  vi.spyOn(books.drafts, 'write').mockRejectedValue(new Error('Disk full'));
  await expect(manager.buyPlan('monthly')).rejects.toMatchObject({ problem: { code: 'not_saved' } });
  expect(await billing.status()).toEqual({ premium: false, premiumUntil: null });
});

test('a cancelled purchase is not sent to the server', async () => {
  const { manager, billing, postProof } = await createFixture();
  vi.spyOn(billing, 'purchase').mockResolvedValue({ premium: false, premiumUntil: null });
  expect(await manager.buyPlan('monthly')).toBe('none');
  expect(postProof).not.toHaveBeenCalled();
});

test('a proof that the verifier refuses is not retried', async () => {
  const { manager, postProof } = await createFixture();
  postProof.mockRejectedValue(new Refusal(problem('purchase_refused')));
  await expect(manager.buyPlan('monthly')).rejects.toThrow('could not be confirmed');
  await manager.resumePurchase();
  expect(postProof).toHaveBeenCalledOnce();
});

test('a purchase made outside these books needs an explicit restore', async () => {
  const { manager, billing } = await createFixture();
  await billing.purchase('yearly');
  expect(await manager.resumePurchase()).toBe('none');
  expect(await manager.restorePurchase()).toBe('confirmed');
});
