import assert from 'node:assert';
import type { ServerContext } from '../../server/context';
import { addToDate, toLocalDate, toTimestamp } from '../../src/domain/dates/calendarDate';
import { isVisibleTo, type ServerState } from './serverState';

/** Whoever has a planned appointment has its property, and no loan outlives its reason. */
export async function checkLoans(
  { db }: ServerContext,
  { recordsById }: ServerState,
): Promise<void> {
  const planned = [...recordsById.values()]
    .filter(({ entity, row }) => entity === 'appointment' && row.status === 'planned')
    .map(({ row }) => row);
  for (const { id, userId, propertyId } of planned) {
    const user = recordsById.get(userId as string)!.row as Parameters<typeof isVisibleTo>[0];
    assert(
      isVisibleTo(user, recordsById.get(propertyId as string)!, recordsById),
      `Missing loan: the user of appointment ${id} cannot open its property`,
    );
  }

  const changes = await db
    .selectFrom('history')
    .select('changedAt')
    .where('entity', 'in', ['appointment', 'property'])
    .execute();
  const possibleEnds = changes.map(({ changedAt }) =>
    toTimestamp(addToDate(toLocalDate(changedAt), 2, 'days')),
  );
  for (const { propertyId, userId, endsAt } of await db.selectFrom('loan').selectAll().execute()) {
    const isJustified = endsAt
      ? possibleEnds.includes(endsAt.toISOString())
      : planned.some((row) => row.propertyId === propertyId && row.userId === userId);
    assert(isJustified, `Wrong loan: ${userId} has property ${propertyId} until ${endsAt}`);
  }
}
