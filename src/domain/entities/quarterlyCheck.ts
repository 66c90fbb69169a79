import * as yup from 'yup';
import { describeEntity } from './description';
import { field } from './fields';
import { requiredTextSchema } from './schemas';

const findingCountSchema = yup.object({
  /** One of `AUDIT_CHECKS`, in the version of the app that recorded it. */
  check: requiredTextSchema,
  count: yup.number().integer().min(0).defined(),
});

/** The master's check of the register (SchfHwG § 19(2)), with what the audit showed then. */
export const quarterlyCheck = describeEntity(
  {
    userId: field.userId(),
    date: field.date(),
    findingCounts: field.list(findingCountSchema, 100),
    createdAt: field.timestamp(),
  },
  { scope: 'master', appendOnly: true },
);
