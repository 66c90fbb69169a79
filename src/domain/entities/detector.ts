import { describeEntity } from './description';
import { field, optional } from './fields';

export const DETECTOR_TYPES = ['smoke', 'co'] as const;

export const detector = describeEntity(
  {
    propertyId: field.propertyId(),
    unitId: optional(field.reference('unit', 'clear')),
    type: field.choice(DETECTOR_TYPES),
    room: field.requiredText(),
    maker: optional(field.text()),
    serialNo: optional(field.text()),
    installedOn: field.date(),
    nextDue: field.date(),
  },
  { scope: 'property' },
);
