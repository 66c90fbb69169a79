import type { ReactElement } from 'react';
import {
  FormDateField,
  FormSection,
  FormSwitchField,
  FormTimeField,
  FullRow,
  useFormValues,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { buildFollowUp } from '../../domain/visits/followUp';
import type { VisitWork } from '../../domain/visits/visitWork';
import { useTranslation } from '../../hooks/useTranslation';
import { AppointmentHints } from '../calendar/AppointmentHints';
import type { VisitValues } from './visitValues';

interface FollowUpFieldsProps {
  appointment: EntityRecord<'appointment'>;
  work: VisitWork;
}

export function FollowUpFields({ appointment, work }: FollowUpFieldsProps): ReactElement {
  const { t } = useTranslation(['visits', 'notices']);
  const { hasFollowUp, followUpDate: date, followUpTime: time } = useFormValues<VisitValues>();

  return (
    <>
      <FormSection>
        <FullRow>
          <FormSwitchField
            name="hasFollowUp"
            label={t('visit.followUp')}
            detail={t('visit.followUpDetail')}
          />
        </FullRow>
        {hasFollowUp && <FormDateField name="followUpDate" label={t('visit.date')} />}
        {hasFollowUp && <FormTimeField name="followUpTime" label={t('visit.time')} />}
        {hasFollowUp && (
          <FullRow>
            <FormSwitchField
              name="announcesFollowUp"
              label={t('notices:tellFollowUp')}
              detail={t('notices:tellFollowUpDetail')}
            />
          </FullRow>
        )}
      </FormSection>
      {hasFollowUp && (
        <AppointmentHints
          appointment={buildFollowUp(appointment, work, { date, time })}
          replacedId={appointment.id}
        />
      )}
    </>
  );
}
