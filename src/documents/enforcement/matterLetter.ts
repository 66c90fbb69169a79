import { listDecrees } from '../../database/queries/decrees';
import { loadEnforcementSteps } from '../../database/queries/enforcementSteps';
import { listMatters } from '../../database/queries/matters';
import type { Database } from '../../database/schema';
import { listEffectiveDecrees, type Decree } from '../../domain/decrees/decreeHistory';
import { findDecreeRow } from '../../domain/decrees/decreeRow';
import { digestRows } from '../../domain/documents/versions';
import type { Matter } from '../../domain/enforcement/matter';
import { formatMatterKey, SETTLED_FACT, type MatterKey } from '../../domain/enforcement/steps';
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

/** A matter that is settled outdates a letter only until that has gone out. */
export async function loadMatterFacts(
  db: Database,
  stage: EnforcementStage,
  request: MatterRequest,
  date: string,
): Promise<ReportFacts> {
  const facts: ReportFacts = {};
  for (const matter of await listRequestedMatters(db, request, date)) {
    facts[formatMatterKey(matter)] = digestRows([
      [matter.date, matter.firstDeadline, ...listSourceValues(matter)],
    ]);
    if (stage === 'reported') facts.isDanger ||= matter.isDanger;
  }
  const settledKeys = request.matters.map(formatMatterKey).filter((key) => !(key in facts));
  if (settledKeys.length === 0) return facts;

  const { steps } = await loadEnforcementSteps(db, request.propertyId);
  const sentKeys = steps
    .filter((step) => step.stage === stage && step.date >= date)
    .map(formatMatterKey);
  for (const key of settledKeys) {
    if (!sentKeys.includes(key)) facts[key] = SETTLED_FACT;
  }
  return facts;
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
  { units }: ReportSubject,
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
        ...listOwnerSteps(locale, matter),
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
  return i18n.t('enforcement:letters.decreeReference', {
    lng: language,
    date: formatDate(decree.issuedOn),
    objectNo: decree.objectNo,
    rows: listRowNumbers(decree).join(', '),
  });
}

function listOwnerSteps({ language, formatDate }: Locale, { steps }: Matter): Fact[] {
  const t = i18n.getFixedT(language, 'enforcement', 'letters');
  return steps.flatMap(({ stage, date, deadline }): Fact[] => {
    if (stage === 'reported') return [];
    const text = deadline
      ? t('stepWithDeadline', { date: formatDate(date), deadline: formatDate(deadline) })
      : formatDate(date);
    return [[t(`steps.${stage}`), text]];
  });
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
