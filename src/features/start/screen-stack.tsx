import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

interface SceneProps {
  children: ReactNode;
}

function BrowserScene({ children }: SceneProps): ReactElement {
  const isCovered = !useIsFocused();
  return <View style={[styles.scene, isCovered && styles.covered]}>{children}</View>;
}

/** Each screen draws its own header. */
const ON_PHONES = { screenOptions: { headerShown: false } };

/**
 * In a browser the stack would take a covered screen out of the layout. A list there measures every row as
 * zero high, and so draws them all. Under a transparent screen it keeps its layout, and is only made invisible.
 */
const IN_BROWSERS = {
  screenOptions: { ...ON_PHONES.screenOptions, presentation: 'transparentModal' },
  screenLayout: ({ children }: SceneProps) => <BrowserScene>{children}</BrowserScene>,
} as const;

/** The props that every navigator takes. */
export const SCENES = Platform.OS === 'web' ? IN_BROWSERS : ON_PHONES;

export function ScreenStack(): ReactElement {
  return <Stack {...SCENES} />;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: 'hidden' } as ViewStyle });
