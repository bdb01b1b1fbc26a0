import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useDevice } from '@/hooks/use-device';
import { useStoredValue } from '@/hooks/use-stored-value';
import { ThemeContext } from '@/hooks/use-theme';
import { appearancePreference } from '@/lib/store/preferences';
import { themes, type Theme } from '@/lib/theme';

function createColorVariables({ colors }: Theme) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(themes.light),
  dark: createColorVariables(themes.dark),
};

export function ThemeRoot({ children }: { children: ReactNode }) {
  const { appearance } = useDevice();
  const [preference] = useStoredValue(appearancePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => appearance.setPreference(preference), [appearance, preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
