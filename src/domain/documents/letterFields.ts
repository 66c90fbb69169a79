import type { ValuesOf } from '../entities/description';
import { DOCUMENT_LANGUAGES } from '../entities/district';
import { field, optional, withDefault } from '../entities/fields';
import { issuerSchema, recipientSchema } from './parties';

/** The head of an invoice or form as it was at issue. A draft may lack any of it. */
export const letterFields = {
  language: withDefault(field.choice(DOCUMENT_LANGUAGES), 'de'),
  issuer: optional(field.json(issuerSchema)),
  recipient: optional(field.json(recipientSchema)),
  propertyAddress: optional(field.longText()),
  customerNo: optional(field.text()),
  issuedOn: optional(field.date()),
};

export type LetterValues = ValuesOf<typeof letterFields>;
