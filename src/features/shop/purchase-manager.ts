import { createStore } from 'zustand/vanilla';

import { problemOf, refuse } from '@/core/errors';
import type { Call } from '@/src/api/http';
import type { Books } from '@/src/data/books';
import { takingTurns } from '@/src/data/storage/turns';
import type { Billing, PremiumStatus } from '@/src/services/billing';

/** `pending`: paid, and not yet in the books. `none`: cancelled, or no active purchase exists. */
export type PurchaseResult = 'confirmed' | 'pending' | 'none';

interface StoredPurchase {
  /** Null from just before `Billing.purchase` is called until it resolves. */
  proof: string | null;
}

const DRAFT_NAME = 'purchase';

/**
 * Takes a purchase from `Billing` to the server. A `StoredPurchase` exists from before the charge until the
 * books show Premium, so `resumePurchase` can finish after a crash or a lost request at any step.
 * `POST /billing/purchase` is idempotent.
 */
export class PurchaseManager {
  readonly store = createStore(() => ({ isPending: false }));
  private readonly runExclusive = takingTurns();

  constructor(
    readonly billing: Billing,
    private readonly books: Pick<Books, 'drafts' | 'store' | 'sync'>,
    private readonly call: Call,
  ) {}

  buyPlan(planId: string): Promise<PurchaseResult> {
    return this.runExclusive(async () => {
      const stored = await this.readPurchase();
      const pendingProof = stored && (await this.recoverProof(stored));
      // A purchase that is paid and unconfirmed is finished instead of charging again.
      if (pendingProof) return this.confirmProof(pendingProof);
      await this.writePurchase({ proof: null }).catch(() => refuse('not_saved'));
      const { proof } = await this.billing.purchase(planId);
      return proof ? this.confirmProof(proof) : this.clearPurchase('none');
    });
  }

  restorePurchase(): Promise<PurchaseResult> {
    return this.runExclusive(async () => {
      const { proof } = await this.billing.restore();
      return proof ? this.confirmProof(proof) : 'none';
    });
  }

  /** Continues the stored purchase. Without one it calls neither `Billing` nor the server. */
  resumePurchase(): Promise<PurchaseResult> {
    return this.runExclusive(async () => {
      const stored = await this.readPurchase();
      if (!stored) return this.publishResult('none');
      const proof = await this.recoverProof(stored);
      return proof ? this.confirmProof(proof) : this.clearPurchase('none');
    });
  }

  /** Checks `status` first, because `restore` may prompt for the store's password. */
  private async recoverProof(stored: StoredPurchase): Promise<string | undefined> {
    if (stored.proof) return stored.proof;
    const { premiumUntil: paidUntil } = await this.billing.status();
    const syncedUntil = this.getSyncedPremiumUntil();
    const wasCharged = paidUntil && (!syncedUntil || Date.parse(paidUntil) > Date.parse(syncedUntil));
    return wasCharged ? (await this.billing.restore()).proof : undefined;
  }

  /** Throws only `purchase_refused`. After any other failure the purchase stays pending. */
  private async confirmProof(proof: string): Promise<PurchaseResult> {
    // If this write fails, `Billing.restore` still returns the proof.
    await this.writePurchase({ proof }).catch(() => undefined);
    let status: PremiumStatus;
    try {
      status = await this.call<PremiumStatus>({ method: 'POST', url: '/billing/purchase', data: { proof } });
    } catch (error) {
      if (problemOf(error).code !== 'purchase_refused') return this.publishResult('pending');
      await this.clearPurchase('none');
      throw error;
    }
    await this.books.sync();
    if (this.getSyncedPremiumUntil() !== status.premiumUntil) return this.publishResult('pending');
    return this.clearPurchase(status.premium ? 'confirmed' : 'none');
  }

  private getSyncedPremiumUntil(): string | null {
    return this.books.store.getState().business?.premiumUntil ?? null;
  }

  private publishResult(result: PurchaseResult): PurchaseResult {
    this.store.setState({ isPending: result === 'pending' });
    return result;
  }

  private async clearPurchase(result: PurchaseResult): Promise<PurchaseResult> {
    await this.books.drafts.remove(DRAFT_NAME);
    return this.publishResult(result);
  }

  private readPurchase(): Promise<StoredPurchase | null> {
    return this.books.drafts.read(DRAFT_NAME);
  }

  private writePurchase(purchase: StoredPurchase): Promise<void> {
    return this.books.drafts.write(DRAFT_NAME, purchase);
  }
}
