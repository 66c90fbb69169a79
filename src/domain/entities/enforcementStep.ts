import { describeEntity } from './description';
import { field, optional } from './fields';

export const MATTER_TYPES = [
  'defect',
  'missingProof',
  'energyLaw',
  'oldAppliance',
  'shutdown',
  'causeCheck',
] as const;
export type MatterType = (typeof MATTER_TYPES)[number];

/** In the order of escalation. The owner is notified and reminded; the authority gets the report. */
export const ENFORCEMENT_STAGES = ['notified', 'reminded', 'reported'] as const;
export type EnforcementStage = (typeof ENFORCEMENT_STAGES)[number];

const DELIVERY_CHANNELS = ['post', 'inPerson', 'email'] as const;

/** One written notice, reminder or report that has gone out in a matter. */
export const enforcementStep = describeEntity(
  {
    propertyId: field.propertyId(),
    matterType: field.choice(MATTER_TYPES),
    /** The record that the matter arose from. The step outlives it. */
    sourceId: field.uuid(),
    /** For a missing proof: the last day of its period. */
    periodEnd: optional(field.date()),
    stage: field.choice(ENFORCEMENT_STAGES),
    /** The report named an immediate danger. A defect that becomes one is reported again. */
    isDanger: field.flag(),
    date: field.date(),
    channel: field.choice(DELIVERY_CHANNELS),
    /** The deadline that the letter set. */
    deadline: optional(field.date()),
    /** The version that went out; null for a letter that was written elsewhere. */
    documentId: optional(field.reference('document', 'keep')),
    /** Who sent it. In a void: who voided the step. */
    userId: field.userId(),
    /** Makes this step a void, which repeats the values of the step that it takes back. */
    voidsId: optional(field.reference('enforcementStep', 'keep')),
    createdAt: optional(field.timestamp()),
  },
  { scope: 'property', authorField: 'userId', appendOnly: true },
);
