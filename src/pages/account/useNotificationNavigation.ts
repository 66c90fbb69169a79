import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAction } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { NotificationData } from '../../ports/notifications';
import { pullAppointment } from '../../services/push/pullAppointment';

/** Asks to show notifications, and opens the appointment of one that the user taps. */
export function useNotificationNavigation(): void {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const session = useSession();
  const { notifications } = session.platform;
  const channelName = t('notification.channelName');

  const openNotification = useAction(async ({ appointmentId, date }: NotificationData) => {
    // The calendar opens before the pull, or it would close a screen that was opened meanwhile.
    if (!appointmentId) void session.sync.syncRecords();
    const appointment = appointmentId ? await pullAppointment(session, appointmentId) : null;
    if (appointment) {
      // `navigate` would replace a property that the user is working on.
      const params = { propertyId: appointment.propertyId, appointmentId };
      navigation.dispatch(StackActions.push('Property', params));
    } else {
      navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }, { pop: true });
    }
  });

  useEffect(() => notifications.subscribe(openNotification), [notifications, openNotification]);
  useEffect(() => {
    // Also when it is granted already, because this creates Android's channel.
    void notifications.requestPermission(channelName);
  }, [notifications, channelName]);
}
