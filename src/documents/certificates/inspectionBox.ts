import type { CheckItem, CheckResult } from '../../domain/measurement/checkItems';
import { html, type Html } from '../../domain/text/html';
import type { CertificateData } from './certificateData';
import { renderReading } from './certificateTexts';
import {
  GERMAN,
  renderBlank,
  renderBox,
  renderCell,
  renderColumn,
  renderEntry,
  renderHeadingRow,
  renderInlineField,
  renderOption,
  renderRow,
} from './formGrid';

/** A line of the check list. One without an item is a heading. */
export type CheckLine = readonly [label: string, item?: CheckItem];

const MARKS: Record<CheckResult, string> = { ok: '✓', defective: 'X', notApplicable: '–' };

/** The result under the KÜO, which the patterns for gas, liquid fuel and CHP units share. */
export function renderInspectionBox(
  data: CertificateData,
  checkColumns: readonly (readonly CheckLine[])[],
  furtherReadings: readonly Html[] = [],
): Html {
  const readings = [
    renderReading(data, 'O₂-Gehalt im Abgas', 'o2_pct'),
    renderUndilutedCo(data),
    renderReading(data, 'O₂-Differenz im Ringspalt', 'annulusO2Diff_pct'),
    renderReading(data, 'Lufttemperatur im Ringspalt', 'annulusTemp_C'),
    renderReading(data, 'Druckdifferenz im Ringspalt', 'annulusPressure_Pa'),
    ...furtherReadings,
  ];
  return renderBox(
    renderHeadingRow(
      renderCell(
        html`<strong>Überprüfungsergebnis gemäß KÜO</strong> (✓ = in Ordnung, X = mangelhaft, – =
          nicht zutreffend):`,
      ),
    ),
    renderRow(
      checkColumns.map((lines) => renderColumn(lines.map((line) => renderCheckLine(data, line)))),
      renderColumn(
        readings.map((reading) => renderRow(reading)),
        1.25,
      ),
    ),
    renderDefectRows(data),
  );
}

function renderCheckLine({ measurement }: CertificateData, [label, item]: CheckLine): Html {
  const result = item && measurement.checkResults[item];
  return renderRow(renderInlineField(label, renderEntry(result ? MARKS[result] : '\u00a0')));
}

function renderUndilutedCo(data: CertificateData): Html {
  const label = 'unverdünnter CO-Gehalt';
  return data.measurement.coOverrange
    ? renderInlineField(label, renderEntry('> Messbereich'))
    : renderReading(data, label, 'coUndiluted_ppm');
}

function renderDefectRows({ findings }: CertificateData): Html[] {
  const { defects, inspectionVerdict, isCoExceeded } = findings;
  const hasDefects = defects.length > 0;
  const hasDanger = defects.some(({ severity }) => severity === 'danger');
  const [deadline] = defects
    .filter(({ severity }) => severity !== 'minor')
    .map((defect) => defect.deadline)
    .sort();
  const deadlineBlank = renderBlank(deadline ? GERMAN.formatDate(deadline) : null);

  return [
    renderRow(
      renderCell(
        [
          renderOption(hasDefects, 'Folgende Mängel wurden festgestellt:'),
          renderEntry(defects.map(({ text }) => text).join('\n')),
        ],
        2,
      ),
      renderCell(
        renderOption(
          !hasDefects && inspectionVerdict === 'pass',
          'Es wurden keine Mängel festgestellt.',
        ),
        1.25,
      ),
    ),
    renderRow(
      renderCell([
        renderOption(
          hasDefects && !deadline,
          'Die Mängel stellen z. Zt. noch keine unmittelbare Gefahr dar, eine Überprüfung durch einen Fachbetrieb wird empfohlen.',
        ),
        renderOption(
          Boolean(deadline),
          html`Die Mängel sind aus Sicherheitsgründen bis zum ${deadlineBlank} zu beseitigen.`,
        ),
        renderOption(
          isCoExceeded || hasDanger,
          'Aufgrund der festgestellten Mängel ist eine zusätzliche Überprüfung der Feuerungsanlage erforderlich.',
        ),
      ]),
    ),
  ];
}
