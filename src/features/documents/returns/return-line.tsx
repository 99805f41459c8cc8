import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signOf } from '@/core/decimal';
import { AppText, Chip, ChipRow, SplitRow, Stepper } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { space } from '@/src/theme';

import type { ReturnPick, ReturnableLine } from './return-plan';

interface ReturnLineProps {
  item: ReturnableLine;
  currency: string;
  value: ReturnPick;
  onChange: (pick: ReturnPick) => void;
  onType: () => void;
}

export function ReturnLine({
  item: { line, left },
  currency,
  value,
  onChange,
  onType,
}: ReturnLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = line;
  const limit = t('documents.return.upTo', {
    qty: format.quantity(left),
    price: format.money(line.unitPrice, currency),
  });
  return (
    <View style={styles.line}>
      <SplitRow
        texts={{ strong: name, small: limit }}
        value={
          <Stepper
            name={name}
            max={left}
            value={value.qty}
            onChange={(qty) => onChange({ ...value, qty })}
            onPressValue={onType}
          />
        }
      >
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" tone="soft">
          {limit}
        </AppText>
      </SplitRow>
      {signOf(value.qty) > 0 && (
        <ChipRow>
          <Chip
            role="checkbox"
            icon={value.damaged ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={t(line.stockMoved ? 'documents.return.damagedStock' : 'paper.damaged')}
            selected={value.damaged}
            onPress={() => onChange({ ...value, damaged: !value.damaged })}
          />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space[1], paddingHorizontal: space[4], paddingVertical: space[3] },
});
