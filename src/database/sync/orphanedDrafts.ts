import { sql } from 'kysely';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { ENTITY_NAMES, isEntityName, type EntityName } from '../../domain/entities/registry';
import { uuidSchema } from '../../domain/entities/schemas';
import type { UntypedValues } from '../../domain/entities/validation';
import { getPropertyId, omitFields } from '../../domain/sync/recordValues';
import { findRecord } from '../queries/records';
import type { Database } from '../schema';
import { buildValueList } from './recordRows';
import type { SyncTables } from './syncTables';

export const DRAFT_KEY_PREFIX = 'draft:';

export interface OrphanedDraft extends Omit<SyncTables['orphanedDraft'], 'json'> {
  typedValues: UntypedValues;
}

/** No form can open a draft whose key names a removed record, so the sync screen lists it. */
export async function saveOrphanedDrafts(
  db: Database,
  removedEntity: EntityName,
  removedIds: string[],
): Promise<void> {
  const drafts = await db
    .selectFrom('localValue')
    .selectAll()
    .where('key', 'like', `${DRAFT_KEY_PREFIX}%`)
    .execute();
  for (const { key, json } of drafts) {
    const keyParts = key.split(':');
    const recordId = keyParts.find((part) => removedIds.includes(part));
    // A record that the user has deleted on this device is gone already.
    const record = recordId && (await findRecord(db, removedEntity, recordId));
    if (!record) continue;
    const property = await findRecord(
      db,
      'property',
      getPropertyId(removedEntity, record.id, record),
    );
    await db
      .replaceInto('orphanedDraft')
      .values({
        id: key,
        entity: keyParts.find(isEntityName) ?? removedEntity,
        address: property && formatStreetLine(property),
        json,
      })
      .execute();
  }
}

/** Takes the drafts off the list whose records have all come back, so that their forms open them. */
export async function releaseOrphanedDrafts(db: Database): Promise<void> {
  for (const { id } of await db.selectFrom('orphanedDraft').select('id').execute()) {
    const recordIds = id.split(':').filter((part) => uuidSchema.isValidSync(part));
    const queries = ENTITY_NAMES.map(
      (entity) =>
        sql`except select id from ${sql.table(entity)} where id in ${buildValueList(recordIds)}`,
    );
    const { rows: missingIds } = await sql`
      select * from ${buildValueList(recordIds)} ${sql.join(queries, sql` `)}`.execute(db);
    if (recordIds.length > 0 && missingIds.length === 0) {
      await db.deleteFrom('orphanedDraft').where('id', '=', id).execute();
    }
  }
}

export async function listOrphanedDrafts(db: Database): Promise<OrphanedDraft[]> {
  const rows = await db.selectFrom('orphanedDraft').selectAll().execute();
  return rows.map(({ json, ...draft }) => ({
    ...draft,
    typedValues: omitFields(JSON.parse(json) as UntypedValues, ['draftOrigin']),
  }));
}

/** The draft itself stays if its record has come back and the user has typed on. */
export async function deleteOrphanedDraft(db: Database, id: string): Promise<void> {
  const copy = await db
    .deleteFrom('orphanedDraft')
    .where('id', '=', id)
    .returning('json')
    .executeTakeFirst();
  if (!copy) return;
  await db.deleteFrom('localValue').where('key', '=', id).where('json', '=', copy.json).execute();
}
