import { groupItems } from '../collections/groupItems';
import { addToDate } from '../dates/calendarDate';
import { findAddressee, findRecipientContact, getCommonUnitId } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { AppError } from '../errors/appError';
import {
  isWorkOfOccasion,
  linkItemsToWork,
  listBilledIds,
  listUnbilledWork,
  type BillingRecords,
} from '../invoices/billedWork';
import { findDuplicateInvoice } from '../invoices/duplicateInvoices';
import type { InvoiceDraft } from '../invoices/invoiceDraft';
import {
  assertDraftComplete,
  resolveInvoicePricing,
  type InvoicePricing,
} from '../invoices/invoiceTerms';
import { isEmailAddress } from '../mail/emailAddress';
import { isEntryOfVisit, type WorkEntry } from '../work/workEntries';
import { buildWorkDraft, type PricingRecords } from './workDraft';

type Invoice = EntityRecord<'invoice'>;
export type PropertyBook = BillingRecords & PricingRecords;

/** Why a run cannot issue a proposal. */
export type ProposalProblem =
  'recipientMissing' | 'priceMissing' | 'quantityMissing' | 'cashDraft' | 'draftUnusable';

/** Why a proposal is issued only if the master selects it. */
export type ProposalCaution = 'hasOtherInvoice' | 'colleagueDraft' | 'visitUnderWay' | 'oldWork';

export interface BillingProposal {
  property: EntityRecord<'property'>;
  /** The unbilled work that it stands for, oldest first. */
  entries: WorkEntry[];
  /** Has an `id` if it is stored. */
  draft: InvoiceDraft;
  total: string;
  /** The tasks of `entries` for which the price list has no item. They stay unbilled. */
  unpricedTasks: string[];
  hasEmailAddress: boolean;
  problem: ProposalProblem | null;
  caution: ProposalCaution | null;
}

// UStG § 14(2) allows this long for an invoice. Older work has probably been billed elsewhere.
const INVOICING_MONTHS = 6;

const PROBLEMS_BY_ERROR_CODE: Partial<Record<string, ProposalProblem>> = {
  recipientIncomplete: 'recipientMissing',
  invoiceItemsMissing: 'priceMissing',
  invoiceTotalNotPositive: 'priceMissing',
  invoiceQuantityMissing: 'quantityMissing',
};

/**
 * Each unbilled entry of the property is in exactly one proposal: that of a stored draft which
 * bills it, or else that of its day.
 */
export function listProposals(
  book: PropertyBook,
  userId: string,
  today: string,
): BillingProposal[] {
  const proposals: BillingProposal[] = [];
  let remainingWork = listUnbilledWork(book);

  for (const stored of book.invoices.filter(({ status }) => status === 'draft')) {
    const occasionWork = remainingWork.filter((entry) =>
      isWorkOfOccasion(entry, stored, book.visits),
    );
    const billedIds = listBilledIds(
      { ...stored, items: linkItemsToWork(stored.items, occasionWork) },
      book,
    );
    const entries = remainingWork.filter(({ id }) => billedIds.includes(id));
    if (entries.length === 0) continue;
    remainingWork = remainingWork.filter((entry) => !entries.includes(entry));
    const proposal = buildProposal(book, entries, stored, today);
    proposals.push({
      ...proposal,
      unpricedTasks: [],
      problem: findStoredDraftProblem(stored, book) ?? proposal.problem,
      caution: stored.userId === userId ? proposal.caution : 'colleagueDraft',
    });
  }
  for (const entries of groupByInvoice(book, remainingWork)) {
    proposals.push(buildProposal(book, entries, buildWorkDraft(book, entries), today));
  }
  return proposals;
}

/** Moves those with a warning to the top, but old work to the end. */
export function sortByAttention(proposals: readonly BillingProposal[]): BillingProposal[] {
  function getRank({ problem, caution, unpricedTasks }: BillingProposal): number {
    if (caution === 'oldWork') return 2;
    return problem || caution || unpricedTasks.length > 0 ? 0 : 1;
  }
  return [...proposals].sort((first, second) => getRank(first) - getRank(second));
}

/** A day's work is one invoice. In a block with nobody to bill for the house, each flat's is. */
function groupByInvoice(book: PropertyBook, entries: readonly WorkEntry[]): WorkEntry[][] {
  return [...groupItems(entries, ({ date }) => date).values()].flatMap((dayEntries) =>
    findAddressee('billing', book, getCommonUnitId(dayEntries))
      ? [dayEntries]
      : [...groupItems(dayEntries, ({ unitId }) => unitId ?? '').values()],
  );
}

function buildProposal(
  book: PropertyBook,
  entries: WorkEntry[],
  draft: InvoiceDraft,
  today: string,
): BillingProposal {
  const pricing = resolveInvoicePricing(draft, { district: book.district, today });
  const tasks = [...new Set(entries.map(({ task }) => task))];
  const contact = draft.recipient && findRecipientContact(book.contacts, draft.recipient);
  return {
    property: book.property,
    entries,
    draft,
    total: pricing.total,
    unpricedTasks: tasks.filter((task) => !draft.items.some((item) => item.task === task)),
    hasEmailAddress: contact?.email ? isEmailAddress(contact.email) : false,
    problem: findProblem(draft, pricing),
    caution: findCaution(book, entries, draft, today),
  };
}

function findProblem(draft: InvoiceDraft, pricing: InvoicePricing): ProposalProblem | null {
  try {
    assertDraftComplete(draft, pricing);
    return null;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return PROBLEMS_BY_ERROR_CODE[error.code] ?? 'draftUnusable';
  }
}

function findStoredDraftProblem(
  draft: Invoice,
  { invoices }: PropertyBook,
): ProposalProblem | null {
  // The sweep may have taken the money.
  if (draft.paidCash) return 'cashDraft';
  return findDuplicateInvoice({ ...draft, draftId: draft.id }, invoices) ? 'draftUnusable' : null;
}

function findCaution(
  { invoices, visits }: PropertyBook,
  entries: readonly WorkEntry[],
  draft: InvoiceDraft,
  today: string,
): ProposalCaution | null {
  // Someone left the work off that invoice, or cancelled it, perhaps on purpose.
  const hasOtherInvoice = invoices.some(
    (invoice) =>
      invoice.id !== draft.id &&
      !invoice.isStatutoryFee &&
      entries.some((entry) => isWorkOfOccasion(entry, invoice, visits)),
  );
  if (hasOtherInvoice) return 'hasOtherInvoice';
  const isUnderWay = entries.some(
    (entry) => entry.date >= today && !visits.some((visit) => isEntryOfVisit(entry, visit)),
  );
  if (isUnderWay) return 'visitUnderWay';
  const firstTimelyDate = addToDate(today, -INVOICING_MONTHS, 'months');
  return entries.some(({ date }) => date < firstTimelyDate) ? 'oldWork' : null;
}
