import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutRectangle, type TextStyle } from 'react-native';

import { setBaseDirection } from '@/core/format/bidi';
import { directionOf, type Language } from '@/core/format/languages';
import { ThemeScope } from '@/src/components/layout';
import { scriptsIn } from '@/src/features/paper/designs';
import { TEXT_ALIGN, themeFor } from '@/src/theme';
import { slipInks } from '@/src/theme/paper';

import type { LineStyle, TextLine } from '../slip/slip';
import { DOTS_PER_POINT } from './dots';

interface RasterLinesProps {
  lines: TextLine[];
  language: Language;
  /** Called once every line is laid out, with the layouts in the order of `lines`. */
  onMeasured: (layouts: LayoutRectangle[]) => void;
}

/** Close to the printer's built-in font, because text lines and raster lines alternate on one slip. */
const FONT_SIZE_DOTS: Record<LineStyle, number> = { regular: 24, bold: 24, large: 34, banner: 48 };
/** The encoder pads each image to a multiple of this height. */
const ROW_ALIGNMENT_DOTS = 8;
const COLUMN_GAP_DOTS = 16;

function getScriptMetrics(text: string): { language: Language; leading: number } {
  const [script] = scriptsIn(text);
  if (script === 'arabic') return { language: 'ar', leading: 1.9 };
  if (script === 'devanagari') return { language: 'hi', leading: 1.6 };
  return { language: 'en', leading: 1.35 };
}

/** Selects the bundled font by the script of `text`, so the output does not depend on the phone's fonts. */
function getFontStyle(text: string, style: LineStyle): TextStyle {
  const { language, leading } = getScriptMetrics(text);
  const { fontFamily } = themeFor('light', language).lettering[style === 'regular' ? 'body' : 'strong'];
  const sizeDots = FONT_SIZE_DOTS[style];
  const lineHeightDots = Math.round((sizeDots * leading) / ROW_ALIGNMENT_DOTS) * ROW_ALIGNMENT_DOTS;
  return { fontFamily, fontSize: sizeDots / DOTS_PER_POINT, lineHeight: lineHeightDots / DOTS_PER_POINT };
}

/** Black-on-white slip lines for capture. They ignore the phone's colour scheme and text size. */
export function RasterLines({ lines, language, onMeasured }: RasterLinesProps): ReactElement {
  const direction = directionOf(language);
  const layouts = useRef(new Map<number, LayoutRectangle>());

  function recordLayout(lineIndex: number, layout: LayoutRectangle): void {
    layouts.current.set(lineIndex, layout);
    const measured = lines.flatMap((_, index) => layouts.current.get(index) ?? []);
    if (measured.length === lines.length) onMeasured(measured);
  }

  return (
    <ThemeScope scheme="light" language={language}>
      {lines.map(({ text, value, align, style }, index) => (
        <View
          key={index}
          testID="raster-line"
          style={styles.line}
          onLayout={(event) => recordLayout(index, event.nativeEvent.layout)}
        >
          {text ? (
            <Text allowFontScaling={false} style={[styles.text, styles[align], getFontStyle(text, style)]}>
              {setBaseDirection(text, direction)}
            </Text>
          ) : null}
          {value ? (
            <Text allowFontScaling={false} style={[styles.text, styles.end, getFontStyle(value, style)]}>
              {setBaseDirection(value, direction)}
            </Text>
          ) : null}
        </View>
      ))}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: COLUMN_GAP_DOTS / DOTS_PER_POINT,
  },
  text: { maxWidth: '100%', color: slipInks.text },
  start: { textAlign: TEXT_ALIGN.start },
  center: { flexGrow: 1, textAlign: TEXT_ALIGN.center },
  end: { marginStart: 'auto', textAlign: TEXT_ALIGN.end, fontVariant: ['tabular-nums'] },
});
