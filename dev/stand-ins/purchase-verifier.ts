const PREFIX = 'local:';

export function proofOf(premiumUntil: string): string {
  return PREFIX + premiumUntil;
}

/** Believes whatever the local Billing says, so only a development server may be given it. */
export const purchaseVerifier = {
  async verify(proof: string): Promise<{ premiumUntil: string } | null> {
    const until = proof.startsWith(PREFIX) ? Date.parse(proof.slice(PREFIX.length)) : NaN;
    return Number.isNaN(until) ? null : { premiumUntil: new Date(until).toISOString() };
  },
};
