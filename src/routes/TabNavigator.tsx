import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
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
import { BackfillGate } from './BackfillGate';
import type { TabParams } from './params';
import { FloatingTabBar } from './tabBar/FloatingTabBar';
import { TabScreenLayout } from './TabScreenLayout';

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
      // The tabs share the backdrop of their stack screen.
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      screenLayout={({ route, children }) => (
        <TabScreenLayout>
          <BackfillGate route={route}>{children}</BackfillGate>
        </TabScreenLayout>
      )}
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
