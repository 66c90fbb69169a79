import type {
  EntityInput,
  EntityName,
  EntityRecord,
  EntityValues,
} from '../domain/entities/registry';
import type { UntypedValues } from '../domain/entities/validation';
import type { Unsubscribe } from '../ports/subscription';
import type { Database, TableName } from './schema';

/** Validates and writes records, each with its sync operation, inside one transaction. */
export interface RecordWriter {
  /** Reads inside the transaction. `Store.db` would wait for it to end and deadlock. */
  db: Database;
  createRecord<Name extends EntityName>(
    entity: Name,
    input: EntityInput<Name> & { id?: string },
  ): Promise<EntityRecord<Name>>;
  /** Like `createRecord` for each input, in a few statements for all. */
  createRecords<Name extends EntityName>(
    entity: Name,
    inputs: (EntityInput<Name> & { id?: string })[],
  ): Promise<EntityRecord<Name>[]>;
  /** Queues only the fields whose values differ from the stored ones. */
  updateRecord<Name extends EntityName>(
    entity: Name,
    id: string,
    changes: Partial<EntityValues<Name>>,
  ): Promise<EntityRecord<Name>>;
  /** Like `updateRecord` for each id, in a few statements for all. */
  updateRecords<Name extends EntityName>(
    entity: Name,
    ids: string[],
    changes: Partial<EntityValues<Name>>,
  ): Promise<void>;
  /** Follows each reference's `onDelete` rule. */
  deleteRecord(entity: EntityName, id: string): Promise<void>;
}

/** The state of a record from which a form's input started. */
export interface EditOrigin {
  recordId: string;
  version: number;
  /** An update that replaces any other value is queued with `version` as its base version. */
  seenValues: UntypedValues;
}

/** One user's data on this device. */
export interface Store {
  db: Database;
  /** Commits everything that `work` writes, or nothing if it throws. */
  write<Result>(
    work: (writer: RecordWriter) => Promise<Result>,
    editOrigin?: EditOrigin,
  ): Promise<Result>;
  /** Reports the tables that each commit changed. */
  subscribe(listener: (tables: readonly TableName[]) => void): Unsubscribe;
  /** Resolves once no statement runs or waits, so that a long write splits no chain of queries. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}
