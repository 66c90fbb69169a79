import { sql } from 'kysely';

/**
 * A condition on `invoice` for SQLite and PostgreSQL. Two offline devices can each cancel the same
 * invoice, and only the earlier cancellation counts.
 */
export const IS_COUNTED = sql<boolean>`("invoice"."cancelsInvoiceId" is null or "invoice"."id" = (
  select "id" from ${sql.table('invoice')} as "cancellation"
  where "cancellation"."propertyId" = "invoice"."propertyId"
    and "cancellation"."cancelsInvoiceId" = "invoice"."cancelsInvoiceId"
  order by "createdAt" nulls last, "id" limit 1))`;
