import { describeEntity } from './description';
import { field, optional } from './fields';

/** A flat in a property. */
export const unit = describeEntity(
  {
    propertyId: field.propertyId(),
    label: field.requiredText(),
    floor: optional(field.text()),
    notes: optional(field.longText()),
  },
  { scope: 'property' },
);
