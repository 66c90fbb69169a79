import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckIcon, MenuRow } from '../../components';
import { getEntryState } from '../../domain/appointments/calendarEntry';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';

interface AppointmentRowProps {
  appointment: EntityRecord<'appointment'>;
  visits: readonly EntityRecord<'visit'>[];
}

export function AppointmentRow({ appointment, visits }: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, formatTimeRange } = useFormat();
  const { getTaskLabel, getValueLabel } = useRecordLabels();
  const { id: appointmentId, start, end, status, tasks, notes } = appointment;
  const [latestVisit] = visits
    .filter((visit) => visit.appointmentId === appointmentId)
    .sort((first, second) => Date.parse(second.finishedAt) - Date.parse(first.finishedAt));
  const state = getEntryState({ status, visitOutcome: latestVisit?.outcome ?? null });
  const stateLabel = latestVisit
    ? getValueLabel('visitOutcome', latestVisit.outcome)
    : getValueLabel('appointmentStatus', status);
  const summary = joinDetails([
    state !== 'planned' && stateLabel,
    tasks.map(getTaskLabel).join(', '),
  ]);

  return (
    <MenuRow
      icon={state === 'done' ? CheckIcon : Calendar}
      tone={state === 'done' ? 'good' : undefined}
      label={`${toLocalDate(start) === today ? t('today') : formatDate(start)}, ${formatTimeRange(start, end)}`}
      detail={[summary, notes].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
    />
  );
}
