import type { IconName } from '@/src/components/ui';

/** `hasData`: after a lapse its screens stay open, to read what was entered. */
export const PREMIUM_FEATURES = {
  inventory: { icon: 'package-variant-closed', hasData: true },
  suppliers: { icon: 'truck-outline', hasData: true },
  categories: { icon: 'shape-outline', hasData: true },
  costs: { icon: 'image-outline', hasData: true },
  staff: { icon: 'account-multiple-outline', hasData: true },
  reports: { icon: 'chart-bar', hasData: false },
  designs: { icon: 'palette-outline', hasData: false },
  printer: { icon: 'printer-outline', hasData: false },
} as const satisfies Record<string, { icon: IconName; hasData: boolean }>;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;
