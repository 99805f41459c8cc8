import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each screen draws its own header. */
export const NO_HEADER = { headerShown: false };

export function ScreenStack(): ReactElement {
  return <Stack screenOptions={NO_HEADER} />;
}
