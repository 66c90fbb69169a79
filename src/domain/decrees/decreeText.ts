import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import { createRecordLabels } from '../../i18n/recordLabels';
import { formatPeriod, type Period } from '../dates/period';
import type { EntityValues } from '../entities/registry';
import type { DecreedFireplace, DecreeRow } from './decreeRow';
import { findFirstRegularPeriod } from './decreeSchedule';
import type { AnnualPeriod, Frequency } from './recurrence';

const SUMMARIZED_FIREPLACE_COUNT = 2;

/** The parts of a decree in words, for its letter and its screens alike. */
export interface DecreeText {
  /** `Boiler (natural gas), Vaillant ecoTEC, cellar` */
  describeFireplace(fireplace: DecreedFireplace): string;
  /** The first few of them, and how many more there are. */
  summarizeFireplaces(fireplaces: readonly DecreedFireplace[]): string;
  /** `Flue north gable`; null for a measurement, which concerns no flue. */
  describeFlue(row: Pick<DecreeRow, 'task' | 'flueLabel'>): string | null;
  /** `2 × a year` */
  describeFrequency(frequency: Frequency): string;
  /** When the row's work is first due, and any single period before that. */
  describeStart(row: DecreeRow, issuedOn: string): string[];
  /** `01.03. – 30.04., 01.10. – 30.11.` */
  formatAnnualPeriods(periods: readonly AnnualPeriod[]): string;
  /** `01.03.` */
  formatMonthDay(monthDay: string): string;
  /** `01.03.2027 – 30.04.2027` */
  formatDatedPeriod(period: Period): string;
}

export function createDecreeText(language: Language): DecreeText {
  const t = i18n.getFixedT(language, 'decrees');
  const { getValueLabel } = createRecordLabels(language);
  const formatMonthDay = (monthDay: string): string =>
    t('monthDay', { month: monthDay.slice(0, 2), day: monthDay.slice(3) });
  const { formatDate } = createFormat(language);
  const formatDatedPeriod = (period: Period): string => formatPeriod(period, formatDate);

  function describeFireplace({ applianceType, fuel, label }: DecreedFireplace): string {
    const kind = applianceType
      ? getValueLabel('applianceType', applianceType)
      : getValueLabel('installationKind', 'fireplace');
    const name = fuel ? `${kind} (${getValueLabel('fuel', fuel)})` : kind;
    return label ? `${name}, ${label}` : name;
  }

  return {
    describeFireplace,
    summarizeFireplaces(fireplaces) {
      const names = fireplaces
        .slice(0, SUMMARIZED_FIREPLACE_COUNT)
        .map(describeFireplace)
        .join('; ');
      const total = fireplaces.length - SUMMARIZED_FIREPLACE_COUNT;
      return total > 0 ? `${names} ${t('moreFireplaces', { total })}` : names;
    },
    describeStart(row, issuedOn) {
      const firstPeriod = findFirstRegularPeriod(row, issuedOn);
      const lines = firstPeriod ? [t('firstDue', { date: formatDate(firstPeriod.firstDate) })] : [];
      const { catchUpPeriod } = row;
      if (!catchUpPeriod || catchUpPeriod.lastDate < issuedOn) return lines;
      return [...lines, t('catchUp', { period: formatDatedPeriod(catchUpPeriod) })];
    },
    describeFlue: ({ task, flueLabel }) =>
      task === 'measurement' ? null : `${t('flue')} ${flueLabel}`.trim(),
    describeFrequency({ countPerYear: times, yearInterval: years }) {
      if (years === 1) return t('frequency.yearly', { times });
      return t(times === 1 ? 'frequency.cyclic' : 'frequency.repeatedCyclic', { times, years });
    },
    formatMonthDay,
    formatAnnualPeriods: (periods) =>
      periods
        .map(
          ({ firstDay, lastDay }) =>
            `${formatMonthDay(firstDay)}\u00a0–\u00a0${formatMonthDay(lastDay)}`,
        )
        .join(', '),
    formatDatedPeriod,
  };
}

/** The master's own text, or else the default in the language of the district's documents. */
export function getLegalRemedyText({
  legalRemedyText,
  documentLanguage,
}: Pick<EntityValues<'district'>, 'legalRemedyText' | 'documentLanguage'>): string {
  return legalRemedyText ?? i18n.t('decrees:remedy.texts.objection', { lng: documentLanguage });
}
