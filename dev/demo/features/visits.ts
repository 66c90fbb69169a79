import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import { RECURRING_TASKS } from '../../../src/domain/dueWork/dueWorkFields';
import type { DemoContext } from '../demoContext';

const DAYS_PER_YEAR = 365;

/** Dates each fireplace's last work, and adds a visit for every finished appointment. */
export function addVisits({ houses, random, getDate, addRecord }: DemoContext): void {
  for (const { property, installations, appointments } of houses) {
    const finished = appointments.find(({ status }) => status === 'done');
    const finishedOn = finished && toLocalDate(finished.start);
    const daysAgo = random.getInteger(340, 375);

    for (const fireplace of installations.filter(({ kind }) => kind === 'fireplace')) {
      fireplace.sweepDoneOn = getDate(-Math.round(daysAgo / 2));
      fireplace.inspectionDoneOn = getDate(-daysAgo);
      fireplace.measurementDoneOn = getDate(-daysAgo);
      fireplace.surveyDoneOn = getDate(-daysAgo - DAYS_PER_YEAR);
      for (const task of RECURRING_TASKS) {
        if (finished?.tasks?.includes(task)) fireplace[`${task}DoneOn`] = finishedOn;
      }
    }
    if (finished) {
      const { id: appointmentId, userId, end: finishedAt, tasks } = finished;
      addRecord('visit', {
        propertyId: property.id,
        appointmentId,
        userId,
        finishedAt,
        outcome: 'done',
        tasks,
      });
    }
  }
}
