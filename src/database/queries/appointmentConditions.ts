import { sql } from 'kysely';

// A visit outranks the appointment's status: see `getEntryState`.
const VISITS = sql`
  select 1 from ${sql.table('visit')}
  where visit.propertyId = appointment.propertyId and visit.appointmentId = appointment.id`;

/** Conditions on a row of `appointment`. */
export const APPOINTMENT_CONDITIONS = {
  planned: sql<boolean>`status = 'planned' and not exists (${VISITS})`,
  cancelled: sql<boolean>`status = 'cancelled' and not exists (${VISITS})`,
  done: sql<boolean>`(status = 'done' or exists (${VISITS} and outcome != 'noAccess'))`,
};
