import type { Translate } from '@/src/i18n';

export function formatAge(daysLate: number, t: Translate): string {
  return daysLate > 0 ? t('collect.daysLate', { count: daysLate }) : t('collect.band.notDue');
}
