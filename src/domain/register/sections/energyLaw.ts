import { groupItems } from '../../collections/groupItems';
import type { EnergyLawResult } from '../../entities/statutoryCheck';
import { listEffectiveRecords } from '../../entities/voids';
import type { HouseRecords } from '../houseRecords';
import { findLastUpdate, sortByDate, type RegisterEntry } from '../registerEntry';
import { omitLaterDate, type RegisterYear } from '../registerYear';

type DatedResult = EnergyLawResult & { date: string; updatedAt: string };

/** No. 2 c: what the owner has stated about exemptions from the GModG. */
export function listExemptionEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  const entries = listItemHistories(house, year).flatMap((results): RegisterEntry[] => {
    const result = results.at(-1);
    if (result?.status !== 'exempt') return [];
    const { item, date, updatedAt } = result;
    const text = house.energyLawCheck.find((check) => check.item === item)?.reason ?? null;
    return [
      { key: item, kind: 'exemption', updatedAt, values: { date, energyLawItem: item, text } },
    ];
  });

  const { ownerOccupiedIn2002, updatedAt } = house.property;
  if (!ownerOccupiedIn2002) return entries;
  const ownershipTransferredOn = omitLaterDate(house.property.ownershipTransferredOn, year);
  const values = { ownerOccupiedIn2002, ownershipTransferredOn };
  return [{ key: 'ownerOccupied', kind: 'exemption', updatedAt, values }, ...entries];
}

/** No. 5: each complaint under GModG § 97 that was open at some time in the year. */
export function listBreachEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  return listItemHistories(house, year).flatMap((results) => {
    const firstFindings = results.filter(
      ({ status }, index) => status === 'notMet' && results[index - 1]?.status !== 'notMet',
    );
    return firstFindings.flatMap((finding, index): RegisterEntry[] => {
      const { item, date, deadline } = finding;
      const laterResults = results.slice(results.indexOf(finding));
      const closedOn = laterResults.find(({ status }) => status !== 'notMet')?.date ?? null;
      if (closedOn && closedOn < year.firstDate) return [];
      const values = { date, energyLawItem: item, deadline, closedOn };
      return [
        { key: `${item}/${index}`, kind: 'breach', updatedAt: findLastUpdate(results), values },
      ];
    });
  });
}

/**
 * Each item's results until the year's end, oldest first. Its own record holds only the latest, so
 * the earlier ones come from the checks, and from the letters about an earlier breach.
 */
function listItemHistories(house: HouseRecords, { lastDate }: RegisterYear): DatedResult[][] {
  const checkResults = listEffectiveRecords(house.statutoryCheck).flatMap(
    ({ energyLawResults, date, updatedAt }) =>
      energyLawResults.map((result) => ({ ...result, date, updatedAt })),
  );
  const steps = listEffectiveRecords(house.enforcementStep);
  const recordResults = house.energyLawCheck.flatMap((check): DatedResult[] => [
    ...steps
      .filter(({ sourceId, date }) => sourceId === check.id && date < check.checkedOn)
      .map((step) => ({ ...step, item: check.item, status: 'notMet' as const })),
    { ...check, date: check.checkedOn },
  ]);
  const results = [...checkResults, ...recordResults].filter(({ date }) => date <= lastDate);
  return [
    ...groupItems(
      sortByDate(results, ({ date }) => date),
      ({ item }) => item,
    ).values(),
  ];
}
