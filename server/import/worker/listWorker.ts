// The entry point of the thread that `readListInWorker` starts.

import { parentPort, workerData } from 'node:worker_threads';
import { AppError } from '../../../src/domain/errors/appError';
import { PREVIEW_LIMITS } from '../../../src/domain/import/importProtocol';
import { readCustomerList } from '../list/readCustomerList';
import type { ListReply, ListRequest } from './listMessages';

async function buildReply({ bytes, options }: ListRequest): Promise<ListReply> {
  try {
    const { columns, properties, problems, remarks } = await readCustomerList(
      Buffer.from(bytes),
      options,
    );
    return {
      summary: {
        columns,
        problems: problems.slice(0, PREVIEW_LIMITS.problems),
        problemCount: problems.length,
        remarks: remarks.slice(0, PREVIEW_LIMITS.remarks),
        remarkCount: remarks.length,
      },
      serializedProperties: properties.map((property) => JSON.stringify(property)),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { error: { code: error.code, message: error.message, params: error.params } };
  }
}

// A rejection reaches the main thread as the worker's `error` event.
void buildReply(workerData as ListRequest).then((reply) => parentPort?.postMessage(reply));
