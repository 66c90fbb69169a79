import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { uuidSchema } from './schemas';

export const EMAIL_STATUSES = ['queued', 'sent', 'failed'] as const;
export const ATTACHABLE_ENTITIES = ['invoice', 'formDoc', 'document'] as const;

const attachmentSchema = yup.object({
  entity: yup.string().oneOf(ATTACHABLE_ENTITIES).defined(),
  recordId: uuidSchema,
});
export type EmailAttachment = yup.InferType<typeof attachmentSchema>;

/** A message for the server to send. It queues offline like any other record. */
export const email = describeEntity(
  {
    propertyId: field.propertyId(),
    userId: field.userId(),
    toAddress: field.requiredText(),
    subject: field.requiredText(),
    body: field.longText(),
    attachments: field.list(attachmentSchema, 20),
    createdAt: field.timestamp(),
    status: withDefault(field.choice(EMAIL_STATUSES), 'queued'),
    failureReason: optional(field.text()),
    sentAt: optional(field.timestamp()),
  },
  {
    scope: 'property',
    serverOnlyActions: ['update', 'delete'],
    serverFields: ['status', 'failureReason', 'sentAt'],
  },
);
