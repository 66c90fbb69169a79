import { splitIntoChunks } from '../../src/domain/collections/splitIntoChunks';
import {
  ENTITY_NAMES,
  type EntityInput,
  type EntityName,
  type EntityRecord,
  type EntityValues,
  type RecordBatch,
} from '../../src/domain/entities/registry';
import type { UserRole } from '../../src/domain/entities/user';
import {
  buildValues,
  validateFields,
  type UntypedValues,
} from '../../src/domain/entities/validation';
import { AppError } from '../../src/domain/errors/appError';
import type { FileReference } from '../../src/domain/sync/protocol';
import type { ServerDatabase } from '../database/database';
import { insertRecordFiles, listMissingFiles } from '../files/recordFiles';
import { mapInSlices } from '../scheduling/timeSlices';
import type { ChangeNotifier, WriteContext } from './listeners';
import type { Author } from './tables';
import { runDistrictTransaction } from './write/districtTransaction';
import { deleteWithDependents, saveValues, updateValues } from './write/mutations';
import { isDeleted, isRecordId, toRecord, type RecordState } from './write/recordState';
import { preloadRecords } from './write/referenceChecks';
import { handOverAppointments, redeliverRecords } from './write/roleChange';
import { saveTransitions } from './write/saveTransitions';
import type { UnitOfWork } from './write/unitOfWork';

const CHUNK_SIZE = 2000;

/** The one write path. It commits all that `work` writes, or nothing if `work` throws. */
export function writeToDistrict<Result>(
  context: WriteContext,
  districtId: string,
  author: Author,
  work: (writer: DistrictWriter) => Promise<Result>,
): Promise<Result> {
  return runDistrictTransaction(context, districtId, author, (unit, notifier) =>
    work(new DistrictWriter(unit, notifier)),
  );
}

/** Validates, versions and stamps records. It checks no user's rights. Await each call. */
export class DistrictWriter {
  /** The transaction. It sees the writes of every finished call. */
  readonly db: ServerDatabase;

  constructor(
    private readonly unit: UnitOfWork,
    private readonly notifier: ChangeNotifier,
  ) {
    this.db = unit.db;
  }

  /** Null if the district has no such record. */
  async findRecord<Name extends EntityName>(
    entity: Name,
    id: string,
  ): Promise<EntityRecord<Name> | null> {
    const state = await this.findLiveState(entity, id);
    return state && (toRecord(state) as EntityRecord<Name>);
  }

  async createRecord<Name extends EntityName>(
    entity: Name,
    input: EntityInput<Name> & { id?: string },
  ): Promise<EntityRecord<Name>> {
    const [record] = await this.createChunk(entity, [
      { ...input, id: input.id ?? crypto.randomUUID() },
    ]);
    return record as EntityRecord<Name>;
  }

  async updateRecord<Name extends EntityName>(
    entity: Name,
    id: string,
    changes: Partial<EntityValues<Name>>,
  ): Promise<EntityRecord<Name>> {
    const [record] = await this.updateChunk(entity, [{ ...changes, id }]);
    return record as EntityRecord<Name>;
  }

  /** Follows each reference's `onDelete` rule. */
  async deleteRecord(entity: EntityName, id: string): Promise<void> {
    await this.saveWork(async () =>
      deleteWithDependents(this.unit, await this.getLiveState(entity, id)),
    );
  }

  /** Creates records in linear time. Within an entity, a record follows those it refers to. */
  async insertRecords(batch: RecordBatch): Promise<void> {
    for (const entity of ENTITY_NAMES) {
      for (const inputs of splitIntoChunks<{ id: string }>(batch[entity] ?? [], CHUNK_SIZE)) {
        await this.createChunk(entity, inputs);
      }
    }
  }

  /** Updates records in linear time. */
  async updateRecords<Name extends EntityName>(
    entity: Name,
    updates: (Partial<EntityValues<Name>> & { id: string })[],
  ): Promise<void> {
    for (const chunk of splitIntoChunks(updates, CHUNK_SIZE)) await this.updateChunk(entity, chunk);
  }

  /** Also changes which records the user's devices hold. */
  async changeRole(userId: string, role: UserRole): Promise<void> {
    if ((await this.findRecord('user', userId))?.role === role) return;
    await this.updateRecord('user', userId, { role });
    await this.saveWork(() => handOverAppointments(this.unit, userId));
    await redeliverRecords(this.unit, userId, role);
  }

  /** Makes files that `saveFile` has stored readable through their records. */
  async confirmFiles(files: FileReference[]): Promise<void> {
    for (const chunk of splitIntoChunks(files, CHUNK_SIZE)) {
      const newFiles = await insertRecordFiles(this.db, chunk);
      this.notifier.addFiles(newFiles);
      await this.saveWork(async () => {
        await this.markUploaded(chunk);
        await this.restampFileRecords(newFiles);
      });
    }
  }

  /** The office's change feed delivers a record again when one of its files arrives. */
  private async restampFileRecords(files: FileReference[]): Promise<void> {
    for (const { entity, recordId } of files) {
      const state = await this.findLiveState(entity, recordId);
      if (state) this.unit.restampRecord(state, state.audience);
    }
  }

  private async markUploaded(files: FileReference[]): Promise<void> {
    await this.unit.cache.loadRecords(files);
    const states = new Set<RecordState>();
    for (const { entity, recordId } of files) {
      const state = await this.findLiveState(entity, recordId);
      if (state?.values.uploaded === false) states.add(state);
    }
    await preloadRecords(this.unit, [...states]);
    const missingFiles = await listMissingFiles(this.db, [...states]);
    const incompleteIds = new Set(missingFiles.map(({ recordId }) => recordId));
    for (const state of states) {
      await updateValues(this.unit, state, { uploaded: !incompleteIds.has(state.recordId) });
    }
  }

  private createChunk(entity: EntityName, inputs: { id: string }[]): Promise<UntypedValues[]> {
    return this.writeChunk(entity, inputs, buildValues, async (recordId, values) => {
      const existing = await this.unit.cache.findState(entity, recordId);
      if (existing && !(isDeleted(existing) && existing.districtId === this.unit.districtId)) {
        throw new AppError('recordExists', `${entity} ${recordId} already exists`);
      }
      return saveValues(this.unit, { entity, recordId }, values);
    });
  }

  private updateChunk(entity: EntityName, updates: { id: string }[]): Promise<UntypedValues[]> {
    return this.writeChunk(entity, updates, validateFields, async (recordId, values) =>
      updateValues(this.unit, await this.getLiveState(entity, recordId), values),
    );
  }

  private writeChunk(
    entity: EntityName,
    inputs: { id: string }[],
    validateInput: (entity: EntityName, input: UntypedValues) => UntypedValues,
    writeRecord: (recordId: string, values: UntypedValues) => Promise<RecordState>,
  ): Promise<UntypedValues[]> {
    return this.saveWork(async () => {
      const writes = await mapInSlices(inputs, ({ id, ...input }) => {
        if (!isRecordId(entity, id)) throw new AppError('invalidRecord', `${entity}.id is invalid`);
        return { entity, recordId: id, values: validateInput(entity, input) };
      });
      await preloadRecords(this.unit, writes);
      return mapInSlices(writes, async ({ recordId, values }) =>
        toRecord(await writeRecord(recordId, values)),
      );
    });
  }

  private async saveWork<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = await this.unit.runAtomically(work);
    this.notifier.addTransitions(await saveTransitions(this.unit));
    this.unit.cache.clear();
    return result;
  }

  private async findLiveState(entity: EntityName, id: string): Promise<RecordState | null> {
    const state = isRecordId(entity, id) ? await this.unit.cache.findState(entity, id) : null;
    return state?.districtId === this.unit.districtId && !isDeleted(state) ? state : null;
  }

  private async getLiveState(entity: EntityName, id: string): Promise<RecordState> {
    const state = await this.findLiveState(entity, id);
    if (!state) throw new AppError('recordNotFound', `${entity} ${id} does not exist`);
    return state;
  }
}
