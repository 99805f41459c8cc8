import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { directionOf, type Direction, type Language } from '@/core/format/languages';

import { letteringFor, type Lettering } from './lettering';
import { COLORS, type Colors, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  direction: Direction;
  colors: Colors;
  lettering: Lettering;
}

const themes = new Map<string, Theme>();

/** One object for each scheme and language, so that styles can be cached by it. */
export function themeFor(scheme: Scheme, language: Language): Theme {
  const key = `${scheme} ${language}`;
  const theme = themes.get(key) ?? {
    scheme,
    direction: directionOf(language),
    colors: COLORS[scheme],
    lettering: letteringFor(language),
  };
  themes.set(key, theme);
  return theme;
}

export const ThemeContext = createContext(themeFor('light', 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook whose style sheet is built once for each theme, however many components use it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) sheets.set(theme, (sheet = StyleSheet.create(build(theme))));
    return sheet;
  };
}
