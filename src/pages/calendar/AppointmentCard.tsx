import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard } from '../../components';
import { getEntryState, type CalendarEntry } from '../../domain/calendar/calendarEntry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { ENTRY_STYLES, useEntryLabels } from './useEntryLabels';

interface AppointmentCardProps {
  entry: CalendarEntry;
  isSelected: boolean;
  isUserShown: boolean;
  onOpen(entry: CalendarEntry): void;
}

export const AppointmentCard = memo(function AppointmentCard({
  entry,
  isSelected,
  isUserShown,
  onOpen,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatTimeRange } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { getAddressLabel, getStateLabel } = useEntryLabels();
  const state = getEntryState(entry);
  const { icon, tone } = ENTRY_STYLES[state];

  return (
    <ListCard
      icon={icon}
      tone={tone}
      caption={joinDetails([
        formatTimeRange(entry.start, entry.end),
        isUserShown ? entry.userName : null,
      ])}
      title={getAddressLabel(entry)}
      detail={joinDetails([entry.contactName, entry.tasks.map(getTaskLabel).join(', ')])}
      status={state === 'planned' ? null : { label: getStateLabel(state), tone }}
      isSelected={isSelected}
      onPress={() => onOpen(entry)}
      trailing={
        <IconButton
          icon={Edit2}
          variant="neutral"
          label={t('editAppointment')}
          onPress={() => navigation.navigate('AppointmentEditor', { appointmentId: entry.id })}
        />
      }
    >
      <RecordSyncMark entity="appointment" recordId={entry.id} />
    </ListCard>
  );
});
