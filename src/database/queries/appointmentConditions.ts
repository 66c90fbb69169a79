import { sql } from 'kysely';

/** The visits that gave a row of `appointment` its status, as `findClosingVisit` selects them. */
const CLOSING_VISITS = sql`
  select outcome from ${sql.table('visit')}
  where visit.propertyId = appointment.propertyId and visit.appointmentId = appointment.id
    and appointment.status = iif(outcome = 'noAccess', 'cancelled', 'done')
    and (outcome != 'noAccess' or appointment.start <= finishedAt
      or appointment.start = ifnull(plannedStart, appointment.start))`;

export const CLOSING_OUTCOME = sql`(${CLOSING_VISITS} order by finishedAt desc limit 1)`;

const HAS_LAST_VISIT = sql`appointment.id = (
  select appointmentId from ${sql.table('visit')}
  where visit.propertyId = appointment.propertyId order by finishedAt desc limit 1)`;

// The unary plus keeps SQLite on the index on `propertyId`.
const HAS_SUCCESSOR = sql`exists (
  select 1 from ${sql.table('appointment')} as successor
  where successor.propertyId = appointment.propertyId and +(successor.status = 'planned'
    or (successor.status = 'done' and successor.start > appointment.start)))`;

/** Conditions on a row of `appointment`. No access also leaves it with the status `cancelled`. */
export const APPOINTMENT_CONDITIONS = {
  planned: sql<boolean>`status = 'planned'`,
  cancelled: sql<boolean>`status = 'cancelled' and not exists (${CLOSING_VISITS})`,
  done: sql<boolean>`status = 'done'`,
  /** Nobody let the sweep in, and no appointment or visit has followed. */
  missed: sql<boolean>`status = 'cancelled' and ${HAS_LAST_VISIT}
    and exists (${CLOSING_VISITS}) and not ${HAS_SUCCESSOR}`,
};
