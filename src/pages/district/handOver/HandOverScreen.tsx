import { useNavigation } from '@react-navigation/native';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChoiceField,
  DateField,
  EmptyState,
  FormSection,
  GridScreen,
  OptionRow,
  toggleValue,
} from '../../../components';
import { listCalendarEntries } from '../../../database/queries/appointments';
import { listWorkloads } from '../../../database/queries/assignment';
import { getEntryState } from '../../../domain/calendar/calendarEntry';
import { getDaySpan } from '../../../domain/calendar/timeSpan';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { ENTRY_STYLES, useEntryLabels } from '../../calendar/useEntryLabels';
import { SelectAllHeader } from '../SelectAllHeader';
import { TransferSheet } from '../TransferSheet';
import { useWorkloadText } from '../useWorkloadText';
import { OverlapWarning } from './OverlapWarning';

export function HandOverScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const navigation = useNavigation();
  const params = useRouteParams<'HandOver'>();
  const { user } = useSession();
  const today = useToday();
  const { formatLongDate, formatTimeRange } = useFormat();
  const { getAddressLabel } = useEntryLabels();
  const { formatAppointmentCount } = useWorkloadText();
  const [date, setDate] = useState(params.date ?? today);
  const [senderId, setSenderId] = useState(params.userId ?? user.id);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isHandingOver, setIsHandingOver] = useState(false);

  const senderOptions = (useLocalQuery(listWorkloads) ?? [])
    .filter(({ active, appointmentCount }) => active || appointmentCount > 0)
    .map(({ id, name }) => ({ value: id, label: name }));
  const entries = useLocalQuery(listCalendarEntries, senderId, getDaySpan(date))?.filter(
    (entry) => getEntryState(entry) === 'planned',
  );
  const entryIds = entries?.map(({ id }) => id) ?? [];
  const selectedEntries = entries?.filter(({ id }) => !excludedIds.includes(id)) ?? [];

  return (
    <>
      <GridScreen
        title={t('settings:handOver')}
        subtitle={formatLongDate(date)}
        listHeader={
          <>
            <FormSection>
              <ChoiceField
                label={t('handOver.from')}
                icon={User}
                options={senderOptions}
                value={senderId}
                onChange={setSenderId}
              />
              <DateField label={t('handOver.date')} value={date} onChange={setDate} />
            </FormSection>
            {entryIds.length > 0 && (
              <SelectAllHeader
                title={formatAppointmentCount(entryIds.length)}
                isAllSelected={selectedEntries.length === entryIds.length}
                onChange={(isAllSelected) => setExcludedIds(isAllSelected ? [] : entryIds)}
              />
            )}
          </>
        }
        items={entries}
        getKey={({ id }) => id}
        renderItem={(entry) => (
          <OptionRow
            role="checkbox"
            icon={ENTRY_STYLES.planned.icon}
            label={getAddressLabel(entry)}
            detail={joinDetails([formatTimeRange(entry.start, entry.end), entry.contactName])}
            isSelected={!excludedIds.includes(entry.id)}
            onPress={() => setExcludedIds(toggleValue(excludedIds, entry.id))}
          />
        )}
        empty={
          <EmptyState
            icon={Calendar}
            title={t('handOver.emptyTitle')}
            message={t('handOver.emptyMessage')}
          />
        }
        footer={
          selectedEntries.length > 0 && (
            <Button
              label={t('handOver.handOverSelection', { count: selectedEntries.length })}
              icon={ArrowSwapHorizontal}
              onPress={() => setIsHandingOver(true)}
            />
          )
        }
      />
      {isHandingOver && (
        <TransferSheet
          scope={{ kind: 'appointments', appointmentIds: selectedEntries.map(({ id }) => id) }}
          senderId={senderId}
          renderWarning={(recipient) => (
            <OverlapWarning date={date} entries={selectedEntries} recipient={recipient} />
          )}
          onTransferred={() => navigation.goBack()}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </>
  );
}
