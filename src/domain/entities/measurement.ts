import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { textSchema } from './schemas';

export const MEASUREMENT_TYPES = ['routine', 'newInstallation', 'gasInspection'] as const;
export const MEASUREMENT_SOURCES = ['manual', 'device', 'qr'] as const;
export const VERDICTS = ['pass', 'fail', 'incomplete'] as const;

const valuesSchema = yup.object({
  co_ppm: yup.number().min(0).max(10_000),
  o2_pct: yup.number().min(0).max(21),
  co2_pct: yup.number().min(0).max(21),
  flueTemp_C: yup.number().min(-20).max(600),
  ambientTemp_C: yup.number().min(-20).max(600),
  draught_Pa: yup.number().min(-100).max(100),
  loss_pct: yup.number(),
});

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
    verdict: withDefault(field.choice(VERDICTS), 'incomplete'),
    passed: field.flag(),
    defects: field.list(textSchema, 50),
    notes: optional(field.longText()),
  },
  { scope: 'property', mergeGroups: [['values', 'verdict', 'passed', 'defects', 'source']] },
);
