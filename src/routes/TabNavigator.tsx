import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { useNotificationNavigation } from '../pages/account/useNotificationNavigation';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { ContactsScreen } from '../pages/contacts/ContactsScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { useAttentionCount } from '../pages/sync/useAttentionCount';
import type { TabParams } from './params';
import { FloatingTabBar } from './tabBar/FloatingTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useNotificationNavigation();
  const attentionCount = useAttentionCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarBadge: attentionCount || undefined }}
      />
    </Tab.Navigator>
  );
}
