import type { ReactElement } from 'react';
import { ListCard, Text, useExpandableList } from '../../components';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import { getFrequency } from '../../domain/decrees/recurrence';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from './useDecreeText';

interface DecreeRowListProps {
  rows: readonly DecreeRow[];
  /** With it, each row says when its work is first due. */
  issuedOn?: string;
  onPressRow?(row: DecreeRow): void;
}

export function DecreeRowList({ rows, issuedOn, onPressRow }: DecreeRowListProps): ReactElement {
  const { t } = useTranslation('decrees');
  const { getTaskLabel } = useRecordLabels();
  const text = useDecreeText();
  const { visibleItems, showAllButton } = useExpandableList(rows);
  return (
    <>
      {visibleItems.map((row) => (
        <ListCard
          key={row.number}
          title={joinDetails([
            t('rows.heading', { number: row.number, task: getTaskLabel(row.task) }),
            text.describeFrequency(getFrequency(row)),
          ])}
          detail={text.summarizeFireplaces(row.fireplaces)}
          onPress={onPressRow && (() => onPressRow(row))}
        >
          {row.periods.map((period) => (
            <Text key={period.firstDay} variant="label">
              {text.formatAnnualPeriods([period])}
            </Text>
          ))}
          <Text variant="detail" color="secondaryText">
            {joinDetails([row.legalBasis, ...(issuedOn ? text.describeStart(row, issuedOn) : [])])}
          </Text>
        </ListCard>
      ))}
      {showAllButton}
    </>
  );
}
