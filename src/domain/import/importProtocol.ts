import type { EntityValues } from '../entities/registry';
import type { CustomerList, ListedProperty } from './customerList';

export const IMPORTED_ENTITIES = ['property', 'contact', 'installation', 'decree'] as const;
export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

/** `skipped` is a record that was deleted in the app, and stays deleted. */
export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

type OutcomeCounts = Record<ImportOutcome, number>;

export interface ImportCounts extends Record<Exclude<ImportedEntity, 'decree'>, OutcomeCounts> {
  /** Missing if the list has none. */
  decree?: OutcomeCounts;
}

/** How many items of each of its lists a preview holds. */
export const PREVIEW_LIMITS = { properties: 5, problems: 200, remarks: 5000, changes: 5000 };

/** A list's columns and its first problems and remarks. */
export interface ListSummary extends Omit<CustomerList, 'properties'> {
  problemCount: number;
  remarkCount: number;
}

/** What an import does to a property that the district has or had, or to a known customer. */
export interface ImportChange {
  entity: ImportedEntity;
  outcome: Exclude<ImportOutcome, 'unchanged'>;
  /** The property's street and house number. */
  address: string;
  /** For a new property: the address of one that its customer already has. */
  otherAddress?: string;
  /** What tells a contact or an installation from the property's others. */
  subject: Partial<
    Pick<EntityValues<'contact'>, 'name'> &
      Pick<EntityValues<'installation'>, 'kind' | 'fuel' | 'nominalKw'>
  > & { unit?: string };
  /** A `unitId` is given as the flat's label. */
  fields: { name: string; before: unknown; after: unknown }[];
}

export interface PlanSummary {
  counts: ImportCounts;
  changes: ImportChange[];
  changeCount: number;
}

/** The response to `POST /imports/preview`. */
export interface ImportPreview extends ListSummary, PlanSummary {
  properties: ListedProperty[];
}

/** The response to `POST /imports` and `GET /imports/latest`. */
export type ImportRun =
  | { status: 'running'; writtenCount: number; propertyCount: number }
  | { status: 'finished'; counts: ImportCounts }
  | { status: 'failed' }
  | { status: 'none' };
