import { parseDecimal, type ParsedDecimal } from '../text/parseDecimal';
import type { ApplianceSnapshot } from './applianceSnapshot';
import type { AppliedLimits } from './appliedLimits';
import { assessRecord, type Assessment } from './assess';
import type { MeasurementType } from './checkItems';
import { listFieldGroups, type FieldGroup } from './formLayout';
import { isCoOverrange, type MeasurementEntry } from './measurementEntry';
import {
  listOutOfRange,
  QUANTITIES,
  type MeasurementValues,
  type QuantityName,
} from './quantities';

export type FieldProblem = 'notANumber' | 'ambiguousNumber' | 'outOfRange';

export interface EntryEvaluation {
  groups: FieldGroup[];
  problems: Partial<Record<QuantityName, FieldProblem>>;
  /** Any problem blocks saving. */
  isBlocked: boolean;
  enteredValues: MeasurementValues;
  isEmpty: boolean;
  assessment: Assessment;
}

const THREE_DECIMALS_PATTERN = /^\d+[.,]\d{3}$/;

/** Parses and assesses the fields that the form shows for `type` and `appliance`. */
export function evaluateEntry(
  entry: MeasurementEntry,
  type: MeasurementType,
  limits: AppliedLimits,
  appliance: ApplianceSnapshot | null = null,
): EntryEvaluation {
  const { texts, checkResults } = entry;
  const coOverrange = isCoOverrange(entry);
  const groups = listFieldGroups(type, limits, appliance, texts);
  const problems: EntryEvaluation['problems'] = {};
  const values: MeasurementValues = {};
  for (const name of groups.flatMap(({ quantities }) => quantities)) {
    const text = texts[name]?.trim();
    if (!text) continue;
    const parsed = parseQuantity(name, text);
    if ('problem' in parsed) problems[name] = parsed.problem;
    else values[name] = Number(parsed.value);
  }

  const assessment = assessRecord({ type, values, coOverrange, checkResults, limits, appliance });
  // CO as measured keeps its range when it was filled from the undiluted value.
  for (const name of listOutOfRange({ ...values, co_ppm: assessment.values.co_ppm })) {
    problems[name] = 'outOfRange';
  }
  const isEmpty = !coOverrange && Object.keys({ ...values, ...checkResults }).length === 0;
  const isBlocked = Object.keys(problems).length > 0;
  return { groups, problems, isBlocked, enteredValues: values, isEmpty, assessment };
}

/** `1.200` ppm may mean 1200 and is refused; where three decimals are usual, it means 1.2. */
function parseQuantity(name: QuantityName, text: string): ParsedDecimal {
  return QUANTITIES[name].decimals === 3 && THREE_DECIMALS_PATTERN.test(text)
    ? { value: text.replace(',', '.') }
    : parseDecimal(text);
}
