import '@/global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '@/components/ui/toast';
import { DeviceContext } from '@/hooks/use-device';
import type { AppDependencies } from '@/lib/dependencies';
import { fontAssets } from '@/lib/fonts';
import { initializeI18n } from '@/lib/i18n';

import { CrashBoundary } from './crash-boundary';
import { FailureScreen } from './failure-screen';
import { LanguageRoot } from './language-root';
import { NavigationRoot } from './navigation-root';
import { ThemeRoot } from './theme-root';
import { usePersistentStore } from './use-persistent-store';

initializeI18n();

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { loadResult, loadStore } = usePersistentStore(dependencies);

  // After `fontError`, text is drawn in the system's font.
  if (!loadResult || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <DeviceContext value={dependencies.device}>
      <Provider store={loadResult.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LanguageRoot waitUntilSaved={loadResult.waitUntilSaved}>
                <ThemeRoot>
                  <CrashBoundary>
                    {loadResult.error === undefined ? (
                      <NavigationRoot server={dependencies.server} />
                    ) : (
                      <FailureScreen error={loadResult.error} onRetry={loadStore} />
                    )}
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
