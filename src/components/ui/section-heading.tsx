import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/theme';

import { AppText } from './app-text';
import { Button, type Action } from './button';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="quiet" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space[2], marginTop: space[2] },
  title: { flex: 1 },
  // The target keeps its height without making this heading taller than one with no action.
  action: { maxWidth: '50%', marginVertical: -space[3], paddingHorizontal: space[1] },
});
