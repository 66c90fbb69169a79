import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { Backdrop, ErrorBoundary, useReportScreenTransition } from '../components';
import { useTheme } from '../theme';
import { BackfillGate } from './BackfillGate';
import type { StackParams } from './params';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

export function AppNavigator(): ReactElement {
  const reportTransition = useReportScreenTransition();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26 a swipe to the right anywhere goes back, also one on a slider.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenListeners={{ focus: reportTransition }}
        screenLayout={({ route, children }) => (
          <>
            <Backdrop />
            <ErrorBoundary>
              <BackfillGate route={route}>{children}</BackfillGate>
            </ErrorBoundary>
          </>
        )}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Colours what the navigators draw between and behind screens. */
function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
