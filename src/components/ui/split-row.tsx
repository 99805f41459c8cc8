import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';

import { space, type TextVariant } from '@/src/theme';

import { MaxFontScaleContext } from './app-text';
import { estimateMinWidth } from './text-width';

interface SplitRowProps extends ViewProps {
  /** The text that `children` render in each variant. It sets the width that `value` may not take. */
  texts: Partial<Record<TextVariant, string | null>>;
  value: ReactNode;
  valueStyle?: ViewProps['style'];
}

/** Text at the start and a value at the end. The value moves to its own line before any word would break. */
export function SplitRow({
  texts,
  value,
  valueStyle,
  children,
  style,
  ...view
}: SplitRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
  const variants = Object.keys(texts) as TextVariant[];
  const minWidth = Math.max(...variants.map((variant) => estimateMinWidth(texts[variant] ?? '', variant)));
  return (
    <View {...view} style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis: minWidth * fontScale }]}>{children}</View>
      {value ? <View style={[styles.value, valueStyle]}>{value}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space[3],
    rowGap: 2,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { maxWidth: '100%', gap: 2 },
});
