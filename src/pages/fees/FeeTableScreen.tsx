import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AddButton, Banner, GridScreen, ListCard } from '../../components';
import { loadFeeTable } from '../../database/queries/fees';
import { formatFeeRate } from '../../domain/fees/feeLines';
import {
  FEE_UNIT_ROW_NO,
  LAST_DATE,
  STATUTORY_TABLE_DATE,
  type FeeRow,
} from '../../domain/fees/feeTable';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export function FeeTableScreen(): ReactElement {
  const { t } = useTranslation('fees');
  const { navigate } = useNavigation();
  const { language, formatDate } = useFormat();
  const today = useToday();
  const currentTable = useLocalQuery(loadFeeTable, today);
  const futureTable = useLocalQuery(loadFeeTable, LAST_DATE);

  function describeRate(row: FeeRow): string {
    const rate = formatFeeRate(row, language);
    if (!row.validFrom) return rate;
    const date = formatDate(row.validFrom);
    return t(row.validFrom > today ? 'table.rateFrom' : 'table.rateSince', { rate, date });
  }

  function renderRow(futureRow: FeeRow): ReactElement {
    const { rowNo, text } = futureRow;
    const currentRow = currentTable?.rows.find((row) => row.rowNo === rowNo);
    return (
      <ListCard
        caption={rowNo === FEE_UNIT_ROW_NO ? null : t('rowNo', { rowNo })}
        title={text}
        detail={joinDetails([
          currentRow && describeRate(currentRow),
          currentRow?.validFrom !== futureRow.validFrom && describeRate(futureRow),
        ])}
        onPress={() => navigate('FeeRateEditor', { rowNo })}
      />
    );
  }

  return (
    <GridScreen
      title={t('table.title')}
      subtitle={t('table.subtitle')}
      listHeader={
        <Banner message={t('table.source', { date: formatDate(STATUTORY_TABLE_DATE) })} />
      }
      items={currentTable && futureTable?.rows}
      getKey={({ rowNo }) => rowNo}
      renderItem={renderRow}
      actions={
        <AddButton label={t('table.addRow')} onPress={() => navigate('FeeRateEditor', {})} />
      }
    />
  );
}
