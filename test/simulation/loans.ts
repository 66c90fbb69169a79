import assert from 'node:assert';
import type { ServerContext } from '../../server/context';
import { addDays } from '../../src/domain/dates/calendarDate';
import { isVisibleTo, type ServerState } from './serverState';

/** As `YYYY-MM-DD HH:mm:ss`, which is the Swedish format, whatever the host's time zone. */
function formatGermanTime(instant: Date): string {
  return instant.toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' });
}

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
  const possibleEnds = changes.map(
    ({ changedAt }) => `${addDays(formatGermanTime(changedAt).slice(0, 10), 2)} 00:00:00`,
  );
  for (const { propertyId, userId, endsAt } of await db.selectFrom('loan').selectAll().execute()) {
    const isJustified = endsAt
      ? possibleEnds.includes(formatGermanTime(endsAt))
      : planned.some((row) => row.propertyId === propertyId && row.userId === userId);
    assert(isJustified, `Wrong loan: ${userId} has property ${propertyId} until ${endsAt}`);
  }
}
