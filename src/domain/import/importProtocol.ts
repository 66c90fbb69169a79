import type { CustomerList, ListedProperty } from './customerList';

export const IMPORTED_ENTITIES = ['property', 'contact', 'installation'] as const;
export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export type ImportCounts = Record<ImportedEntity, Record<ImportOutcome, number>>;

/** How many items of each of its lists a preview holds. */
export const PREVIEW_ITEM_COUNT = 200;

/** A list's columns and its first problems. */
export interface ListSummary extends Omit<CustomerList, 'properties'> {
  problemCount: number;
}

/** The response to `POST /imports/preview`. */
export interface ImportPreview extends ListSummary {
  /** The first few. */
  properties: ListedProperty[];
  counts: ImportCounts;
}

/** The response to `POST /imports` and `GET /imports/latest`. */
export type ImportRun =
  | { status: 'running'; writtenCount: number; propertyCount: number }
  | { status: 'finished'; counts: ImportCounts }
  | { status: 'failed' }
  | { status: 'none' };
