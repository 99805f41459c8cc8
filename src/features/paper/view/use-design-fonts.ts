import { useFonts } from 'expo-font';

import { DESIGNS, type DesignId } from '../designs';
import { FONT_FILES, FONT_NAMES } from '../font-files';

/** True once a paper can be drawn: with its design's faces, or with the phone's own if they failed to load. */
export function useDesignFonts(design: DesignId): boolean {
  const { body, display } = DESIGNS[design];
  const names = [body, display].flatMap((typeface) => Object.values(FONT_NAMES[typeface]));
  const [isLoaded, failure] = useFonts(Object.fromEntries(names.map((name) => [name, FONT_FILES[name]])));
  return isLoaded || failure !== null;
}
