import { isInPeriod } from '../../dates/period';
import type { MatterType } from '../../entities/enforcementStep';
import type { EntityRecord } from '../../entities/registry';
import type { HouseRecords } from '../houseRecords';
import { sortEntries, type RegisterEntry } from '../registerEntry';
import { omitLaterDate, type RegisterYear } from '../registerYear';
import { listBreachEntries } from './energyLaw';
import { listLetterEntries } from './letters';

const SECTION_MATTER_TYPES: MatterType[] = ['defect', 'energyLaw', 'oldAppliance', 'shutdown'];

/** No. 5: what was open at some time in the year. Each defect is followed by its letters. */
export function listDefectEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  const defects = house.defect.filter(
    ({ foundOn, closedOn }) =>
      foundOn <= year.lastDate && (closedOn === null || closedOn >= year.firstDate),
  );
  const defectIds = new Set(defects.map(({ id }) => id));
  const otherLetters = listLetterEntries(
    house,
    ({ matterType, sourceId, date }) =>
      SECTION_MATTER_TYPES.includes(matterType) &&
      !defectIds.has(sourceId) &&
      isInPeriod(date, year),
  );
  return sortEntries([
    ...defects.map((defect) => describeDefect(house, defect, year)),
    ...listBreachEntries(house, year),
    ...otherLetters,
  ]).flatMap((entry) => [
    entry,
    ...listLetterEntries(
      house,
      ({ sourceId, date }) => sourceId === entry.key && date <= year.lastDate,
    ),
  ]);
}

function describeDefect(
  house: HouseRecords,
  defect: EntityRecord<'defect'>,
  year: RegisterYear,
): RegisterEntry {
  const proof = house.outsideProof.find(({ defectIds }) => defectIds.includes(defect.id));
  return {
    key: defect.id,
    kind: 'defect',
    updatedAt: defect.updatedAt,
    values: {
      date: defect.foundOn,
      text: defect.text,
      severity: defect.severity,
      deadline: defect.deadline,
      closedOn: omitLaterDate(defect.closedOn, year),
      installationIds: defect.installationId ? [defect.installationId] : [],
      performer: proof?.firmName ?? house.userNames.get(defect.userId) ?? null,
    },
  };
}
