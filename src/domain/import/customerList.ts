import type { AnnualPeriod } from '../decrees/recurrence';
import type { EntityValues } from '../entities/registry';
import type { ErrorParams } from '../errors/appError';
import type { ApplianceField, ContactField, ImportField, PeriodField } from './importFields';

/** A value that the list does not hold is undefined, never null, so it clears nothing. */
type ListedValues<Values, Name extends keyof Values> = {
  [Key in Name]?: NonNullable<Values[Key]>;
};

export interface ListedContact extends ListedValues<
  EntityValues<'contact'>,
  Exclude<ContactField, 'houseNoSuffix'> | 'floor'
> {
  role: EntityValues<'contact'>['role'];
  name: string;
  /** The label of a flat. */
  unit?: string;
}

export interface ListedPeriods {
  periods: AnnualPeriod[];
  /** Set if the cell says "alle 2 Jahre". */
  yearInterval?: number;
  /** Set if the cell dates its first period. */
  year?: number;
}

/** `length_m` is that of the fireplace's chimney. */
export interface ListedInstallation extends ListedValues<
  EntityValues<'installation'>,
  | Exclude<ApplianceField, 'sweepsPerYear' | 'chimneyNo' | 'decreeIssuedOn' | PeriodField>
  | 'intervalOverrides'
  | 'condensing'
  | 'lowSulphurOil'
  | 'notes'
> {
  kind: 'fireplace';
  unit?: string;
  /** Equal for the fireplaces of a property that share a chimney. */
  chimneyNo?: string;
  /** These two are set together. */
  decreeIssuedOn?: string;
  decreePeriods?: Partial<Record<PeriodField, ListedPeriods>>;
}

export interface ListedProperty {
  customerNo: string;
  street: string;
  houseNo: string;
  postcode: string;
  city: string;
  cityDistrict?: string;
  outsideFirm?: string;
  accessNotes?: string;
  notes?: string;
  contacts: ListedContact[];
  installations: ListedInstallation[];
}

/** A problem stops the import, because a guess could do harm. */
export type ProblemCode =
  | 'missingStreetColumn'
  | 'missingStreet'
  | 'extraCells'
  | 'tooManyPropertyRows'
  | 'conflictingValue'
  | 'textTooLong'
  | 'damagedText'
  | 'convertedBySpreadsheet'
  | 'unknownRole'
  | 'ambiguousNumber'
  | 'ambiguousDate';

/** A remark names a cell that was not taken literally. Its text is kept in the notes. */
export type RemarkCode =
  | 'unclearAddress'
  | 'businessAddress'
  | 'invalidPostcode'
  | 'missingName'
  | 'secondValue'
  | 'roundedNumber'
  | 'severalEmails'
  | 'invalidEmail'
  | 'severalFuels'
  | 'unknownFuel'
  | 'approximateValue'
  | 'invalidOutput'
  | 'invalidLength'
  | 'invalidSweepCount'
  | 'approximateDate'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidPeriods'
  | 'periodsInWeeks'
  | 'incompleteDecree';

export interface Finding<Code> {
  /** As a spreadsheet numbers it: from 1, with title rows and empty rows. */
  row: number;
  /** The column's heading. Null if the finding concerns the whole row. */
  column: string | null;
  code: Code;
  params: ErrorParams;
}

export type ImportProblem = Finding<ProblemCode>;
export type ImportRemark = Finding<RemarkCode>;

export interface ListFindings {
  problems: ImportProblem[];
  remarks: ImportRemark[];
}

export interface ListColumn {
  /** The column's letter if it has no heading. */
  heading: string;
  field: ImportField | null;
  sampleValues: string[];
}

export interface CustomerList extends ListFindings {
  columns: ListColumn[];
  properties: ListedProperty[];
}

/** The headings of the columns whose values an import leaves out. */
export function listIgnoredHeadings(columns: ListColumn[]): string[] {
  return columns
    .filter(({ field, sampleValues }) => field === null && sampleValues.length > 0)
    .map(({ heading }) => heading);
}
