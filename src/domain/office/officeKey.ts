import * as yup from 'yup';
import { textSchema } from '../entities/schemas';

export const OFFICE_API_PATH = '/office/v1';
export const OPENAPI_PATH = `${OFFICE_API_PATH}/openapi.json`;

export const newOfficeKeySchema = yup.object({ name: textSchema.trim().max(60).required() });

export interface OfficeKey {
  id: string;
  name: string;
  /** The end of the secret, by which its holder recognises the key. */
  secretSuffix: string;
  createdAt: string;
  lastUsedAt: string | null;
}

/** The only time that the secret leaves the server. */
export interface CreatedOfficeKey extends OfficeKey {
  secret: string;
}
