import { useNavigation } from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuRow,
  MenuSection,
  useAction,
  useConfirmDeletion,
  useSaveEdits,
  useToast,
} from '../../components';
import { getRecord } from '../../database/queries/records';
import type { AppointmentStatus } from '../../domain/entities/appointment';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import {
  deleteAppointment,
  setAppointmentStatus,
} from '../../services/calendar/appointmentActions';
import { useHistoryActions } from '../office/useHistoryActions';
import { useFinishAsPlanned } from '../visits/useFinishAsPlanned';

export function AppointmentActions({
  appointment,
}: {
  appointment: EntityRecord<'appointment'>;
}): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const { showToast } = useToast();
  const [historyAction] = useHistoryActions('appointment', appointment.id);
  const saveEdits = useSaveEdits();
  const finishAsPlanned = useFinishAsPlanned();
  // A closed appointment stays with its user after a loan or a reassignment.
  const property = useRecord('property', appointment.propertyId);
  const isPlanned = appointment.status === 'planned';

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

  const requestDeletion = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteAppointment(session, appointment.id);
    showToast(t('common:deleted'));
    navigation.goBack();
  });

  return (
    <MenuSection>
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
