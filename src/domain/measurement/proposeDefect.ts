import { addToDate } from '../dates/calendarDate';
import type { DefectArea, DefectSeverity } from '../entities/defect';
import type { Assessment } from './assess';
import type { CheckItem, MeasurementType } from './checkItems';

/** Proposed where no rule sets a period. The sweep can change it on the defect. */
const DEFAULT_DEADLINE_WEEKS = 6;

const CHECK_ITEM_AREAS: Partial<Record<CheckItem, DefectArea>> = {
  combustionAir: 'combustionAir',
  connector: 'connector',
  flue: 'chimney',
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
  if (assessment.mustShutDown) return { area, severity: 'danger', foundOn, deadline: foundOn };

  const weeks = assessment.repeatWeeks ?? DEFAULT_DEADLINE_WEEKS;
  return { area, severity: 'major', foundOn, deadline: addToDate(foundOn, weeks, 'weeks') };
}

function getApplianceArea({ results, defectiveItems: [firstItem] }: Assessment): DefectArea {
  if (!firstItem || results.some(({ status }) => status === 'exceeded')) return 'fireplace';
  return CHECK_ITEM_AREAS[firstItem] ?? 'fireplace';
}
