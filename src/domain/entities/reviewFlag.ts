import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional } from './fields';

const REVIEW_REASONS = [
  'reassigned',
  'deleted',
  'lateEdit',
  'refusedEdit',
  'refusedDeletion',
  'duplicateAddress',
  'duplicateCustomerNo',
  'cancelledTwice',
  'billedTwice',
  'paidTwice',
  'repeatedNumber',
  'verdictChanged',
  'failureCorrected',
  'replacedTwice',
  'decreedTwice',
  'recipientMarkedTwice',
  'impossibleDate',
  'checkNotPermitted',
  'surveyTooEarly',
  'checkPlannedForEmployee',
  'surveyPlannedTooEarly',
  'plannedTwice',
  'slotTaken',
] as const;

/** Tells the master of offline work that the server accepted although it contradicts other data. */
export const reviewFlag = describeEntity(
  {
    propertyId: field.propertyId(),
    userId: field.userId(),
    entity: field.requiredText(),
    recordId: field.uuid(),
    reason: field.choice(REVIEW_REASONS),
    /** For a flagged edit, the fields that it changed or would have changed. */
    enteredValues: optional(field.json<Record<string, unknown>>(yup.object().defined())),
    createdAt: field.timestamp(),
    reviewedAt: optional(field.timestamp()),
  },
  {
    scope: 'master',
    serverOnlyActions: ['create', 'delete'],
    serverFields: [
      'propertyId',
      'userId',
      'entity',
      'recordId',
      'reason',
      'enteredValues',
      'createdAt',
    ],
  },
);
