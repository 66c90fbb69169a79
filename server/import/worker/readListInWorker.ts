import path from 'node:path';
import type { ListedProperty } from '../../../src/domain/import/customerList';
import type { ListSummary } from '../../../src/domain/import/importProtocol';
import { mapInSlices } from '../../scheduling/timeSlices';
import { runInWorker } from '../../scheduling/workerThread';
import type { ListReply, ListRequest } from './listMessages';

const WORKER_PATH = path.join(__dirname, 'listWorker');

export interface UploadedList extends ListSummary {
  properties: ListedProperty[];
}

/** Runs `readCustomerList` on a thread of its own, with limited time and memory. */
export async function readListInWorker(request: ListRequest): Promise<UploadedList> {
  const reply = await runInWorker<ListReply>(WORKER_PATH, request, 'importFileTooComplex');
  const properties = await mapInSlices(
    reply.serializedProperties,
    (json) => JSON.parse(json) as ListedProperty,
  );
  return { ...reply.summary, properties };
}
