import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary, useReportScreenTransition } from '../components';
import { accountScreens } from './features/account';
import { calendarScreens } from './features/calendar';
import { districtScreens } from './features/district';
import { documentsScreens } from './features/documents';
import { findingsScreens } from './features/findings';
import { importerScreens } from './features/importer';
import { measurementScreens } from './features/measurement';
import { mediaScreens } from './features/media';
import { officeScreens } from './features/office';
import { propertyScreens } from './features/property';
import { roundScreens } from './features/round';
import { syncScreens } from './features/sync';
import type { StackParams } from './params';
import { useNavigationTheme } from './tabBar/useNavigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const SCREENS: Partial<Record<keyof StackParams, ComponentType>> = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...calendarScreens,
  ...districtScreens,
  ...documentsScreens,
  ...findingsScreens,
  ...importerScreens,
  ...measurementScreens,
  ...mediaScreens,
  ...officeScreens,
  ...propertyScreens,
  ...roundScreens,
  ...syncScreens,
};

export function AppNavigator(): ReactElement {
  const reportTransition = useReportScreenTransition();
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26 a swipe to the right anywhere goes back, also one on a slider.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenListeners={{ focus: reportTransition }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
