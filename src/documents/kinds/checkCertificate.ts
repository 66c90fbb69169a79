import type { TFunction } from 'i18next';
import { getRecord, listRecords } from '../../database/queries/records';
import { listStatutoryChecks } from '../../database/queries/statutoryChecks';
import type { Database } from '../../database/schema';
import { getRemedyState } from '../../domain/defects/remedyState';
import { digestRows } from '../../domain/documents/versions';
import type { EntityRecord } from '../../domain/entities/registry';
import type { CheckKind, InstallationResult } from '../../domain/entities/statutoryCheck';
import { AppError } from '../../domain/errors/appError';
import {
  reachesMoistureLimit,
  MOISTURE_LIMIT_PCT,
} from '../../domain/statutoryChecks/checkFindings';
import { CHECK_RESULT_TONES, getCheckResult } from '../../domain/statutoryChecks/checkResult';
import {
  listLatestEnergyLawResults,
  listLatestResults,
  listOwnerShares,
  type OwnerShare,
} from '../../domain/statutoryChecks/ownerShares';
import { listCheckParts, type StatutoryCheck } from '../../domain/statutoryChecks/surveyHistory';
import { html, type Content } from '../../domain/text/html';
import { i18n } from '../../i18n/i18n';
import { loadSweepSignature } from '../certificates/sweepSignature';
import type { ReportKind } from '../documentKind';
import {
  renderCallout,
  renderFacts,
  renderLines,
  renderParagraph,
  renderSection,
  renderSignature,
  renderStatus,
  renderTable,
} from '../frame/blocks';
import { formatGreeting } from '../frame/greeting';
import { getLocale, type Locale } from '../frame/locale';
import {
  buildReportHead,
  describeInstallation,
  loadSubject,
  type ReportSubject,
} from '../frame/reportHead';

export const CERTIFICATE_TYPES = {
  survey: 'surveyCertificate',
  acceptance: 'acceptanceCertificate',
  causeCheck: 'causeCheckCertificate',
} as const satisfies Record<CheckKind, string>;

interface CertificateRequest {
  checkId: string;
  /** The flat of the owner who gets it; null for the owner of the house. */
  unitId: string | null;
  /** The defects of which it gives notice under SchfHwG § 14(3). */
  defectIds: readonly string[];
}

interface CertificateContent {
  subject: ReportSubject;
  share: OwnerShare;
  defects: EntityRecord<'defect'>[];
  signerName: string;
  signaturePath: string | null;
}

type CertificateLocale = Omit<Locale, 't'> & { t: TFunction<'statutoryChecks', 'certificate'> };

/** The result of a survey (KÜO § 3(3)), an acceptance or a check for cause, for one owner. */
export const checkCertificateKind: ReportKind<CertificateRequest, CertificateContent> = {
  async loadContent(context, { checkId, unitId, defectIds }) {
    const { db, user, today: date } = context;
    const check = await getRecord(db, 'statutoryCheck', checkId);
    const about = { propertyId: check.propertyId, unitId, userId: null, date };
    const subject = await loadSubject(db, { purpose: 'owner', ...about });
    const defects = await listRecords(db, 'defect', [...defectIds]);
    const parts = await listPartsUpTo(db, check);
    const share = listOwnerShares(parts, { ...subject, defects }, date).find(
      (candidate) => candidate.unitId === unitId,
    );
    if (!share) throw new AppError('reportEmpty', `check ${checkId} has no share for ${unitId}`);
    // A master also certifies what a deputy found.
    const signer = user.role === 'master' ? user : { id: check.userId, name: check.inspectorName };
    const { sweepSignaturePath, awaitedSignerId } = await loadSweepSignature(context, signer.id);
    return {
      subject,
      share,
      defects: defects.sort((first, second) => first.deadline.localeCompare(second.deadline)),
      signerName: signer.name,
      signaturePath: sweepSignaturePath,
      fields: { sourceId: checkId, awaitedSignerId },
    };
  },
  renderContent({ language }, content) {
    const letterLocale = getLocale(language);
    const t = i18n.getFixedT(language, 'statutoryChecks', 'certificate');
    const locale = { ...letterLocale, t };
    const { kind, result, usedForm } = content.share.lastPart;
    const head = buildReportHead(letterLocale, CERTIFICATE_TYPES[kind], content.subject);
    return {
      ...head,
      title: usedForm && result !== 'refused' ? usedForm.title : head.title,
      body: [
        renderParagraph(formatGreeting(letterLocale, content.subject.recipient)),
        renderParagraph(t(`intros.${kind}`)),
        renderCircumstances(locale, content.share),
        renderResult(locale, content),
        renderInstallations(locale, content),
        renderDefects(locale, content),
        renderEnergyLaw(locale, content.share),
        renderSignature(content.signaturePath, [content.signerName]),
      ],
    };
  },
  async loadFacts(db, { checkId, defectIds }) {
    const parts = await listPartsUpTo(db, await getRecord(db, 'statutoryCheck', checkId));
    const defects = await listRecords(db, 'defect', [...defectIds]);
    return {
      parts: digestRows(parts.map(({ id }) => [id])),
      defects: digestRows(defects.map(({ text, severity }) => [text, severity])),
    };
  },
};

/** The records of the same survey up to and with `check`. Throws if it has been taken back. */
async function listPartsUpTo(db: Database, check: StatutoryCheck): Promise<StatutoryCheck[]> {
  const parts = listCheckParts(check, await listStatutoryChecks(db, check.propertyId));
  const index = parts.findIndex(({ id }) => id === check.id);
  if (index === -1) throw new AppError('reportEmpty', `statutoryCheck ${check.id} is voided`);
  return parts.slice(0, index + 1);
}

function renderCircumstances(locale: CertificateLocale, { parts }: OwnerShare): Content {
  const { t, getFieldLabel, getValueLabel, formatDate } = locale;
  const joinLines = (getLine: (part: StatutoryCheck) => string | null): Content => {
    const lines = [...new Set(parts.flatMap((part) => getLine(part) ?? []))];
    return lines.length > 0 && renderLines(lines);
  };
  const describeInspector = ({ inspectorName, inspectorPosition }: StatutoryCheck): string =>
    `${inspectorName}, ${getValueLabel('inspectorPosition', inspectorPosition)}`;
  return renderFacts([
    [t('doneOn'), joinLines(({ date }) => formatDate(date))],
    [getFieldLabel('statutoryCheck', 'inspectorName'), joinLines(describeInspector)],
    ...(['cause', 'earlyReason', 'notes'] as const).map(
      (name) => [getFieldLabel('statutoryCheck', name), joinLines((part) => part[name])] as const,
    ),
  ]);
}

function renderResult(
  { t, getValueLabel }: CertificateLocale,
  { share: { parts, lastPart, openInstallations }, defects }: CertificateContent,
): Content {
  const result = getCheckResult({
    installationResults: listLatestResults(parts),
    defectIds: defects.map(({ id }) => id),
    energyLawResults: listLatestEnergyLawResults(parts),
  });
  const sentences = [t(`results.${result}`), openInstallations.length > 0 && t('incomplete')];
  // The form's wording certifies safe use, so a refusal must not carry it.
  const isAccepted = lastPart.kind === 'acceptance' && result !== 'refused';
  return [
    renderCallout(
      CHECK_RESULT_TONES[result],
      getValueLabel('statutoryCheckResult', result),
      sentences.filter(Boolean).join(' '),
    ),
    isAccepted && renderParagraph(lastPart.usedForm?.text ?? t('defaultAcceptance')),
  ];
}

function renderInstallations(
  locale: CertificateLocale,
  { subject, share }: CertificateContent,
): Content {
  const { t, getValueLabel, formatDate } = locale;
  const checkedRows = listLatestResults(share.parts).map((item) => [
    formatInstallationName(locale, subject, item.installationId) ??
      getValueLabel('installationKind', item.kind),
    renderLines([
      renderStatus(
        getValueLabel('statutoryCheckResult', item.result),
        CHECK_RESULT_TONES[item.result],
      ),
      share.parts.length > 1 && formatDate(item.date),
      ...listRemarks(locale, item),
    ]),
  ]);
  const openRows = share.openInstallations.map(({ id }) => [
    formatInstallationName(locale, subject, id),
    t('notSeen'),
  ]);
  const columns = [{ heading: t('installation') }, { heading: t('result'), width: 70 }];
  return renderSection(t('installations'), renderTable(columns, [...checkedRows, ...openRows]));
}

function listRemarks(
  { t, getValueLabel, formatDate, formatNumber }: CertificateLocale,
  { reason, moisture_pct, operatingGround, retrofitDueOn }: InstallationResult,
): Content[] {
  return [
    reason,
    moisture_pct !== null && t('moisture', { moisture: formatNumber(moisture_pct) }),
    reachesMoistureLimit(moisture_pct) && t('tooMoist', { limit: MOISTURE_LIMIT_PCT }),
    operatingGround && t('ground', { ground: getValueLabel('operatingGround', operatingGround) }),
    retrofitDueOn && t('retrofitDue', { date: formatDate(retrofitDueOn) }),
  ];
}

function renderDefects(
  locale: CertificateLocale,
  { subject, share, defects }: CertificateContent,
): Content {
  if (defects.length === 0) return null;
  const { t } = locale;
  const rows = defects.map((defect) => [
    renderLines([
      defect.text,
      html`<span class="muted"
        >${formatInstallationName(locale, subject, defect.installationId)}</span
      >`,
    ]),
    renderRemedy(locale, defect, subject.date),
  ]);
  const hasOpenDefect = defects.some(({ closedOn }) => closedOn === null);
  return renderSection(t('defects'), [
    renderTable([{ heading: t('defect') }, { heading: t('deadline'), width: 33 }], rows),
    hasOpenDefect &&
      renderParagraph(`${t('defectNotice', { context: share.lastPart.kind })} ${t('defectDuty')}`),
  ]);
}

function renderRemedy(
  { t, formatDate }: CertificateLocale,
  defect: EntityRecord<'defect'>,
  date: string,
): Content {
  if (defect.closedOn) return t('fixedOn', { date: formatDate(defect.closedOn) });
  return getRemedyState(defect, date) === 'open'
    ? formatDate(defect.deadline)
    : renderStatus(t('atOnce'), 'bad');
}

function renderEnergyLaw(
  { t, getValueLabel, formatDate }: CertificateLocale,
  { parts }: OwnerShare,
): Content {
  const rows = listLatestEnergyLawResults(parts).map(({ item, status, deadline }) => [
    getValueLabel('energyLawItem', item),
    renderStatus(getValueLabel('energyLawStatus', status), status === 'notMet' ? 'bad' : 'neutral'),
    deadline && formatDate(deadline),
  ]);
  const columns = [
    { heading: t('requirement') },
    { heading: t('result'), width: 37 },
    { heading: t('deadline'), width: 33 },
  ];
  return rows.length > 0 && renderSection(t('energyLaw'), renderTable(columns, rows));
}

/** Null for a deleted installation. */
function formatInstallationName(
  { language }: CertificateLocale,
  { installations, units }: ReportSubject,
  installationId: string | null,
): string | null {
  const installation = installations.find(({ id }) => id === installationId);
  if (!installation) return null;
  const name = describeInstallation(getLocale(language), installation);
  const unit = units.find(({ id }) => id === installation.unitId);
  return unit ? `${unit.label}: ${name}` : name;
}
