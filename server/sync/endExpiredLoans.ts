import { expressionBuilder } from 'kysely';
import type { ServerTables } from '../database/database';
import type { Viewer } from './access';
import type { WriteContext } from './listeners';
import { runDistrictTransaction } from './write/districtTransaction';
import { updateLoanAudiences } from './write/loans';

const loan = expressionBuilder<ServerTables, 'loan'>();

/** Runs before each of the user's requests, so a loan ends on time without a scheduled job. */
export async function endExpiredLoans(
  context: WriteContext,
  { userId, districtId }: Viewer,
): Promise<void> {
  const isExpired = loan('userId', '=', userId).and('endsAt', '<=', context.getNow());
  const query = context.db.selectFrom('loan').select('propertyId').where(isExpired).limit(1);
  if (!(await query.executeTakeFirst())) return;

  await runDistrictTransaction(context, districtId, { kind: 'server' }, async (unit) => {
    const loans = await unit.db
      .deleteFrom('loan')
      .where(isExpired)
      .returning('propertyId')
      .execute();
    const propertyIds = loans.map(({ propertyId }) => propertyId);
    await updateLoanAudiences(unit, propertyIds);
  });
}
