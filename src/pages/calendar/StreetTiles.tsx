import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText, Icon, Row, Text, Touchable } from '../../components';
import {
  getEntryState,
  type CalendarEntry,
  type StreetGroup,
} from '../../domain/calendar/calendarEntry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, mapToStyles, radii, sizes, spacing, TONE_COLORS } from '../../theme';
import { useNoticeStatus } from '../notices/useNoticeStatus';
import { ENTRY_STYLES, useEntryLabels } from './useEntryLabels';

interface StreetTilesProps {
  group: StreetGroup;
  isUserShown: boolean;
  isInNarrowColumn?: boolean;
  onOpenEntry(entry: CalendarEntry): void;
}

/** One street of a day in the week view, with a tile for every house. */
export const StreetTiles = memo(function StreetTiles({
  group,
  isUserShown,
  isInNarrowColumn,
  onOpenEntry,
}: StreetTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const washStyles = useWashStyles();
  const { formatTime } = useFormat();
  const { getAddressLabel, getStateLabel } = useEntryLabels();
  const getNoticeStatus = useNoticeStatus();
  const states = group.entries.map(getEntryState);
  // A finished street has one tick, so that its exceptions stand out.
  const isFinished = states.includes('done') && !states.includes('planned');
  const unmarkedState = isFinished ? 'done' : 'planned';

  function renderTile(entry: CalendarEntry, index: number): ReactElement {
    const state = getEntryState(entry);
    const noticeStatus = getNoticeStatus(entry);
    const { icon, tone } = noticeStatus ?? ENTRY_STYLES[state];
    const { text } = TONE_COLORS[tone];
    const time = formatTime(entry.start);
    const houseNo = <Text variant="bodyStrong">{entry.houseNo}</Text>;
    return (
      <Touchable
        // By position, so that a recycled row keeps its tiles mounted.
        key={index}
        aria-label={`${time}, ${getAddressLabel(entry)}, ${noticeStatus?.label ?? getStateLabel(state)}`}
        onPress={() => onOpenEntry(entry)}
        style={[styles.tile, washStyles[tone], isInNarrowColumn && styles.growing]}
      >
        {state === unmarkedState && !noticeStatus ? (
          houseNo
        ) : (
          <Row gap="xs">
            <Icon icon={icon} size={14} color={text} isBold />
            {houseNo}
          </Row>
        )}
        <Text variant="small" color={text}>
          {time}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.street}>
      <Row gap="xs">
        {isFinished && <Icon icon={ENTRY_STYLES.done.icon} size={16} color="good" isBold />}
        <FittedText
          variant={isInNarrowColumn ? 'small' : 'caption'}
          color="secondaryText"
          isInNarrowColumn={isInNarrowColumn}
          style={styles.caption}
        >
          {joinDetails([
            group.street ?? t('errors.notAssigned'),
            isUserShown ? group.userName : null,
          ])}
        </FittedText>
      </Row>
      <Row isWrapping gap={isInNarrowColumn ? 'xs' : 'sm'}>
        {group.entries.map(renderTile)}
      </Row>
    </View>
  );
});

const useWashStyles = createStyles(({ colors }) =>
  mapToStyles(TONE_COLORS, ({ wash }) => ({ backgroundColor: colors[wash] })),
);

const useStyles = createStyles(({ scale }) => ({
  street: { gap: spacing.sm, paddingBottom: 14 },
  caption: { flex: 1, minWidth: 0 },
  growing: { flexGrow: 1 },
  tile: {
    minWidth: 52 * scale,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.well,
  },
}));
