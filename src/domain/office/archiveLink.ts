import * as yup from 'yup';
import { uuidSchema } from '../entities/schemas';

export const archiveRequestSchema = yup.object({
  kind: yup.string().oneOf(['district', 'handOver', 'person']).default('district'),
  /** For a hand-over: the attached PDFs that are official papers. */
  documentIds: yup.array(uuidSchema).max(50_000),
  /** For a person: the contacts that stand for them. */
  contactIds: yup.array(uuidSchema).max(5000),
});
export type ArchiveRequest = yup.InferType<typeof archiveRequestSchema>;

export interface ArchiveLink {
  /** Holds a secret that works once. */
  path: string;
}
