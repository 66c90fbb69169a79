import { deriveDueDates } from '../detectors/dueDates';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const DETECTOR_TYPES = ['smoke', 'co'] as const;
export type DetectorType = (typeof DETECTOR_TYPES)[number];

export const detector = describeEntity(
  {
    propertyId: field.propertyId(),
    unitId: optional(field.reference('unit', 'clear')),
    type: field.choice(DETECTOR_TYPES),
    room: field.requiredText(),
    maker: optional(field.text()),
    serialNo: optional(field.text()),
    installedOn: field.date(),
    /** The replacement date that the maker printed on the detector. */
    expiresOn: optional(field.date()),

    // The rollup of the maintenance log: see `LogSummary`.
    lastOkOn: optional(field.date()),
    replacedOn: optional(field.date()),
    defectiveSince: optional(field.date()),

    nextDue: withDefault(field.date(), ''),
    /** The date from which the detector is open work, for any reason. */
    dueOn: withDefault(field.date(), ''),
  },
  {
    scope: 'property',
    serverFields: ['lastOkOn', 'replacedOn', 'defectiveSince'],
    deriveFields: deriveDueDates,
  },
);
