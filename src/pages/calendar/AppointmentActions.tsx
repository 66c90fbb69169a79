import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import {
  MenuRow,
  MenuSection,
  useAction,
  useActionSheet,
  useConfirmDeletion,
  useSaveEdits,
  useToast,
} from '../../components';
import { getRecord } from '../../database/queries/records';
import { hasStarted } from '../../domain/calendar/timeSpan';
import type { AppointmentStatus } from '../../domain/entities/appointment';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  deleteAppointment,
  setAppointmentStatus,
} from '../../services/calendar/appointmentActions';
import { isAppointmentAnnounced, isAppointmentExpected } from '../../services/notices/listNotices';
import { deleteAnnouncedAppointment } from '../../services/notices/sendNotices';
import { useSendNotices } from '../notices/useSendNotices';
import { useHistoryActions } from '../office/useHistoryActions';
import { useFinishAsPlanned } from '../visits/useFinishAsPlanned';

export function AppointmentActions({
  appointment,
}: {
  appointment: EntityRecord<'appointment'>;
}): ReactElement {
  const { t } = useTranslation(['calendar', 'common', 'notices']);
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const chooseAction = useActionSheet();
  const { showToast } = useToast();
  const [historyAction] = useHistoryActions('appointment', appointment.id);
  const saveEdits = useSaveEdits();
  const finishAsPlanned = useFinishAsPlanned();
  const sendNotices = useSendNotices();
  const isAnnounced = useLocalQuery(isAppointmentAnnounced, appointment.id) ?? false;
  // A closed appointment stays with its user after a loan or a reassignment.
  const property = useRecord('property', appointment.propertyId);
  const isPlanned = appointment.status === 'planned';
  const isAhead = isPlanned && !hasStarted(appointment, session.platform.clock.getNow());

  function closeEditor(): void {
    showToast(t('saved'));
    navigation.goBack();
  }

  const markDone = useAction(async () => {
    if (!(await saveEdits())) return;
    await finishAsPlanned(
      await getRecord(session.store.db, 'appointment', appointment.id),
      closeEditor,
    );
  });

  const changeStatus = useAction(async (status: AppointmentStatus) => {
    if (!(await saveEdits())) return;
    await setAppointmentStatus(session, appointment.id, status);
    closeEditor();
  });

  const cancelAndTell = useAction(async () => {
    if (!(await saveEdits())) return;
    await setAppointmentStatus(session, appointment.id, 'cancelled');
    closeEditor();
    await sendNotices([appointment.id]);
  });

  const openNotices = useAction(async () => {
    if (!(await saveEdits())) return;
    navigation.dispatch(StackActions.replace('Notices', { appointmentIds: [appointment.id] }));
  });

  function closeDeletedEditor(): void {
    showToast(t('common:deleted'));
    navigation.goBack();
  }

  function offerCancellation(): Promise<void> {
    return chooseAction({
      title: t('deleteTitle'),
      message: t('notices:deleteAnnounced'),
      actions: [
        { label: t('notices:cancelAndTell'), icon: Send2, onPress: cancelAndTell },
        {
          label: t('notices:deleteTold'),
          icon: Trash,
          isDestructive: true,
          onPress: () =>
            deleteAnnouncedAppointment(session, appointment.id).then(closeDeletedEditor),
        },
      ],
    });
  }

  const requestDeletion = useAction(async () => {
    const now = session.platform.clock.getNow();
    if (await isAppointmentExpected(session.store.db, appointment.id, now)) {
      await offerCancellation();
    } else if (await confirmDeletion({ title: t('deleteTitle'), message: t('deleteMessage') })) {
      await deleteAppointment(session, appointment.id);
      closeDeletedEditor();
    }
  });

  return (
    <MenuSection>
      {(isAhead || isAnnounced) && (
        <MenuRow label={t('notices:forAppointment')} icon={Sms} onPress={openNotices} />
      )}
      {isPlanned && (
        <MenuRow label={t('markDone')} icon={TickCircle} tone="good" onPress={markDone} />
      )}
      {isPlanned && (
        <MenuRow
          label={t('cancelAppointment')}
          icon={CalendarRemove}
          onPress={() => changeStatus('cancelled')}
        />
      )}
      {isAhead && isAnnounced && (
        <MenuRow label={t('notices:cancelAndTell')} icon={Send2} onPress={cancelAndTell} />
      )}
      {!isPlanned && property && (
        <MenuRow
          label={t('planAgain')}
          icon={CalendarTick}
          onPress={() => changeStatus('planned')}
        />
      )}
      {historyAction && <MenuRow {...historyAction} />}
      <MenuRow label={t('deleteAppointment')} icon={Trash} tone="bad" onPress={requestDeletion} />
    </MenuSection>
  );
}
