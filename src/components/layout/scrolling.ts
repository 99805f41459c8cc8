import { Platform, type ScrollViewProps } from 'react-native';

/** A tap reaches its control while the keyboard is up, and a browser's keyboard can scroll the region. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} satisfies ScrollViewProps;
