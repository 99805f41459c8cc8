import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';

import { FONTS } from '@/src/theme/fonts';

import type { Typeface } from './designs';

/** The designs' own faces load when a paper first needs them, not at start-up. */
export const FONT_FILES = {
  ...FONTS,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  Lora_600SemiBold,
  Oswald_600SemiBold,
  SpaceGrotesk_600SemiBold,
};

type FontName = string & keyof typeof FONT_FILES;

/** A face that is only for display has no regular weight. */
export const FONT_NAMES: Record<Typeface, { 400?: FontName; 600: FontName }> = {
  sans: { 400: 'Inter_400Regular', 600: 'Inter_600SemiBold' },
  mono: { 400: 'IBMPlexMono_400Regular', 600: 'IBMPlexMono_600SemiBold' },
  serif: { 600: 'Lora_600SemiBold' },
  condensed: { 600: 'Oswald_600SemiBold' },
  grotesque: { 600: 'SpaceGrotesk_600SemiBold' },
  arabic: { 400: 'NotoSansArabic_400Regular', 600: 'NotoSansArabic_600SemiBold' },
  devanagari: { 400: 'NotoSansDevanagari_400Regular', 600: 'NotoSansDevanagari_600SemiBold' },
};
