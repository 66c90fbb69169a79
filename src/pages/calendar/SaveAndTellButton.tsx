import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useBusyAction, useFormValues, useSaveEdits } from '../../components';
import { toTimeSpan } from '../../domain/calendar/timeSlot';
import type { EntityRecord } from '../../domain/entities/registry';
import { hasStarted } from '../../domain/notices/noticeDrafts';
import { isSameSpan } from '../../domain/notices/noticeState';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { isAppointmentAnnounced } from '../../services/notices/listNotices';
import { useSendNotices } from '../notices/useSendNotices';
import type { AppointmentFormValues } from './appointmentForm';

interface SaveAndTellButtonProps {
  appointment: EntityRecord<'appointment'>;
  onSaved(): void;
}

/** Shown while the form moves an announced appointment to a time ahead. */
export function SaveAndTellButton({
  appointment,
  onSaved,
}: SaveAndTellButtonProps): ReactElement | null {
  const { t } = useTranslation('notices');
  const { clock } = usePlatform();
  const saveEdits = useSaveEdits();
  const sendNotices = useSendNotices();
  const isAnnounced = useLocalQuery(isAppointmentAnnounced, appointment.id);
  const span = toTimeSpan(useFormValues<AppointmentFormValues>());
  const [saveAndTell, isSaving] = useBusyAction(async () => {
    if (!(await saveEdits())) return;
    onSaved();
    await sendNotices([appointment.id]);
  });

  const isMoved = appointment.status === 'planned' && !isSameSpan(span, appointment);
  if (!isAnnounced || !isMoved || hasStarted(span, clock.getNow())) return null;
  return (
    <Button
      label={t('saveAndTell')}
      icon={Send2}
      variant="secondary"
      isCompact
      isBusy={isSaving}
      onPress={saveAndTell}
    />
  );
}
