import { sql, type RawBuilder } from 'kysely';
import type { RecurringTask } from '../../domain/dueWork/dueWorkFields';

// Conditions that Open work, the audit and planning share.

export const OPEN_DEFECTS = sql`closedOn is null`;

export const UNMET_ENERGY_LAW = sql`status = 'notMet'`;

/** The ids of the properties whose recurring work another firm does. */
export const OUTSIDE_FIRM_PROPERTIES = sql`(
  select id from ${sql.table('property')} where outsideFirm is not null)`;

/** A fireplace's due date for `task`. Work without a date to count from is due today. */
export function selectDueDate(task: RecurringTask, today: string): RawBuilder<unknown> {
  return sql`ifnull(${sql.ref(`${task}DueOn`)}, iif(instr(undatedTasks, ${task}), ${today}, null))`;
}

/** The first term is the condition of the index `installation_due`. */
export function matchFireplacesInUse(today: string): RawBuilder<unknown> {
  return sql`installation.kind = 'fireplace'
    and (decommissionedOn is null or decommissionedOn > ${today})`;
}

/** Solid-fuel appliances that are known to be old and have no ground to run on. */
export function matchOldAppliances(today: string): RawBuilder<unknown> {
  return sql`retrofitDueOn is not null and +(${matchFireplacesInUse(today)})`;
}
