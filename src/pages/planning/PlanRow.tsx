import type { ReactElement } from 'react';
import { CardSegment, CheckRow, SectionHeading } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { HouseOverride } from '../../domain/planning/streetPlan';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';
import type { PlanHeadingItem, PlanHouseItem, PlanItem } from './planItems';

interface PlanRowProps<Item> {
  item: Item;
  onOverride(propertyId: string, override: HouseOverride): void;
}

export function PlanRow({ item, onOverride }: PlanRowProps<PlanItem>): ReactElement {
  return item.type === 'heading' ? (
    <HeadingRow item={item} />
  ) : (
    <HouseRow item={item} onOverride={onOverride} />
  );
}

function HeadingRow({ item: { section, houseCount } }: { item: PlanHeadingItem }): ReactElement {
  const { t } = useTranslation('planning');
  const { formatLongDate } = useFormat();
  const { role } = useSession().user;
  const names =
    typeof section === 'string'
      ? [t(`sections.${section}`)]
      : [formatLongDate(section.date), role === 'master' && section.user.name];
  return <SectionHeading title={joinDetails([...names, t('houseCount', { count: houseCount })])} />;
}

function HouseRow({ item, onOverride }: PlanRowProps<PlanHouseItem>): ReactElement {
  const { t } = useTranslation('planning');
  const { formatDate, formatTimeRange } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const getWindowText = usePreferredWindowText();
  const { entry, isUnscheduled, isFirst, isLast } = item;
  const { house } = entry;
  const isPlanned = 'span' in entry;
  const tasks = entry.tasks.map(getTaskLabel).join(', ');
  const details = isPlanned
    ? [formatTimeRange(entry.span.start, entry.span.end), tasks]
    : [
        t(`skipReasons.${entry.reason}`, {
          date: entry.date && formatDate(entry.date),
          firm: house.outsideFirm,
          tasks,
        }),
      ];
  const preference =
    house.preferredWindow && t('prefers', { time: getWindowText(house.preferredWindow) });

  function getOverride(): HouseOverride {
    if (isPlanned) return 'excluded';
    return entry.reason === 'noPreferredTime' ? 'anyTime' : 'included';
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <CheckRow
        label={formatStreetLine(house)}
        detail={joinDetails([...details, preference])}
        tone={isUnscheduled ? 'bad' : undefined}
        value={isPlanned}
        isDisabled={isUnscheduled && getOverride() === 'included'}
        onChange={() => onOverride(house.id, getOverride())}
      />
    </CardSegment>
  );
}
