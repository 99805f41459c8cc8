import { NavigationContext } from 'expo-router/react-navigation';
import { use, useMemo } from 'react';

interface Focus {
  isOnTop(): boolean;
  /** Returns the way to stop listening. */
  onReturn(listener: () => void): () => void;
}

/** Unlike `useIsFocused`, it renders nothing when the focus moves. Outside a screen it is always on top. */
export function useFocus(): Focus {
  const navigation = use(NavigationContext);
  return useMemo(
    () => ({
      isOnTop: () => navigation?.isFocused() ?? true,
      onReturn: (listener) => navigation?.addListener('focus', () => listener()) ?? (() => undefined),
    }),
    [navigation],
  );
}
