import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/hooks/use-device';

/** Keeps the screen at full brightness while the calling component is in view. */
export function useFullBrightness(): void {
  const { screenBrightness } = useDevice();
  useFocusEffect(
    useCallback(() => {
      void screenBrightness.maximize();
      // iOS keeps an app's brightness in other apps, so it is restored as early as `inactive`.
      const subscription = AppState.addEventListener('change', (state) => {
        void (state === 'active' ? screenBrightness.maximize() : screenBrightness.restore());
      });
      return () => {
        subscription.remove();
        void screenBrightness.restore();
      };
    }, [screenBrightness]),
  );
}
