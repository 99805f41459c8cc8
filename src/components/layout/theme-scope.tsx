import type { ReactElement } from 'react';
import { Platform, View, useColorScheme, type ViewProps } from 'react-native';

import { matchLanguage } from '@/core/format/languages';
import { useFormat } from '@/src/i18n';
import { ThemeContext, themeFor, type Scheme } from '@/src/theme';

interface ThemeScopeProps extends ViewProps {
  /** The phone's, unless given. */
  scheme?: Scheme;
  /** The reader's, unless given. */
  language?: string;
}

/** A view that sets the colours, lettering and direction of all that it holds. */
export function ThemeScope({ scheme, language, style, ...rest }: ThemeScopeProps): ReactElement {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themeFor(scheme ?? phoneScheme, matchLanguage(language, useFormat().language));
  const { direction } = theme;
  // react-native-web resolves start and end from the nearest `dir` prop, not from the document's attribute.
  const directed = Platform.OS === 'web' ? { dir: direction, style } : { style: [{ direction }, style] };

  return (
    <ThemeContext value={theme}>
      <View {...rest} {...directed} />
    </ThemeContext>
  );
}
