import { getPresetPeriod, isInPeriod } from '../../../src/domain/dates/period';
import { DEFECT_AREAS, DEFECT_SEVERITIES } from '../../../src/domain/entities/defect';
import { getLocale } from '../../../src/documents/frame/locale';
import type { DemoContext } from '../demoContext';
import { createTextPdf } from '../textPdf';
import { DISTRICT_NAME } from './documents';

/** Last year's defect statistics as a district document. */
export function addDefectStatistics(context: DemoContext): void {
  const { batch, today, addRecord, addFile, getDate } = context;
  const { getValueLabel } = getLocale('de');
  const period = getPresetPeriod('lastYear', today);
  const defects = (batch.defect ?? []).filter(({ foundOn }) => isInPeriod(foundOn, period));
  const areaLines = DEFECT_AREAS.map((area) => {
    const count = defects.filter((defect) => defect.area === area).length;
    return `${getValueLabel('defectArea', area)}: ${count}`;
  });
  const severityLines = DEFECT_SEVERITIES.map((severity) => {
    const count = defects.filter((defect) => defect.severity === severity).length;
    return `${getValueLabel('defectSeverity', severity)}: ${count}`;
  });
  const title = `Mängelstatistik ${period.firstDate.slice(0, 'YYYY'.length)}`;
  const lines = [
    DISTRICT_NAME,
    `Mängel festgestellt: ${defects.length}`,
    '',
    ...areaLines,
    '',
    ...severityLines,
  ];
  addRecord('document', {
    title,
    kind: 'defectStats',
    pdfUri: addFile(createTextPdf(title, lines), 'pdf'),
    createdAt: `${getDate(-1)}T11:00:00.000Z`,
  });
}
