import Decimal from 'decimal.js';
import * as yup from 'yup';
import { letterFields } from '../documents/letterFields';
import { INVOICE_NUMBER_PATTERN } from '../invoices/invoiceNumber';
import { calculateTotals } from '../invoices/invoiceTotals';
import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';
import { decimalSchema, textSchema, uuidSchema } from './schemas';

const INVOICE_STATUSES = ['draft', 'issued', 'signed', 'sent'] as const;
export const MAX_INVOICE_ITEMS = 500;

export const invoiceItemSchema = yup.object({
  text: textSchema,
  qty: decimalSchema,
  unitPrice: decimalSchema,
  grossPrice: decimalSchema.optional(),
  isMaterial: yup.boolean().optional(),
  task: textSchema.optional(),
  workEntryIds: yup.array(uuidSchema).optional(),
});

const billedFeeSchema = yup.object({
  /** A `statutoryCheck` or a `decree`. */
  sourceId: uuidSchema,
  /** The flat whose owner's share is billed; null for the share of the house. */
  unitId: uuidSchema.nullable(),
  /** The flats whose installations the share included, so that a later owner is not billed again. */
  coveredUnitIds: yup.array(uuidSchema).optional(),
});
export type BilledFee = yup.InferType<typeof billedFeeSchema>;

/** Issuing creates a new record and deletes the draft, so no edit of the draft can reach it. */
export const invoice = describeEntity(
  {
    propertyId: field.propertyId(),
    appointmentId: optional(field.reference('appointment', 'keep')),
    userId: optional(field.userId()),
    number: optional(field.text()),
    ...letterFields,
    serviceDate: optional(field.date()),
    items: field.list(invoiceItemSchema, MAX_INVOICE_ITEMS),
    /** The recipient's flat, unless they are billed for the house. It limits the unnamed work. */
    billedUnitId: optional(field.uuid()),
    /** It bills the district master's statutory fees (SchfHwG § 20), and no free work. */
    isStatutoryFee: field.flag(),
    billedFees: field.list(billedFeeSchema, 100),
    /** A fraction, such as `0.19`. */
    taxRate: field.decimal(),
    total: field.decimal(),
    notes: optional(field.longText()),
    /** Whether the document, as issued, acknowledges payment in cash. */
    paidCash: field.flag(),
    /** Makes the invoice the pre-notification of a direct debit on `dueOn`. */
    mandateId: optional(field.reference('formDoc', 'keep')),
    dueOn: optional(field.date()),
    // The rollup of the payments: see `summarizePayments`.
    paidOn: optional(field.date()),
    paidAmount: withDefault(field.decimal(), '0.00'),
    /** For an issued invoice, the time of issue. */
    createdAt: optional(field.timestamp()),
    cancelsInvoiceId: optional(field.reference('invoice', 'keep')),
    /** The cancelled invoice that this one corrects, and whose payments count for it. */
    replacesInvoiceId: optional(field.reference('invoice', 'keep')),
    /** The deleted draft from which this invoice was issued. */
    draftId: optional(field.uuid()),
    isFromBillingRun: field.flag(),
    signatureId: optional(field.reference('signature', 'keep')),
    pdfUri: optional(field.file()),
    status: withDefault(field.choice(INVOICE_STATUSES), 'draft'),
    searchText: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    authorField: 'userId',
    serverFields: ['paidOn', 'paidAmount'],
    mergeGroups: [['items', 'taxRate', 'total']],
    writeOnceFields: ['pdfUri'],
    finality: {
      isFinal: (values) => values.status !== 'draft',
      mutableFields: ['status', 'paidOn', 'paidAmount'],
    },
    deriveFields: ({ number, recipient }) => ({
      searchText: buildSearchText([number, recipient?.name ?? null]),
    }),
    findViolation({ items, taxRate, total, status, number }) {
      if (new Decimal(taxRate).lt(0) || new Decimal(taxRate).gt(1)) {
        return { field: 'taxRate', message: `taxRate ${taxRate} must be a fraction from 0 to 1` };
      }
      const expectedTotal = calculateTotals(items, taxRate).total;
      if (!new Decimal(total).eq(expectedTotal)) {
        return { field: 'total', message: `total ${total} must be ${expectedTotal}` };
      }
      if (status !== 'draft' && !INVOICE_NUMBER_PATTERN.test(number ?? '')) {
        return { field: 'number', message: 'must have 1 to 36 letters, digits or hyphens' };
      }
      return null;
    },
  },
);
