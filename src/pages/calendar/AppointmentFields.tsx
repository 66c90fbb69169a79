import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import {
  DateField,
  FieldPair,
  FormChipGroup,
  FormSection,
  FormTextField,
  FormTimeField,
  FullRow,
  TimeField,
  useAction,
  useFormField,
} from '../../components';
import { getRecord } from '../../database/queries/records';
import { getSlotMinutes, moveTimeSlot, toTimeSpan } from '../../domain/calendar/timeSlot';
import { TASK_TYPES } from '../../domain/entities/appointment';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { PropertyPicker } from '../contacts/PropertyPicker';
import { loadProposedSlot, type AppointmentFormValues } from './appointmentForm';
import { AppointmentHints } from './AppointmentHints';
import { EmployeeField } from './EmployeeField';
import { PreferredWindowField } from './PreferredWindowField';

interface AppointmentFieldsProps {
  /** Null for a new appointment. */
  stored: EntityRecord<'appointment'> | null;
}

export function AppointmentFields({ stored }: AppointmentFieldsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { store, user } = useSession();
  const { getTaskLabel } = useRecordLabels();
  const { values, initialValues, setValues } = useFormikContext<AppointmentFormValues>();
  const propertyField = useFormField<string | null>('propertyId');
  const windowField = useFormField<string | null>('preferredWindow');
  const tasks = [...new Set([...TASK_TYPES, ...initialValues.tasks])];

  const changeProperty = useAction(async (propertyId: string) => {
    const { preferredWindow } = await getRecord(store.db, 'property', propertyId);
    await setValues((current) => ({
      ...current,
      propertyId,
      // A window that was entered before any property belongs to the one that is chosen now.
      preferredWindow: current.propertyId
        ? preferredWindow
        : (current.preferredWindow ?? preferredWindow),
    }));
  });

  const changeSchedule = useAction(async (userId: string, date: string) => {
    const { startTime, endTime } = await loadProposedSlot(store.db, values.userId, values.date);
    const hasProposedSlot = !stored && values.startTime === startTime && values.endTime === endTime;
    const slot = hasProposedSlot ? await loadProposedSlot(store.db, userId, date) : {};
    await setValues((current) => ({ ...current, userId, date, ...slot }));
  });

  function changeStartTime(startTime: string): void {
    void setValues({ ...values, ...moveTimeSlot(values, startTime) });
  }

  return (
    <>
      <FormSection>
        <FullRow>
          <PropertyPicker {...propertyField} label={t('property')} onChange={changeProperty} />
        </FullRow>
        <DateField
          label={t('date')}
          value={values.date}
          onChange={(date) => changeSchedule(values.userId, date)}
        />
        <FieldPair>
          <TimeField label={t('start')} value={values.startTime} onChange={changeStartTime} />
          <FormTimeField name="endTime" label={t('end')} />
        </FieldPair>
        <PreferredWindowField value={windowField.value} onChange={windowField.onChange} />
        {user.role === 'master' && (
          <EmployeeField
            value={values.userId}
            onChange={(userId) => changeSchedule(userId, values.date)}
          />
        )}
      </FormSection>
      {getSlotMinutes(values) !== null && (
        <AppointmentHints
          appointment={{
            ...values,
            ...toTimeSpan(values),
            status: stored?.status,
            unitIds: stored?.propertyId === values.propertyId ? stored.unitIds : [],
          }}
          replacedId={stored?.id}
        />
      )}
      <FormSection>
        <FullRow>
          <FormChipGroup
            name="tasks"
            label={t('tasks')}
            options={tasks.map((task) => ({ value: task, label: getTaskLabel(task) }))}
          />
        </FullRow>
        <FormTextField name="notes" label={t('notes')} isMultiline />
      </FormSection>
    </>
  );
}
