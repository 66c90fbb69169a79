import type { EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';

export interface SyncOperation {
  id: string;
  entity: EntityName;
  recordId: string;
  op: 'upsert' | 'delete';
  /** The server version that the edit was made on; 0 for a new record. */
  baseVersion: number;
  /** The changed fields, with the other fields of their merge groups. */
  payload: UntypedValues;
  createdAt: string;
}

export interface PushRequest {
  ops: SyncOperation[];
  /** The epoch of the device's data. The server answers 409 `epochChanged` to an outdated one. */
  epoch?: string;
}

export interface OperationResult {
  id: string;
  status: 'applied' | 'merged' | 'superseded' | 'refused';
  version: number;
  /** For `refused`: an error code such as `notAssigned`, and its English message. */
  code?: string;
  message?: string;
  /** For `merged`: the values that another writer had set and this operation overwrote. */
  overwritten?: UntypedValues;
}

export interface PushResponse {
  results: OperationResult[];
}

export interface EntityChanges {
  fields: string[];
  rows: unknown[][];
}

export interface PullResponse {
  changes: Partial<Record<EntityName, EntityChanges>>;
  /** Records that were deleted or that the user no longer sees. Applied before `changes`. */
  removed: Partial<Record<EntityName, string[]>>;
  since: string;
  more: boolean;
  epoch: string;
  /** On the first page of a full sync: the number of records in all pages. */
  total?: number;
}
