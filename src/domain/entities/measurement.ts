import * as yup from 'yup';
import { LIMITS } from '../limits';
import type { ApplianceSnapshot } from '../measurement/applianceSnapshot';
import { applianceSnapshotSchema } from '../measurement/applianceSnapshot';
import { appliedLimitsSchema, type AppliedLimits } from '../measurement/appliedLimits';
import { assessRecord, getRepeatDate, VERDICTS } from '../measurement/assess';
import {
  checkResultsSchema,
  MEASUREMENT_TYPES,
  type CheckResults,
} from '../measurement/checkItems';
import { valuesSchema, type MeasurementValues } from '../measurement/quantities';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { textSchema, timestampSchema } from './schemas';

const MEASUREMENT_SOURCES = ['manual', 'device', 'qr'] as const;
export type MeasurementSource = (typeof MEASUREMENT_SOURCES)[number];

export interface Revision {
  replacedAt: string;
  values: MeasurementValues;
  coOverrange: boolean;
  checkResults: CheckResults;
  limits: AppliedLimits | null;
  appliance?: ApplianceSnapshot | null;
  meterNo: string | null;
  notes: string | null;
}

const revisionSchema = yup.object({
  replacedAt: timestampSchema,
  values: valuesSchema,
  coOverrange: yup.boolean().default(false),
  checkResults: checkResultsSchema,
  limits: appliedLimitsSchema.nullable().default(null),
  appliance: applianceSnapshotSchema.nullable().default(undefined),
  meterNo: textSchema.nullable(),
  notes: textSchema.max(LIMITS.longTextLength).nullable(),
}) as yup.Schema<Revision>;

export const measurement = describeEntity(
  {
    propertyId: field.propertyId(),
    installationId: field.reference('installation', 'cascade'),
    appointmentId: optional(field.reference('appointment', 'keep')),
    userId: optional(field.userId()),
    type: field.choice(MEASUREMENT_TYPES),
    takenAt: field.timestamp(),
    source: withDefault(field.choice(MEASUREMENT_SOURCES), 'manual'),
    analyzerId: optional(field.text()),
    values: field.json(valuesSchema),
    /** CO has no value because it was above the analyzer's range. */
    coOverrange: field.flag(),
    checkResults: withDefault(field.json(checkResultsSchema), {}),
    meterNo: optional(field.text()),
    /** The server resolves them from the installation if a record arrives without. */
    limits: optional(field.json(appliedLimitsSchema)),
    /** Null in a record of version 1.0. */
    appliance: optional(field.json(applianceSnapshotSchema)),
    verdict: withDefault(field.choice(VERDICTS), 'incomplete'),
    passed: field.flag(),
    repeatDueOn: optional(field.date()),
    defects: field.list(textSchema, 50),
    notes: optional(field.longText()),
    /** What each correction replaced, oldest first. SchfHwG § 19 keeps the original readable. */
    revisions: field.list(revisionSchema, 100),
  },
  {
    scope: 'property',
    mergeGroups: [
      [
        'values',
        'coOverrange',
        'checkResults',
        'limits',
        'appliance',
        'verdict',
        'passed',
        'repeatDueOn',
        'defects',
        'source',
        'analyzerId',
        'revisions',
      ],
    ],
    deriveFields: (record) => {
      const assessment = assessRecord(record);
      const repeatDate = getRepeatDate(assessment, record.takenAt);
      return {
        verdict: assessment.verdict,
        passed: assessment.passed,
        // The device's date stands, because the server may be in another time zone.
        repeatDueOn: repeatDate && (record.repeatDueOn ?? repeatDate),
      };
    },
  },
);
