import type { TFunction } from 'i18next';
import { listDecrees } from '../../database/queries/decrees';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { PROOF_DEADLINE_DAYS } from '../../domain/decrees/decreedWork';
import { isTranscribed, type Decree } from '../../domain/decrees/decreeHistory';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import { createDecreeText } from '../../domain/decrees/decreeText';
import { getFrequency } from '../../domain/decrees/recurrence';
import { hasVoid } from '../../domain/entities/voids';
import { AppError } from '../../domain/errors/appError';
import { html, type Content } from '../../domain/text/html';
import { joinDetails } from '../../domain/text/joinDetails';
import { i18n } from '../../i18n/i18n';
import type { ReportKind } from '../documentKind';
import { renderLines, renderParagraph, renderSection, renderTable } from '../frame/blocks';
import { formatGreeting } from '../frame/greeting';
import { getLocale, type Locale } from '../frame/locale';
import { buildReportHead, loadSubject } from '../frame/reportHead';

interface DecreeContent {
  decree: Decree;
  /** The issue date of the decree that this one replaces. */
  replacedDate: string | undefined;
}

/** The Feuerstättenbescheid of SchfHwG § 14a. No pattern is prescribed for it. */
export const decreeKind: ReportKind<{ decreeId: string }, DecreeContent> = {
  async loadContent({ db }, { decreeId }) {
    const decree = await getRecord(db, 'decree', decreeId);
    if (isTranscribed(decree) || (await isVoided(db, decree))) {
      throw new AppError('reportEmpty', `decree ${decreeId} is voided or was issued elsewhere`);
    }
    const { propertyId, unitId, userId, issuedOn: date } = decree;
    return {
      decree,
      replacedDate: (await findRecord(db, 'decree', decree.replacesDecreeId))?.issuedOn,
      subject: await loadSubject(db, { purpose: 'owner', propertyId, unitId, userId, date }),
      fields: { sourceId: decreeId },
    };
  },
  renderContent({ language, issuer }, { subject, ...content }) {
    const locale = getLocale(language);
    const head = buildReportHead(locale, 'decree', { ...subject, sweepName: null });
    const objectNoLabel = locale.getFieldLabel('decree', 'objectNo');
    const closingLines = [
      locale.t('frame.closing'),
      joinDetails([subject.sweepName, issuer.office]),
    ];
    return {
      ...head,
      references: [...head.references, [objectNoLabel, content.decree.objectNo]],
      body: html`<div class="dense">
        ${renderParagraph(formatGreeting(locale, subject.recipient))}
        ${renderRuling(locale, content)}
        ${renderClauses(locale, content.decree, closingLines.join('\n'))}
      </div>`,
    };
  },
  async loadFacts(db, { decreeId }) {
    return { isVoided: await isVoided(db, await getRecord(db, 'decree', decreeId)) };
  },
};

async function isVoided(db: Database, { id, propertyId }: Decree): Promise<boolean> {
  return hasVoid(await listDecrees(db, propertyId), id);
}

function getTranslator({ language }: Locale): TFunction<'decrees'> {
  return i18n.getFixedT(language, 'decrees');
}

function renderRuling(locale: Locale, { decree, replacedDate }: DecreeContent): Content {
  const t = getTranslator(locale);
  const columns = [
    { heading: t('letter.number'), width: 10 },
    { heading: t('letter.installation') },
    { heading: t('letter.work'), width: 40 },
    { heading: t('letter.periods'), width: 48 },
  ];
  const validity = [
    replacedDate && t('letter.replaces', { date: locale.formatDate(replacedDate) }),
    t('letter.validity'),
  ];
  return [
    renderParagraph(t('letter.ruling')),
    renderTable(
      columns,
      decree.decreeRows.map((row) => renderRow(locale, row, decree.issuedOn)),
    ),
    renderParagraph(validity.filter(Boolean).join(' ')),
  ];
}

function renderRow(locale: Locale, row: DecreeRow, issuedOn: string): Content[] {
  const text = createDecreeText(locale.language);
  const flue = text.describeFlue(row);
  return [
    row.number,
    renderLines([
      flue && html`<strong>${flue}</strong>`,
      ...row.fireplaces.map(text.describeFireplace),
    ]),
    renderLines([
      html`<strong>${locale.getTaskLabel(row.task)}</strong>`,
      text.describeFrequency(getFrequency(row)),
      html`<span class="small">${row.legalBasis}</span>`,
    ]),
    [
      renderLines(row.periods.map((period) => text.formatAnnualPeriods([period]))),
      html`<div class="small">${renderLines(text.describeStart(row, issuedOn))}</div>`,
    ],
  ];
}

function renderClauses(locale: Locale, decree: Decree, closing: string): Content {
  const t = getTranslator(locale);
  const { origin, objectNo, heardName, heardOn } = decree;
  const standardReasons = [
    t('letter.duty'),
    t('letter.occasion', { context: origin }),
    t('letter.spacing'),
    heardName &&
      heardOn &&
      t('letter.hearing', { name: heardName, date: locale.formatDate(heardOn) }),
  ];
  const renderClause = (heading: string, paragraphs: (string | null)[]): Content =>
    html`<div class="together">
      ${renderSection(
        heading,
        paragraphs.map((paragraph) => renderParagraph(paragraph)),
      )}
    </div>`;
  const remedy = `${decree.legalRemedyText ?? ''} ${t('letter.noSuspension')}`;
  return [
    renderClause(t('letter.proofTitle'), [
      t('letter.proof', { days: PROOF_DEADLINE_DAYS, objectNo }),
    ]),
    renderClause(t('letter.reasonsTitle'), [
      standardReasons.filter(Boolean).join(' '),
      decree.reasons,
    ]),
    // The closing belongs to the last clause, so that it never stands alone on a page.
    renderClause(t('remedy.title'), [remedy, closing]),
  ];
}
