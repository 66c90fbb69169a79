import { DAY_MS } from '../../../../src/domain/dates/durations';
import type { EntityName, EntityValues } from '../../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../../src/domain/entities/validation';
import { getStatePropertyId, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';

/** The field that says when the recorded event took place. */
const EVENT_DATE_FIELDS: { [Name in EntityName]?: keyof EntityValues<Name> } = {
  visit: 'finishedAt',
  measurement: 'takenAt',
  defect: 'foundOn',
  detectorLog: 'date',
  energyLawCheck: 'checkedOn',
  statutoryCheck: 'date',
  decree: 'issuedOn',
  outsideProof: 'date',
  invoice: 'issuedOn',
  payment: 'date',
  formDoc: 'issuedOn',
  document: 'createdAt',
  enforcementStep: 'date',
};

// Covers every time zone.
const FUTURE_TOLERANCE_MS = DAY_MS;
// A refused record can be sent again long after it was made.
const PAST_TOLERANCE_MS = 30 * DAY_MS;

/** A device whose clock goes wrong offline cannot notice it. The record stands as it was made. */
export async function flagImpossibleDate(
  push: PushContext,
  earlierValues: UntypedValues | null,
  state: RecordState,
): Promise<void> {
  const { entity, values } = state;
  const field = EVENT_DATE_FIELDS[entity];
  const propertyId = getStatePropertyId(state);
  if (!field || !propertyId || push.unit.recovery) return;
  const isImpossible =
    (values[field] !== earlierValues?.[field] && isInFuture(push, values[field])) ||
    (!earlierValues && (await isLongBeforeLastSync(push, findCreationTime(push, state))));
  if (isImpossible) await flagForReview(push, state, propertyId, 'impossibleDate');
}

/** By the device's clock. */
function findCreationTime({ operations }: PushContext, { recordId, values }: RecordState): unknown {
  return (
    values.createdAt ?? operations.find((operation) => operation.recordId === recordId)?.createdAt
  );
}

function isInFuture({ unit }: PushContext, date: unknown): boolean {
  return typeof date === 'string' && Date.parse(date) > unit.now.getTime() + FUTURE_TOLERANCE_MS;
}

/** A device pushes before it pulls, so its last sync would have brought a record that existed. */
async function isLongBeforeLastSync(
  { unit, principal }: PushContext,
  createdAt: unknown,
): Promise<boolean> {
  if (typeof createdAt !== 'string' || Number.isNaN(Date.parse(createdAt))) return false;
  const threshold = new Date(Date.parse(createdAt) + PAST_TOLERANCE_MS);
  if (threshold > unit.now) return false;
  const device = await unit.db
    .selectFrom('device')
    .select('id')
    .where('id', '=', principal.deviceId)
    .where('lastSyncedAt', '>', threshold)
    .executeTakeFirst();
  return device !== undefined;
}
