import { useFormikContext } from 'formik';
import Profile from 'iconsax-react-nativejs/dist/cjs/Profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldPair,
  FormChipGroup,
  FormChoiceField,
  FormDateField,
  FormSection,
  FormTextField,
  FormTimeField,
  FullRow,
  TimeField,
  useAction,
  useFormField,
} from '../../components';
import { getRecord } from '../../database/queries/records';
import { listActiveUsers } from '../../database/queries/users';
import { addMinutesToTime, toMinuteOfDay } from '../../domain/appointments/timeSpan';
import { TASK_TYPES } from '../../domain/entities/appointment';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { PropertyPicker } from '../contacts/PropertyPicker';
import type { AppointmentFormValues } from './appointmentForm';
import { AppointmentHints } from './AppointmentHints';
import { PreferredWindowField } from './PreferredWindowField';

export function AppointmentFields(): ReactElement {
  const { t } = useTranslation('calendar');
  const { store, user } = useSession();
  const { getTaskLabel } = useRecordLabels();
  const { values, initialValues, setValues } = useFormikContext<AppointmentFormValues>();
  const propertyField = useFormField<string | null>('propertyId');
  const windowField = useFormField<string | null>('preferredWindow');
  const users = useLocalQuery(listActiveUsers) ?? [];
  const tasks = [...new Set([...TASK_TYPES, ...initialValues.tasks])];

  const [changeProperty] = useAction(async (propertyId: string) => {
    const { preferredWindow } = await getRecord(store.db, 'property', propertyId);
    await setValues((current) => ({ ...current, propertyId, preferredWindow }));
  });

  function changeStartTime(startTime: string): void {
    const shiftMinutes = toMinuteOfDay(startTime) - toMinuteOfDay(values.startTime);
    void setValues({
      ...values,
      startTime,
      endTime: addMinutesToTime(values.endTime, shiftMinutes),
    });
  }

  return (
    <>
      <FormSection>
        <FullRow>
          <PropertyPicker {...propertyField} label={t('property')} onChange={changeProperty} />
        </FullRow>
        <FormDateField name="date" label={t('date')} />
        <FieldPair>
          <TimeField label={t('start')} value={values.startTime} onChange={changeStartTime} />
          <FormTimeField name="endTime" label={t('end')} />
        </FieldPair>
        <PreferredWindowField value={windowField.value} onChange={windowField.onChange} />
        {user.role === 'master' && (
          <FormChoiceField
            name="userId"
            label={t('employee')}
            icon={Profile}
            options={users.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormSection>
      <AppointmentHints values={values} />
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
