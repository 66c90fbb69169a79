import path from 'node:path';
import { runInWorker } from '../../scheduling/workerThread';
import type { Statement } from './statement';

export interface StatementRequest {
  bytes: Uint8Array;
  today: string;
}

/** Runs `readStatement` on a thread of its own, and throws the statement's first problem. */
export function readStatementInWorker(request: StatementRequest): Promise<Statement> {
  return runInWorker(path.join(__dirname, 'statementWorker'), request, 'statementTooComplex');
}
