import type { Platform } from '../../ports/platform';
import type { Database } from '../schema';
import type { RecordWriter } from '../store';

export type WriterDependencies = Pick<Platform, 'clock' | 'cryptography'>;

export declare function createRecordWriter(
  db: Database,
  dependencies: WriterDependencies,
): RecordWriter;
