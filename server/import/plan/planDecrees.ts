import { groupItems } from '../../../src/domain/collections/groupItems';
import { getLaterDate, getYear } from '../../../src/domain/dates/calendarDate';
import { MONTHS_PER_YEAR } from '../../../src/domain/dates/durations';
import { findCurrentDecree, type Decree } from '../../../src/domain/decrees/decreeHistory';
import { findDecreeRow, numberRows, type DecreeRow } from '../../../src/domain/decrees/decreeRow';
import { DECREED_TASKS, type DecreedTask } from '../../../src/domain/decrees/decreeSchedule';
import { proposeObjectNo } from '../../../src/domain/decrees/proposeDecree';
import { toFrequency } from '../../../src/domain/decrees/proposePeriods';
import {
  describeWork,
  type HouseEquipment,
  type Installation,
} from '../../../src/domain/decrees/requiredWork';
import { getPlannedIntervalMonths } from '../../../src/domain/dueWork/intervals';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import { buildValues } from '../../../src/domain/entities/validation';
import { hasVoid } from '../../../src/domain/entities/voids';
import type { ListedPeriods } from '../../../src/domain/import/customerList';
import type { PlannedFireplace } from './planInstallations';
import type { PlannedRecord } from './planRecord';
import { listLiveRecords, type StoredProperty } from './storedRecords';

/** What a list says about one task on one fireplace. */
interface ListedJob extends ListedPeriods {
  fireplace: Installation;
  task: DecreedTask;
  issuedOn: string;
}

interface PlannedHouse extends HouseEquipment {
  property: { id: string; customerNo: string };
  decrees: readonly Decree[];
}

/**
 * Plans the decree of one listed property, whose other `records` are planned already. If its rows
 * name several dates, each flat has a decree of its own.
 */
export function planDecrees(
  property: PlannedHouse['property'],
  fireplaces: readonly PlannedFireplace[],
  records: readonly PlannedRecord[],
  stored: StoredProperty | undefined,
): PlannedRecord[] {
  if (!fireplaces.some(({ decreePeriods }) => decreePeriods)) return [];
  const house = { property, decrees: stored?.decrees ?? [], ...applyPlan(records, stored) };
  const jobs = fireplaces.flatMap((fireplace) => listJobs(fireplace, house));
  const hasSeveralDates = new Set(jobs.map(({ issuedOn }) => issuedOn)).size > 1;
  const jobsByUnitId = groupItems(
    jobs,
    ({ fireplace }) => (hasSeveralDates && fireplace.unitId) || '',
  );
  return [...jobsByUnitId].map(([unitId, unitJobs]) => planDecree(unitJobs, unitId || null, house));
}

/** The flats and installations as they will be after the import. */
function applyPlan(
  records: readonly PlannedRecord[],
  stored: StoredProperty | undefined,
): HouseEquipment {
  const units: HouseEquipment['units'][number][] = listLiveRecords(stored?.units ?? []);
  const installationsById = new Map<string, Installation>(
    listLiveRecords(stored?.installations ?? []).map((record) => [record.id, record]),
  );
  for (const { entity, id, outcome, values } of records) {
    if (entity === 'unit') units.push({ id, label: String(values.label) });
    if (entity !== 'installation' || outcome === 'skipped') continue;
    const current = installationsById.get(id);
    installationsById.set(
      id,
      current ? { ...current, ...values } : { ...buildValues('installation', values), id },
    );
  }
  return { units, installations: [...installationsById.values()] };
}

/** A column that names no task holds the periods of the work on the flue. */
function listJobs(
  { id, decreeIssuedOn: issuedOn, decreePeriods }: PlannedFireplace,
  { installations }: HouseEquipment,
): ListedJob[] {
  const fireplace = installations.find((installation) => installation.id === id);
  if (!fireplace || !issuedOn || !decreePeriods) return [];
  const flueTask = getFlueTask(fireplace, decreePeriods.fluePeriods);
  return DECREED_TASKS.flatMap((task) => {
    const fallback = task === flueTask ? decreePeriods.fluePeriods : undefined;
    const listed = decreePeriods[`${task}Periods`] ?? fallback;
    return listed ? { ...listed, fireplace, task, issuedOn } : [];
  });
}

/** No inspection is due more than once a year. */
function getFlueTask(fireplace: Installation, listed: ListedPeriods | undefined): DecreedTask {
  const isSwept = getPlannedIntervalMonths(fireplace, 'sweep') !== null;
  return isSwept || (listed?.periods.length ?? 0) > 1 ? 'sweep' : 'inspection';
}

/** Its id derives from what the list says, so that the same list never makes it again. */
function planDecree(jobs: ListedJob[], unitId: string | null, house: PlannedHouse): PlannedRecord {
  const { property, decrees } = house;
  const issuedOn = jobs.map((job) => job.issuedOn).reduce(getLaterDate, '');
  const jobKeys = jobs.map(({ fireplace, task, periods, yearInterval }) =>
    JSON.stringify([fireplace.id, task, periods, yearInterval]),
  );
  const id = deriveRecordId(property.id, `decree/${issuedOn}/${jobKeys.sort().join()}`);
  const untouched = { entity: 'decree', id, values: {} } as const;
  if (hasVoid(decrees, id)) return { ...untouched, outcome: 'skipped' };

  const current = findCurrentDecree(decrees, unitId);
  const isCorrection = current?.origin === 'import' && current.issuedOn === issuedOn;
  const isSuperseded = current !== undefined && current.issuedOn >= issuedOn && !isCorrection;
  if (isSuperseded || decrees.some((decree) => decree.id === id)) {
    return { ...untouched, outcome: 'unchanged' };
  }

  const rows = buildRows(jobs, issuedOn, house);
  const keptRows = isCorrection ? omitWork(current.decreeRows, rows) : [];
  const values = {
    propertyId: property.id,
    unitId,
    objectNo: current?.objectNo ?? proposeObjectNo(property),
    issuedOn,
    origin: 'import',
    replacesDecreeId: current?.id,
    decreeRows: numberRows([...keptRows, ...rows]),
  };
  return { entity: 'decree', id, outcome: 'created', values };
}

/** The fireplaces of one flue share a row if their work is due at the same times. */
function buildRows(jobs: ListedJob[], issuedOn: string, house: HouseEquipment): DecreeRow[] {
  const groups = groupItems(jobs, (job) =>
    JSON.stringify([
      job.fireplace.chimneyId ?? job.fireplace.id,
      job.task,
      job.periods,
      inferCycle(job, issuedOn),
    ]),
  );
  return [...groups.values()].flatMap(([job, ...otherJobs]) => {
    if (!job) return [];
    const fireplaces = [job, ...otherJobs].map(({ fireplace }) => fireplace);
    return {
      number: 1,
      ...describeWork({ task: job.task, fireplaces }, house),
      ...inferCycle(job, issuedOn),
      periods: job.periods,
      firstPeriodIndex: 0,
      catchUpPeriod: null,
    };
  });
}

/** What the cell leaves open follows from the fireplace's interval and its last work. */
function inferCycle(
  job: ListedJob,
  issuedOn: string,
): Pick<DecreeRow, 'yearInterval' | 'firstYear'> {
  const { fireplace, task, periods, year } = job;
  const months = getPlannedIntervalMonths(fireplace, task) ?? MONTHS_PER_YEAR;
  const yearInterval =
    job.yearInterval ?? (periods.length > 1 ? 1 : toFrequency(months).yearInterval);
  if (yearInterval === 1) return { yearInterval, firstYear: getYear(issuedOn) };
  const doneOn = fireplace[`${task}DoneOn`];
  return {
    yearInterval,
    firstYear: year ?? (doneOn ? getYear(doneOn) + yearInterval : getYear(issuedOn)),
  };
}

function omitWork(rows: readonly DecreeRow[], otherRows: readonly DecreeRow[]): DecreeRow[] {
  return rows
    .map((row) => ({
      ...row,
      fireplaces: row.fireplaces.filter(
        ({ installationId }) => !findDecreeRow(otherRows, installationId, row.task),
      ),
    }))
    .filter(({ fireplaces }) => fireplaces.length > 0);
}
