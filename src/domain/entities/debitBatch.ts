import { describeEntity } from './description';
import { field, optional } from './fields';

/** The creditor's part of a pain.008 file. With its collections it determines the file's bytes. */
export const debitBatch = describeEntity(
  {
    firmName: field.requiredText(),
    iban: field.requiredText(),
    bic: optional(field.text()),
    creditorId: field.requiredText(),
    userId: field.userId(),
    createdAt: field.timestamp(),
  },
  { scope: 'master', appendOnly: true },
);
