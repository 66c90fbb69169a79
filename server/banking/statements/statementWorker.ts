// The entry point of the thread that `readStatementInWorker` starts.

import { answerWorkerRequest } from '../../scheduling/workerThread';
import { readStatement } from './readStatement';
import type { StatementRequest } from './readStatementInWorker';
import { checkStatementProblems } from './statement';

answerWorkerRequest(async ({ bytes, today }: StatementRequest) => {
  const statement = await readStatement(Buffer.from(bytes), today);
  checkStatementProblems(statement);
  return statement;
});
