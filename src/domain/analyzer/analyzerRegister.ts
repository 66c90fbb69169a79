import { addDays, addToDate } from '../dates/calendarDate';
import type { AnalyzerKind } from '../entities/analyzer';
import type { EntityRecord } from '../entities/registry';
import type { MeasurementEntry } from '../measurement/measurementEntry';
import { hasFlueGasValue, type MeasurementValues } from '../measurement/quantities';
import { DUE_SOON_DAYS } from '../openWork/openWork';

export type Analyzer = EntityRecord<'analyzer'>;

/** The ids of the analyzers that the sweep chose on the form. */
export type AnalyzerChoices = Partial<Record<AnalyzerKind, string>>;

export interface AnalyzerUse {
  kind: AnalyzerKind;
  /** Null if the register does not tell which analyzer it was. */
  analyzer: Analyzer | null;
  /** The register's number, or else what an imported reading reported. */
  identificationNo: string | null;
}

interface UseFacts {
  entry: Pick<MeasurementEntry, 'reading' | 'analyzerChoices'>;
  values: MeasurementValues;
  userId: string;
  /** The measurement that `entry` corrects. */
  original?: { analyzerId: string | null } | null;
}

// KÜO § 1(2) and 1. BImSchV § 13(3).
const CHECK_INTERVAL_MONTHS = 6;
// Shorter numbers in a reported id are model names, such as the 300 of "testo 300".
const SERIAL_NUMBER_PATTERN = /\d{5,}/;

/** KÜO § 5: maker's code, type and serial number, test body, and year and month of the check. */
export function formatIdentificationNo({
  makerCode,
  serialNo,
  testBody,
  checkedOn,
}: Pick<Analyzer, 'makerCode' | 'serialNo' | 'testBody' | 'checkedOn'>): string {
  return [makerCode, serialNo, testBody, checkedOn.slice(0, 'YYYY-MM'.length)]
    .join(' ')
    .toUpperCase();
}

export function getCheckDueDate({ checkedOn }: Pick<Analyzer, 'checkedOn'>): string {
  return addToDate(checkedOn, CHECK_INTERVAL_MONTHS, 'months');
}

export function isCheckExpired(analyzer: Pick<Analyzer, 'checkedOn'>, date: string): boolean {
  return getCheckDueDate(analyzer) < date;
}

/** Also true once the check is overdue. */
export function isCheckDueSoon(analyzer: Pick<Analyzer, 'checkedOn'>, today: string): boolean {
  return getCheckDueDate(analyzer) <= addDays(today, DUE_SOON_DAYS);
}

/** One entry for each kind of analyzer that `values` need. */
export function listAnalyzerUses(register: readonly Analyzer[], facts: UseFacts): AnalyzerUse[] {
  const { entry, values, userId } = facts;
  const usableAnalyzers = keepsStoredId(facts) ? [] : register;
  return listNeededKinds(values).map((kind) => {
    const candidates = usableAnalyzers.filter((analyzer) => analyzer.kind === kind);
    const reportedId = (kind === 'flueGas' && entry.reading?.analyzerId) || null;
    const analyzer =
      candidates.find(({ id }) => id === entry.analyzerChoices[kind]) ??
      (reportedId
        ? findReportedAnalyzer(candidates, reportedId)
        : findUsualAnalyzer(candidates, userId));
    return {
      kind,
      analyzer,
      identificationNo: analyzer ? formatIdentificationNo(analyzer) : reportedId,
    };
  });
}

/** The identification numbers that a measurement stores, and its certificate prints. */
export function getPrintedAnalyzerId(
  register: readonly Analyzer[],
  facts: UseFacts,
): string | null {
  if (facts.original && keepsStoredId(facts)) return facts.original.analyzerId;
  const uses = listAnalyzerUses(register, facts);
  return uses.flatMap(({ identificationNo }) => identificationNo ?? []).join(', ') || null;
}

/** The register may have moved on, so only a choice or a new import changes a correction's id. */
function keepsStoredId({ entry, original }: UseFacts): boolean {
  const hasChoice = Object.keys(entry.analyzerChoices).length > 0;
  return Boolean(original) && !hasChoice && entry.reading?.analyzerId === original?.analyzerId;
}

function listNeededKinds(values: MeasurementValues): AnalyzerKind[] {
  const kinds: AnalyzerKind[] = [];
  if (hasFlueGasValue(values)) kinds.push('flueGas');
  if (values.dust_gm3 !== undefined) kinds.push('dust');
  if (values.fuelMoisture_pct !== undefined) kinds.push('moisture');
  return kinds;
}

/** An analyzer may report its serial number with or without the type number before it. */
function findReportedAnalyzer(candidates: Analyzer[], reportedId: string): Analyzer | null {
  const reportedNo = SERIAL_NUMBER_PATTERN.exec(reportedId)?.[0];
  if (!reportedNo) return null;
  const match = candidates.find(({ serialNo }) => {
    const registeredNo = SERIAL_NUMBER_PATTERN.exec(serialNo.replace(/\W/g, ''))?.[0];
    return registeredNo && (registeredNo.endsWith(reportedNo) || reportedNo.endsWith(registeredNo));
  });
  return match ?? null;
}

/** The only one that the user carries, or else the firm's only one. */
function findUsualAnalyzer(candidates: Analyzer[], userId: string): Analyzer | null {
  const carried = candidates.filter((analyzer) => analyzer.userId === userId);
  const [first = null, second] = carried.length > 0 ? carried : candidates;
  return second ? null : first;
}
