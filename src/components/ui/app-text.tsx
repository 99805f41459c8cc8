import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { setBaseDirection } from '@/core/format/bidi';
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
  children,
  ...rest
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const { direction } = useTheme();
  // Android has no `writingDirection` style, so the direction is set in the text itself.
  const content = typeof children === 'string' ? setBaseDirection(children, direction) : children;
  return (
    <Text {...rest} style={[styles[variant], styles[align], styles[tone], style]}>
      {content}
    </Text>
  );
}

const useStyles = themedStyles(({ colors, lettering }) => ({
  ...lettering,
  ink: { color: colors.ink },
  soft: { color: colors.soft },
  brand: { color: colors.brand },
  good: { color: colors.good },
  bad: { color: colors.bad },
  caution: { color: colors.caution },
  onBrand: { color: colors.onBrand },
  onDark: { color: colors.onDark },
  onDarkSoft: { color: colors.onDarkSoft },
  start: { textAlign: TEXT_ALIGN.start },
  center: { textAlign: TEXT_ALIGN.center },
  end: { textAlign: TEXT_ALIGN.end },
}));
