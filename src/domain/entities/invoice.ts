import * as yup from 'yup';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { decimalSchema, textSchema } from './schemas';

export const INVOICE_STATUSES = ['draft', 'issued', 'signed', 'sent'] as const;

const itemSchema = yup.object({ text: textSchema, qty: decimalSchema, unitPrice: decimalSchema });

/** Issuing creates a new record and deletes the draft, so no edit of the draft can reach it. */
export const invoice = describeEntity(
  {
    propertyId: field.propertyId(),
    appointmentId: optional(field.reference('appointment', 'keep')),
    userId: optional(field.userId()),
    number: optional(field.text(36)),
    items: field.list(itemSchema, 500),
    taxRate: field.decimal(),
    total: field.decimal(),
    paidCash: field.flag(),
    paidOn: optional(field.date()),
    issuedAt: optional(field.timestamp()),
    cancelsInvoiceId: optional(field.reference('invoice', 'keep')),
    signatureId: optional(field.reference('signature', 'keep')),
    pdfUri: optional(field.file()),
    status: withDefault(field.choice(INVOICE_STATUSES), 'draft'),
  },
  {
    scope: 'property',
    mergeGroups: [['items', 'taxRate', 'total']],
    finality: {
      isFinal: (values) => values.status !== 'draft',
      mutableFields: ['status', 'paidOn'],
      writeOnceFields: ['pdfUri'],
    },
  },
);
