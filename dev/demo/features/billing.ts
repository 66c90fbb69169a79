import type { DemoContext } from '../demoContext';

const HOUSES_PER_UNBILLED_VISIT = 20;
// They move no due date.
const TASKS = ['defectCheck', 'energyLaw'];

/** Adds visits of the last weeks that have no invoice yet. */
export function addUnbilledVisits({ houses, random, getDate, addRecord }: DemoContext): void {
  const visitedHouses = houses.filter((_, index) => (index + 1) % HOUSES_PER_UNBILLED_VISIT === 0);
  for (const { property } of visitedHouses) {
    const origin = { propertyId: property.id, userId: property.assignedUserId };
    const task = random.pickItem(TASKS);
    const date = getDate(-random.getInteger(2, 28));
    const finishedAt = `${date}T10:00:00.000Z`;
    const visit = addRecord('visit', { ...origin, finishedAt, outcome: 'done', tasks: [task] });
    addRecord('workEntry', { ...origin, task, date, source: 'visit', visitId: visit.id });
  }
}
