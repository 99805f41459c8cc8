export { AdSlot } from './ad-slot';
export { ExpiryNotice } from './expiry-notice';
export { PREMIUM_FEATURES, type PremiumFeature } from './features';
export { PremiumGate } from './premium-gate';
export { PremiumField, usePremiumGuard } from './premium-guard';
export { PremiumTag } from './premium-tag';
export { RoleGate } from './role-gate';
export { usePremium } from './use-premium';
