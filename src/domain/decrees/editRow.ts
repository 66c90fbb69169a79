import { getYear } from '../dates/calendarDate';
import type { DecreeRow } from './decreeRow';
import { proposeHousePeriods } from './proposePeriods';
import { sortAnnualPeriods, toDateInYear, type Frequency } from './recurrence';
import { describeWork, type HouseEquipment, type RequiredWork } from './requiredWork';

/** The row for other work. A legal basis that the master has typed stays. */
export function changeRowWork(
  row: DecreeRow,
  earlierWork: RequiredWork,
  work: RequiredWork,
  house: HouseEquipment,
): DecreeRow {
  const subject = describeWork(work, house);
  const isBasisTyped = row.legalBasis !== describeWork(earlierWork, house).legalBasis;
  return { ...row, ...subject, legalBasis: isBasisTyped ? row.legalBasis : subject.legalBasis };
}

/** Another number of periods is spaced evenly from the first one, and all of them bind. */
export function changeRowFrequency(
  row: DecreeRow,
  { countPerYear, yearInterval }: Frequency,
): DecreeRow {
  if (countPerYear === row.periods.length) return { ...row, yearInterval };
  const periods = sortAnnualPeriods(proposeHousePeriods(countPerYear, [row.periods], '01-01'));
  return { ...row, periods, yearInterval, firstPeriodIndex: 0 };
}

/** `firstDate` is the first day of one of the row's periods in some year. */
export function changeFirstPeriod(row: DecreeRow, firstDate: string): DecreeRow {
  const firstYear = getYear(firstDate);
  const firstPeriodIndex = row.periods.findIndex(
    ({ firstDay }) => toDateInYear(firstDay, firstYear) === firstDate,
  );
  return { ...row, firstYear, firstPeriodIndex };
}

/** Puts the periods into calendar order. The same one stays the first that binds. */
export function sortRowPeriods(row: DecreeRow): DecreeRow {
  const periods = sortAnnualPeriods(row.periods);
  const firstPeriod = row.periods[row.firstPeriodIndex];
  const firstPeriodIndex = periods.findIndex((period) => period === firstPeriod);
  return { ...row, periods, firstPeriodIndex };
}

/** All rows by number. One of `otherRows` that has the number of `row` gets `freeNumber`. */
export function insertRow(
  otherRows: readonly DecreeRow[],
  row: DecreeRow,
  freeNumber: number,
): DecreeRow[] {
  const movedRows = otherRows.map((other) =>
    other.number === row.number ? { ...other, number: freeNumber } : other,
  );
  return [...movedRows, row].sort((first, second) => first.number - second.number);
}

/** A decree that was issued earlier has bound its yearly work ever since. */
export function backdateRow(row: DecreeRow, issuedOn: string): DecreeRow {
  const firstYear = row.yearInterval === 1 ? getYear(issuedOn) : row.firstYear;
  return { ...row, firstYear, firstPeriodIndex: 0, catchUpPeriod: null };
}
