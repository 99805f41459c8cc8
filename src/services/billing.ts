export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, with its currency. */
  price: string;
}

export interface PremiumStatus {
  premium: boolean;
  /** An ISO instant. */
  premiumUntil: string | null;
}

export interface Purchase extends PremiumStatus {
  /** The input to the server's verifier. Absent if the user cancelled, or there is nothing to restore. */
  proof?: string;
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Purchase>;
  restore(): Promise<Purchase>;
  status(): Promise<PremiumStatus>;
  /** Where the user changes or cancels the subscription. */
  manageUrl: string;
}
