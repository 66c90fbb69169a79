import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { QueriesPausedContext } from '../hooks/useLocalQuery';
import { useSession } from '../hooks/useSession';
import { useNotificationNavigation } from '../pages/account/useNotificationNavigation';
import { CalendarScreen } from '../pages/calendar/CalendarScreen';
import { ContactsScreen } from '../pages/contacts/ContactsScreen';
import { DocumentsScreen } from '../pages/documents/DocumentsScreen';
import { OpenWorkScreen } from '../pages/openWork/OpenWorkScreen';
import { usePhotoRecovery } from '../pages/photos/usePhotoRecovery';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { useAttentionCount } from '../pages/sync/useAttentionCount';
import { startDocumentTasks } from '../services/documents/documentTasks';
import type { TabParams } from './params';
import { FloatingTabBar } from './tabBar/FloatingTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const session = useSession();
  useEffect(() => startDocumentTasks(session), [session]);
  useNotificationNavigation();
  usePhotoRecovery();
  const attentionCount = useAttentionCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Contacts" component={ContactsScreen} />
      <Tab.Screen name="OpenWork" component={OpenWorkScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarBadge: attentionCount || undefined }}
      />
    </Tab.Navigator>
  );
}

/** Pauses a hidden tab's queries, so that saving elsewhere waits for no district-wide list. */
function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <QueriesPausedContext value={!useIsFocused()}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </QueriesPausedContext>
  );
}
