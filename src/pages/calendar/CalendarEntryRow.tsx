import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText, IconButton, StatusPill, Text, Touchable } from '../../components';
import { getEntryState, type CalendarEntry } from '../../domain/calendar/calendarEntry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, sizes, spacing } from '../../theme';
import { useNoticeStatus } from '../notices/useNoticeStatus';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { ENTRY_STYLES, useEntryLabels } from './useEntryLabels';

/** The side padding of the enclosing `CardSegment`, which the row's background spans. */
const SEGMENT_PADDING = 14;

interface CalendarEntryRowProps {
  entry: CalendarEntry;
  isSelected: boolean;
  isUserShown: boolean;
  onOpen(entry: CalendarEntry): void;
}

/** Two lines where the texts fit, so that a small phone shows several appointments. */
export const CalendarEntryRow = memo(function CalendarEntryRow({
  entry,
  isSelected,
  isUserShown,
  onOpen,
}: CalendarEntryRowProps): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { getAddressLabel, getStateLabel } = useEntryLabels();
  const getNoticeStatus = useNoticeStatus();
  const state = getEntryState(entry);
  const isPlanned = state === 'planned';
  const stateStatus = isPlanned ? null : { label: getStateLabel(state), ...ENTRY_STYLES[state] };
  const status = getNoticeStatus(entry) ?? stateStatus;
  const detail = joinDetails([
    entry.contactName,
    isPlanned && entry.tasks.map(getTaskLabel).join(', '),
  ]);

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={() => onOpen(entry)}
        style={styles.texts}
      >
        <View style={styles.line}>
          <Text
            variant="caption"
            color={isPlanned ? 'accentText' : 'secondaryText'}
            style={styles.shrinking}
          >
            {joinDetails([formatTimeRange(entry.start, entry.end), isUserShown && entry.userName])}
          </Text>
          <FittedText variant="bodyStrong" style={styles.shrinking}>
            {getAddressLabel(entry)}
          </FittedText>
        </View>
        <View style={styles.line}>
          {status && <StatusPill {...status} />}
          {detail ? (
            <Text variant="detail" color="secondaryText" style={styles.shrinking}>
              {detail}
            </Text>
          ) : null}
        </View>
        <RecordSyncMark entity="appointment" recordId={entry.id} />
      </Touchable>
      <IconButton
        icon={Edit2}
        variant="plain"
        label={t('editAppointment')}
        onPress={() => navigation.navigate('AppointmentEditor', { appointmentId: entry.id })}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SEGMENT_PADDING,
    paddingLeft: SEGMENT_PADDING,
    paddingRight: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  selected: { backgroundColor: colors.accentWash },
  texts: { flex: 1, minHeight: sizes.field, justifyContent: 'center', paddingVertical: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
}));
