import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { daysBetween, type Day } from '@/core/dates';
import { AppText } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useToday } from '@/src/providers';
import { space, themedStyles } from '@/src/theme';

export function DayHeading({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const recent = [t('common.period.today'), t('common.period.yesterday')][daysBetween(day, today)];
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <AppText role="heading" aria-level={2} variant="label" tone="soft" style={styles.day}>
      {recent ?? (isThisYear ? format.longDay(day) : format.day(day))}
    </AppText>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // It covers the line that the list draws above every row.
  day: {
    marginTop: -1,
    paddingHorizontal: space[4],
    paddingVertical: space[2],
    backgroundColor: colors.field,
  },
}));
