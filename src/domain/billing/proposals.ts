import { groupItems } from '../collections/groupItems';
import { findRecipientContact } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { AppError } from '../errors/appError';
import { isUnitBilledSeparately } from '../invoices/billedUnit';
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
import { listFieldValues } from '../sync/recordReader';
import { isStatutoryTask } from '../statutoryChecks/statutoryTasks';
import { isEntryOfVisit, type WorkEntry } from '../work/workEntries';
import { getFirstTimelyDate } from './billingDeadlines';
import { buildWorkDraft, type PricingRecords } from './workDraft';

type Invoice = EntityRecord<'invoice'>;
export type ProposalRecords = BillingRecords & PricingRecords;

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
  records: ProposalRecords,
  userId: string,
  today: string,
): BillingProposal[] {
  const proposals: BillingProposal[] = [];
  let remainingWork = listUnbilledWork(records);

  for (const stored of records.invoices.filter(({ status }) => status === 'draft')) {
    const occasionWork = remainingWork.filter((entry) =>
      isWorkOfOccasion(entry, stored, records.visits),
    );
    const billedIds = listBilledIds(
      { ...stored, items: linkItemsToWork(stored.items, occasionWork) },
      records,
    );
    const entries = remainingWork.filter(({ id }) => billedIds.includes(id));
    if (entries.length === 0) continue;
    remainingWork = remainingWork.filter((entry) => !entries.includes(entry));
    const proposal = buildProposal(records, entries, stored, today);
    proposals.push({
      ...proposal,
      unpricedTasks: [],
      problem: findStoredDraftProblem(stored, records) ?? proposal.problem,
      caution: stored.userId === userId ? proposal.caution : 'colleagueDraft',
    });
  }
  for (const entries of groupByInvoice(records, remainingWork)) {
    proposals.push(buildProposal(records, entries, buildWorkDraft(records, entries), today));
  }
  return proposals;
}

/** Moves those with a warning to the top, but old work to the end. */
export function sortByReviewPriority(proposals: readonly BillingProposal[]): BillingProposal[] {
  function getRank({ problem, caution, unpricedTasks }: BillingProposal): number {
    if (caution === 'oldWork') return 2;
    return problem || caution || unpricedTasks.length > 0 ? 0 : 1;
  }
  return [...proposals].sort((first, second) => getRank(first) - getRank(second));
}

/** One invoice for each day, and a further one for each flat that is billed separately. */
function groupByInvoice(records: ProposalRecords, entries: readonly WorkEntry[]): WorkEntry[][] {
  const separateUnitIds = new Set<string | null>(
    listFieldValues(entries, 'unitId').filter((unitId) => isUnitBilledSeparately(records, unitId)),
  );
  const getKey = ({ date, unitId, task }: WorkEntry): string =>
    [date, separateUnitIds.has(unitId) ? unitId : '', isStatutoryTask(task) ? 'fee' : ''].join('/');
  return [...groupItems(entries, getKey).values()];
}

function buildProposal(
  records: ProposalRecords,
  entries: WorkEntry[],
  draft: InvoiceDraft,
  today: string,
): BillingProposal {
  const pricing = resolveInvoicePricing(draft, { district: records.district, today });
  const tasks = [...new Set(entries.map(({ task }) => task))];
  const contact = draft.recipient && findRecipientContact(records.contacts, draft.recipient);
  return {
    property: records.property,
    entries,
    draft,
    total: pricing.total,
    unpricedTasks: tasks.filter((task) => !draft.items.some((item) => item.task === task)),
    hasEmailAddress: contact?.email ? isEmailAddress(contact.email) : false,
    problem: findProblem(draft, pricing),
    caution: findCaution(records, entries, draft, today),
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
  { invoices }: ProposalRecords,
): ProposalProblem | null {
  // The sweep may have taken the money.
  if (draft.paidCash) return 'cashDraft';
  // The correction of a paid invoice acknowledges its payments, which may be cash.
  const replacedInvoice = invoices.find(({ id }) => id === draft.replacesInvoiceId);
  if (replacedInvoice && Number(replacedInvoice.paidAmount) !== 0) return 'draftUnusable';
  return findDuplicateInvoice({ ...draft, draftId: draft.id }, invoices) ? 'draftUnusable' : null;
}

function findCaution(
  { invoices, visits }: ProposalRecords,
  entries: readonly WorkEntry[],
  draft: InvoiceDraft,
  today: string,
): ProposalCaution | null {
  // The work may have been left off that invoice on purpose, or one flat may have paid for all.
  const hasOtherInvoice = invoices.some(
    (invoice) =>
      invoice.id !== draft.id &&
      invoice.isStatutoryFee === Boolean(draft.isStatutoryFee) &&
      entries.some((entry) => isWorkOfOccasion(entry, { ...invoice, billedUnitId: null }, visits)),
  );
  if (hasOtherInvoice) return 'hasOtherInvoice';
  const isUnderWay = entries.some(
    (entry) => entry.date >= today && !visits.some((visit) => isEntryOfVisit(entry, visit)),
  );
  if (isUnderWay) return 'visitUnderWay';
  const firstTimelyDate = getFirstTimelyDate(today);
  return entries.some(({ date }) => date < firstTimelyDate) ? 'oldWork' : null;
}
