import { sql, type RawBuilder } from 'kysely';

// Conditions that Open work and the audit share.

export const OPEN_DEFECTS = sql`closedOn is null`;

export const UNMET_ENERGY_LAW = sql`status = 'notMet'`;

/** The first term is the condition of the index `installation_due`. */
export function matchFireplacesInUse(today: string): RawBuilder<unknown> {
  return sql`installation.kind = 'fireplace'
    and (decommissionedOn is null or decommissionedOn > ${today})`;
}

/** Solid-fuel appliances that are known to be old and have no ground to run on. */
export function matchOldAppliances(today: string): RawBuilder<unknown> {
  return sql`retrofitDueOn is not null and +(${matchFireplacesInUse(today)})`;
}
