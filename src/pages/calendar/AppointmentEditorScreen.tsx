import { useNavigation } from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import type { ReactElement } from 'react';
import {
  BelowViewport,
  DraftForm,
  DraftNotice,
  EmptyState,
  Screen,
  SubmitButton,
  useToast,
} from '../../components';
import { listActiveUsers } from '../../database/queries/users';
import type { Database } from '../../database/schema';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { saveAppointment } from '../../services/calendar/appointmentActions';
import type { Session } from '../../services/session/session';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentFields } from './AppointmentFields';
import {
  buildAppointmentFormSchema,
  getAppointmentDraftKey,
  proposeFormValues,
  TIME_FIELDS,
  toAppointmentChanges,
  toAppointmentInput,
  toFormValues,
  type AppointmentFormValues,
  type ValidAppointmentForm,
} from './appointmentForm';
import { SaveAndTellButton } from './SaveAndTellButton';

async function proposeValuesForNewAppointment(
  db: Database,
  appointmentId: string | undefined,
  options: Parameters<typeof proposeFormValues>[1],
): Promise<AppointmentFormValues | undefined> {
  return appointmentId ? undefined : proposeFormValues(db, options);
}

export function AppointmentEditorScreen(): ReactElement {
  const today = useToday();
  const { t } = useTranslation(['calendar', 'settings']);
  const navigation = useNavigation();
  const params = useRouteParams<'AppointmentEditor'>();
  const { appointmentId } = params;
  const { user } = useSession();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();
  const appointment = useRecord('appointment', appointmentId);
  // The fields read these too, and then have them at their first render.
  useRecord('property', appointment?.propertyId ?? params.propertyId);
  useLocalQuery(listActiveUsers);
  const proposedValues = useLocalQuery(proposeValuesForNewAppointment, appointmentId, {
    date: params.date ?? today,
    propertyId: params.propertyId,
    userId: params.userId,
    tasks: params.tasks,
    signedInUserId: user.id,
  });

  function saveForm(
    values: ValidAppointmentForm,
    changes: Partial<ValidAppointmentForm>,
    session: Session,
  ): Promise<void> {
    return saveAppointment(session, {
      id: appointmentId,
      input: toAppointmentInput(values),
      changes: toAppointmentChanges(values, changes),
    });
  }

  function leaveEditor(): void {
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
      draftKey={getAppointmentDraftKey(params)}
      baseValues={appointment ? toFormValues(appointment) : proposedValues}
      formerKey={appointmentId || params.propertyId ? undefined : 'appointment:new'}
      linkedFields={TIME_FIELDS}
      schema={buildAppointmentFormSchema(appointment)}
      record={appointment}
      onSave={saveForm}
      onSaved={leaveEditor}
    >
      <Screen
        title={t(appointment ? 'appointment' : 'newAppointment')}
        subtitle={appointment ? getValueLabel('appointmentStatus', appointment.status) : undefined}
        footer={
          <>
            {appointment && <SaveAndTellButton appointment={appointment} onSaved={leaveEditor} />}
            <SubmitButton />
          </>
        }
      >
        <DraftNotice />
        <AppointmentFields stored={appointment ?? null} />
        {appointment && (
          <BelowViewport>
            <AppointmentActions appointment={appointment} />
          </BelowViewport>
        )}
      </Screen>
    </DraftForm>
  );
}
