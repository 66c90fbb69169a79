import { isInPeriod } from '../../dates/period';
import { listDecreedWork, type DecreedWork } from '../../decrees/decreedWork';
import { listCurrentDecrees, listEffectiveDecrees, type Decree } from '../../decrees/decreeHistory';
import { listRowInstallationIds } from '../../decrees/decreeRow';
import { isDecreedTask } from '../../decrees/decreeSchedule';
import { listEffectiveRecords } from '../../entities/voids';
import { type WorkEntry } from '../../work/workEntries';
import { findFlatLabel, type HouseRecords } from '../houseRecords';
import {
  attachVoidDates,
  findLastUpdate,
  sortByDate,
  sortEntries,
  type RegisterEntry,
  type WithVoidDate,
} from '../registerEntry';
import { isVoidListed, type RegisterYear } from '../registerYear';
import { summarizeDoneWork } from './doneWork';
import { listLetterEntries } from './letters';

/** No. 3: the decrees, their periods, the work, and the letters about missing proofs. */
export function listWorkSectionEntries(house: HouseRecords, year: RegisterYear): RegisterEntry[] {
  const decrees = house.decree.filter(({ issuedOn }) => issuedOn <= year.lastDate);
  const workEntries = house.workEntry.filter(
    ({ task, date }) => isDecreedTask(task) && date <= year.lastDate,
  );
  return sortEntries([
    ...listDecreesOfYear(decrees, year).flatMap((decree) => describeDecree(house, decree)),
    ...listPeriodEntries(house, decrees, workEntries, year),
    ...summarizeDoneWork(
      house,
      workEntries.filter(({ date }) => isInPeriod(date, year)),
      'work',
    ),
    ...listLetterEntries(
      house,
      ({ matterType, date }) => matterType === 'missingProof' && isInPeriod(date, year),
    ),
  ]);
}

/** Those that were in force at some time in the year, after those that were taken back. */
function listDecreesOfYear(decrees: Decree[], year: RegisterYear): WithVoidDate<Decree>[] {
  const initialDecrees = listCurrentDecrees(
    decrees.filter(({ issuedOn }) => issuedOn < year.firstDate),
  );
  const decreesInForce = listEffectiveDecrees(decrees)
    .filter((decree) => decree.issuedOn >= year.firstDate || initialDecrees.includes(decree))
    .map((decree) => ({ ...decree, voidedOn: null }));
  const voidedDecrees = attachVoidDates(decrees).filter((decree) => isVoidListed(decree, year));
  return [...voidedDecrees, ...decreesInForce];
}

function describeDecree(house: HouseRecords, decree: WithVoidDate<Decree>): RegisterEntry[] {
  const { id, issuedOn: date, origin, objectNo, voidedOn, updatedAt } = decree;
  const flat = findFlatLabel(house, decree.unitId);
  return [
    { key: id, kind: 'decree', updatedAt, values: { date, origin, objectNo, flat, voidedOn } },
    ...decree.decreeRows.map((row): RegisterEntry => ({
      key: `${id}/${row.number}`,
      kind: 'decreeRow',
      updatedAt,
      values: {
        date,
        voidedOn,
        task: row.task,
        rowNumber: row.number,
        annualPeriods: row.periods,
        yearInterval: row.yearInterval > 1 ? row.yearInterval : null,
        legalBasis: row.legalBasis,
        installationIds: listRowInstallationIds(row),
      },
    })),
  ];
}

/** The year's periods, and those of the year before that end or are worked for in this one. */
function listPeriodEntries(
  house: HouseRecords,
  decrees: Decree[],
  workEntries: WorkEntry[],
  year: RegisterYear,
): RegisterEntry[] {
  const entries = sortByDate(listEffectiveRecords(workEntries), ({ date }) => date);
  const records = { decrees, entries, installations: house.installation };
  const reachesIntoYear = (work: DecreedWork): boolean =>
    work.period.lastDate >= year.firstDate ||
    work.entries.some(({ date }) => isInPeriod(date, year));

  return [
    ...listDecreedWork(records, year.year - 1, year.assessedOn).filter(reachesIntoYear),
    ...listDecreedWork(records, year.year, year.assessedOn),
  ].map(({ decree, row, period, installationIds, status, doneOn }) => ({
    key: `${decree.id}/${row.number}/${period.firstDate}`,
    kind: 'period',
    updatedAt: findLastUpdate([...decrees, ...workEntries.filter(({ task }) => task === row.task)]),
    values: {
      date: period.firstDate,
      periodEnd: period.lastDate,
      task: row.task,
      rowNumber: row.number,
      periodStatus: status,
      doneOn,
      installationIds,
    },
  }));
}
