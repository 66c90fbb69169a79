import * as yup from 'yup';
import { isStorableEmailAddress } from '../mail/emailAddress';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { uuidSchema } from './schemas';

const EMAIL_STATUSES = ['queued', 'sent', 'failed', 'withdrawn'] as const;
const EMAIL_CHANNELS = ['server', 'mailApp'] as const;
export const ATTACHABLE_ENTITIES = ['invoice', 'formDoc', 'document'] as const;
export const MAX_ATTACHMENTS = 20;

const EMAIL_FAILURE_REASONS = [
  'smtpNotConfigured',
  'smtpUnavailable',
  'recipientRejected',
  'messageRejected',
  'attachmentRefused',
  'attachmentMissing',
  'attachmentsTooLarge',
] as const;
export type EmailFailureReason = (typeof EMAIL_FAILURE_REASONS)[number];

const WITHDRAWAL_REASONS = [
  'byUser',
  'invoiceCancelled',
  'documentOutdated',
  'noticeOutdated',
  'reminderObsolete',
] as const;
export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number];

/** Why a document is not to be sent any more. */
export type StaleReason = Exclude<WithdrawalReason, 'byUser' | 'noticeOutdated'>;

const documentReferenceSchema = yup.object({
  entity: yup.string().oneOf(ATTACHABLE_ENTITIES).defined(),
  recordId: uuidSchema,
});
/** Identifies a record that has a PDF. */
export type DocumentReference = yup.InferType<typeof documentReferenceSchema>;

// The name goes into a MIME header and, through the mail app, into a path.
const attachmentSchema = documentReferenceSchema.shape({
  fileName: yup
    .string()
    .matches(/^[\w-]{1,100}\.pdf$/)
    .defined(),
  /** The sender knew that the document was cancelled, outdated or replaced. */
  isKnownStale: yup.boolean().optional(),
  /** A letter that went to another address than its addressee's. It is no notice or report. */
  isCopy: yup.boolean().optional(),
});

/** A message for the server to send. It queues offline like any other record. */
export const email = describeEntity(
  {
    /** Null for a collective e-mail, which carries the documents of several properties. */
    propertyId: optional(field.propertyId()),
    userId: field.userId(),
    toAddress: field.requiredText(),
    subject: field.requiredText(),
    body: field.longText(),
    attachments: field.list(attachmentSchema, MAX_ATTACHMENTS),
    /** Makes the server add the notice's link and calendar entry. */
    noticeId: optional(field.reference('notice', 'keep')),
    createdAt: field.timestamp(),
    /** `mailApp` only records a message that was handed to the device's mail app. */
    channel: withDefault(field.choice(EMAIL_CHANNELS), 'server'),
    status: withDefault(field.choice(EMAIL_STATUSES), 'queued'),
    failureReason: optional(field.choice(EMAIL_FAILURE_REASONS)),
    /** Asks the server not to send. `status` then says whether that came in time. */
    withdrawalReason: optional(field.choice(WITHDRAWAL_REASONS)),
    sentAt: optional(field.timestamp()),
  },
  {
    scope: 'property',
    isHiddenFromEmployees: ({ propertyId }) => propertyId === null,
    serverOnlyActions: ['delete'],
    writeOnceFields: [
      'userId',
      'toAddress',
      'subject',
      'body',
      'attachments',
      'noticeId',
      'createdAt',
      'channel',
      'withdrawalReason',
    ],
    serverFields: ['status', 'failureReason', 'sentAt'],
    findViolation: ({ toAddress }) =>
      isStorableEmailAddress(toAddress)
        ? null
        : { field: 'toAddress', message: 'must be exactly one e-mail address' },
  },
);
