import assert from 'node:assert/strict';
import { loadPlanInputs } from '../../../src/database/queries/planning';
import { listStreets } from '../../../src/database/queries/streets';
import { loadWorkSchedule } from '../../../src/database/queries/workSchedules';
import { loadYearOverview } from '../../../src/database/queries/yearOverview';
import { findDayOffReason } from '../../../src/domain/calendar/workSchedule';
import { addDays, getYear, toLocalDate } from '../../../src/domain/dates/calendarDate';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { isDuplicateAppointment } from '../../../src/domain/planning/duplicateAppointments';
import { planStreets, type PlannedStop } from '../../../src/domain/planning/streetPlan';
import { WALKING_ORDERS } from '../../../src/domain/planning/walkingOrder';
import { proposePlanValues } from '../../../src/pages/planning/planValues';
import { savePlannedStops } from '../../../src/services/planning/streetPlan';
import { saveWorkingTime } from '../../../src/services/planning/workingTime';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';

/** The id of the device that planned each appointment. */
type DeviceIds = Map<string, string>;

async function planStreet(context: ActionContext, deviceIds: DeviceIds) {
  const { session, today, random } = context;
  const { db } = session.store;
  const firstDate = addDays(today, random.getInteger(-3, 10));
  const period = { firstDate, lastDate: addDays(firstDate, 6) };
  const streetKeys = (await listStreets(db)).map(({ key }) => key);
  const options = {
    ...proposePlanValues({}, firstDate),
    period,
    order: random.pickItem(WALKING_ORDERS),
    planner: session.user,
    now: session.platform.clock.getNow().toISOString(),
  };
  const buildPlan = async () =>
    planStreets(await loadPlanInputs(db, streetKeys, period, today), options);

  const { stops } = await buildPlan();
  if (stops.length === 0) return null;
  const ids = await savePlannedStops(session, stops);
  for (const id of ids) deviceIds.set(id, session.device.id);
  for (const stop of stops) await checkStop(context, stop);
  assert.deepEqual((await buildPlan()).stops, [], 'The same plan has stops a second time');
  return ids.join();
}

async function checkStop({ session }: ActionContext, { user, date, span }: PlannedStop) {
  const { db } = session.store;
  const dayOffReason = findDayOffReason(await loadWorkSchedule(db, user.id), date);
  assert.equal(dayOffReason, null, `${user.id} is planned on ${date}`);
  const overlaps = await db
    .selectFrom('appointment')
    .select('id')
    .where('userId', '=', user.id)
    .where('status', '=', 'planned')
    .where('start', '<', span.end)
    .where('end', '>', span.start)
    .execute();
  assert.equal(overlaps.length, 1, `The stop of ${user.id} at ${span.start} overlaps another`);
}

async function enterLeave({ session, today, random }: ActionContext) {
  if (session.user.role !== 'master') return null;
  const users = await session.store.db.selectFrom('user').select('id').orderBy('id').execute();
  const { id } = random.pickItem(users);
  const leave = { firstDate: today, lastDate: addDays(today, random.getInteger(0, 8)) };
  await saveWorkingTime(session, id, { leavePeriods: [leave] });
  return `${id} until ${leave.lastDate}`;
}

/** An appointment that has changed may have been closed when the other one arrived. */
async function checkDuplicatesFlagged({ master }: FinalState, deviceIds: DeviceIds) {
  const { db } = master.store;
  const unchanged = await db
    .selectFrom('appointment')
    .selectAll()
    .where('version', '=', 1)
    .execute();
  const planned = unchanged.filter(({ id }) => deviceIds.has(id));
  const flags = await db
    .selectFrom('reviewFlag')
    .select('recordId')
    .where('reason', '=', 'plannedTwice')
    .execute();
  const unflagged = planned.filter(({ id }) => !flags.some(({ recordId }) => recordId === id));
  for (const first of unflagged) {
    const second = unflagged.find(
      (other) =>
        other.propertyId === first.propertyId &&
        deviceIds.get(other.id) !== deviceIds.get(first.id) &&
        isDuplicateAppointment(first, other),
    );
    assert.ok(!second, `The duplicate appointments ${first.id} and ${second?.id} have no flag`);
  }
}

async function checkYearTotals({ master }: FinalState) {
  const { db } = master.store;
  const today = toLocalDate(master.platform.clock.getNow());
  const countHouseMonths = (records: { propertyId: string; date: string }[]) =>
    new Set(
      records
        .filter(({ date }) => getYear(date) === getYear(today))
        .map(({ propertyId, date }) => propertyId + date.slice(0, 'YYYY-MM'.length)),
    ).size;
  const appointments = await db
    .selectFrom('appointment')
    .selectAll()
    .where('status', '=', 'planned')
    .execute();
  const entries = listEffectiveRecords(await db.selectFrom('workEntry').selectAll().execute());

  const { planned, done } = (await loadYearOverview(db, getYear(today), today)).totals;

  assert.deepEqual(
    { planned, done },
    {
      planned: countHouseMonths(
        appointments.map((record) => ({ ...record, date: toLocalDate(record.start) })),
      ),
      done: countHouseMonths(entries.filter(({ source }) => source !== 'proof')),
    },
  );
}

export function createPlanningFeature(): WorkdayFeature {
  const deviceIds: DeviceIds = new Map();
  return {
    actions: {
      planStreet: { weight: 8, perform: (context) => planStreet(context, deviceIds) },
      enterLeave: { weight: 2, perform: enterLeave },
    },
    async checkFinalState(state) {
      await checkDuplicatesFlagged(state, deviceIds);
      await checkYearTotals(state);
    },
  };
}
