import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { hasRtlLetter } from '@/core/format/bidi';
import { TYPE_SCALE, letteringFor, type Alignment, type TextVariant, type Tone } from '@/src/theme';

import { AppText } from './app-text';

interface AmountTextProps {
  /** Already formatted. */
  children: string;
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
  struck?: boolean;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** Characters times font size. Anything shorter fits wherever it is put, and is not worth measuring. */
const ALWAYS_FITS = 120;

/** One line of tabular figures that shrinks to its room and is never cut short. */
export function AmountText({
  variant = 'strong',
  align = 'end',
  struck,
  style,
  ...rest
}: AmountTextProps): ReactElement {
  // An Arabic currency symbol needs the theme's font and its taller line.
  const font = hasRtlLetter(rest.children) ? null : latin[variant];
  const figures = [font, styles.tabular, struck && styles.struck, style];
  const text = { ...rest, variant, align, style: figures };

  if (Platform.OS !== 'web')
    return <AppText {...text} numberOfLines={1} adjustsFontSizeToFit style={[styles.yielding, figures]} />;
  return rest.children.length * TYPE_SCALE[variant].size <= ALWAYS_FITS ? (
    <AppText {...text} style={[styles.whole, figures]} />
  ) : (
    <ScaledToFit {...text} />
  );
}

/** Browsers have no `adjustsFontSizeToFit`. A transform leaves the measured widths alone, so this settles at once. */
function ScaledToFit({ align = 'end', style, ...text }: AmountTextProps): ReactElement {
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const isTight = room > 0 && needed > room;

  return (
    <View
      style={[styles.frame, styles[isTight ? 'center' : align]]}
      onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
    >
      <AppText
        {...text}
        style={[style, styles.whole, isTight && { transform: [{ scale: room / needed }] }]}
        onLayout={(event) => setNeeded(event.nativeEvent.layout.width)}
      />
    </View>
  );
}

const latin = StyleSheet.create(letteringFor('en'));

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  yielding: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
  start: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
});
