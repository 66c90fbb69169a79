import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, MenuSection } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { PlannedStop, SkippedHouse } from '../../domain/planning/streetPlan';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';

interface PlanRowProps {
  item: PlannedStop | SkippedHouse;
  onChange(isIncluded: boolean): void;
}

export function PlanRow({ item, onChange }: PlanRowProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatDate, formatTimeRange } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const getWindowText = usePreferredWindowText();
  const { house } = item;
  const isPlanned = 'span' in item;
  const isWithoutTime = !isPlanned && item.reason === 'noTime';
  const details = isPlanned
    ? [formatTimeRange(item.span.start, item.span.end), item.tasks.map(getTaskLabel).join(', ')]
    : [
        t(`skipReasons.${item.reason}`, {
          date: house.plannedStart && formatDate(house.plannedStart),
        }),
      ];
  const preference =
    house.preferredWindow && t('prefers', { time: getWindowText(house.preferredWindow) });

  return (
    <MenuSection>
      <CheckRow
        label={formatStreetLine(house)}
        detail={joinDetails([...details, preference])}
        tone={isWithoutTime ? 'bad' : undefined}
        value={isPlanned || isWithoutTime}
        onChange={onChange}
      />
    </MenuSection>
  );
}
