import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/i18n';

/** Returns a formatter for text such as "1,250 products". */
export function useProductCountFormat(): (count: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (count) => t('products.count', { count, number: format.count(count) });
}
