import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactElement } from 'react';
import { Button, useBusyAction, useFormValues, useSaveEdits } from '../../components';
import { toTimeSpan } from '../../domain/calendar/timeSlot';
import { hasStarted, isSameSpan } from '../../domain/calendar/timeSpan';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { isAppointmentAnnounced } from '../../services/notices/listNotices';
import { useSendNotices } from '../notices/useSendNotices';
import type { AppointmentFormValues } from './appointmentForm';

interface SaveAndTellButtonProps {
  appointment: EntityRecord<'appointment'>;
  onSaved(): void;
}

/** Shown while the form moves an announced appointment to another time ahead or another property. */
export function SaveAndTellButton({
  appointment,
  onSaved,
}: SaveAndTellButtonProps): ReactElement | null {
  const { t } = useTranslation('notices');
  const { clock } = usePlatform();
  const saveEdits = useSaveEdits();
  const sendNotices = useSendNotices();
  const isAnnounced = useLocalQuery(isAppointmentAnnounced, appointment.id);
  const values = useFormValues<AppointmentFormValues>();
  const span = toTimeSpan(values);
  const [saveAndTell, isSaving] = useBusyAction(async () => {
    if (!(await saveEdits())) return;
    onSaved();
    await sendNotices([appointment.id]);
  });

  const isMoved = !isSameSpan(span, appointment) || values.propertyId !== appointment.propertyId;
  const isAhead = appointment.status === 'planned' && !hasStarted(span, clock.getNow());
  if (!isAnnounced || !isMoved || !isAhead) return null;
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
