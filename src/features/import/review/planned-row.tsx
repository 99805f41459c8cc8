import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow } from '@/src/components/ui';
import { balanceFigure } from '@/src/features/customers/balance-figure';
import { joinDetails } from '@/src/features/paper/paper';
import { useFormat } from '@/src/i18n';
import { space } from '@/src/theme';

import type { PlannedRow } from '../plan/plan-import';
import { remarkText } from '../plan/remarks';

interface PlannedRowViewProps {
  row: PlannedRow;
}

export function PlannedRowView({ row }: PlannedRowViewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, number, detail, amount, changed, outcome, remarks } = row;
  const fields = changed.map((field) => t(`transfer.field.${field}`)).join(', ');
  const facts = [
    t('transfer.review.row', { row: number }),
    detail && format.leftToRight(detail),
    outcome === 'update' && t('transfer.review.changes', { fields }),
  ];
  const figure =
    amount &&
    (changed.includes('balance') ? balanceFigure(amount, t, format) : { amount: format.money(amount) });

  return (
    <View testID="planned-row">
      <ListRow title={name} subtitle={joinDetails(facts)} {...figure} />
      {remarks.map((remark, index) => (
        <AppText
          key={index}
          variant="small"
          tone={outcome === 'skip' ? 'bad' : 'caution'}
          style={styles.remark}
        >
          {remarkText(remark, t, format)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { marginTop: -space[2], paddingHorizontal: space[4], paddingBottom: space[3] },
});
