export type FindingsParams = {
  DetectorEditor: { propertyId: string; detectorId?: string; unitId?: string };
  DefectEditor: { propertyId: string; defectId?: string; installationId?: string };
};

export const findingsScreens = {};
