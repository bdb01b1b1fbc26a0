import '@/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/toast';
import { DeviceContext } from '@/hooks/use-device';
import type { AppDependencies } from '@/lib/dependencies';
import { fontAssets } from '@/lib/fonts';
import { initializeI18n } from '@/lib/i18n';
import { openStore, type PersistentStore } from '@/lib/persistence/open-store';

import { CrashBoundary } from './crash-boundary';
import { LanguageRoot } from './language-root';
import { NavigationRoot } from './navigation-root';
import { ThemeRoot } from './theme-root';

initializeI18n();

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [persistentStore, setPersistentStore] = useState<PersistentStore>();

  useEffect(() => {
    void openStore(dependencies).then(setPersistentStore);
  }, [dependencies]);

  if (!areFontsLoaded || !persistentStore) {
    return null;
  }
  return (
    <DeviceContext value={dependencies.device}>
      <Provider store={persistentStore.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LanguageRoot waitUntilSaved={persistentStore.waitUntilSaved}>
                <ThemeRoot>
                  <CrashBoundary>
                    <NavigationRoot server={dependencies.server} />
                  </CrashBoundary>
                  <ToastHost />
                </ThemeRoot>
              </LanguageRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceContext>
  );
}
