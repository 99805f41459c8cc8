import { createContext, memo, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { setBaseDirection } from '@/core/format/bidi';
import {
  MAX_FONT_SCALE,
  TEXT_ALIGN,
  themedStyles,
  useTheme,
  type Alignment,
  type TextVariant,
  type Tone,
} from '@/src/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
}

/** Set it to 1 around a view that is captured as an image, which must not depend on the phone's text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Memoized, because most of a recycled list row's labels do not change. */
export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'ink',
  align = 'start',
  style,
  children,
  ...rest
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = use(MaxFontScaleContext);
  const { direction } = useTheme();
  // Android has no `writingDirection` style, so the direction is set in the text itself.
  const content = typeof children === 'string' ? setBaseDirection(children, direction) : children;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...rest}
      style={[
        styles[variant],
        styles[align],
        styles[tone],
        style,
        rest.adjustsFontSizeToFit && styles.fitted,
      ]}
    >
      {content}
    </Text>
  );
});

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
  // A fixed line height does not shrink with the font, so in a slightly short frame the font would drop to 4 points.
  fitted: { lineHeight: undefined },
}));
