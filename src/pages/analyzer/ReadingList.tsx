import type { ReactElement } from 'react';
import { ListCard, Stack } from '../../components';
import type { AnalyzerReading } from '../../domain/analyzer/analyzerReading';
import { summarizeValues } from '../../domain/measurement/formatQuantity';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';

const SUMMARY_QUANTITIES = ['o2_pct', 'co_ppm', 'flueTemp_C', 'draught_Pa'] as const;

interface ReadingListProps {
  readings: AnalyzerReading[];
  onChoose(reading: AnalyzerReading): void;
}

export function ReadingList({ readings, onChoose }: ReadingListProps): ReactElement {
  const { t } = useTranslation('analyzer');
  const { language, formatRelativeTime } = useFormat();
  const { clock } = usePlatform();
  const newestFirst = [...readings].sort((first, second) =>
    (second.measuredAt ?? '').localeCompare(first.measuredAt ?? ''),
  );
  return (
    <Stack gap="sm">
      {newestFirst.map((reading, index) => (
        <ListCard
          key={index}
          caption={reading.measuredAt && formatRelativeTime(reading.measuredAt, clock.getNow())}
          title={reading.name || t('import.unnamedReading')}
          detail={summarizeValues(reading.values, SUMMARY_QUANTITIES, language)}
          onPress={() => onChoose(reading)}
        />
      ))}
    </Stack>
  );
}
