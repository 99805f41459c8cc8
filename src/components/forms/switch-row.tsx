import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { AppText, Tappable } from '../ui';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Padded like a `ListRow`, for a `RowGroup`. */
  inset?: boolean;
}

/** The whole row is the switch, so the toggle is only drawn: a native one would be a control inside a control. */
export function SwitchRow({ label, hint, value, onChange, disabled, inset }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset]}
    >
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {hint ? (
          <AppText variant="small" tone="soft">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space[4] },
  inset: { paddingHorizontal: space[4], paddingVertical: space[3] },
  words: { flex: 1, gap: 2 },
  track: {
    width: 52,
    alignItems: 'flex-start',
    padding: space[1],
    borderRadius: corner.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  knob: { width: space[6], height: space[6], borderRadius: corner.pill, backgroundColor: colors.card },
}));
