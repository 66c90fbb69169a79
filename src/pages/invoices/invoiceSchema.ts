import * as yup from 'yup';
import { nearDateTest } from '../../components';
import { invoice, invoiceItemSchema, MAX_INVOICE_ITEMS } from '../../domain/entities/invoice';
import { dateSchema, decimalSchema, textSchema } from '../../domain/entities/schemas';
import { getTypedPriceField } from '../../domain/invoices/grossPrices';
import {
  resolveInvoiceTerms,
  type InvoiceContext,
  type InvoiceTerms,
} from '../../domain/invoices/invoiceTerms';
import type { InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { i18n } from '../../i18n/i18n';
import { completeRecipientSchema } from '../documents/RecipientSection';

/** Euros and whole cents, as the PDF prints them. */
export const priceSchema = decimalSchema.test(
  'cents',
  () => i18n.t('invoices:twoDecimals'),
  (value) => !/\.\d{2}0*[1-9]/.test(value),
);

const itemSchema = invoiceItemSchema.shape({
  text: textSchema.required(),
  grossPrice: priceSchema.optional(),
  unitPrice: decimalSchema.when('grossPrice', ([grossPrice], schema) =>
    grossPrice === undefined ? priceSchema : schema,
  ),
});

export const invoiceSchema = yup.object({
  recipient: completeRecipientSchema,
  items: yup.array(itemSchema).transform(omitBlankLastItem).max(MAX_INVOICE_ITEMS).defined(),
  taxRate: decimalSchema,
  paidCash: yup.boolean().defined(),
  serviceDate: dateSchema.test(nearDateTest),
  notes: invoice.fields.notes.schema,
});

export type InvoiceValues = yup.InferType<typeof invoiceSchema>;

/** False while the quantity or price is empty or unreadable. */
export function hasAmount(item: InvoiceItem): boolean {
  return (
    decimalSchema.isValidSync(item.qty) && decimalSchema.isValidSync(item[getTypedPriceField(item)])
  );
}

/** An item that was added and never filled in is ignored. The other items keep their indexes. */
export function omitBlankLastItem(items: InvoiceItem[]): InvoiceItem[] {
  const lastItem = items.at(-1);
  const isBlank = lastItem && !lastItem.text && !lastItem[getTypedPriceField(lastItem)];
  return isBlank ? items.slice(0, -1) : items;
}

/** The terms of the input so far, without the items that have no amount yet. */
export function resolveFormTerms(values: InvoiceValues, context: InvoiceContext): InvoiceTerms {
  return resolveInvoiceTerms({ ...values, items: values.items.filter(hasAmount) }, context);
}
