import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';

interface ValueRowProps {
  label: string;
  /** Words, which may wrap. */
  value?: string;
  /** Figures, which shrink instead. */
  amount?: string;
  /** For a total. */
  strong?: boolean;
  tone?: Tone;
  testID?: string;
}

export function ValueRow({ label, value, amount, strong, tone, testID }: ValueRowProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.row}>
      <AppText variant={strong ? 'strong' : 'body'} tone={strong ? 'ink' : 'soft'} style={styles.label}>
        {label}
      </AppText>
      {amount === undefined ? (
        <AppText variant="strong" tone={tone} align="end" style={styles.value}>
          {value}
        </AppText>
      ) : (
        <AmountText variant={strong ? 'title' : 'strong'} tone={tone}>
          {amount}
        </AmountText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[3] },
  label: { flex: 1, minWidth: '40%' },
  value: { flexShrink: 1 },
});
