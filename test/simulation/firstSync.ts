import type { InternalAxiosRequestConfig } from 'axios';
import assert from 'node:assert';
import type { ServerContext } from '../../server/context';
import { getSyncState } from '../../src/database/sync/syncState';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { getEntity } from '../../src/domain/entities/registry';
import { getPropertyId } from '../../src/domain/sync/recordValues';
import { buildTestHouse } from '../support/testRecords';
import type { ChangeLedger } from './changeLedger';
import { getSimulatedNow } from './clock';
import { isVisibleTo, readServerRecords, type ServerRecord } from './serverState';
import type { SimulatedDevice } from './simulatedDevice';

const BACKFILL_PAGE_ROWS = 3;

/** Splits a backfill into several pages, so that faults and other steps fall between them. */
export function shrinkBackfillPage(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.params?.removals !== false) return config;
  return { ...config, params: { ...config.params, limit: BACKFILL_PAGE_ROWS } };
}

/** Erases the device as a revocation does, and syncs on the day of the test houses' appointments. */
export async function repeatFirstSync(device: SimulatedDevice, ledger: ChangeLedger) {
  const { start } = buildTestHouse(device.app.user.id).appointment;
  device.clockOffsetMs = Date.parse(start) - getSimulatedNow(0).getTime();
  await ledger.trackUserAction(device, () => device.app.sync.eraseSyncedData());
  await device.runSync();
}

/** A device that has pulled every change has all records of what it shows as complete. */
export async function checkLoadedRecords(context: ServerContext, device: SimulatedDevice) {
  const { name, app } = device;
  const { backfill } = app.sync.getStatus();
  if (!backfill || !(await isUpToDate(context, device))) return;

  const isShown = ({ entity, row }: ServerRecord) =>
    getEntity(entity).scope === 'district' ||
    backfill.loadedPropertyIds.includes(getPropertyId(entity, row.id, row)!) ||
    (entity === 'appointment' &&
      row.userId === app.user.id &&
      toLocalDate(row.start as string) === backfill.loadedDate);

  const recordsById = await readServerRecords(context);
  for (const record of [...recordsById.values()].filter(isShown)) {
    if (!isVisibleTo(app.user, record, recordsById)) continue;
    const { entity, row } = record;
    assert(await app.findRecord(entity, row.id), `Incomplete: ${name} lacks ${entity} ${row.id}`);
  }
}

async function isUpToDate({ db }: ServerContext, { app }: SimulatedDevice): Promise<boolean> {
  const { cursor, epoch } = await getSyncState(app.store.db);
  const server = await db
    .selectFrom(['districtClock', 'syncEpoch'])
    .select(['stamp', 'epoch'])
    .where('districtId', '=', app.user.districtId)
    .executeTakeFirstOrThrow();
  const deletions = await app.store.db
    .selectFrom('syncOp')
    .select('id')
    .where('op', '=', 'delete')
    .execute();
  return (
    epoch === server.epoch && Date.parse(cursor!) === Number(server.stamp) && deletions.length === 0
  );
}
