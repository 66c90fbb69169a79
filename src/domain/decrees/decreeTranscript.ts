import { createFormat } from '../../i18n/format';
import { createRecordLabels } from '../../i18n/recordLabels';
import type { Decree } from './decreeHistory';
import { createDecreeText } from './decreeText';
import { getFrequency } from './recurrence';

/** What a decree prescribes, as German plain text, for one that has no letter on file. */
export function formatDecreeTranscript(decree: Decree, address: string): string {
  const text = createDecreeText('de');
  const { getTaskLabel } = createRecordLabels('de');
  const head = [
    `Feuerstättenbescheid vom ${createFormat('de').formatDate(decree.issuedOn)}`,
    'Abschrift der Festsetzungen aus dem Kehrbuch',
    `Liegenschaft: ${address}`,
    `Objektnummer: ${decree.objectNo}`,
  ];
  const rows = decree.decreeRows.map((row) => [
    `${row.number}. ${getTaskLabel(row.task)}`,
    text.describeFlue(row),
    ...row.fireplaces.map(text.describeFireplace),
    `${text.describeFrequency(getFrequency(row))}: ${text.formatAnnualPeriods(row.periods)}`,
    ...text.describeStart(row, decree.issuedOn),
    row.legalBasis,
  ]);
  return [head, ...rows].map((lines) => `${lines.filter(Boolean).join('\n')}\n`).join('\n');
}
