import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { least, quantity, thousandths, type Decimal } from '@/core/decimal';
import { useFormat } from '@/src/i18n';
import { corner, size, space, themedStyles } from '@/src/theme';

import { AmountText } from './amount-text';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';

interface StepperProps {
  /** What is counted, for screen readers. */
  name: string;
  value: Decimal;
  onChange: (value: Decimal) => void;
  min?: Decimal;
  max?: Decimal;
  /** For typing a quantity that steps would be slow to reach. */
  onPressValue?: () => void;
  /** As wide as its room. */
  fill?: boolean;
}

const ONE = thousandths('1');

export function Stepper({
  name,
  value,
  onChange,
  min = '0',
  max,
  onPressValue,
  fill,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = useFormat().quantity(value);
  const now = thousandths(value);
  const down = least(ONE, now - thousandths(min));
  const up = max === undefined ? ONE : least(ONE, thousandths(max) - now);
  const figure = <AmountText align="center">{shown}</AmountText>;

  return (
    <View style={styles.hug}>
      <View style={[styles.track, fill && styles.filling]}>
        <IconButton
          icon="minus"
          tone="brand"
          label={t('common.stepper.less', { name })}
          disabled={down <= 0n}
          onPress={() => onChange(quantity(now - down))}
        />
        {onPressValue ? (
          <Tappable
            aria-label={t('common.stepper.value', { name, quantity: shown })}
            onPress={onPressValue}
            style={[styles.value, styles.target]}
          >
            {figure}
          </Tappable>
        ) : (
          <View aria-live="polite" style={styles.value}>
            {figure}
          </View>
        )}
        <IconButton
          icon="plus"
          tone="brand"
          label={t('common.stepper.more', { name })}
          disabled={up <= 0n}
          onPress={() => onChange(quantity(now + up))}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  track: { flexShrink: 1, flexDirection: 'row', borderRadius: corner.pill, backgroundColor: colors.field },
  filling: { flexGrow: 1, justifyContent: 'space-between' },
  value: { flexShrink: 1, minWidth: space[5], justifyContent: 'center' },
  target: { minWidth: size.target },
}));
