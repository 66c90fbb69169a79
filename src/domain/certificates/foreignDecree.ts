import * as yup from 'yup';
import { dateSchema, requiredTextSchema } from '../entities/schemas';

const MAX_ROW_COUNT = 2000;

export const rowNumberSchema = requiredTextSchema.max(10);

const decreeRowSchema = yup.object({
  /** See `getJobKey`. */
  jobKey: requiredTextSchema,
  number: rowNumberSchema,
});

/** What the Formblatt quotes from the Feuerstättenbescheid of another district's master. */
export const foreignDecreeSchema = yup.object({
  /** The master's name and address, on several lines. */
  districtMaster: requiredTextSchema,
  objectNo: requiredTextSchema,
  issuedOn: dateSchema,
  decreeRows: yup.array(decreeRowSchema).max(MAX_ROW_COUNT).defined(),
});
export type ForeignDecree = yup.InferType<typeof foreignDecreeSchema>;

/** Identifies one task on one installation, which is one row of a decree. */
export function getJobKey(job: { installationId: string | null; task: string }): string {
  return `${job.installationId}/${job.task}`;
}
