import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { MeasurementDetail } from './detail/MeasurementDetail';

export function MeasurementDetailScreen(): ReactElement {
  const { measurementId } = useRouteParams<'MeasurementDetail'>();
  const measurement = useRecord('measurement', measurementId);
  if (measurement === undefined) return <Screen title="" isLoading />;
  if (measurement === null) return <DeletedRecordScreen />;
  return (
    <PropertyFileGate propertyId={measurement.propertyId} isReadOnly>
      {(file) => <MeasurementDetail measurement={measurement} file={file} />}
    </PropertyFileGate>
  );
}
