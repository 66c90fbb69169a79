import type { ColumnType, JSONColumnType } from 'kysely';
import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import type { UserRole } from '../../src/domain/entities/user';
import type { UntypedValues } from '../../src/domain/entities/validation';
import type {
  FileReference,
  OperationResult,
  RecordReference,
} from '../../src/domain/sync/protocol';

export type WriteAction = 'create' | 'update' | 'delete';

/** Who makes a change. */
export interface Author {
  kind: 'device' | 'server' | 'import' | 'office' | 'customer';
  userId?: string;
  /** Only for `device`. A device never conflicts with the changes that carry its id. */
  deviceId?: string;
}

/** The fields that a device's copy of `version` supplied after a restore. */
export interface Recovery {
  version: number;
  fields: string[];
}

/** A position on the district's logical clock, in milliseconds. pg returns a bigint as text. */
type Stamp = ColumnType<string, number, number>;

/** Who receives a row besides the masters: user ids, or `everyone` or `masters` alone. */
export type Audience = string[];

interface DeliveryColumns {
  districtId: string;
  audience: Audience;
  stamp: Stamp;
}

export interface HistoryRow extends RecordReference {
  districtId: string;
  version: number;
  action: WriteAction;
  /** The values before the change: of the changed fields, or of all for a deletion. */
  earlierValues: JSONColumnType<UntypedValues>;
  authorKind: Author['kind'];
  userId: string | null;
  deviceId: string | null;
  changedAt: Date;
  recovery: JSONColumnType<Recovery | null>;
}

interface TombstoneRow extends RecordReference, DeliveryColumns {
  version: number;
  updatedAt: Date;
  propertyId: string | null;
  values: JSONColumnType<UntypedValues>;
  /** The record whose deletion cascaded to this one, or its own id. */
  deletedWithId: string;
}

/** A deletion that a restored database lacked, as the device of `userId` reported it. */
export interface LostDeletion extends RecordReference {
  districtId: string;
  userId: string;
  role: UserRole;
  /** The version that the deletion had. */
  version: number;
  /** With `recordId` itself. */
  deletedIds: string[];
}

interface OperationResultRow {
  userId: string;
  id: string;
  result: JSONColumnType<OperationResult>;
  deviceId: string | null;
  /** The `queue` of the request that brought the operation. */
  oldestSequence: number | null;
  newestSequence: number | null;
  createdAt: Date | null;
}

/** Read these tables with `selectRecords`: a plain select returns dates and times as `Date`. */
type RecordTables = {
  [Name in EntityName]: Omit<EntityRecord<Name>, 'districtId'> &
    DeliveryColumns & { jsonLength: number };
};

declare module '../database/database' {
  interface ServerTables extends RecordTables {
    districtClock: { districtId: string; stamp: Stamp };
    /** One row. After a restore, every new version is at least `minimumVersion`. */
    syncEpoch: { epoch: string; minimumVersion: number };
    tombstone: TombstoneRow;
    /** `userId` received the record until `stamp`. */
    eviction: RecordReference & { districtId: string; userId: string; stamp: Stamp };
    /** `endsAt` is null while the user has a planned appointment on the property. */
    loan: { propertyId: string; userId: string; endsAt: Date | null };
    history: HistoryRow;
    lostDeletion: LostDeletion;
    operationResult: OperationResultRow;
    /** The file's bytes were delivered for this record. */
    recordFile: FileReference;
  }
}
