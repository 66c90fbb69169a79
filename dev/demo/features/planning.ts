import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import { MINUTE_MS } from '../../../src/domain/dates/durations';
import type { DemoContext } from '../demoContext';

/** Smaller districts are test fixtures, whose houses each have at most one visit. */
const MIN_DISTRICT_SIZE = 100;
const REPEATED_VISIT_COUNT = 60;
/** The same weekday as in a week from today. */
const LAST_ROUND_DAY_OFFSET = 7 - 364;
const STOPS_PER_DAY = 20;
const MINUTES_PER_STOP = 20;

/** Adds the last user's leave, and a round of a year ago that the planner can repeat. */
export function addPlanning(context: DemoContext): void {
  const { size, users, addRecord, getDate } = context;
  const lastUser = users.at(-1);
  if (size < MIN_DISTRICT_SIZE || !lastUser) return;
  addRecord('workingTime', {
    userId: lastUser.id,
    leavePeriods: [{ firstDate: getDate(60), lastDate: getDate(73) }],
  });
  addLastYearRound(context);
}

function addLastYearRound({ batch, addRecord, getDate }: DemoContext): void {
  const visits = batch.visit?.slice(0, REPEATED_VISIT_COUNT) ?? [];
  const routineEntries =
    batch.workEntry?.filter(
      ({ task, visitId }) => visitId && ['sweep', 'inspection'].includes(task),
    ) ?? [];
  visits.forEach(({ id, propertyId, userId }, index) => {
    const entries = routineEntries.filter(({ visitId }) => visitId === id);
    const date = getDate(LAST_ROUND_DAY_OFFSET + Math.floor(index / STOPS_PER_DAY));
    const offsetMs = (index % STOPS_PER_DAY) * MINUTES_PER_STOP * MINUTE_MS;
    const finishedAt = new Date(Date.parse(toTimestamp(date, '08:20')) + offsetMs).toISOString();
    const tasks = [...new Set(entries.map(({ task }) => task))];
    const visit = addRecord('visit', { propertyId, userId, finishedAt, outcome: 'done', tasks });
    for (const entry of entries) {
      addRecord('workEntry', {
        ...entry,
        id: undefined,
        date,
        visitId: visit.id,
        createdAt: finishedAt,
      });
    }
  });
}
