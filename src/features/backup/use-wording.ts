import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/i18n';
import { useBooksState, useBusiness } from '@/src/providers';

import type { Wording } from './write-summary';

export function useWording(): Wording {
  const { t } = useTranslation();
  const tables = useBooksState(({ customers, products, suppliers }) => ({ customers, products, suppliers }));
  return { ...tables, t, format: useFormat(), shopCurrency: useBusiness().currency };
}
