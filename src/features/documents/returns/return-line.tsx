import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signOf } from '@/core/decimal';
import { Row } from '@/src/components/layout';
import { AppText, Chip, ChipRow, Stepper } from '@/src/components/ui';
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
  return (
    <View style={styles.line}>
      <Row wrap gap={2}>
        <View style={styles.words}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small" tone="soft">
            {t('documents.return.upTo', {
              qty: format.quantity(left),
              price: format.money(line.unitPrice, currency),
            })}
          </AppText>
        </View>
        <Stepper
          name={name}
          max={left}
          value={value.qty}
          onChange={(qty) => onChange({ ...value, qty })}
          onPressValue={onType}
        />
      </Row>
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
  words: { flexGrow: 1, flexBasis: 130, gap: 2 },
});
