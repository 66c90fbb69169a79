import type { EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { AppError } from '../errors/appError';

/** Version 1 wrote fields that are rollups in version 2. */
export const PROTOCOL_VERSION = 2;

export interface RecordReference {
  entity: EntityName;
  recordId: string;
}

/** A file key with the record that grants access to it. */
export interface FileReference extends RecordReference {
  fileKey: string;
}

export interface SyncOperation extends RecordReference {
  id: string;
  /** `recover` sends a restored server the record at `baseVersion`, or a deletion's payload. */
  op: 'upsert' | 'delete' | 'recover';
  /** The server version that the edit was made on; 0 for a new record. */
  baseVersion: number;
  /**
   * The changed fields, with the other fields of their merge groups. A deletion may give
   * `deletedIds`, the records that it removed on the device, and their `deletedVersions`.
   */
  payload: UntypedValues;
  createdAt: string;
}

/** In the device's own numbering of its operations. It tells the server which results to keep. */
export interface QueuePosition {
  /** The device will never again send an operation with a lower number. */
  oldest: number;
  /** The highest number in this request. */
  newest: number;
}

export interface PushRequest {
  ops: SyncOperation[];
  /** Defaults to 1. The server answers 426 `appOutdated` to an operation whose meaning has changed. */
  protocolVersion?: number;
  /** The epoch of the device's data. The server answers 409 `epochChanged` to an outdated one. */
  epoch?: string;
  queue?: QueuePosition;
}

export interface OperationResult {
  id: string;
  status: 'applied' | 'merged' | 'superseded' | 'refused';
  version: number;
  /** For `refused`: an error code such as `notAssigned`, and its English message. */
  code?: string;
  message?: string;
  /** For `refused`: the master has received the operation as a review flag. */
  isForwarded?: boolean;
  /** For `merged`: the values that another writer had set and this operation overwrote. */
  overwritten?: UntypedValues;
  /** The new document's id, if the operation signed a draft that another device signed first. */
  recordId?: string;
}

export interface EntityRows {
  fields: string[];
  rows: unknown[][];
}

export interface EntityColumns {
  fields: string[];
  /** For each field, a JSON array of its value in each record, or of the one that all share. */
  columns: string[];
}

export type ReceivedRecords = EntityRows | EntityColumns;

export interface RecordChanges<Records = EntityRows> {
  changes: Partial<Record<EntityName, Records>>;
  /** Records that were deleted or that the user no longer sees. Applied before `changes`. */
  removed: Partial<Record<EntityName, string[]>>;
}

/** `changes` and `removed` hold the present state of each record that the request named. */
export interface PushResponse extends RecordChanges {
  results: OperationResult[];
  epoch: string;
}

export const PAGE_FORMATS = ['rows', 'columns'] as const;
export type PageFormat = (typeof PAGE_FORMATS)[number];

export interface PullQuery {
  since?: string;
  /** The most rows of the page. Its most bytes shrink in proportion. */
  limit: number;
  /** `columns` transposes each entity's rows and packs the fields that have a codec. */
  format: PageFormat;
  /** False leaves `removed` empty. */
  removals: boolean;
}

export interface PullResponse<Records = EntityRows> extends RecordChanges<Records> {
  since: string;
  more: boolean;
  epoch: string;
  /** On the first page of a full sync: the number of records in all pages. */
  total?: number;
}

export type ReceivedPage = PullResponse<ReceivedRecords>;

/** What a user needs for one day. `since` is the district's clock. */
export interface DayResponse extends ReceivedPage {
  /** The properties of which `changes` holds every record that the user receives. */
  propertyIds: string[];
  /** The highest sequence that the server knows in the device's series, or 0. */
  invoiceSeries: { prefix: string; sequence: number };
}

/** The versions in which a device holds records of one entity. */
export interface ComparisonRequest {
  entity: EntityName;
  records: [id: string, version: number][];
}

export interface ComparisonResponse {
  /** Records of which the server lacks this version or a file. */
  resend: string[];
  /** Other records, which the user no longer receives. */
  remove: string[];
}

/** `receivedBytes` is the offset at which this device's upload continues. */
export type FileStatusResponse = { isStored: true } | { isStored: false; receivedBytes: number };

/** The URL path under which a record's file is uploaded and downloaded. */
export function buildFilePath({ entity, recordId, fileKey }: FileReference): string {
  return `/files/${entity}/${recordId}/${fileKey}`;
}

export function createEpochChangedError(epoch: string): AppError {
  return new AppError('epochChanged', 'The database was restored from a backup', { epoch });
}
