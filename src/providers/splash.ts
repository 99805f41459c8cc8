import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

export function useSplashUntil(isReady: boolean): void {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
