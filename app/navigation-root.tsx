import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';
import { useMemo, useState } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
import { useDevice } from '@/hooks/use-device';
import { useIsRightToLeft } from '@/hooks/use-language';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { ServerConnection } from '@/lib/api/server-connection';
import type { RootParamList, RouteDefinition, RouteName } from '@/lib/navigation';
import { selectIsSignedIn } from '@/lib/store/session';

import { BackgroundTasks } from './background-tasks';
import { createLinking } from './linking';
import { stackRoutes } from './routes';
import { signInRoutes } from './sign-in/routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RootParamList>();

const signedOutRoutes = [...signInRoutes, ...stackRoutes.filter((route) => route.isPublic)];

function renderRoute<Name extends RouteName>({ name, component }: RouteDefinition<Name>) {
  return <Stack.Screen key={name} name={name} component={component} />;
}

export function NavigationRoot({ server }: { server: ServerConnection }) {
  const { links } = useDevice();
  const { colors, scheme } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinking(links, isSignedIn), [links, isSignedIn]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        border: colors.border,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        void hideAsync();
      }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isSignedIn ? (
            <Stack.Group navigationKey="signedIn">
              <Stack.Screen name="Tabs" component={Tabs} />
              {stackRoutes.map(renderRoute)}
            </Stack.Group>
          ) : (
            <Stack.Group navigationKey="signedOut">{signedOutRoutes.map(renderRoute)}</Stack.Group>
          )}
        </Stack.Navigator>
        {isReady && <BackgroundTasks server={server} />}
      </SheetHost>
    </NavigationContainer>
  );
}
