import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type { ReactElement } from 'react';
import { MenuRow } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { getEntryState } from '../../domain/calendar/calendarEntry';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { findClosingVisit } from '../../domain/visits/visitHistory';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { ENTRY_STYLES, useEntryLabels } from '../calendar/useEntryLabels';

interface AppointmentRowProps {
  appointment: EntityRecord<'appointment'>;
  file: PropertyFile;
}

export function AppointmentRow({
  appointment,
  file: { visits, userNames },
}: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, formatTimeRange } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { getStateLabel } = useEntryLabels();
  const { id: appointmentId, userId, start, end, status, tasks, notes } = appointment;
  const { user } = useSession();
  const visitOutcome = findClosingVisit(appointment, visits)?.outcome ?? null;
  const state = getEntryState({ status, visitOutcome });
  const summary = joinDetails([
    state !== 'planned' && getStateLabel(state),
    userId !== user.id && userNames[userId],
    tasks.map(getTaskLabel).join(', '),
  ]);

  return (
    <MenuRow
      icon={state === 'planned' ? Calendar : ENTRY_STYLES[state].icon}
      tone={ENTRY_STYLES[state].tone}
      label={`${toLocalDate(start) === today ? t('today') : formatDate(start)}, ${formatTimeRange(start, end)}`}
      detail={[summary, notes].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
    />
  );
}
