import * as yup from 'yup';
import { DECREED_TASKS, decreeScheduleSchema } from '../decrees/decreeSchedule';
import { field, optional } from '../entities/fields';

export const RECURRING_TASKS = ['sweep', 'inspection', 'measurement', 'survey'] as const;
export type RecurringTask = (typeof RECURRING_TASKS)[number];

export function isRecurringTask(task: string): task is RecurringTask {
  return (RECURRING_TASKS as readonly string[]).includes(task);
}

/** The rollup of an installation's work entries. */
export const DONE_DATE_FIELDS = RECURRING_TASKS.map((task) => `${task}DoneOn` as const);

const intervalOverrideSchema = yup.object({
  task: yup.string().oneOf(RECURRING_TASKS).defined(),
  /** Null if the task is never due. */
  months: yup.number().integer().min(1).max(120).nullable().defined(),
});
export type IntervalOverride = yup.InferType<typeof intervalOverrideSchema>;

/** The fields of an installation that record when work was done and when it is due. */
export const dueWorkFields = {
  intervalOverrides: field.list(intervalOverrideSchema, RECURRING_TASKS.length),
  sweepDoneOn: optional(field.date()),
  inspectionDoneOn: optional(field.date()),
  measurementDoneOn: optional(field.date()),
  surveyDoneOn: optional(field.date()),
  sweepDueOn: optional(field.date()),
  inspectionDueOn: optional(field.date()),
  measurementDueOn: optional(field.date()),
  surveyDueOn: optional(field.date()),
  /** Set if a decree gives the task a period: its first day. `…DueOn` is then its last. */
  sweepDueFrom: optional(field.date()),
  inspectionDueFrom: optional(field.date()),
  measurementDueFrom: optional(field.date()),
  /** The rollup of the property's decrees; null if no current one names the installation. */
  decreeSchedules: optional(field.list(decreeScheduleSchema, DECREED_TASKS.length)),
  /** The tasks that are open work because no date is known to count from. */
  undatedTasks: field.list(field.choice(RECURRING_TASKS).schema, RECURRING_TASKS.length),
};
