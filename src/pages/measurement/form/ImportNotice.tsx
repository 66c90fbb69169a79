import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { SAME_VISIT_MS } from '../../../domain/analyzer/analyzerReading';
import type { MeasurementEntry } from '../../../domain/measurement/measurementEntry';
import { listOverrange } from '../../../domain/measurement/measurementEntry';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';

/** Where the values came from, how old they are, and what the analyzer could not measure. */
export function ImportNotice({ entry }: { entry: MeasurementEntry }): ReactElement | null {
  const { t } = useTranslation(['analyzer', 'measurement']);
  const { formatRelativeTime } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const now = usePlatform().clock.getNow();
  const { reading, source } = entry;
  if (!reading) return null;

  const { measuredAt } = reading;
  const overrange = listOverrange(entry);
  const origin = [
    `${t('measurement:detail.source')}: ${getValueLabel('measurementSource', source)}`,
    ...(measuredAt ? [t('import.measuredAgo', { age: formatRelativeTime(measuredAt, now) })] : []),
  ].join(' · ');
  const isStale = measuredAt !== null && now.getTime() - Date.parse(measuredAt) > SAME_VISIT_MS;
  const overrangeNames = overrange.map((name) => t(`measurement:quantities.${name}`)).join(', ');

  return (
    <>
      {isStale && <Banner tone="warning" title={origin} message={t('import.stale')} />}
      {!isStale && source !== 'manual' && <Banner message={origin} />}
      {overrange.length > 0 && (
        <Banner tone="bad" message={t('import.overrange', { names: overrangeNames })} />
      )}
    </>
  );
}
