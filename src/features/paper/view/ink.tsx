import { use, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { AmountText, AppText } from '@/src/components/ui';
import { TYPE_SCALE, type Alignment, type TextVariant } from '@/src/theme';

import { scriptsIn } from '../designs';
import { FONT_NAMES } from '../font-files';
import { LookContext } from './paper-styles';

interface InkProps {
  children: string;
  variant?: TextVariant;
  /** `display` is the design's own face. A `figure` shrinks to its room where other text wraps. */
  kind?: 'body' | 'display' | 'figure';
  quiet?: boolean;
  align?: Alignment;
  style?: StyleProp<TextStyle>;
}

/** Text on a paper, in its design's face and colour. */
export function Ink({ variant = 'small', kind = 'body', quiet, style, ...text }: InkProps): ReactElement {
  const { inks, body, display } = use(LookContext);
  const typeface = kind === 'display' ? display : body;
  const { size, weight } = TYPE_SCALE[variant];
  const own = StyleSheet.flatten([{ color: quiet ? inks.quiet : inks.text, letterSpacing: 0 }, style]);
  // Other scripts keep the app's lettering: the designs' faces lack them, and tracking would break their joins.
  const isLatin = scriptsIn(text.children).length === 0;
  const look = [
    own,
    { lineHeight: Math.round((own.fontSize ?? size) * (isLatin ? 1.4 : 1.7)) },
    isLatin
      ? typeface !== 'sans' && { fontFamily: FONT_NAMES[typeface][weight === 'regular' ? 400 : 600] }
      : styles.joined,
  ];
  const Words = kind === 'figure' ? AmountText : AppText;
  return <Words {...text} variant={variant} style={look} />;
}

export function InkLines({
  lines,
  ...ink
}: Omit<InkProps, 'children'> & { lines: string[] }): ReactElement[] {
  return lines.map((line, index) => (
    <Ink key={index} {...ink}>
      {line}
    </Ink>
  ));
}

const styles = StyleSheet.create({ joined: { letterSpacing: 0 } });
