import { getMonday } from '../calendar/timeSpan';
import { groupItems } from '../collections/groupItems';
import { addDays, toLocalDate } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import { sortNaturally } from '../text/naturalOrder';
import type { StreetHouse } from './houseWork';

export const WALKING_ORDERS = ['bySide', 'byNumber', 'lastYear'] as const;
export type WalkingOrder = (typeof WALKING_ORDERS)[number];

/** Whole weeks, so that a year later is the same weekday. */
const DAYS_PER_YEAR = 52 * 7;

export interface OrderedHouse {
  house: StreetHouse;
  /** With `lastYear`: the Monday of the week that repeats last year's. */
  weekStart: string | null;
}

/** The days whose visits a plan for `period` repeats. */
export function getLastYearPeriod({ firstDate, lastDate }: Period): Period {
  return {
    firstDate: addDays(getMonday(firstDate), -DAYS_PER_YEAR),
    lastDate: addDays(lastDate, -DAYS_PER_YEAR),
  };
}

/** The streets keep the order in which they occur in `houses`, except with `lastYear`. */
export function sortForWalking(
  houses: readonly StreetHouse[],
  order: WalkingOrder,
): OrderedHouse[] {
  const streets = [...groupItems(houses, ({ streetKey }) => streetKey).values()].map((street) =>
    order === 'byNumber' ? sortByNumber(street) : sortBySide(street),
  );
  if (order !== 'lastYear') return streets.flat().map((house) => ({ house, weekStart: null }));

  const getTime = ({ visitAt }: { visitAt: string | null }): number =>
    visitAt ? Date.parse(visitAt) : Number.MAX_SAFE_INTEGER;
  return streets
    .flatMap(addVisitTimes)
    .sort((first, second) => getTime(first) - getTime(second))
    .map(({ house, visitAt }) => ({
      house,
      weekStart: visitAt && getMonday(addDays(toLocalDate(new Date(visitAt)), DAYS_PER_YEAR)),
    }));
}

function sortByNumber(street: readonly StreetHouse[]): StreetHouse[] {
  return sortNaturally(street, ({ houseNo }) => houseNo);
}

/** Up the odd numbers and back down the even ones. */
function sortBySide(street: readonly StreetHouse[]): StreetHouse[] {
  const ascending = sortByNumber(street);
  const isEven = ({ houseNo }: StreetHouse): boolean => parseInt(houseNo, 10) % 2 === 0;
  return [...ascending.filter((house) => !isEven(house)), ...ascending.filter(isEven).reverse()];
}

/** A house that was not visited follows the neighbour before it, or else leads the street. */
function addVisitTimes(
  street: readonly StreetHouse[],
): { house: StreetHouse; visitAt: string | null }[] {
  let visitAt = street.find((house) => house.lastYearVisitAt)?.lastYearVisitAt ?? null;
  return street.map((house) => {
    visitAt = house.lastYearVisitAt ?? visitAt;
    return { house, visitAt };
  });
}
