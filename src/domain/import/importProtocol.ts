import type { CustomerList } from './customerList';

export const IMPORTED_ENTITIES = ['property', 'contact', 'installation'] as const;
export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export type ImportCounts = Record<ImportedEntity, Record<ImportOutcome, number>>;

/** The response to `POST /imports/preview`. It has only the first properties and problems. */
export interface ImportPreview extends CustomerList {
  problemCount: number;
  counts: ImportCounts;
}

/** The response to `POST /imports` and `GET /imports/latest`. */
export type ImportRun =
  | { status: 'running'; writtenCount: number; propertyCount: number }
  | { status: 'finished'; counts: ImportCounts }
  | { status: 'failed' }
  | { status: 'none' };
