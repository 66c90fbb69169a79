import isEqual from 'fast-deep-equal';
import { isDueAtOnce } from '../defects/deadline';
import type { DocumentLanguage } from '../entities/district';
import type { EntityValues } from '../entities/registry';
import { assessRecord } from './assess';
import { listFailures } from './describeMeasurement';
import { proposeDefect, type DefectProposal } from './proposeDefect';

type Defect = EntityValues<'defect'>;
type Measurement = EntityValues<'measurement'>;

interface Finding extends DefectProposal {
  lines: string[];
}

/**
 * The changes that an open defect needs after its measurement was corrected. What the sweep wrote
 * or chose stays, unless it is now a danger. A measurement that no longer fails changes nothing.
 */
export function reviseDefect(
  defect: Defect,
  measurement: Measurement,
  language: DocumentLanguage,
): Partial<Defect> {
  const finding = describeFinding(measurement, defect.foundOn, language);
  if (!finding || defect.closedOn) return {};

  const earlierFindings = measurement.revisions.flatMap(
    (revision) => describeFinding({ ...measurement, ...revision }, defect.foundOn, language) ?? [],
  );
  const newestFirst = [...earlierFindings, finding].reverse();
  const generatedLines = new Set(newestFirst.flatMap(({ lines }) => lines));
  const defectLines = defect.text.split('\n');
  const quotedLines = defectLines.filter((line) => generatedLines.has(line));
  const basis =
    newestFirst.find(({ lines }) => isEqual(lines, quotedLines)) ?? earlierFindings.at(-1);
  if (!basis || isEqual(basis, finding)) return {};

  const keepsSeverity = defect.severity !== basis.severity && !isDueAtOnce(finding.severity);
  return {
    text: [...finding.lines, ...defectLines.filter((line) => !generatedLines.has(line))].join('\n'),
    area: defect.area === basis.area ? finding.area : defect.area,
    severity: keepsSeverity ? defect.severity : finding.severity,
    deadline: defect.deadline === basis.deadline ? finding.deadline : defect.deadline,
  };
}

function describeFinding(
  measurement: Measurement,
  foundOn: string,
  language: DocumentLanguage,
): Finding | null {
  const assessment = assessRecord(measurement);
  const proposal = proposeDefect(assessment, measurement.type, foundOn);
  return proposal && { ...proposal, lines: listFailures(assessment, language) };
}
