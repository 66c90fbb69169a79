import { proposeDeadline } from '../defects/deadline';
import type { DefectArea, DefectSeverity } from '../entities/defect';
import type { Assessment } from './assess';
import type { CheckItem, MeasurementType } from './checkItems';

const CHECK_ITEM_AREAS: Partial<Record<CheckItem, DefectArea>> = {
  combustionAir: 'combustionAir',
  connector: 'connector',
  flue: 'chimney',
  outletHeight: 'chimney',
  openingDistance: 'chimney',
};

export interface DefectProposal {
  area: DefectArea;
  severity: DefectSeverity;
  foundOn: string;
  deadline: string;
}

/** The defect that a failed measurement calls for; null for any other verdict. */
export function proposeDefect(
  assessment: Assessment,
  type: MeasurementType,
  foundOn: string,
): DefectProposal | null {
  if (assessment.verdict !== 'fail') return null;
  const area = type === 'gasInspection' ? 'gasInstallation' : getApplianceArea(assessment);
  const severity = assessment.mustShutDown ? 'danger' : 'major';
  const deadline = proposeDeadline(severity, foundOn, assessment.repeatWeeks);
  return { area, severity, foundOn, deadline };
}

function getApplianceArea({ results, defectiveItems: [firstItem] }: Assessment): DefectArea {
  if (!firstItem || results.some(({ status }) => status === 'exceeded')) return 'fireplace';
  return CHECK_ITEM_AREAS[firstItem] ?? 'fireplace';
}
