import { sql } from 'kysely';
import { addDays } from '../../domain/dates/calendarDate';
import { isDecreedTask } from '../../domain/decrees/decreeSchedule';
import { RECURRING_TASKS, type RecurringTask } from '../../domain/dueWork/dueWorkFields';
import type { TaskType } from '../../domain/entities/appointment';
import {
  DUE_SOON_DAYS,
  isClosedStatus,
  type WorkFilter,
  type WorkKind,
} from '../../domain/openWork/openWork';
import type { Sql } from '../schema';
import { APPOINTMENT_CONDITIONS } from './appointmentConditions';
import { matchStreet } from './streets';
import {
  matchFireplacesInUse,
  matchOldAppliances,
  OPEN_DEFECTS,
  OUTSIDE_FIRM_PROPERTIES,
  selectDueDate,
  UNMET_ENERGY_LAW,
} from './workConditions';

/** Half the shortest usual interval. A later appointment is for the next time that the work is due. */
const MAX_PLANNED_DELAY_DAYS = 45;

export interface WorkSource {
  kind: WorkKind;
  /** Selects `id, propertyId, dueAt, userId` from one covering index. */
  query: Sql;
}

/**
 * The task's due date if it is open work: shortly before that date, or from the first day of its
 * period, unless another firm does it. Work without a date to count from is due today.
 */
function selectOpenDueDate(task: RecurringTask, today: string): Sql {
  const dueOn = selectDueDate(task, today);
  const isDueSoon = sql`${dueOn} <= ${addDays(today, DUE_SOON_DAYS)}`;
  if (!isDecreedTask(task)) return sql`iif(${isDueSoon}, ${dueOn}, null)`;
  const hasPeriodBegun = sql`${sql.ref(`${task}DueFrom`)} <= ${today}`;
  const isOwnWork = sql`installation.propertyId not in ${OUTSIDE_FIRM_PROPERTIES}`;
  return sql`iif((${isDueSoon} or ${hasPeriodBegun}) and ${isOwnWork}, ${dueOn}, null)`;
}

function matchTasks(tasks: readonly TaskType[]): Sql {
  if (tasks.length === 0) return sql`true`;
  // A quote inside free text is escaped, so only a whole element of the JSON array matches.
  const conditions = tasks.map((task) => sql`instr(tasks, ${JSON.stringify(task)})`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

function matchStreetProperties({ street }: WorkFilter): Sql {
  if (!street) return sql`true`;
  return sql`propertyId in (select id from ${sql.table('property')} where ${matchStreet(street)})`;
}

export function selectAppointments(
  filter: WorkFilter,
  state: keyof typeof APPOINTMENT_CONDITIONS,
): Sql {
  const hasStatus = APPOINTMENT_CONDITIONS[state];
  return sql`
    select id, propertyId, start, userId, tasks from ${sql.table('appointment')}
    where ${hasStatus} and ${matchTasks(filter.tasks)} and ${matchStreetProperties(filter)}`;
}

function listDueTasks({ tasks }: WorkFilter): RecurringTask[] {
  return RECURRING_TASKS.filter((task) => tasks.length === 0 || tasks.includes(task));
}

/** Whether the property has an appointment for the `task` that is due on `dueOn`. */
function matchPlannedTask(propertyId: Sql, task: RecurringTask, dueOn: Sql, today: string): Sql {
  // The unary plus keeps SQLite on the index on `propertyId`.
  return sql`(
    select min(+start) from ${sql.table('appointment')} where appointment.propertyId = ${propertyId}
      and +(${APPOINTMENT_CONDITIONS.planned}) and ${matchTasks([task])}
  ) < date(max(${dueOn}, ${today}), ${`+${MAX_PLANNED_DELAY_DAYS} days`})`;
}

function selectDueWork(filter: WorkFilter, today: string): Sql {
  const tasks = listDueTasks(filter);
  // '9' sorts after every date.
  const getDate = (task: RecurringTask): Sql =>
    sql`ifnull(min(${selectOpenDueDate(task, today)}), '9')`;
  const nearFuture = addDays(today, MAX_PLANNED_DELAY_DAYS);
  // Most appointments are near, which spares the lookup by property.
  const getUnplannedDate = (task: RecurringTask): Sql => {
    const appointments = sql`select propertyId from matchingAppointment where ${matchTasks([task])}`;
    return sql`iif(
      propertyId in (${appointments} and start < ${nearFuture})
        or (propertyId in (${appointments} and start >= ${nearFuture})
          and ${matchPlannedTask(sql`installation.propertyId`, task, getDate(task), today)}),
      '9', ${getDate(task)})`;
  };
  const dueConditions = tasks.map((task) => sql`${selectOpenDueDate(task, today)} is not null`);
  // `limit -1` keeps SQLite from computing `dueAt` again for each condition on it.
  return sql`
    select null as id, propertyId, dueAt, null as userId
    from (
      select propertyId, iif(
        propertyId in (select propertyId from matchingAppointment),
        min('9', ${sql.join(tasks.map(getUnplannedDate))}),
        min('9', ${sql.join(tasks.map(getDate))})) as dueAt
      from ${sql.table('installation')}
      where ${matchFireplacesInUse(today)} and (${sql.join(dueConditions, sql` or `)})
        and ${matchStreetProperties(filter)}
      group by propertyId limit -1)
    where dueAt != '9'`;
}

/** The comma-separated tasks that are due and not planned at the property `propertyId`. */
export function selectDueTasks(propertyId: Sql, filter: WorkFilter, today: string): Sql {
  const taskNames = listDueTasks(filter).map((task) => {
    const dueOn = sql`min(${selectOpenDueDate(task, today)})`;
    return sql`(
      select iif(${dueOn} is null or ${matchPlannedTask(propertyId, task, dueOn, today)}, null, ${task})
      from installation
      where installation.propertyId = ${propertyId} and ${matchFireplacesInUse(today)})`;
  });
  return taskNames.length > 0 ? sql`concat_ws(',', ${sql.join(taskNames)})` : sql`null`;
}

function selectDetectors(filter: WorkFilter, today: string): Sql {
  // The unary plus keeps SQLite from scanning the index on `propertyId` to avoid a sort.
  return sql`
    select null as id, propertyId, min(dueOn) as dueAt, null as userId
    from ${sql.table('detector')}
    where dueOn <= ${today} and ${matchStreetProperties(filter)} group by +propertyId`;
}

function buildAppointmentSource(appointments: Sql): WorkSource {
  const query = sql`select id, propertyId, start as dueAt, userId from ${appointments}`;
  return { kind: 'appointment', query };
}

/** Those of open work read the planned appointments from `matchingAppointment`. */
export function listWorkSources(filter: WorkFilter, today: string): WorkSource[] {
  const { status, tasks } = filter;
  const hasTask = (task: TaskType): boolean => tasks.length === 0 || tasks.includes(task);
  const sources: WorkSource[] = [];

  function addRecords(
    kind: 'defect' | 'energyLawCheck' | 'installation',
    dueAt: Sql,
    condition: Sql,
  ): void {
    const query = sql`
      select id, propertyId, ${dueAt} as dueAt, null as userId
      from ${sql.table(kind)} where ${condition} and ${matchStreetProperties(filter)}`;
    sources.push({ kind, query });
  }

  if (isClosedStatus(status)) {
    sources.push(buildAppointmentSource(sql`(${selectAppointments(filter, status)})`));
  } else if (status !== 'due') {
    sources.push(buildAppointmentSource(sql`matchingAppointment`));
  }
  if (status === 'done' && hasTask('defectCheck')) {
    addRecords('defect', sql`closedOn`, sql`closedOn is not null`);
  }
  if (status !== 'open' && status !== 'due') return sources;

  sources.push(buildAppointmentSource(sql`(${selectAppointments(filter, 'missed')})`));
  if (listDueTasks(filter).length > 0) {
    sources.push({ kind: 'dueWork', query: selectDueWork(filter, today) });
  }
  if (hasTask('detectors')) {
    sources.push({ kind: 'detector', query: selectDetectors(filter, today) });
  }
  if (hasTask('defectCheck')) addRecords('defect', sql`deadline`, OPEN_DEFECTS);
  if (hasTask('energyLaw')) {
    addRecords('energyLawCheck', sql`ifnull(deadline, checkedOn)`, UNMET_ENERGY_LAW);
  }
  if (hasTask('survey')) {
    // These deadlines passed years ago, and would sort every old stove above all other work.
    addRecords('installation', sql`${today}`, matchOldAppliances(today));
  }
  return sources;
}
