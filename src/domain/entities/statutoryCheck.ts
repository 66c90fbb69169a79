import * as yup from 'yup';
import { OPERATING_GROUNDS } from '../installations/oldAppliances';
import { CHECK_RESULTS, getCheckResult } from '../statutoryChecks/checkResult';
import { acceptanceForm } from './acceptanceForm';
import { unitIdsField } from './appointment';
import { describeEntity } from './description';
import { ENERGY_LAW_ITEMS, ENERGY_LAW_STATUSES } from './energyLawCheck';
import { field, optional, withDefault } from './fields';
import { INSTALLATION_KINDS } from './installation';
import { dateSchema, textSchema, uuidSchema } from './schemas';

/** SchfHwG § 14, § 16 and § 15. */
export const CHECK_KINDS = ['survey', 'acceptance', 'causeCheck'] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

const INSPECTOR_POSITIONS = ['master', 'deputy', 'employee'] as const;
export type InspectorPosition = (typeof INSPECTOR_POSITIONS)[number];

const MAX_INSTALLATIONS = 4000;

/** In per cent, on a dry basis. */
export const moistureSchema = yup.number().min(0).max(150).nullable().default(null);

const installationResultSchema = yup.object({
  installationId: uuidSchema,
  unitId: uuidSchema.nullable().default(null),
  kind: field.choice(INSTALLATION_KINDS).schema,
  result: field.choice(CHECK_RESULTS).schema,
  /** Why the installation was shut down, or its acceptance refused. */
  reason: textSchema.nullable().default(null),
  moisture_pct: moistureSchema,
  /** For an old solid-fuel appliance: its ground, or else its deadline. */
  operatingGround: yup.string().oneOf(OPERATING_GROUNDS).nullable().default(null),
  retrofitDueOn: dateSchema.nullable().default(null),
});
export type InstallationResult = yup.InferType<typeof installationResultSchema>;

const energyLawResultSchema = yup.object({
  item: field.choice(ENERGY_LAW_ITEMS).schema,
  status: field.choice(ENERGY_LAW_STATUSES).schema,
  deadline: dateSchema.nullable().default(null),
});
export type EnergyLawResult = yup.InferType<typeof energyLawResultSchema>;

const usedFormSchema = yup.object({
  title: acceptanceForm.fields.title.schema,
  text: acceptanceForm.fields.text.schema,
  isFinalStage: acceptanceForm.fields.isFinalStage.schema,
});

/** What the district master, or a deputy, established at one visit. */
export const statutoryCheck = describeEntity(
  {
    propertyId: field.propertyId(),
    kind: field.choice(CHECK_KINDS),
    date: field.date(),
    /** Who did the check. In a void: who voided it. */
    userId: field.userId(),
    inspectorName: field.requiredText(),
    inspectorPosition: field.choice(INSPECTOR_POSITIONS),
    result: withDefault(field.choice(CHECK_RESULTS), 'noDefects'),
    installationResults: field.list(installationResultSchema, MAX_INSTALLATIONS),
    /** The flats that were entered. */
    unitIds: unitIdsField,
    /** The defects that were open, on the checked installations or on none. */
    defectIds: field.list(uuidSchema, MAX_INSTALLATIONS),
    energyLawResults: field.list(energyLawResultSchema, ENERGY_LAW_ITEMS.length),
    notes: optional(field.longText()),

    /** For a survey: the installations that it had yet to see after this visit. */
    openInstallationIds: field.list(uuidSchema, MAX_INSTALLATIONS),
    /** For a survey's follow-up: the survey's first record. */
    continuesId: optional(field.reference('statutoryCheck', 'keep')),
    /** Why a survey was begun within three years of the last. */
    earlyReason: optional(field.longText()),

    /** For an acceptance: the master's form as it read then. */
    usedForm: optional(field.json(usedFormSchema)),

    /** For a check for cause: the facts that prompted it, and the working time. */
    cause: optional(field.longText()),
    minutes: optional(field.integer(1, 1440)),

    /** Makes this record a void, which repeats the values of the check that it takes back. */
    voidsId: optional(field.reference('statutoryCheck', 'keep')),
    createdAt: field.timestamp(),
  },
  {
    scope: 'property',
    authorField: 'userId',
    appendOnly: true,
    deriveFields: (values) => ({ result: getCheckResult(values) }),
    findViolation: ({ kind, cause }) =>
      kind === 'causeCheck' && !cause
        ? { field: 'cause', message: `is required for the kind ${kind}` }
        : null,
  },
);
