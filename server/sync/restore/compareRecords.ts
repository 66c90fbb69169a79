import * as yup from 'yup';
import { ENTITY_NAMES } from '../../../src/domain/entities/registry';
import { AppError } from '../../../src/domain/errors/appError';
import { LIMITS } from '../../../src/domain/limits';
import type { ComparisonRequest, ComparisonResponse } from '../../../src/domain/sync/protocol';
import { listFileKeys } from '../../../src/domain/sync/recordValues';
import type { FileContext } from '../../files/fileStorage';
import { findRecordFile } from '../../files/fileStorage';
import { parseInput } from '../../http/validation';
import { canReadRecord, type Viewer } from '../access';
import { loadHistory } from '../history';
import { RecordCache } from '../write/recordCache';
import {
  buildRecordKey,
  isDeleted,
  isRecordId,
  isVersion,
  type RecordState,
} from '../write/recordState';
import { listRecoverableFields } from './recovery';

const requestSchema = yup
  .object({
    entity: yup.string().oneOf(ENTITY_NAMES).required(),
    records: yup.array().max(LIMITS.recordsPerComparison).required(),
  })
  .required();

/** Tells a device which of its records a restored server needs, and which it must drop. */
export async function compareRecords(
  context: FileContext,
  viewer: Viewer,
  body: unknown,
): Promise<ComparisonResponse> {
  const { entity, records } = parseComparisonRequest(body);
  const references = records.map(([recordId]) => ({ entity, recordId, baseVersion: 0 }));
  const cache = new RecordCache(context.db);
  // In this order, a record that another device recovers meanwhile is resent, not removed.
  const history = await loadHistory(context.db, references);
  await cache.loadRecords(references);

  const response: ComparisonResponse = { resend: [], remove: [] };
  for (const [recordId, version] of records) {
    const storedState = await cache.findState(entity, recordId);
    const state = storedState?.districtId === viewer.districtId ? storedState : null;
    const entries = (state && history.get(buildRecordKey(state))) ?? [];
    const isVisible = state !== null && !isDeleted(state) && canReadRecord(viewer, state);
    const isNewer = listRecoverableFields(viewer, entity, entries, version).length > 0;
    if (isNewer || (state && (await lacksFile(context, state)))) response.resend.push(recordId);
    else if (!isVisible) response.remove.push(recordId);
  }
  return response;
}

async function lacksFile(context: FileContext, state: RecordState): Promise<boolean> {
  for (const fileKey of listFileKeys(state.entity, state.values)) {
    if (!(await findRecordFile(context, { ...state, fileKey }))) return true;
  }
  return false;
}

function parseComparisonRequest(body: unknown): ComparisonRequest {
  const { entity, records } = parseInput(requestSchema, body);
  const isValid = records.every(
    (record: unknown) =>
      Array.isArray(record) && isRecordId(entity, record[0]) && isVersion(record[1]),
  );
  if (!isValid) throw new AppError('invalidRequest', 'records must be pairs of id and version');
  return { entity, records };
}
