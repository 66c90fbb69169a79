import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { listOperations, type QueueStatus } from '../../src/database/sync/statusQueries';
import type { EntityName } from '../../src/domain/entities/registry';
import { listEntries, listFieldVersions, type FieldVersion, type ServerState } from './serverState';
import type { SimulatedDevice } from './simulatedDevice';

const REFUSED: QueueStatus[] = ['refused', 'superseded'];
const UNSENT: QueueStatus[] = ['waiting', 'failed', ...REFUSED];

/** A write that a device committed. It puts a unique marker into `field`. */
interface SavedWrite {
  device: SimulatedDevice;
  entity: EntityName;
  recordId: string;
  field: string;
  marker: string;
  /** The field's value on the device before the write. */
  seenValue: unknown;
}

interface SavedDeletion {
  device: SimulatedDevice;
  recordId: string;
}

function hasMarker(value: unknown, marker: string): boolean {
  return JSON.stringify(value ?? null).includes(marker);
}

function listQueue(device: SimulatedDevice, statuses: QueueStatus[]) {
  return listOperations(device.app.store.db, statuses, Number.MAX_SAFE_INTEGER);
}

/** What the users saved, kept apart from the app and the server. */
export class ChangeLedger {
  private readonly writes: SavedWrite[] = [];
  private deletions: SavedDeletion[] = [];
  /** Writes that their user discarded, or that a restore removed while no device held them. */
  private readonly waivedWrites = new Set<SavedWrite>();
  /** Writes that a restore removed, with the number of history entries that their record kept. */
  private readonly entryCountsByLostWrite = new Map<SavedWrite, number>();
  /** Values that a user has deliberately written a second time. */
  private readonly repeatedValues: unknown[] = [];
  private readonly reportedConflicts: unknown[] = [];
  private hasRestored = false;
  private markerCount = 0;

  createMarker(): string {
    return `<${++this.markerCount}>`;
  }

  addWrite(write: SavedWrite): void {
    this.writes.push(write);
  }

  addDeletion(deletion: SavedDeletion): void {
    this.deletions.push(deletion);
  }

  addRepeatedValues(values: unknown): void {
    this.repeatedValues.push(values);
  }

  addReportedConflict(overwritten: unknown): void {
    this.reportedConflicts.push(overwritten);
  }

  /** Runs a user's action, and waives what only this device held and the action discards. */
  async trackUserAction(device: SimulatedDevice, action: () => Promise<unknown>): Promise<void> {
    const refused = await listQueue(device, REFUSED);
    const heldWrites = await this.listHeldLostWrites(device);
    await action();
    const stillHeldWrites = await this.listHeldLostWrites(device);
    for (const write of heldWrites) {
      if (!stillHeldWrites.includes(write)) this.waivedWrites.add(write);
    }
    const remaining = await listQueue(device, UNSENT);
    const remainingPayloads = remaining.map(({ payload }) => payload);
    for (const { id, op, recordId, payload } of refused) {
      if (remaining.some((operation) => operation.id === id)) continue;
      this.writes
        .filter(({ marker }) => hasMarker(payload, marker) && !hasMarker(remainingPayloads, marker))
        .forEach((write) => this.waivedWrites.add(write));
      if (op !== 'delete') continue;
      this.deletions = this.deletions.filter(
        (deletion) => deletion.device !== device || deletion.recordId !== recordId,
      );
    }
  }

  /** Of what a restore takes from the server, a device can bring back the latest values it holds. */
  async noteRestore(before: ServerState, after: ServerState, devices: SimulatedDevice[]) {
    this.hasRestored = true;
    this.deletions = [];
    for (const write of this.writes) {
      const { entity, recordId, field, marker } = write;
      const isLost = isApplied(before, write) && !isApplied(after, write);
      if (!isLost) continue;
      this.entryCountsByLostWrite.set(write, listEntries(after, recordId).length);
      const isLatest = hasMarker(before.recordsById.get(recordId)?.row[field], marker);
      const copies = await Promise.all(devices.map(({ app }) => app.findRecord(entity, recordId)));
      if (!isLatest || !hasMarker(copies, marker)) this.waivedWrites.add(write);
    }
  }

  async checkChanges(state: ServerState, devices: SimulatedDevice[]): Promise<void> {
    const refused = (await Promise.all(devices.map((device) => listQueue(device, REFUSED)))).flat();
    const refusedPayloads = refused.map(({ payload }) => payload);
    for (const write of this.writes) {
      const label = `${write.device.name}'s ${write.marker} in ${write.entity} ${write.recordId}`;
      assert(
        isApplied(state, write) ||
          hasMarker(refusedPayloads, write.marker) ||
          this.waivedWrites.has(write) ||
          this.wasSuperseded(state, write),
        `Lost: ${label} is neither applied nor refused`,
      );
      assert(!this.isDuplicated(state, write), `Duplicated: ${label} was applied more than once`);
      assert(!this.isSilentOverwrite(state, write), `Unreported conflict: ${label}`);
    }
    for (const { device, recordId } of this.deletions) {
      const entries = listEntries(state, recordId);
      assert(
        !state.recordsById.has(recordId) ||
          // A record that the backup lacks comes back if a device holds a newer copy of it.
          entries.some(
            ({ action, recovery }) => action === 'delete' || (action === 'create' && recovery),
          ) ||
          refused.some((operation) => operation.op === 'delete' && operation.recordId === recordId),
        `Lost: ${device.name}'s deletion of ${recordId} is neither applied nor refused`,
      );
    }
  }

  private async listHeldLostWrites({ app }: SimulatedDevice): Promise<SavedWrite[]> {
    const writes = [...this.entryCountsByLostWrite.keys()];
    const copies = await Promise.all(
      writes.map(({ entity, recordId }) => app.findRecord(entity, recordId)),
    );
    return writes.filter((_, index) => copies[index] !== null);
  }

  /** Whether a user changed the field after a restore, before the lost write came back. */
  private wasSuperseded(state: ServerState, write: SavedWrite): boolean {
    const isMergedField = write.entity === 'roofSketch';
    return listEntries(state, write.recordId)
      .slice(this.entryCountsByLostWrite.get(write) ?? Infinity)
      .filter(({ recovery }) => !recovery)
      .some(({ action, earlierValues }) =>
        isMergedField ? action === 'delete' : action === 'create' || write.field in earlierValues,
      );
  }

  private isDuplicated(state: ServerState, write: SavedWrite): boolean {
    const { marker } = write;
    const allowedCount = 1 + this.repeatedValues.filter((value) => hasMarker(value, marker)).length;
    const applications = listApplications(state, write).filter(({ entry }) => !entry.recovery);
    const records = [...state.recordsById.values()].filter(
      ({ entity, row }) => entity !== 'reviewFlag' && hasMarker(row, marker),
    );
    return applications.length > allowedCount || records.length > 1;
  }

  /** Whether the write replaced another device's value that its user neither saw nor was told of. */
  private isSilentOverwrite(state: ServerState, write: SavedWrite): boolean {
    const replaced = listApplications(state, write)[0]?.replaced;
    // A restore takes the history that this check relies on, and strokes replace nothing.
    if (!replaced || this.hasRestored || write.entity === 'roofSketch') return false;
    return (
      replaced.value !== null &&
      replaced.entry.deviceId !== write.device.app.device.id &&
      !isDeepStrictEqual(replaced.value, write.seenValue) &&
      !hasMarker(this.reportedConflicts, String(replaced.value))
    );
  }
}

/** Each change that brought the write's marker into its field. */
function listApplications(
  state: ServerState,
  { recordId, field, marker }: SavedWrite,
): (FieldVersion & { replaced?: FieldVersion })[] {
  return listFieldVersions(state, recordId, field)
    .map((version, index, versions) => ({ ...version, replaced: versions[index - 1] }))
    .filter(
      ({ value, replaced }) => hasMarker(value, marker) && !hasMarker(replaced?.value, marker),
    );
}

function isApplied(state: ServerState, write: SavedWrite): boolean {
  return listApplications(state, write).length > 0;
}
