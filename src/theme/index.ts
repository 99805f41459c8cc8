export { TEXT_ALIGN, letteringFor, type Alignment } from './lettering';
export { ThemeContext, themeFor, themedStyles, useTheme } from './theme';
export * from './tokens';
