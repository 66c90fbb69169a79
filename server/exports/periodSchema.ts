import * as yup from 'yup';
import { dateSchema } from '../../src/domain/entities/schemas';

export const periodSchema = yup
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .test(
    'order',
    'lastDate must not be before firstDate',
    ({ firstDate, lastDate }) => !(lastDate < firstDate),
  );
