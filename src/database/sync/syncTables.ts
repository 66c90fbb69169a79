import type { Generated, Selectable } from 'kysely';
import type { UntypedValues } from '../../domain/entities/validation';
import type { FileReference, RecordReference, SyncOperation } from '../../domain/sync/protocol';

/** Names a change to the user, also after its property has left the device. */
export interface ChangeSubject extends RecordReference {
  propertyId: string | null;
  /** `Lindenstraße 2`. */
  address: string | null;
  createdAt: string;
}

interface QueueColumns extends ChangeSubject {
  /** Only `waiting` entries are sent. The others stay until the user decides. */
  state: Generated<'waiting' | 'refused' | 'superseded'>;
  attempts: Generated<number>;
  errorCode: string | null;
  errorMessage: string | null;
}

export interface SyncState {
  /** The `since` of the next pull; null until the server has first answered. */
  cursor: string | null;
  epoch: string | null;
  /** The entities and fields that the app knew when it stored `cursor`. */
  schemaSignature: string | null;
  lastSyncedAt: string | null;
}

/** The part of a first sync that follows the day's stops: all other records, oldest first. */
export interface Backfill {
  /** The `since` of its next page. */
  cursor: string;
  receivedCount: number;
  /** Null before its first page. */
  totalCount: number | null;
  /** The day on which the device has all of the user's appointments. */
  loadedDate: string;
  /** The properties of which the device has every record. */
  loadedPropertyIds: string[];
}

export interface SyncTables {
  syncOp: SyncOperation &
    QueueColumns & {
      sequence: Generated<number>;
      isCreate: boolean;
      /** What the payload replaced; for a deletion, the whole record. */
      earlierValues: UntypedValues;
    };
  /** A field, or a merge group, in which this device overwrote another writer's change. */
  syncConflict: ChangeSubject & {
    id: Generated<number>;
    myValues: UntypedValues;
    theirValues: UntypedValues;
  };
  /** This device's acknowledged deletions, which it repeats if a restore undoes them. */
  syncDeletion: RecordReference & { version: number; payload: UntypedValues };
  /** An upload starts once the operation that wrote its key has been acknowledged. */
  fileUpload: FileReference & QueueColumns & { id: Generated<number>; operationSequence: number };
  /** The data conversions that a migration has requested and that have not run yet. */
  pendingConversion: { name: string };
  /** The entities whose tables hold provisional rows. */
  provisionalEntity: Pick<RecordReference, 'entity'>;
  /** A property on which the user began to work on `date`. */
  begunVisit: { propertyId: string; date: string };
  /** A record that the server has removed, and that stays until the visit to its property ends. */
  deferredRemoval: RecordReference & { propertyId: string };
  /** A copy of the `localValue` with the key `id`: a draft for a record that the server has removed. */
  orphanedDraft: Pick<ChangeSubject, 'entity' | 'address'> & { id: string; json: string };
  deferredIndex: { name: string; definition: string };
  localFile: {
    fileKey: string;
    /** Null until the file is measured. */
    byteCount: number | null;
    /** The last day on which it was made or opened; null if it was only fetched ahead. */
    usedOn: string | null;
  };
  /** One row. */
  syncState: SyncState;
  /** One row while the device lacks records of its first sync, and otherwise none. */
  backfill: Backfill;
}

export type QueuedOperation = Selectable<SyncTables['syncOp']>;
export type QueuedUpload = Selectable<SyncTables['fileUpload']>;
export type SyncConflict = Selectable<SyncTables['syncConflict']>;

export const SYNC_JSON_COLUMNS: readonly string[] = [
  'payload',
  'earlierValues',
  'myValues',
  'theirValues',
  'loadedPropertyIds',
];
export const SYNC_BOOLEAN_COLUMNS: readonly string[] = ['isCreate'];
