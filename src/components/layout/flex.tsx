import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { space, type SpaceStep } from '@/src/theme';

interface FlexProps extends ViewProps {
  /** In steps of 4. */
  gap?: SpaceStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 3, align, justify, fill, style, ...rest }: FlexProps): ReactElement {
  return (
    <View
      {...rest}
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }): ReactElement {
  return <Column {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
