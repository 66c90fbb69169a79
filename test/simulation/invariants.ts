import assert from 'node:assert';
import type { ServerContext } from '../../server/context';
import { findRecordFile } from '../../server/files/fileStorage';
import { listOperations, listUploads } from '../../src/database/sync/statusQueries';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import { buildFilePath } from '../../src/domain/sync/protocol';
import { listReferencesFrom } from '../../src/domain/sync/references';
import { getFileState } from '../support/syncStates';
import { isVisibleTo, type ServerState } from './serverState';
import type { SimulatedDevice } from './simulatedDevice';

type RecordsById = ServerState['recordsById'];

/** A push responds with rows, and a pull with columns. Both have the ids first. */
export function checkResponse(
  { name, app }: SimulatedDevice,
  { changes }: { changes: Record<string, { rows: unknown[][] } | { columns: unknown[][] }> },
  recordsById: RecordsById,
): void {
  const ids = Object.values(changes).flatMap((records) =>
    'rows' in records ? records.rows.map(([id]) => id) : records.columns[0],
  );
  for (const id of ids) {
    const record = recordsById.get(id as string);
    assert(record && isVisibleTo(app.user, record, recordsById), `Leaked: ${name} received ${id}`);
  }
}

/** The device holds exactly what its user may see, besides new records that are refused. */
export async function checkConvergence({ name, app }: SimulatedDevice, recordsById: RecordsById) {
  const { db } = app.store;
  const waiting = await listOperations(db, ['waiting', 'failed'], 1);
  assert(waiting.length === 0, `Stuck: ${name} still has an operation on ${waiting[0]?.recordId}`);
  const refusedIds = (await listOperations(db, ['refused'], 1000)).map(({ recordId }) => recordId);
  const deviceRowsById = new Map<string, string>();
  for (const entity of ENTITY_NAMES) {
    for (const row of await db.selectFrom(entity).selectAll().execute()) {
      const isRefused = row.version === 0 && refusedIds.includes(row.id);
      if (!isRefused) deviceRowsById.set(row.id, serializeRow(row));
    }
  }
  for (const id of new Set([...recordsById.keys(), ...deviceRowsById.keys()])) {
    const record = recordsById.get(id);
    const isVisible = record && isVisibleTo(app.user, record, recordsById);
    const expected = isVisible ? serializeRow(record.row) : undefined;
    const actual = deviceRowsById.get(id);
    assert(
      actual === expected,
      `Diverged: for ${id}, ${name} has ${actual} instead of ${expected}`,
    );
  }
}

function serializeRow(row: object): string {
  return JSON.stringify(Object.fromEntries(Object.entries(row).sort()));
}

export function checkServerConsistency(recordsById: RecordsById): void {
  for (const { entity, row } of recordsById.values()) {
    for (const { name, onDelete } of listReferencesFrom(entity)) {
      const isIntact = onDelete === 'keep' || !row[name] || recordsById.has(row[name] as string);
      assert(isIntact, `Orphaned: ${entity} ${row.id} refers to a missing ${name}`);
    }
  }
}

/**
 * No upload is stuck, and the device can download a file exactly if it may see the record.
 * `filesAtRestore` are the keys that the device's records held at the last restore, if any.
 */
export async function checkFiles(
  context: ServerContext,
  { name, app }: SimulatedDevice,
  recordsById: RecordsById,
  filesAtRestore: string[] | undefined,
): Promise<void> {
  const hasRestored = filesAtRestore !== undefined;
  const uploads = await listUploads(app.store.db, ['waiting', 'failed', 'refused'], 1000);
  const refused = await listOperations(app.store.db, ['refused'], 1000);
  for (const { operationSequence, errorCode, recordId } of uploads) {
    const isBehindRefused = refused.some(({ sequence }) => sequence === operationSequence);
    const isExplained = isBehindRefused || (hasRestored && errorCode !== null);
    assert(isExplained, `Stuck: ${name} still has an upload for ${recordId}`);
  }

  for (const record of recordsById.values()) {
    if (record.entity !== 'document') continue;
    const file = {
      entity: record.entity,
      recordId: record.row.id,
      fileKey: record.row.pdfUri as string,
    };
    const isVisible = isVisibleTo(app.user, record, recordsById);
    if (await findRecordFile(context, file)) {
      const [download] = await Promise.allSettled([
        app.api.sendRequest({ url: buildFilePath(file) }),
      ]);
      const isServed = download.status === 'fulfilled';
      assert(isServed === isVisible, `Wrong access: ${name} to the file of ${file.recordId}`);
    } else {
      const { isOnDevice, isUploaded } = await getFileState(app.store.db, file.fileKey);
      const isRecoverable =
        isVisible && isOnDevice && isUploaded && filesAtRestore?.includes(file.fileKey);
      assert(hasRestored && !isRecoverable, `Lost: the server lacks the file of ${file.recordId}`);
    }
  }
}
