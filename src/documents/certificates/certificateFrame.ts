import { formatCityLine, formatStreetLine } from '../../domain/addresses/addressFormat';
import type { LegalBasis } from '../../domain/certificates/legalBases';
import { findAddressee } from '../../domain/documents/addressee';
import { listAddressLines } from '../../domain/documents/parties';
import type { EntityRecord } from '../../domain/entities/registry';
import { html, type Content, type Html } from '../../domain/text/html';
import { joinDetails } from '../../domain/text/joinDetails';
import { i18n } from '../../i18n/i18n';
import { renderLines, renderSignature } from '../frame/blocks';
import type { Letterhead } from '../frame/page';
import type { ReportSubject } from '../frame/reportHead';
import type { CertificateData } from './certificateData';
import {
  GERMAN,
  renderAddress,
  renderBox,
  renderCell,
  renderColumn,
  renderEntry,
  renderField,
  renderHeadingRow,
  renderInlineField,
  renderOption,
  renderRow,
} from './formGrid';

export const KUEO_TITLE =
  'Verordnung über die Kehrung und Überprüfung von Anlagen (Kehr- und Überprüfungsordnung – KÜO) vom 16. Juni 2009 (BGBl. I S. 1292)';
export const STATE_RULES = 'nach Rechtsverordnungen nach § 1 Absatz 1 Satz 3 SchfHwG';
export const BIMSCHV_TITLE =
  'Ersten Verordnung zur Durchführung des Bundes-Immissionsschutzgesetzes (Verordnung über kleine und mittlere Feuerungsanlagen – 1. BImSchV vom 26. Januar 2010, BGBl. I S. 38)';

/** The boxes that a pattern offers, in its order. */
export type LegalBasisLabels = Partial<Record<LegalBasis, string>>;

export function renderFirm({ issuer }: Letterhead): Html {
  return html`<div class="entry">${issuer.firmName}</div>
    ${renderLines([
      issuer.ownerName,
      issuer.office,
      issuer.street,
      formatCityLine(issuer),
      [issuer.phone, issuer.email].filter(Boolean).join(' · '),
    ])}`;
}

export function renderCertificateHead(
  letterhead: Letterhead,
  { subject, measurement, legalBases }: CertificateData,
  basisLabels: LegalBasisLabels,
): Html {
  const { property, unit, recipient, date } = subject;
  const { logoDataUri } = letterhead;
  const addressee = findAddressee('statutory', subject, unit?.id ?? null);
  const operator = findOperator(subject);
  const site = [operator?.name, formatStreetLine(property), formatCityLine(property)];
  const buildingPart = [unit?.label, measurement.appliance.location].filter(Boolean).join(', ');
  const basisOptions = Object.entries(basisLabels).map(([basis, label]) =>
    renderOption(legalBases.includes(basis as LegalBasis), label),
  );
  const copyHolder = GERMAN.getValueLabel('contactRole', addressee?.role ?? 'owner');

  return renderBox(
    renderRow(
      renderCell(
        html`<div class="sender-row">
          <p>Anschrift des Schornsteinfegerbetriebes</p>
          ${renderFirm(letterhead)} ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
        </div>`,
      ),
      renderColumn(
        [
          renderRow(
            renderInlineField('Datum der Arbeitsausführung:', renderEntry(GERMAN.formatDate(date))),
          ),
          renderRow(renderCell(basisOptions)),
          renderRow(renderInlineField('Ausfertigung für', renderEntry(copyHolder))),
        ],
        1.1,
      ),
    ),
    renderRow(
      renderCell(
        renderAddress(
          'Name und Anschrift des Eigentümers/Verwalters',
          addressee ? listAddressLines(recipient) : [],
        ),
      ),
      renderColumn(
        [
          renderRow(renderField('Betreiber/Aufstellungsort der Anlage:', renderLines(site))),
          renderRow(renderField('Gebäudeteil:', buildingPart)),
        ],
        1.1,
      ),
    ),
  );
}

/** Whoever occupies the appliance's flat or house. */
export function findOperator(subject: ReportSubject): EntityRecord<'contact'> | null {
  const unitId = subject.unit?.id ?? null;
  const contact = findAddressee('appointment', subject, unitId);
  const isOccupant = unitId ? contact?.unitId === unitId : contact?.role !== 'manager';
  return isOccupant ? contact : null;
}

export function renderCertificateTitle(text: Content): Html {
  return renderBox(
    renderHeadingRow(renderCell(html`<h1>Bescheinigung</h1>`), renderCell(text, 3.4)),
  );
}

export function renderAnalyzerRow({ measurement }: CertificateData): Html {
  return renderRow(
    renderCell(
      html`Messgeräte-Identifikationsnummer(n) &nbsp; ${renderEntry(measurement.analyzerId)}`,
    ),
  );
}

export function renderRemarksRow(remarks: readonly string[]): Html {
  return renderRow(renderCell(html`Bemerkungen: &nbsp; ${renderEntry(remarks.join('\n'))}`));
}

/** The sweep's notes, and what the pattern has no cell for. */
export function listRemarks({
  measurement,
  findings,
  usesCurrentAppliance,
}: CertificateData): string[] {
  const t = i18n.getFixedT('de', 'measurement');
  const { assessment, isCoExceeded, aboveDistrictLimit } = findings;
  const correctedAt = measurement.revisions.at(-1)?.replacedAt;

  const remarks = measurement.notes ? [measurement.notes] : [];
  if (aboveDistrictLimit.length > 0) {
    const names = aboveDistrictLimit.map((name) => t(`quantities.${name}`)).join(', ');
    remarks.push(
      `Über dem Richtwert unseres Betriebs (kein gesetzlicher Grenzwert): ${names}. Wir empfehlen eine Wartung.`,
    );
  } else if (assessment.isServiceAdvised && !isCoExceeded) {
    remarks.push('Wegen des erhöhten CO-Gehalts empfehlen wir eine Wartung.');
  }
  if (findings.inspectionVerdict === 'incomplete') {
    remarks.push('Die Überprüfung nach KÜO ist unvollständig.');
  }
  if (findings.emissionVerdict === 'incomplete') {
    remarks.push('Für eine Bewertung nach der 1. BImSchV fehlen Angaben.');
  }
  if (usesCurrentAppliance) remarks.push(GERMAN.t('certificate.currentAppliance'));
  if (correctedAt) {
    remarks.push(GERMAN.t('certificate.corrected', { date: GERMAN.formatDateTime(correctedAt) }));
  }
  return remarks;
}

export function renderSignatureBox(
  { subject, sweepSignaturePath }: CertificateData,
  request: string,
): Html {
  const caption = [joinDetails(['Unterschrift des Schornsteinfegers', subject.sweepName])];
  return renderBox(
    renderRow(
      renderField('Datum', GERMAN.formatDate(subject.date)),
      renderCell(renderSignature(sweepSignaturePath, caption), 3),
      renderCell(request, 3.4),
    ),
  );
}

/** The closing request of the four patterns that cover the 1. BImSchV. */
export function buildReportRequest(repetition: string): string {
  return `Falls Mängel festgestellt worden sind, die innerhalb einer Frist zu beseitigen sind, oder das Messergebnis nicht der Verordnung entspricht, geben Sie bitte Nachricht, sobald die Mängel beseitigt sind bzw. die ${repetition} erfolgen kann.`;
}
