import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';
import type { ChoiceProps } from './chip';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface ChoiceCardsProps<T> extends Omit<ChoiceProps<T>, 'options'> {
  options: readonly { value: T; label: string; description: string; amount?: string }[];
}

/** A radio group whose options each need a description. */
export function ChoiceCards<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceCardsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={isSelected ? 'brand' : 'soft'}
            />
            <View style={styles.text}>
              <AppText variant="strong">{option.label}</AppText>
              <AppText variant="small" tone="soft">
                {option.description}
              </AppText>
            </View>
            {option.amount ? (
              <View style={styles.amount}>
                <AmountText variant="heading">{option.amount}</AmountText>
              </View>
            ) : null}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: space[2] },
  card: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand },
  text: { flex: 1, gap: 2 },
  amount: { maxWidth: '44%' },
}));
