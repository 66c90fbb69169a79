import type { DetectorResult } from '../../domain/entities/detectorLog';
import type { EnergyLawItem } from '../../domain/entities/energyLawCheck';
import { DefectEditorScreen } from '../../pages/defects/DefectEditorScreen';
import { DetectorEditorScreen } from '../../pages/detectors/DetectorEditorScreen';
import { DetectorLogEditorScreen } from '../../pages/detectors/DetectorLogEditorScreen';
import { EnergyLawEditorScreen } from '../../pages/energyLaw/EnergyLawEditorScreen';

export type FindingsParams = {
  DetectorEditor: { propertyId: string; detectorId?: string; unitId?: string };
  DetectorLogEditor: {
    propertyId: string;
    detectorId: string;
    logId?: string;
    result?: DetectorResult;
  };
  DefectEditor: { propertyId: string; defectId?: string; installationId?: string };
  EnergyLawEditor: { propertyId: string; item: EnergyLawItem };
};

export const findingsScreens = {
  DetectorEditor: DetectorEditorScreen,
  DetectorLogEditor: DetectorLogEditorScreen,
  DefectEditor: DefectEditorScreen,
  EnergyLawEditor: EnergyLawEditorScreen,
};
