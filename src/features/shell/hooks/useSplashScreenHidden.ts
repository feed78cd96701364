import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once `isReady` is true. */
export function useSplashScreenHidden(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
}
