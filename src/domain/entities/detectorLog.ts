import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { dateSchema, textSchema } from './schemas';

export const DETECTOR_RESULTS = ['ok', 'replaced', 'defect'] as const;
export type DetectorResult = (typeof DETECTOR_RESULTS)[number];

export const DETECTOR_CHECKS = [
  'inletsFree',
  'undamaged',
  'alarmSounds',
  'battery',
  'clearance',
] as const;
export type DetectorCheck = (typeof DETECTOR_CHECKS)[number];

const deviceSchema = yup.object({
  maker: textSchema.nullable(),
  serialNo: textSchema.nullable(),
  expiresOn: dateSchema.nullable(),
});
export type DeviceValues = yup.InferType<typeof deviceSchema>;

export const detectorLog = describeEntity(
  {
    propertyId: field.propertyId(),
    detectorId: field.reference('detector', 'cascade'),
    userId: optional(field.userId()),
    date: field.date(),
    /** Orders the entries of one date. */
    createdAt: optional(field.timestamp()),
    result: field.choice(DETECTOR_RESULTS),
    failedChecks: field.list(field.choice(DETECTOR_CHECKS).schema, DETECTOR_CHECKS.length),
    notes: withDefault(field.longText(), ''),
    /** For a replacement: the device that was taken down. */
    replacedDevice: optional(field.json(deviceSchema)),
  },
  {
    scope: 'property',
    mergeGroups: [['result', 'failedChecks']],
    deriveFields: ({ result }) => (result === 'ok' ? { failedChecks: [] } : {}),
  },
);
