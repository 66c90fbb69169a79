import type { EntityName, EntityValues, RecordMetadata } from '../../domain/entities/registry';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { splitIntoStatements } from './recordRows';
import type { WriteContext } from './recordWriter';
import { refreshParentRollups } from './rollups';

// A provisional row stands in for a record that the server's migration writes. It has no operation,
// so it is never pushed, and a recovery sends only versions above 0.
const PROVISIONAL_VERSION = -1;

/** Stores `records` until the next pull has ended. It skips a stored id, and computes no rollup. */
export async function saveProvisionalRows<Name extends EntityName>(
  { db, clock }: WriteContext,
  entity: Name,
  records: (EntityValues<Name> & { id: string })[],
): Promise<void> {
  if (records.length === 0) return;
  const updatedAt = clock.getNow().toISOString();
  const rows = records.map((record) =>
    encodeRow<RecordMetadata>({ ...record, version: PROVISIONAL_VERSION, updatedAt }),
  );
  for (const chunk of splitIntoStatements(rows)) {
    await db.insertInto<EntityName>(entity).orIgnore().values(chunk).execute();
  }
  await db.replaceInto('provisionalEntity').values({ entity }).execute();
}

/**
 * Deletes the provisional rows that the server has not replaced. Call it with a pull's last page:
 * the first pull after an entity was added is a full one.
 */
export async function deleteProvisionalRows(db: Database): Promise<void> {
  for (const { entity } of await db.selectFrom('provisionalEntity').selectAll().execute()) {
    const deletedRows = await db
      .deleteFrom(entity)
      .where('version', '=', PROVISIONAL_VERSION)
      .returningAll()
      .execute();
    await refreshParentRollups(db, entity, deletedRows);
    await db.deleteFrom('provisionalEntity').where('entity', '=', entity).execute();
  }
}
