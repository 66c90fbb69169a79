import type { EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { RecordReference } from '../../../src/domain/sync/protocol';
import { listFieldNames } from '../../../src/domain/sync/recordValues';
import { PROPERTY_CHILD_ENTITIES } from '../../../src/domain/sync/references';
import type { ServerDatabase } from '../../database/database';
import { matchAny, selectRecords } from '../recordQueries';
import { buildRecordKey, type RecordState } from './recordState';

/** The records and tombstones that one transaction has read or changed, of any district. */
export class RecordCache {
  private readonly statesByKey = new Map<string, RecordState | null>();
  private readonly keysByPropertyId = new Map<string, Set<string>>();
  private readonly loadedEntitiesByPropertyId = new Map<string, readonly EntityName[]>();

  constructor(private readonly db: ServerDatabase) {}

  /** Reads the uncached records with one query per entity. */
  async loadRecords(references: RecordReference[]): Promise<void> {
    const idsByEntity = new Map<EntityName, Set<string>>();
    for (const { entity, recordId } of this.filterUncachedItems(references)) {
      idsByEntity.set(entity, (idsByEntity.get(entity) ?? new Set<string>()).add(recordId));
    }
    for (const [entity, ids] of idsByEntity) await this.readRecords(entity, 'id', [...ids]);
    const missingIds = this.filterUncachedItems(references).map(({ recordId }) => recordId);
    if (missingIds.length > 0) await this.readTombstones('recordId', missingIds);
    for (const reference of this.filterUncachedItems(references)) this.setState(reference, null);
  }

  /** Reads the records of `entities` under the properties, with one query per entity. */
  async loadPropertyRecords(
    propertyIds: string[],
    entities: readonly EntityName[] = PROPERTY_CHILD_ENTITIES,
  ): Promise<void> {
    const ids = propertyIds.filter((id) =>
      entities.some((entity) => !this.loadedEntitiesByPropertyId.get(id)?.includes(entity)),
    );
    if (ids.length === 0) return;
    for (const entity of entities) await this.readRecords(entity, 'propertyId', ids);
    await this.readTombstones('propertyId', ids);
    for (const id of ids) this.loadedEntitiesByPropertyId.set(id, entities);
  }

  async findState(entity: EntityName, recordId: string): Promise<RecordState | null> {
    const key = buildRecordKey({ entity, recordId });
    if (!this.statesByKey.has(key)) await this.loadRecords([{ entity, recordId }]);
    return this.statesByKey.get(key) ?? null;
  }

  /** For a record that is known to exist or to have a tombstone. */
  async getState(entity: EntityName, recordId: string): Promise<RecordState> {
    const state = await this.findState(entity, recordId);
    if (!state) throw new Error(`${entity} ${recordId} has neither a row nor a tombstone`);
    return state;
  }

  /** The records and tombstones under a property, without the property itself. */
  async listPropertyStates(
    propertyId: string,
    entities: readonly EntityName[] = PROPERTY_CHILD_ENTITIES,
  ): Promise<RecordState[]> {
    await this.loadPropertyRecords([propertyId], entities);
    return [...(this.keysByPropertyId.get(propertyId) ?? [])]
      .flatMap((key) => this.statesByKey.get(key) ?? [])
      .filter((state) => state.values.propertyId === propertyId && entities.includes(state.entity));
  }

  setState(reference: RecordReference, state: RecordState | null): void {
    const key = buildRecordKey(reference);
    this.statesByKey.set(key, state);
    const propertyId = state?.values.propertyId;
    if (typeof propertyId === 'string') {
      const keys = this.keysByPropertyId.get(propertyId) ?? new Set();
      this.keysByPropertyId.set(propertyId, keys.add(key));
    }
  }

  clear(): void {
    this.statesByKey.clear();
    this.keysByPropertyId.clear();
    this.loadedEntitiesByPropertyId.clear();
  }

  private filterUncachedItems<Item extends RecordReference>(items: Item[]): Item[] {
    return items.filter((item) => !this.statesByKey.has(buildRecordKey(item)));
  }

  private async readRecords(entity: EntityName, column: string, ids: string[]): Promise<void> {
    const rows = await selectRecords(this.db, entity)
      .where(this.db.dynamic.ref(column), '=', matchAny(ids))
      .execute();
    const fieldNames = listFieldNames(entity);
    this.addStates(
      rows.map((row) => ({
        entity,
        recordId: row.id,
        districtId: row.districtId,
        audience: row.audience,
        version: row.version,
        updatedAt: row.updatedAt,
        values: Object.fromEntries(fieldNames.map((name) => [name, (row as UntypedValues)[name]])),
        deletedWithId: null,
      })),
    );
  }

  private async readTombstones(column: 'recordId' | 'propertyId', ids: string[]): Promise<void> {
    const rows = await this.db
      .selectFrom('tombstone')
      .select(['entity', 'recordId', 'districtId', 'audience', 'version', 'updatedAt'])
      .select(['values', 'deletedWithId'])
      .where(column, '=', matchAny(ids))
      .execute();
    this.addStates(rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() })));
  }

  /** A cached state may hold unsaved changes, so it is never replaced by a stored one. */
  private addStates(states: RecordState[]): void {
    for (const state of this.filterUncachedItems(states)) this.setState(state, state);
  }
}
