import { afterEach, expect, test, vi } from 'vitest';

import { createLocalBilling } from './local-billing';
import { memoryStorage } from './memory-storage';
import { purchaseVerifier } from './purchase-verifier';

afterEach(() => vi.useRealTimers());

test('purchases add up, survive a restart, satisfy the verifier and run out', async () => {
  vi.setSystemTime('2026-01-10T12:00:00Z');
  const storage = memoryStorage();
  const billing = createLocalBilling(storage);
  expect(await billing.restore()).toEqual({ premium: false, premiumUntil: null });

  for (const { id } of await billing.getPlans()) await billing.purchase(id);

  const premiumUntil = '2027-02-10T12:00:00.000Z';
  const restored = await createLocalBilling(storage).restore();
  expect(restored).toMatchObject({ premium: true, premiumUntil });
  expect(await purchaseVerifier.verify(restored.proof!)).toEqual({ premiumUntil });

  vi.setSystemTime('2027-02-11T00:00:00Z');
  expect(await billing.restore()).toEqual({ premium: false, premiumUntil });
});

test.each(['', 'local:', 'local:soon', '2027-02-10T12:00:00.000Z'])('%j proves nothing', async (proof) => {
  expect(await purchaseVerifier.verify(proof)).toBeNull();
});
