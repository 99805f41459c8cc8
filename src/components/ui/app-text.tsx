import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_ALIGN, themedStyles, useTheme, type Alignment, type TextVariant, type Tone } from '@/src/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  align = 'start',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return <Text {...rest} style={[styles[variant], styles[align], { color: colors[tone] }, style]} />;
}

const useStyles = themedStyles(({ lettering }) => ({
  ...lettering,
  start: { textAlign: TEXT_ALIGN.start },
  center: { textAlign: TEXT_ALIGN.center },
  end: { textAlign: TEXT_ALIGN.end },
}));
