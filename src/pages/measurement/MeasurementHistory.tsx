import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { Card, FormGrid, Section } from '../../components';
import { listMeasurements } from '../../database/queries/measurements';
import type { EntityRecord } from '../../domain/entities/registry';
import { isOilOrGas } from '../../domain/measurement/combustion';
import { getTrend } from '../../domain/measurement/history';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useTranslation } from '../../hooks/useTranslation';
import { MeasurementList } from './MeasurementList';
import { TrendChart } from './TrendChart';

/** An appliance's CO and loss over the years, and its measurements. Nothing for other kinds. */
export function MeasurementHistory({
  installationId,
}: {
  installationId: string;
}): ReactElement | null {
  const installation = useRecord('installation', installationId);
  return installation?.kind === 'fireplace' ? (
    <ApplianceHistory installation={installation} />
  ) : null;
}

function ApplianceHistory({
  installation,
}: {
  installation: EntityRecord<'installation'>;
}): ReactElement | null {
  const { t } = useTranslation('measurement');
  const navigation = useNavigation();
  const { id: installationId, propertyId, fuel } = installation;
  const measurements = useLocalQuery(listMeasurements, propertyId)?.filter(
    (measurement) => measurement.installationId === installationId,
  );
  if (!measurements) return null;

  const trends = ([isOilOrGas(fuel) ? 'coUndiluted_ppm' : 'co_ppm', 'loss_pct'] as const)
    .map((quantity) => ({ quantity, points: getTrend(measurements, quantity) }))
    .filter(({ points }) => points.length > 0);

  return (
    <Section
      title={t('history.title')}
      hint={measurements.length === 0 ? t('history.empty') : undefined}
      action={{
        icon: Add,
        label: t('history.measure'),
        onPress: () => navigation.navigate('Measurement', { propertyId, installationId }),
      }}
    >
      {trends.length > 0 && (
        <Card>
          <FormGrid>
            {trends.map((trend) => (
              <TrendChart key={trend.quantity} {...trend} />
            ))}
          </FormGrid>
        </Card>
      )}
      <MeasurementList measurements={measurements} />
    </Section>
  );
}
