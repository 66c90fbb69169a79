import { useNavigation } from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DraftForm,
  DraftNotice,
  EmptyState,
  Screen,
  SubmitButton,
  useToast,
} from '../../components';
import { getToday } from '../../domain/dates/calendarDate';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { createAppointments, updateAppointment } from '../../services/appointments/appointments';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentFields } from './AppointmentFields';
import {
  appointmentFormSchema,
  proposeFormValues,
  toFormValues,
  toTimeSpan,
  type ValidAppointmentForm,
} from './appointmentForm';

export function AppointmentEditorScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'settings']);
  const navigation = useNavigation();
  const params = useRouteParams<'AppointmentEditor'>();
  const { appointmentId } = params;
  const { store, user } = useSession();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();
  const appointment = useRecord('appointment', appointmentId);
  const proposedValues = useLocalQuery(proposeFormValues, {
    date: params.date ?? getToday(),
    propertyId: params.propertyId,
    userId: params.userId,
    signedInUserId: user.id,
  });

  async function saveAppointment(
    values: ValidAppointmentForm,
    changes: Partial<ValidAppointmentForm>,
  ): Promise<void> {
    await store.write(async (writer) => {
      const { propertyId, userId } = values;
      const { date, startTime, endTime, ...fields } = appointmentId ? changes : values;
      const span = toTimeSpan(values);
      if (!appointmentId)
        await createAppointments(writer, [{ ...fields, ...span, propertyId, userId }]);
      else
        await updateAppointment(
          writer,
          appointmentId,
          date || startTime || endTime ? { ...fields, ...span } : fields,
        );

      // The customer's preference is offered again in their next appointment.
      const { preferredWindow } = changes;
      if (preferredWindow) await writer.updateRecord('property', propertyId, { preferredWindow });
    });
    showToast(t('saved'));
    navigation.goBack();
  }

  if (appointmentId && !appointment) {
    return (
      <Screen title={t('appointment')} isLoading={appointment === undefined}>
        <EmptyState icon={CalendarRemove} title={t('settings:errors.recordNotFound')} />
      </Screen>
    );
  }

  return (
    <DraftForm
      draftKey={`appointment:${appointmentId ?? params.propertyId ?? 'new'}`}
      baseValues={appointment ? toFormValues(appointment) : proposedValues}
      schema={appointmentFormSchema}
      onSubmit={saveAppointment}
    >
      <Screen
        title={t(appointment ? 'appointment' : 'newAppointment')}
        subtitle={appointment ? getValueLabel('appointmentStatus', appointment.status) : undefined}
        footer={<SubmitButton />}
      >
        <DraftNotice />
        <AppointmentFields />
        {appointment && <AppointmentActions appointment={appointment} />}
      </Screen>
    </DraftForm>
  );
}
