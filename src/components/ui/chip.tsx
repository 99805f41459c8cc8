import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLargeText } from '@/src/hooks';
import { corner, size, space, themedStyles } from '@/src/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** `checkbox` for a filter that is on or off. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, selected = false, role = 'button', ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const lineCount = useLargeText() ? 2 : 1;
  return (
    <Tappable
      aria-label={label}
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={selected ? 'onBrand' : 'brand'} />}
        <AppText
          variant="label"
          tone={selected ? 'onBrand' : 'ink'}
          numberOfLines={lineCount}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** One line that scrolls out to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  role?: 'radiogroup';
  'aria-label'?: string;
}

export function ChipRow({ scroll, ...group }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!scroll) return <View {...group} style={[styles.row, styles.wrapping]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...group} style={[styles.row, styles.scrolled]} />
    </ScrollView>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<T>[];
  value: T | null;
  onChange: (value: NoInfer<T>) => void;
}

export function ChoiceChips<T extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<T> & Pick<ChipRowProps, 'scroll'>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minWidth: size.target, maxWidth: '100%', paddingVertical: space[1] },
  pill: {
    minHeight: size.target - space[2],
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space[1],
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.chip,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1, maxWidth: 240 },
  row: { flexDirection: 'row', columnGap: space[2] },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.margin },
  scrolled: { paddingHorizontal: size.margin },
}));
