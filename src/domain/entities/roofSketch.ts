import { MAX_MARK_COUNT } from '../drawing/marks';
import { sketchPathSchema } from '../drawing/markSchema';
import type { SketchPath } from '../drawing/sketch';
import { mergeById } from '../sync/mergeById';
import { describeEntity } from './description';
import { field } from './fields';

/** A property has one sketch, with the id `deriveRecordId(propertyId, 'roofSketch')`. */
export const roofSketch = describeEntity(
  {
    propertyId: field.propertyId(),
    paths: field.list<SketchPath>(sketchPathSchema, MAX_MARK_COUNT),
  },
  { scope: 'property', fieldMergers: { paths: mergeById } },
);
