import { groupItems } from '../../../src/domain/collections/groupItems';
import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { hasRecurringTask } from '../../../src/domain/dueWork/dueDates';
import { RECURRING_TASKS } from '../../../src/domain/dueWork/dueWorkFields';
import { buildValues } from '../../../src/domain/entities/validation';
import type { DemoContext, DemoHouse } from '../demoContext';
import { getCyclicItem } from '../random';

/** Adds each fireplace's last work, the detector tests, and a visit for each finished appointment. */
export function addVisits(context: DemoContext): void {
  for (const house of context.houses) addFireplaceWork(context, house);
  addDetectorWork(context);
}

function addFireplaceWork(
  { random, today, getDate, addRecord }: DemoContext,
  { property: { id: propertyId }, installations, appointments }: DemoHouse,
): void {
  const finished = appointments.find(({ status }) => status === 'done');
  // No reading is generated for that day.
  const tasks = finished?.tasks?.filter((task) => task !== 'measurement');
  if (finished) finished.tasks = tasks;
  const visit =
    finished &&
    addRecord('visit', {
      propertyId,
      appointmentId: finished.id,
      plannedStart: finished.start,
      plannedTasks: tasks,
      userId: finished.userId,
      finishedAt: finished.end,
      outcome: 'done',
      tasks,
    });
  const daysAgo = random.getInteger(340, 375);
  const importedDates = {
    sweep: getDate(-Math.round(daysAgo / 2)),
    inspection: getDate(-daysAgo),
    measurement: getDate(-daysAgo),
  };

  for (const { id: installationId, ...input } of installations) {
    if (input.kind !== 'fireplace') continue;
    const fireplace = buildValues('installation', input);
    for (const task of RECURRING_TASKS) {
      if (task === 'survey' || !hasRecurringTask(fireplace, task, today)) continue;
      const work = { propertyId, installationId, unitId: fireplace.unitId, task };
      if (visit?.tasks?.includes(task)) {
        const { id: visitId, userId, finishedAt: createdAt } = visit;
        const date = toLocalDate(createdAt);
        addRecord('workEntry', { ...work, date, source: 'visit', visitId, userId, createdAt });
      } else {
        addRecord('workEntry', { ...work, date: importedDates[task], source: 'import' });
      }
    }
  }
}

function addDetectorWork({ batch, addRecord }: DemoContext): void {
  const unitIds = new Map(batch.detector?.map(({ id, unitId }) => [id, unitId]));
  const groups = groupItems(
    batch.detectorLog ?? [],
    ({ propertyId, detectorId, date }) => `${unitIds.get(detectorId) ?? propertyId}/${date}`,
  );
  for (const logs of groups.values()) {
    const { propertyId, detectorId, userId, date } = getCyclicItem(logs, 0);
    addRecord('workEntry', {
      propertyId,
      unitId: unitIds.get(detectorId),
      task: 'detectors',
      date,
      quantity: logs.length,
      userId,
      source: 'detectorLog',
    });
  }
}
