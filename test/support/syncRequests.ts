import { randomUUID } from 'node:crypto';
import type { ServerApp } from '../../server/app';
import { writeToDistrict } from '../../server/sync/districtWriter';
import { selectRecords, type StoredRecord } from '../../server/sync/recordQueries';
import type { EntityName, RecordBatch } from '../../src/domain/entities/registry';
import type { UntypedValues } from '../../src/domain/entities/validation';
import type {
  EntityColumns,
  EntityRows,
  OperationResult,
  PullResponse,
  RecordChanges,
  SyncOperation,
} from '../../src/domain/sync/protocol';
import type { TestAccount } from './testAccounts';
import { buildTestHouse, toRecordBatch, type TestHouse } from './testRecords';

export function buildUpdate(
  entity: EntityName,
  recordId: string,
  payload: UntypedValues,
  baseVersion = 1,
): SyncOperation {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), entity, recordId, op: 'upsert', baseVersion, payload, createdAt };
}

export function buildCreate(
  entity: EntityName,
  { id, ...payload }: UntypedValues & { id: string },
): SyncOperation {
  return buildUpdate(entity, id, payload, 0);
}

export function buildDelete(entity: EntityName, recordId: string, baseVersion = 1): SyncOperation {
  return { ...buildUpdate(entity, recordId, {}, baseVersion), op: 'delete' };
}

export function sendPush({ app }: ServerApp, { headers }: TestAccount, payload: object) {
  return app.inject({ method: 'POST', url: '/sync/push', headers, payload });
}

export async function pushOperations(
  server: ServerApp,
  account: TestAccount,
  ops: object[],
): Promise<OperationResult[]> {
  const response = await sendPush(server, account, { ops });
  if (response.statusCode !== 200) throw new Error(`Push failed: ${response.body}`);
  return response.json().results;
}

export async function pushOperation(
  server: ServerApp,
  account: TestAccount,
  operation: object,
): Promise<OperationResult> {
  return (await pushOperations(server, account, [operation]))[0]!;
}

export async function pullPage(
  { app }: ServerApp,
  { headers }: TestAccount,
  since?: string,
): Promise<PullResponse> {
  const response = await app.inject({ url: '/sync/pull', query: since ? { since } : {}, headers });
  if (response.statusCode !== 200) throw new Error(`Pull failed: ${response.body}`);
  return response.json();
}

export function listPulledRecords({ changes }: RecordChanges, entity: EntityName): UntypedValues[] {
  const { fields = [], rows = [] } = changes[entity] ?? {};
  return rows.map((row) => Object.fromEntries(fields.map((name, index) => [name, row[index]])));
}

export async function findServerRecord<Name extends EntityName>(
  { context }: ServerApp,
  entity: Name,
  id: string,
): Promise<StoredRecord<Name> | null> {
  const query = selectRecords<EntityName>(context.db, entity).where('id', '=', id);
  return ((await query.executeTakeFirst()) ?? null) as StoredRecord<Name> | null;
}

export function insertServerRecords(
  { context }: ServerApp,
  districtId: string,
  batch: RecordBatch,
): Promise<void> {
  return writeToDistrict(context, districtId, { kind: 'server' }, (writer) =>
    writer.insertRecords(batch),
  );
}

/** Stores a house that is assigned to `assignee`, without its signature, so that it can be deleted. */
export async function insertTestHouse(
  server: ServerApp,
  { user }: TestAccount,
): Promise<TestHouse> {
  const house = buildTestHouse(user.id);
  // The mail worker would change a queued e-mail at an arbitrary moment.
  house.email.status = 'sent';
  const { signature, ...unsignedRecords } = house;
  await insertServerRecords(server, user.districtId, toRecordBatch(unsignedRecords));
  return house;
}

export function transposeColumns({ fields, columns }: EntityColumns): EntityRows {
  const values = columns.map((column): unknown[] => JSON.parse(column));
  const ids = values[fields.indexOf('id')] ?? [];
  const rows = ids.map((_, row) => values.map((column) => column[column.length > 1 ? row : 0]));
  return { fields, rows };
}
