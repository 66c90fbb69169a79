// The entry point of the thread that `readListInWorker` starts.

import { PREVIEW_LIMITS } from '../../../src/domain/import/importProtocol';
import { answerWorkerRequest } from '../../scheduling/workerThread';
import { readCustomerList } from '../list/readCustomerList';
import type { ListReply, ListRequest } from './listMessages';

async function buildReply({ bytes, options }: ListRequest): Promise<ListReply> {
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
}

answerWorkerRequest(buildReply);
