import * as yup from 'yup';
import { mergeById } from '../sync/mergeById';
import { describeEntity } from './description';
import { field } from './fields';
import { textSchema } from './schemas';

const pathSchema = yup.object({ id: textSchema.required(), deleted: yup.boolean() });

/** A property has one sketch, with the id `deriveRecordId(propertyId, 'roofSketch')`. */
export const roofSketch = describeEntity(
  { propertyId: field.propertyId(), paths: field.list(pathSchema, 10_000) },
  { scope: 'property', fieldMergers: { paths: mergeById } },
);
