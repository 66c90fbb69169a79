import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { endVisitsOfOtherDays } from '../../src/database/sync/begunVisits';
import { FORWARDED_ERROR_CODE } from '../../src/database/sync/refusedOperations';
import { listOperations } from '../../src/database/sync/statusQueries';
import type { ServerState } from './serverState';
import type { SimulatedDevice } from './simulatedDevice';

function listMarkers(text: string): string[] {
  return text.match(/<\d+>/g) ?? [];
}

/** The markers that each device has sent or received. */
export class SeenMarkers {
  private readonly keys = new Set<string>();

  addMarkers({ app }: SimulatedDevice, body: string): void {
    for (const marker of listMarkers(body)) this.keys.add(app.device.id + marker);
  }

  /** An employee's deletion may take the appointments and flags that they cannot see. */
  checkDeletions({ history }: ServerState): void {
    for (const { entity, recordId, action, deviceId, earlierValues } of history) {
      if (action !== 'delete' || entity === 'appointment' || entity === 'reviewFlag') continue;
      for (const marker of listMarkers(JSON.stringify(earlierValues))) {
        assert(this.keys.has(deviceId + marker), `Deleted unseen: ${marker} in ${recordId}`);
      }
    }
  }
}

/** Each edit that the device shows as given to the master is in a flag, or was deleted with one. */
export async function checkForwardedEdits(
  { name, app }: SimulatedDevice,
  { recordsById, history }: ServerState,
): Promise<void> {
  const flaggedValues = [
    ...[...recordsById.values()].map(({ row }) => row.enteredValues),
    ...history.map(({ earlierValues }) => earlierValues.enteredValues),
  ];
  const operations = await listOperations(app.store.db, ['refused'], 1000);
  for (const { op, errorCode, recordId, payload } of operations) {
    if (op !== 'upsert' || errorCode !== FORWARDED_ERROR_CODE) continue;
    const markers = listMarkers(JSON.stringify(payload));
    assert(
      flaggedValues.some(
        (values) => values && isDeepStrictEqual(listMarkers(JSON.stringify(values)), markers),
      ),
      `Not forwarded: ${name}'s edit of ${recordId} is in no flag`,
    );
  }
}

/** Ends every begun visit, as the first sync of a later day does. */
export function endBegunVisits({ app }: SimulatedDevice): Promise<void> {
  return app.store.write(({ db }) => endVisitsOfOtherDays(db, '9999-12-31'));
}
