import { Platform, type TextStyle } from 'react-native';

import type { Language } from '@/core/format/languages';

import type { FONTS } from './fonts';
import { TYPE_SCALE, type TextVariant } from './tokens';

interface Face extends Record<'regular' | 'semibold' | 'bold', string & keyof typeof FONTS> {
  leading: number;
}

const LATIN: Face = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  leading: 1.36,
};
const ARABIC: Face = {
  regular: 'NotoSansArabic_400Regular',
  semibold: 'NotoSansArabic_600SemiBold',
  bold: 'NotoSansArabic_600SemiBold',
  leading: 1.7,
};
const DEVANAGARI: Face = {
  regular: 'NotoSansDevanagari_400Regular',
  semibold: 'NotoSansDevanagari_600SemiBold',
  bold: 'NotoSansDevanagari_600SemiBold',
  leading: 1.55,
};
const FACES: Partial<Record<Language, Face>> = { ar: ARABIC, hi: DEVANAGARI };

export type Lettering = Record<TextVariant, TextStyle>;

export function letteringFor(language: Language): Lettering {
  const face = FACES[language] ?? LATIN;
  const entries = Object.entries(TYPE_SCALE).map(([variant, { size, weight }]): [string, TextStyle] => [
    variant,
    {
      // A phone takes one family and finds other scripts itself; a browser needs them listed.
      fontFamily:
        Platform.OS === 'web'
          ? `${LATIN[weight]}, ${ARABIC[weight]}, ${DEVANAGARI[weight]}, sans-serif`
          : face[weight],
      fontSize: size,
      lineHeight: Math.round(size * face.leading),
      // Tracking would break the joins of the other scripts.
      letterSpacing: face === LATIN && size >= TYPE_SCALE.heading.size ? size * -0.02 : 0,
    },
  ]);
  return Object.fromEntries(entries) as Lettering;
}

export type Alignment = 'start' | 'center' | 'end';

/** Values for `textAlign`. Phones mirror `left` and `right`; react-native-web mirrors only `start` and `end`. */
export const TEXT_ALIGN = (
  Platform.OS === 'web'
    ? { start: 'start', center: 'center', end: 'end' }
    : { start: 'left', center: 'center', end: 'right' }
) as Record<Alignment, TextStyle['textAlign']>;
