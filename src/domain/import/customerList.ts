import type { EntityValues } from '../entities/registry';
import type { ErrorParams } from '../errors/appError';
import type { ApplianceField, ContactField, ImportField } from './importFields';

/** A value that the list does not hold is undefined, never null, so it clears nothing. */
type ListedValues<Values, Name extends keyof Values> = {
  [Key in Name]?: NonNullable<Values[Key]>;
};

export interface ListedContact extends ListedValues<
  EntityValues<'contact'>,
  Exclude<ContactField, 'houseNoSuffix'>
> {
  role: EntityValues<'contact'>['role'];
  name: string;
  /** The label of a flat. */
  unit?: string;
}

export interface ListedInstallation extends ListedValues<
  EntityValues<'installation'>,
  ApplianceField | 'condensing' | 'notes'
> {
  kind: 'fireplace';
  unit?: string;
}

export interface ListedProperty {
  customerNo: string;
  street: string;
  houseNo: string;
  postcode: string;
  city: string;
  cityDistrict?: string;
  accessNotes?: string;
  notes?: string;
  contacts: ListedContact[];
  installations: ListedInstallation[];
}

export type ProblemCode =
  | 'missingStreetColumn'
  | 'missingStreet'
  | 'missingName'
  | 'extraCells'
  | 'tooManyPropertyRows'
  | 'conflictingValue'
  | 'textTooLong'
  | 'damagedText'
  | 'convertedBySpreadsheet'
  | 'invalidPostcode'
  | 'invalidEmail'
  | 'unknownRole'
  | 'unknownFuel'
  | 'invalidOutput'
  | 'ambiguousNumber'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'futureDate';

export interface ImportProblem {
  /** As a spreadsheet numbers it: from 1, with title rows and empty rows. */
  row: number;
  /** The column's heading. Null if the problem concerns the whole row. */
  column: string | null;
  code: ProblemCode;
  params: ErrorParams;
}

export interface ListColumn {
  /** The column's letter if it has no heading. */
  heading: string;
  field: ImportField | null;
  sampleValues: string[];
}

export interface CustomerList {
  columns: ListColumn[];
  properties: ListedProperty[];
  problems: ImportProblem[];
}

/** The headings of the columns whose values an import leaves out. */
export function listIgnoredHeadings(columns: ListColumn[]): string[] {
  return columns
    .filter(({ field, sampleValues }) => field === null && sampleValues.length > 0)
    .map(({ heading }) => heading);
}
