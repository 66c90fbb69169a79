import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

export const FORM_TEMPLATE_NAMES = [
  'sepaMandate',
  'workOrder',
  'standardForm',
  'privacyReceipt',
] as const;
export const FORM_STATUSES = ['draft', 'signed', 'sent'] as const;

/** Signing creates a new record and deletes the draft, so no edit of the draft can reach it. */
export const formDoc = describeEntity(
  {
    propertyId: field.propertyId(),
    userId: optional(field.userId()),
    template: field.choice(FORM_TEMPLATE_NAMES),
    fields: field.json(yup.object().defined()),
    signatureId: optional(field.reference('signature', 'keep')),
    pdfUri: optional(field.file()),
    status: withDefault(field.choice(FORM_STATUSES), 'draft'),
  },
  {
    scope: 'property',
    finality: {
      isFinal: (values) => values.status !== 'draft',
      mutableFields: ['status'],
      writeOnceFields: ['pdfUri'],
    },
  },
);
