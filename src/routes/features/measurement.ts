export type MeasurementParams = {
  Measurement: {
    propertyId: string;
    installationId?: string;
    measurementId?: string;
    appointmentId?: string;
    type?: 'routine' | 'newInstallation' | 'gasInspection';
  };
};

export const measurementScreens = {};
