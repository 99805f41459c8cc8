import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { AppText } from './app-text';
import type { ChoiceProps } from './chip';
import { Tappable } from './tappable';

/** Two to four views of one thing. */
export function PillTabs<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <AppText variant="label" tone={selected ? 'onBrand' : 'soft'} align="center">
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: corner.card, backgroundColor: colors.field },
  target: { flexGrow: 1, maxWidth: '100%', padding: space[1] },
  pill: {
    minHeight: size.target - space[2],
    justifyContent: 'center',
    paddingHorizontal: space[2],
    paddingVertical: space[1],
    borderRadius: corner.card - space[1],
  },
  selected: { backgroundColor: colors.brand },
}));
