import { MONTHS_PER_YEAR } from '../dates/durations';
import { findOwnedUnitId, type AddressBook } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import { findCurrentDecree, listCurrentDecrees, type Decree } from './decreeHistory';
import { findDecreeRow, listRowInstallationIds, numberRows, type DecreeRow } from './decreeRow';
import {
  pickSharedPeriods,
  proposeHousePeriods,
  proposeRecurrence,
  toFrequency,
} from './proposePeriods';
import { getMonthDay, type AnnualPeriod } from './recurrence';
import {
  describeWork,
  findLastWorkDate,
  listRequiredWork,
  type HouseEquipment,
  type Installation,
  type RequiredWork,
} from './requiredWork';

const FALLBACK_OBJECT_NO_LENGTH = 8;

/** What the master decides before a decree is issued. */
export type DecreeDraft = Pick<
  Decree,
  'propertyId' | 'unitId' | 'objectNo' | 'decreeRows' | 'heardName' | 'heardOn' | 'reasons'
>;

export interface DecreeHouse extends AddressBook, Pick<HouseEquipment, 'installations'> {
  property: Pick<EntityRecord<'property'>, 'id' | 'customerNo'>;
  decrees: readonly Decree[];
}

/** The fireplaces that a decree covers. The house's omits the flats with an owner of their own. */
export function listFireplacesInScope(
  house: AddressBook & Pick<HouseEquipment, 'installations'>,
  unitId: string | null,
  date: string,
): Installation[] {
  return house.installations
    .filter((installation) => isFireplaceInUse(installation, date))
    .filter((fireplace) =>
      unitId ? fireplace.unitId === unitId : !findOwnedUnitId(house, fireplace.unitId),
    );
}

/**
 * The next decree of the house, or of its flat `unitId`. It keeps the current rows whose fireplaces
 * still call for the same work. `streetPeriods` are those of the rows of the street's other houses.
 */
export function proposeDecree(
  house: DecreeHouse,
  unitId: string | null,
  streetPeriods: readonly AnnualPeriod[][],
  today: string,
): DecreeDraft {
  const fireplaces = listFireplacesInScope(house, unitId, today);
  const predecessor =
    findCurrentDecree(house.decrees, unitId) ?? findCurrentDecree(house.decrees, null);
  const keptRows = renewCurrentRows(fireplaces, house);
  const housePeriods = listPeriodSets(house.decrees);
  const knownSets = housePeriods.length > 0 ? housePeriods : streetPeriods;
  const newWork = listRequiredWork(fireplaces, keptRows, today);
  const newRows = proposeRows(newWork, house, { keptRows, knownSets, today });
  return {
    propertyId: house.property.id,
    unitId,
    objectNo: predecessor?.objectNo ?? proposeObjectNo(house.property),
    decreeRows: numberRows([...keptRows, ...newRows]),
    heardName: null,
    heardOn: null,
    reasons: null,
  };
}

/** The periods of each row of one property's current decrees. */
export function listPeriodSets(decrees: readonly Decree[]): AnnualPeriod[][] {
  return listCurrentDecrees(decrees).flatMap(({ decreeRows }) =>
    decreeRows.map(({ periods }) => periods),
  );
}

export function proposeObjectNo({ id, customerNo }: DecreeHouse['property']): string {
  return customerNo || id.slice(0, FALLBACK_OBJECT_NO_LENGTH).toUpperCase();
}

/** A fireplace keeps its row when it passes between the house's decree and that of its flat. */
function renewCurrentRows(fireplaces: readonly Installation[], house: DecreeHouse): DecreeRow[] {
  const rows = listCurrentDecrees(house.decrees)
    .reverse()
    .flatMap(({ decreeRows }) => decreeRows);
  return rows.flatMap((row) => {
    const namedIds = listRowInstallationIds(row);
    const boundFireplaces = fireplaces.filter(
      ({ id }) => namedIds.includes(id) && findDecreeRow(rows, id, row.task) === row,
    );
    return renewRow(row, boundFireplaces, house) ?? [];
  });
}

/** The row with today's description of `fireplaces`; null if they now call for other work. */
function renewRow(
  row: DecreeRow,
  fireplaces: Installation[],
  house: HouseEquipment,
): DecreeRow | null {
  const subject = describeWork({ task: row.task, fireplaces }, house);
  const isUnchanged = fireplaces.length > 0 && subject.suggestedMonths === row.suggestedMonths;
  return isUnchanged ? { ...row, ...subject, legalBasis: row.legalBasis } : null;
}

interface RowContext {
  /** The other rows of the decree, whose periods the new ones share. */
  keptRows: readonly DecreeRow[];
  knownSets: readonly AnnualPeriod[][];
  today: string;
}

/** One row for each of `requiredWork`. All share the periods of the house's most frequent work. */
export function proposeRows(
  requiredWork: readonly RequiredWork[],
  house: HouseEquipment,
  { keptRows, knownSets, today }: RowContext,
): DecreeRow[] {
  const plans = requiredWork.map((work) => {
    const subject = describeWork(work, house);
    return { work, subject, ...toFrequency(subject.suggestedMonths ?? MONTHS_PER_YEAR) };
  });
  const visitCount = Math.max(
    1,
    ...plans.map(({ countPerYear }) => countPerYear),
    ...keptRows.map(({ periods }) => periods.length),
  );
  const lastVisitDate = requiredWork
    .flatMap(({ task, fireplaces }) =>
      fireplaces.flatMap((record) => record[`${task}DoneOn`] ?? []),
    )
    .sort()
    .at(-1);
  const fallbackDay = getMonthDay(lastVisitDate ?? today);
  const housePeriods = proposeHousePeriods(visitCount, knownSets, fallbackDay);
  const firstNumber = Math.max(0, ...keptRows.map(({ number }) => number)) + 1;

  return plans.map(({ work, subject, countPerYear, yearInterval }, index) => {
    const periods = pickSharedPeriods(housePeriods, countPerYear);
    const recurrence = proposeRecurrence({ periods, yearInterval }, findLastWorkDate(work), today);
    return { number: firstNumber + index, ...subject, ...recurrence };
  });
}
