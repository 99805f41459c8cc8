import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { METHODS, type Method } from '@/core/records';
import { corner, size, space, themedStyles } from '@/src/theme';

import { AppText, Icon, Tappable, type IconName } from '../ui';
import { Labelled } from './labelled';

export const METHOD_ICONS: Record<Method, IconName> = {
  cash: 'cash',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
  other: 'dots-horizontal',
};

interface MethodChipsProps {
  label?: string;
  value: Method | null;
  onChange: (method: Method) => void;
}

export function MethodChips({ label, value, onChange }: MethodChipsProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.paidBy');
  const styles = useStyles();
  return (
    <Labelled label={name}>
      <View role="radiogroup" aria-label={name} style={styles.row}>
        {METHODS.map((method) => {
          const chosen = method === value;
          return (
            <Tappable
              key={method}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(method)}
              style={[styles.chip, chosen && styles.chosen]}
            >
              <Icon name={METHOD_ICONS[method]} size={20} tone={chosen ? 'onBrand' : 'brand'} />
              <AppText variant="label" tone={chosen ? 'onBrand' : 'ink'}>
                {t(`common.method.${method}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space[1],
    paddingVertical: space[2],
    borderRadius: corner.control,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.brand },
}));
