import Decimal from 'decimal.js';
import { getAnnouncedDate } from '../banking/collectionDates';
import { findRecipientMandate, type Mandate, type MandateBook } from '../banking/mandates';
import { addDays } from '../dates/calendarDate';
import {
  assertFirmDetails,
  listInvoiceFirmDetails,
  type FirmDetail,
} from '../documents/firmDetails';
import { assertRecipientComplete, buildIssuer, type Issuer } from '../documents/parties';
import type { PaymentMethod } from '../entities/payment';
import type { EntityValues } from '../entities/registry';
import { AppError } from '../errors/appError';
import { sumPayments, type Payment } from '../payments/payments';
import { deriveNetPrices } from './grossPrices';
import type { InvoiceDraft } from './invoiceDraft';
import { calculateTotals, subtractAmount, type InvoiceItem } from './invoiceTotals';
import { isSmallBusinessOn } from './taxStatus';

/** What decides an invoice's terms besides its draft. */
export interface InvoiceContext {
  district: EntityValues<'district'>;
  today: string;
  /** What was paid on the invoice that the draft replaces. */
  carriedPayments: Payment[];
  mandateBook: MandateBook;
}

export interface InvoicePricing {
  /** With the tax status of the service date. */
  issuer: Issuer;
  taxRate: string;
  /** With the net prices at `taxRate`. */
  items: InvoiceItem[];
  total: string;
}

export interface InvoiceTerms extends InvoicePricing {
  /** The total less the carried payments. Negative if money is due back. */
  amountDue: string;
  /** How `amountDue` is paid, or null if nothing is due. */
  method: PaymentMethod | null;
  /** Under which the amount due is collected, unless it is paid in cash. */
  mandate: Mandate | null;
  requiredFirmDetails: FirmDetail[];
}

type DraftTerms = Pick<
  InvoiceDraft,
  'items' | 'taxRate' | 'issuer' | 'recipient' | 'paidCash' | 'serviceDate' | 'avoidsDirectDebit'
>;

/** The rate that applies unless the firm is exempt. An exempt record's 0 was nobody's choice. */
export function getChosenTaxRate(
  { taxRate, issuer }: Pick<InvoiceDraft, 'taxRate' | 'issuer'>,
  district: EntityValues<'district'>,
): string {
  return new Decimal(issuer?.smallBusiness ? district.defaultTaxRate : taxRate).toFixed();
}

export function resolveInvoicePricing(
  draft: DraftTerms,
  { district, today }: Pick<InvoiceContext, 'district' | 'today'>,
): InvoicePricing {
  const smallBusiness = isSmallBusinessOn(district, draft.serviceDate ?? today);
  const taxRate = smallBusiness ? '0' : getChosenTaxRate(draft, district);
  const items = deriveNetPrices(draft.items, taxRate);
  const issuer = { ...buildIssuer(district), smallBusiness };
  return { issuer, taxRate, items, total: calculateTotals(items, taxRate).total };
}

export function resolveInvoiceTerms(
  draft: DraftTerms,
  { district, today, carriedPayments, mandateBook }: InvoiceContext,
): InvoiceTerms {
  const pricing = resolveInvoicePricing(draft, { district, today });
  const amountDue = subtractAmount(pricing.total, sumPayments(carriedPayments));
  const isSettled = carriedPayments.length > 0 && new Decimal(amountDue).lte(0);
  const canCollect = Boolean(district.iban && district.creditorId) && !draft.avoidsDirectDebit;
  const mandate = canCollect ? findRecipientMandate(mandateBook, draft.recipient) : null;
  const chosenMethod = draft.paidCash ? 'cash' : getCashlessMethod(mandate);
  const method = isSettled ? null : chosenMethod;
  return {
    ...pricing,
    amountDue,
    method,
    mandate,
    requiredFirmDetails: listInvoiceFirmDetails(method),
  };
}

export function getCashlessMethod(mandate: Mandate | null): PaymentMethod {
  return mandate ? 'directDebit' : 'transfer';
}

/** When, and under which mandate, an invoice that is issued today falls due. */
export function buildDueValues(
  { method, mandate }: InvoiceTerms,
  { district, today }: InvoiceContext,
): Pick<EntityValues<'invoice'>, 'dueOn' | 'mandateId'> {
  if (method === 'directDebit' && mandate) {
    return { dueOn: getAnnouncedDate(today), mandateId: mandate.id };
  }
  const dueOn = method === 'transfer' ? addDays(today, district.paymentTermDays) : null;
  return { dueOn, mandateId: null };
}

export function assertCashAccepted({ acceptsCash }: EntityValues<'district'>): void {
  if (!acceptsCash) throw new AppError('cashNotAccepted', 'district.acceptsCash is false');
}

/** Throws unless the draft has all that UStG § 14(4) requires, and terms that the firm offers. */
export function assertIssuable(draft: InvoiceDraft, context: InvoiceContext): void {
  const terms = resolveInvoiceTerms(draft, context);
  assertFirmDetails(terms.issuer, terms.requiredFirmDetails);
  assertDraftComplete(draft, terms);
  if (terms.method === 'cash') assertCashAccepted(context.district);
}

/** The part of `assertIssuable` that the draft itself decides. */
export function assertDraftComplete(
  draft: InvoiceDraft,
  { issuer, taxRate, total }: InvoicePricing,
): void {
  assertRecipientComplete(draft.recipient);
  if (draft.items.length === 0 || draft.items.some((item) => item.text.trim() === '')) {
    throw new AppError('invoiceItemsMissing', 'items must not be empty and each needs a text');
  }
  // A price per metre gets this quantity if the chimney's length is not on file.
  if (draft.items.some(({ task, qty }) => task && new Decimal(qty).isZero())) {
    throw new AppError('invoiceQuantityMissing', 'qty of an item with a task must not be 0');
  }
  if (new Decimal(total).lte(0)) {
    throw new AppError('invoiceTotalNotPositive', `total ${total} must be above 0`);
  }
  if (taxRate === '0' && !issuer.smallBusiness && !draft.notes?.trim()) {
    throw new AppError('taxExemptionNoteMissing', 'taxRate 0 needs notes that name the exemption');
  }
}
