import { isDueAtOnce } from '../defects/deadline';
import type { EntityInput, EntityRecord } from '../entities/registry';
import type { CheckKind, EnergyLawResult, InstallationResult } from '../entities/statutoryCheck';
import { isDecommissioned } from '../installations/fireplaceInUse';
import type { CheckResult } from './checkResult';
import {
  assessSurveyStart,
  getFirstPartId,
  listSeenInstallationIds,
  type StatutoryCheck,
  type SurveyHistory,
  type SurveyStart,
} from './surveyHistory';

type Installation = EntityRecord<'installation'>;
type Defect = EntityRecord<'defect'>;

/** 1. BImSchV § 3(3): wood may be burnt only below this. */
export const MOISTURE_LIMIT_PCT = 25;

/** What the inspector marks while going through the house. */
export interface CheckMarks {
  /** The installations that were checked, and the flats that were entered. */
  checkedIds: string[];
  /** By installation id, in per cent. */
  moistures: Partial<Record<string, number | null>>;
  /** By installation id: why it is shut down, or its acceptance refused. */
  banReasons: Partial<Record<string, string | null>>;
}

export type CheckDraft = CheckMarks &
  Pick<StatutoryCheck, 'propertyId' | 'kind' | 'date'> &
  Partial<Pick<StatutoryCheck, 'notes' | 'earlyReason' | 'usedForm' | 'cause' | 'minutes'>>;

export interface CheckedHouse extends SurveyHistory {
  units: readonly EntityRecord<'unit'>[];
  defects: readonly Defect[];
  energyLawChecks: readonly EntityRecord<'energyLawCheck'>[];
}

type CheckFindings = Omit<
  EntityInput<'statutoryCheck'>,
  'userId' | 'inspectorName' | 'inspectorPosition' | 'createdAt'
>;

export function listInstallationsInUse(
  installations: readonly Installation[],
  date: string,
): Installation[] {
  return installations.filter((installation) => !isDecommissioned(installation, date));
}

export function listOpenDefects(defects: readonly Defect[], installationId: string): Defect[] {
  return defects.filter((defect) => defect.installationId === installationId && !defect.closedOn);
}

export function burnsStoredWood({ fuel }: Installation): boolean {
  return fuel === 'wood' || fuel === 'woodChips';
}

export function reachesMoistureLimit(moisture_pct: number | null | undefined): boolean {
  return (moisture_pct ?? 0) >= MOISTURE_LIMIT_PCT;
}

/** Only a survey has follow-ups and a minimum interval. */
export function assessCheckStart(
  history: SurveyHistory,
  { kind, date }: Pick<CheckDraft, 'kind' | 'date'>,
): SurveyStart {
  return kind === 'survey'
    ? assessSurveyStart(history, date)
    : { earlierParts: [], tooRecentSurveyDate: null };
}

/** What a survey still has to see once `draft` is recorded. Empty for the other kinds. */
export function listOpenInstallations(draft: CheckDraft, history: SurveyHistory): Installation[] {
  if (draft.kind !== 'survey') return [];
  const { earlierParts } = assessSurveyStart(history, draft.date);
  const seenIds = new Set([...listSeenInstallationIds(earlierParts), ...draft.checkedIds]);
  return listInstallationsInUse(history.installations, draft.date).filter(
    ({ id }) => !seenIds.has(id),
  );
}

/** What `draft` records, together with the defects and energy-law checks on file. */
export function buildCheckFindings(draft: CheckDraft, house: CheckedHouse): CheckFindings {
  const { propertyId, kind, date, notes, usedForm, cause, minutes } = draft;
  const { earlierParts, tooRecentSurveyDate } = assessCheckStart(house, draft);
  const checkedIds = new Set(draft.checkedIds);
  const installations = house.installations.filter(({ id }) => checkedIds.has(id));
  const units = house.units.filter(
    ({ id }) => checkedIds.has(id) || installations.some(({ unitId }) => unitId === id),
  );
  // Of the defects on no installation, only a survey takes up the earlier ones.
  const defects = house.defects
    .filter(({ closedOn }) => closedOn === null)
    .filter(({ installationId, foundOn }) =>
      installationId ? checkedIds.has(installationId) : kind === 'survey' || foundOn >= date,
    );
  return {
    propertyId,
    kind,
    date,
    notes,
    usedForm,
    cause,
    minutes,
    installationResults: installations.map((installation) =>
      assessInstallation(installation, draft, defects),
    ),
    unitIds: units.map(({ id }) => id),
    defectIds: defects.map(({ id }) => id),
    energyLawResults: listEnergyLawResults(house, date),
    openInstallationIds: listOpenInstallations(draft, house).map(({ id }) => id),
    continuesId: earlierParts[0] && getFirstPartId(earlierParts[0]),
    earlyReason: tooRecentSurveyDate ? draft.earlyReason : null,
  };
}

/** The energy-law checks that count for a check on `date`: those saved since that day. */
export function listEnergyLawResults(house: CheckedHouse, date: string): EnergyLawResult[] {
  return house.energyLawChecks
    .filter(({ checkedOn }) => checkedOn >= date)
    .map(({ item, status, deadline }) => ({ item, status, deadline }));
}

/**
 * Moist wood and an old appliance without a ground count like an open defect. An acceptance cannot
 * certify the safe use of an installation with an open danger.
 */
export function assessInstallation(
  installation: Installation,
  { kind, moistures, banReasons }: CheckDraft,
  defects: readonly Defect[],
): InstallationResult {
  const { id, unitId, operatingGround, retrofitDueOn } = installation;
  const reason = banReasons[id] ?? null;
  const moisture_pct = moistures[id] ?? null;
  const openDefects = listOpenDefects(defects, id);
  const hasDanger = openDefects.some(({ severity }) => isDueAtOnce(severity));
  const isBanned = Boolean(reason) || (kind === 'acceptance' && hasDanger);
  const hasDefects =
    openDefects.length > 0 || reachesMoistureLimit(moisture_pct) || retrofitDueOn !== null;
  const resultWithoutBan = hasDefects ? 'defects' : 'noDefects';
  return {
    installationId: id,
    unitId,
    kind: installation.kind,
    result: isBanned ? getBanResult(kind) : resultWithoutBan,
    reason,
    moisture_pct,
    operatingGround,
    retrofitDueOn,
  };
}

/** The result of an installation that must not be used. */
export function getBanResult(kind: CheckKind): Extract<CheckResult, 'refused' | 'shutDown'> {
  return kind === 'acceptance' ? 'refused' : 'shutDown';
}
