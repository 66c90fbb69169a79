import { sql, type SqlBool } from 'kysely';
import { listAccountCredits, type Credit } from '../../domain/payments/credits';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';

// Only a cancellation or an overpayment can leave an account with a negative balance.
const MAY_LEAVE_CREDIT = sql<SqlBool>`"cancelsInvoiceId" is not null
  or cast("paidAmount" as real) > cast("total" as real)`;

/** All money that is due back to customers, oldest invoice first. */
export async function listCredits(db: Database): Promise<Credit[]> {
  const rows = await db
    .selectFrom('invoice')
    .select('propertyId')
    .distinct()
    .where(MAY_LEAVE_CREDIT)
    .execute();
  const propertyIds = rows.map(({ propertyId }) => propertyId);
  return listAccountCredits(
    await listPropertyRecords(db, 'invoice', ...propertyIds),
    await listPropertyRecords(db, 'payment', ...propertyIds),
  );
}
