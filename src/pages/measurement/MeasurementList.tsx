import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard, useExpandableList } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { assessRecord } from '../../domain/measurement/assess';
import { summarizeValues } from '../../domain/measurement/formatQuantity';
import { VERDICT_TONES } from '../../domain/measurement/verdictTones';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';

type Measurement = EntityRecord<'measurement'>;

interface MeasurementListProps {
  measurements: Measurement[];
  /** Names the appliance, where the list covers several. */
  getApplianceName?(installationId: string): string;
}

export function MeasurementList({
  measurements,
  getApplianceName,
}: MeasurementListProps): ReactElement {
  const { visibleItems, showAllButton } = useExpandableList(measurements);
  return (
    <>
      {visibleItems.map((measurement) => (
        <MeasurementCard
          key={measurement.id}
          measurement={measurement}
          applianceName={getApplianceName?.(measurement.installationId)}
        />
      ))}
      {showAllButton}
    </>
  );
}

function MeasurementCard({
  measurement,
  applianceName,
}: {
  measurement: Measurement;
  applianceName?: string;
}): ReactElement {
  const { t } = useTranslation('measurement');
  const { language, formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const navigation = useNavigation();
  const { id, type, takenAt, source, verdict } = measurement;
  const { values } = assessRecord(measurement);
  const coQuantity = values.coUndiluted_ppm === undefined ? 'co_ppm' : 'coUndiluted_ppm';
  const summary = summarizeValues(values, [coQuantity, 'loss_pct', 'leakRate_lh'], language);

  return (
    <ListCard
      caption={joinDetails([formatDate(takenAt), getValueLabel('measurementSource', source)])}
      title={t(`titles.${type}`)}
      detail={[applianceName, summary].filter(Boolean).join('\n')}
      status={{ label: getValueLabel('verdict', verdict), tone: VERDICT_TONES[verdict] }}
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: id })}
    >
      <RecordSyncMark entity="measurement" recordId={id} />
    </ListCard>
  );
}
