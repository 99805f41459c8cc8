import { useMemo } from 'react';

import { usePremium } from '@/src/features/premium';
import { useBusiness } from '@/src/providers';

import { stationeryOf, type Stationery } from './stationery';

export function useStationery(): Stationery {
  const business = useBusiness();
  const { active } = usePremium();
  return useMemo(() => stationeryOf(business, active), [business, active]);
}
