import { sql } from 'kysely';

// No access also leaves an appointment with the status `cancelled`.
const VISITS = sql`
  select 1 from ${sql.table('visit')}
  where visit.propertyId = appointment.propertyId and visit.appointmentId = appointment.id`;

/** Conditions on a row of `appointment`. */
export const APPOINTMENT_CONDITIONS = {
  planned: sql<boolean>`status = 'planned'`,
  cancelled: sql<boolean>`status = 'cancelled' and not exists (${VISITS})`,
  done: sql<boolean>`status = 'done'`,
};
