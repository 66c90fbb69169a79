import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import type { AppliedLimits } from './appliedLimits';
import { assessRecord, type Assessment, type Readings, type Verdict } from './assess';
import { ADVICE_ITEMS, listCheckItems, type MeasurementType } from './checkItems';
import type { LimitResult } from './compareLimits';
import { formatLimit, formatQuantity } from './formatQuantity';
import type { MissingInput } from './missingInputs';
import { isQuantityName, type AssessedQuantityName } from './quantities';
import { SERVICE_ADVICE_CO_PPM, SOLID_FUEL_TABLE_MAX_KW } from './statutoryLimits';

const ROW_ORDER: readonly AssessedQuantityName[] = [
  'o2_pct',
  'co2_pct',
  'airRatio',
  'co_ppm',
  'coUndiluted_ppm',
  'co_mgkWh',
  'flueTemp_C',
  'ambientTemp_C',
  'boilerTemp_C',
  'draught_Pa',
  'loss_pct',
  'soot1',
  'soot2',
  'soot3',
  'sootNumber',
  'oilDerivative',
  'dust_gm3',
  'co_gm3',
  'partLoad',
  'fuelMoisture_pct',
  'annulusO2Diff_pct',
  'annulusTemp_C',
  'annulusPressure_Pa',
  'leakRate_lh',
  'meterReading_m3',
];

/** A text that does not apply is empty. */
export interface ValueRow {
  label: string;
  value: string;
  limit: string;
  uncertainty: string;
  paragraph: string;
  isExceeded: boolean;
}

export interface MeasurementDescription {
  verdict: Verdict;
  outcome: string;
  statements: string[];
  valueRows: ValueRow[];
  checkRows: { label: string; result: string; isDefective: boolean }[];
}

interface DescribedMeasurement extends Readings {
  type: MeasurementType;
  limits: AppliedLimits | null;
  meterNo: string | null;
  repeatDueOn: string | null;
}

/** A saved measurement in words, for its screen and its certificate. */
export function describeMeasurement(
  measurement: DescribedMeasurement,
  language: Language,
): MeasurementDescription {
  const t = i18n.getFixedT(language, 'measurement');
  const { type, checkResults = {}, meterNo, repeatDueOn } = measurement;
  const assessment = assessRecord(measurement);

  const valueRows = ROW_ORDER.flatMap((name) => {
    const value = assessment.values[name];
    const result = assessment.results.find(({ quantity }) => quantity === name);
    if (value === undefined && !result) return [];
    const emptyText = result?.status === 'exceeded' && result.value === null ? t('overrange') : '–';
    const valueText = value === undefined ? emptyText : formatQuantity(name, value, language);
    return { label: t(`quantities.${name}`), value: valueText, ...describeLimit(result, language) };
  });
  if (meterNo) {
    valueRows.push({ label: t('meterNo'), value: meterNo, ...describeLimit(undefined, language) });
  }

  const checkRows = listCheckItems(measurement).map((item) => ({
    label: t(`checkItems.${item}`),
    result: t(`checkResults.${checkResults[item] ?? 'unchecked'}`),
    isDefective: checkResults[item] === 'defective',
  }));
  const adviceRows = ADVICE_ITEMS.filter((item) => checkResults[item]).map((item) => ({
    label: t(`checkItems.${item}`),
    result: t('advice.given'),
    isDefective: false,
  }));

  return {
    verdict: assessment.verdict,
    outcome: describeOutcome(assessment.verdict, type, language),
    statements: listStatements(assessment, repeatDueOn, language),
    valueRows,
    checkRows: [...checkRows, ...adviceRows],
  };
}

export function describeOutcome(
  verdict: Verdict,
  type: MeasurementType,
  language: Language,
): string {
  const outcome = verdict === 'pass' && type === 'gasInspection' ? 'serviceable' : verdict;
  return i18n.getFixedT(language, 'measurement')(`outcomes.${outcome}`);
}

/** One sentence for each exceeded limit and each defective item. */
export function listFailures(assessment: Assessment, language: Language): string[] {
  const t = i18n.getFixedT(language, 'measurement');
  return [
    ...assessment.results
      .filter(({ status }) => status === 'exceeded')
      .map((result) => describeExceededLimit(result, language)),
    ...assessment.defectiveItems.map((item) =>
      t('statements.defective', { label: t(`checkItems.${item}`) }),
    ),
    ...(assessment.mustShutDown ? [t('statements.shutDown')] : []),
  ];
}

/** The failures, what follows from them, and what keeps the verdict open. */
export function listStatements(
  assessment: Assessment,
  repeatDueOn: string | null,
  language: Language,
): string[] {
  const t = i18n.getFixedT(language, 'measurement');
  const { results, blockingConditions, missingInputs, isServiceAdvised, mustDryFuel } = assessment;

  const statements = listFailures(assessment, language);
  if (repeatDueOn) {
    const isLeaking = results.some(
      ({ quantity, status }) => quantity === 'leakRate_lh' && status === 'exceeded',
    );
    const date = createFormat(language).formatDate(repeatDueOn);
    statements.push(t(isLeaking ? 'statements.repairLeak' : 'statements.repeatCheck', { date }));
  } else if (isServiceAdvised) {
    const limit = formatLimit('coUndiluted_ppm', SERVICE_ADVICE_CO_PPM, language);
    statements.push(t('statements.service', { limit }));
  }
  if (mustDryFuel) statements.push(t('statements.dryFuel'));
  for (const condition of blockingConditions) {
    statements.push(t(`statements.${condition}`, { output: SOLID_FUEL_TABLE_MAX_KW }));
  }
  const missing = describeMissingInputs(missingInputs, language);
  return missing ? [...statements, missing] : statements;
}

export function describeMissingInputs(inputs: MissingInput[], language: Language): string | null {
  const t = i18n.getFixedT(language, 'measurement');
  const labels = inputs.map((name) =>
    isQuantityName(name) ? t(`quantities.${name}`) : t(`facts.${name}`),
  );
  return labels.length > 0 ? t('statements.missing', { names: labels.join(', ') }) : null;
}

function describeExceededLimit(result: LimitResult, language: Language): string {
  const t = i18n.getFixedT(language, 'measurement');
  const { quantity, isLowerBound } = result;
  const { paragraph } = describeLimit(result, language);
  if (quantity === 'oilDerivative') return t('statements.oilDerivative', { paragraph });

  const value =
    result.value === null ? t('overrange') : formatQuantity(quantity, result.value, language);
  return t(quantity === 'leakRate_lh' ? 'statements.leak' : 'statements.exceeded', {
    label: t(`quantities.${quantity}`),
    value: isLowerBound ? t('atLeast', { value }) : value,
    limit: formatLimit(quantity, result.limit, language),
    paragraph,
  });
}

function describeLimit(
  result: LimitResult | undefined,
  language: Language,
): Omit<ValueRow, 'label' | 'value'> {
  if (!result) return { limit: '', uncertainty: '', paragraph: '', isExceeded: false };
  const { quantity, uncertainty, paragraph, status } = result;
  const limit = formatLimit(quantity, result.limit, language);
  return {
    limit: quantity === 'leakRate_lh' ? `< ${limit}` : limit,
    uncertainty: quantity === 'loss_pct' ? formatQuantity(quantity, uncertainty, language) : '',
    paragraph: paragraph ?? i18n.getFixedT(language, 'measurement')('districtLimit'),
    isExceeded: status === 'exceeded',
  };
}
