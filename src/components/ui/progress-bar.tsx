import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles } from '@/src/theme';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: corner.pill, backgroundColor: colors.chip },
  done: { height: space[2], borderRadius: corner.pill, backgroundColor: colors.brand },
}));
