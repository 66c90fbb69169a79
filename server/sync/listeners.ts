import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import type { FileReference } from '../../src/domain/sync/protocol';
import type { DatabaseContext, ServerDatabase } from '../database/database';
import type { Logger } from '../logging';
import type { KeyedLimiter } from '../scheduling/keyedLimiter';
import type { Author } from './tables';
import { getWriteAction, isDeleted, toRecord, type Transition } from './write/recordState';

/** `before` is null for a new record, and `after` for a deleted one. */
export interface RecordChange<Name extends EntityName> {
  before: EntityRecord<Name> | null;
  after: EntityRecord<Name> | null;
}

export interface WriteEvent {
  /** The write's transaction. It holds the district's lock, so send no mail and move no file. */
  db: ServerDatabase;
  districtId: string;
  author: Author;
  now: Date;
}

type RecordListener<Name extends EntityName> = (
  event: WriteEvent,
  changes: RecordChange<Name>[],
) => Promise<void>;

export interface WriteListener {
  /** Called once per transaction, before its commit, with each record's net change. */
  onRecordsWritten?: { [Name in EntityName]?: RecordListener<Name> };
  /** Called before the commit that makes the files readable. */
  onFilesStored?(event: WriteEvent, files: FileReference[]): Promise<void>;
}

export interface WriteContext extends DatabaseContext {
  writeListeners: readonly WriteListener[];
  /** Runs this process's writes to one district one at a time. */
  queueDistrictWrite: KeyedLimiter;
  log: Logger;
}

/** Keeps those of a transaction's changes that some feature listens to. */
export class ChangeNotifier {
  private readonly changesByEntity = new Map<EntityName, Map<string, RecordChange<EntityName>>>();
  private readonly storedFiles: FileReference[] = [];

  constructor(
    private readonly listeners: readonly WriteListener[],
    private readonly event: WriteEvent,
  ) {
    for (const { onRecordsWritten = {} } of listeners) {
      for (const entity of Object.keys(onRecordsWritten)) {
        this.changesByEntity.set(entity as EntityName, new Map());
      }
    }
  }

  addTransitions(transitions: Transition[]): void {
    for (const transition of transitions) {
      const { before, after } = transition;
      const changesById = this.changesByEntity.get(after.entity);
      if (!changesById || !getWriteAction(transition)) continue;
      const firstChange = changesById.get(after.recordId) ?? { before: toLiveRecord(before) };
      changesById.set(after.recordId, { before: firstChange.before, after: toLiveRecord(after) });
    }
  }

  addFiles(files: FileReference[]): void {
    for (const file of files) this.storedFiles.push(file);
  }

  async notifyFeatures(): Promise<void> {
    for (const feature of this.listeners) {
      for (const [entity, changesById] of this.changesByEntity) {
        const listener = feature.onRecordsWritten?.[entity] as
          RecordListener<EntityName> | undefined;
        if (!listener) continue;
        const changes = [...changesById.values()].filter(({ before, after }) => before ?? after);
        if (changes.length > 0) await listener(this.event, changes);
      }
      if (this.storedFiles.length > 0) await feature.onFilesStored?.(this.event, this.storedFiles);
    }
  }
}

function toLiveRecord(state: Transition['before']): EntityRecord<EntityName> | null {
  return state && !isDeleted(state) ? (toRecord(state) as EntityRecord<EntityName>) : null;
}
