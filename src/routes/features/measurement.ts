import type { MeasurementType } from '../../domain/measurement/checkItems';
import { MeasurementDetailScreen } from '../../pages/measurement/MeasurementDetailScreen';
import { MeasurementScreen } from '../../pages/measurement/MeasurementScreen';

export type MeasurementParams = {
  Measurement: {
    propertyId: string;
    installationId?: string;
    /** The measurement to correct. */
    measurementId?: string;
    appointmentId?: string;
    type?: MeasurementType;
    startsImport?: boolean;
  };
  MeasurementDetail: { measurementId: string };
};

export const measurementScreens = {
  Measurement: MeasurementScreen,
  MeasurementDetail: MeasurementDetailScreen,
};
