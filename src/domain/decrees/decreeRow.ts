import * as yup from 'yup';
import { APPLIANCE_TYPES, FUELS } from '../entities/installation';
import { textSchema, uuidSchema } from '../entities/schemas';
import { DECREED_TASKS } from './decreeSchedule';
import { findRecurrenceProblem, recurrenceSchema, type RecurrenceProblem } from './recurrence';

export const MAX_DECREE_ROW_COUNT = 2000;

/** A fireplace as the decree describes it, whatever becomes of its record. */
const decreedFireplaceSchema = yup.object({
  installationId: uuidSchema,
  applianceType: yup.string().oneOf(APPLIANCE_TYPES).nullable().defined(),
  fuel: yup.string().oneOf(FUELS).nullable().defined(),
  /** Its maker and model, flat and room. */
  label: textSchema,
});
export type DecreedFireplace = yup.InferType<typeof decreedFireplaceSchema>;

/** One task on one flue with its fireplaces: SchfHwG § 14a(1). */
export const decreeRowSchema = recurrenceSchema.shape({
  number: yup.number().integer().min(1).max(MAX_DECREE_ROW_COUNT).defined(),
  task: yup.string().oneOf(DECREED_TASKS).defined(),
  fireplaces: yup.array(decreedFireplaceSchema).min(1).max(MAX_DECREE_ROW_COUNT).defined(),
  /** The chimney's location. */
  flueLabel: textSchema,
  legalBasis: textSchema,
  /** The interval that followed from the fireplaces' data, which the master may have departed from. */
  suggestedMonths: yup.number().nullable().defined(),
});
export type DecreeRow = yup.InferType<typeof decreeRowSchema>;

type RowProblem = RecurrenceProblem | 'noFireplace' | 'repeatedWork';

export function listRowInstallationIds({ fireplaces }: Pick<DecreeRow, 'fireplaces'>): string[] {
  return fireplaces.map(({ installationId }) => installationId);
}

export function findDecreeRow(
  rows: readonly DecreeRow[],
  installationId: string,
  task: string,
): DecreeRow | undefined {
  return rows.find(
    (row) =>
      row.task === task &&
      row.fireplaces.some((fireplace) => fireplace.installationId === installationId),
  );
}

export function findRowProblem(row: DecreeRow, otherRows: readonly DecreeRow[]): RowProblem | null {
  const ids = listRowInstallationIds(row);
  if (ids.length === 0) return 'noFireplace';
  if (ids.some((id) => findDecreeRow(otherRows, id, row.task))) return 'repeatedWork';
  return findRecurrenceProblem(row);
}

export function numberRows(rows: readonly DecreeRow[]): DecreeRow[] {
  return rows.map((row, index) => ({ ...row, number: index + 1 }));
}
