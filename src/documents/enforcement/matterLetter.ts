import { listDecrees } from '../../database/queries/decrees';
import { loadEnforcementSteps } from '../../database/queries/enforcementSteps';
import { listMatters } from '../../database/queries/matters';
import type { Database } from '../../database/schema';
import { listEffectiveDecrees, type Decree } from '../../domain/decrees/decreeHistory';
import { findDecreeRow } from '../../domain/decrees/decreeRow';
import { digestRows } from '../../domain/documents/versions';
import type { Matter } from '../../domain/enforcement/matter';
import {
  formatMatterKey,
  SETTLED_FACT,
  type MatterKey,
  type Step,
} from '../../domain/enforcement/steps';
import type { FactValue, ReportFacts } from '../../domain/entities/document';
import type { EnforcementStage } from '../../domain/entities/enforcementStep';
import { AppError } from '../../domain/errors/appError';
import { html, type Content } from '../../domain/text/html';
import { i18n } from '../../i18n/i18n';
import { loadSweepSignature } from '../certificates/sweepSignature';
import type { ReportContext } from '../documentKind';
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderSignature,
  type Fact,
} from '../frame/blocks';
import type { Locale } from '../frame/locale';
import type { ReportSubject } from '../frame/reportHead';
import { describeMatter } from './describeMatter';

export interface MatterRequest {
  propertyId: string;
  matters: readonly MatterKey[];
  /** A letter that is asked for on a later day is a new one, and tells what happened since. */
  requestedOn: string;
}

export interface MatterContent {
  matters: Matter[];
  /** Effective ones, oldest first. */
  decrees: Decree[];
  sweepSignaturePath: string | null;
}

export async function loadMatterContent(
  context: ReportContext,
  request: MatterRequest,
): Promise<MatterContent> {
  const { db, user, today } = context;
  const matters = await listRequestedMatters(db, request, today);
  if (matters.length === 0) {
    throw new AppError('reportEmpty', `property ${request.propertyId} has no such open matters`);
  }
  const { sweepSignaturePath } = await loadSweepSignature(context, user.id);
  const decrees = listEffectiveDecrees(await listDecrees(db, request.propertyId));
  return { matters, decrees, sweepSignaturePath };
}

/**
 * A letter is outdated by a correction, and by taking back a step that it cites. A matter that is
 * settled outdates it only until it has gone out.
 */
export async function loadMatterFacts(
  db: Database,
  stage: EnforcementStage,
  request: MatterRequest,
  date: string,
): Promise<ReportFacts> {
  const { steps, voidedIds } = await loadEnforcementSteps(db, request.propertyId);
  const sentKeys = steps
    .filter((step) => step.stage === stage && step.date >= date)
    .map(formatMatterKey);
  const facts: ReportFacts = {};
  for (const matter of await listRequestedMatters(db, request, date)) {
    const values = [matter.date, matter.firstDeadline, ...listSourceValues(matter)];
    facts[formatMatterKey(matter)] = digestRows([values]);
    for (const { id } of listCitedSteps(matter, stage, date)) facts[`step/${id}`] = true;
    if (stage === 'reported') facts.isDanger ||= matter.isDanger;
  }
  for (const key of request.matters.map(formatMatterKey)) {
    if (!sentKeys.includes(key)) facts[key] ??= SETTLED_FACT;
  }
  for (const id of voidedIds) facts[`step/${id}`] = false;
  return facts;
}

/** The earlier letters to the owner that the letter of `stage` and `date` names. */
function listCitedSteps({ steps }: Matter, stage: EnforcementStage, date: string): Step[] {
  return steps.filter(
    (step) => step.stage !== 'reported' && (step.stage !== stage || step.date < date),
  );
}

function listSourceValues(matter: Matter): FactValue[] {
  if (matter.matterType === 'missingProof') return matter.tasks;
  if (matter.matterType !== 'defect') return [];
  const { installationId, area, severity, text } = matter.defect;
  return [installationId, area, severity, text];
}

async function listRequestedMatters(
  db: Database,
  request: MatterRequest,
  date: string,
): Promise<Matter[]> {
  const keys = request.matters.map(formatMatterKey);
  const matters = await listMatters(db, date, request.propertyId);
  return matters.filter((matter) => !matter.closedOn && keys.includes(formatMatterKey(matter)));
}

/** Each matter with its facts, and with the letters that the owner has had about it. */
export function renderMatters(
  locale: Locale,
  stage: EnforcementStage,
  { units, date }: ReportSubject,
  { matters, decrees }: MatterContent,
): Content {
  const t = i18n.getFixedT(locale.language, 'enforcement', 'letters');
  return matters.map((matter, index) => {
    const { title, summary, facts } = describeMatter(locale, matter);
    const section = renderSection(
      matters.length > 1 ? `${index + 1}. ${title}` : title,
      renderFacts([
        [t(`summaries.${matter.matterType}`), summary],
        [locale.t('frame.flat'), units.find(({ id }) => id === matter.unitId)?.label],
        ...facts,
        [t('decree'), describeDecree(locale, matter, decrees)],
        ...listCitedSteps(matter, stage, date).map((step) => describeStep(locale, step)),
      ]),
    );
    return html`<div class="together">${section}</div>`;
  });
}

/** The decree that prescribed the work of a missing proof. */
function describeDecree(
  { language, formatDate }: Locale,
  matter: Matter,
  decrees: readonly Decree[],
): string | null {
  if (matter.matterType !== 'missingProof') return null;
  const { sourceId, tasks, periodEnd } = matter;
  const listRowNumbers = ({ decreeRows }: Decree): number[] =>
    tasks.flatMap((task) => findDecreeRow(decreeRows, sourceId, task)?.number ?? []);
  const decree = decrees.findLast(
    (candidate) => candidate.issuedOn <= periodEnd && listRowNumbers(candidate).length > 0,
  );
  if (!decree) return null;
  // A customer list states neither the object number nor the row numbers of the original.
  if (decree.origin === 'import') return formatDate(decree.issuedOn);
  return i18n.t('enforcement:letters.decreeReference', {
    lng: language,
    date: formatDate(decree.issuedOn),
    objectNo: decree.objectNo,
    rows: listRowNumbers(decree).join(', '),
  });
}

function describeStep(
  { language, formatDate, getValueLabel }: Locale,
  { stage, date, deadline }: Step,
): Fact {
  const t = i18n.getFixedT(language, 'enforcement', 'letters');
  const text = deadline
    ? t('stepWithDeadline', { date: formatDate(date), deadline: formatDate(deadline) })
    : formatDate(date);
  return [t('stepOn', { stage: getValueLabel('enforcementStepStage', stage) }), text];
}

export function renderClosing(
  { t }: Locale,
  { sweepName }: ReportSubject,
  { sweepSignaturePath }: MatterContent,
  lastParagraph: string | null,
): Content {
  return html`<div class="together">
    ${[renderParagraph(lastParagraph), renderParagraph(t('frame.closing')), renderSignature(sweepSignaturePath, [sweepName])]}
  </div>`;
}
