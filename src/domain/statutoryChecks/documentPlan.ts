import type { BilledFee } from '../entities/invoice';
import type { UserRole } from '../entities/user';
import { countCheckFees, countUnmeasuredChimneys } from '../fees/checkFees';
import { countDecreeFees } from '../fees/decreeFee';
import { buildFeeItems, subtractFeeQuantities, type FeeQuantities } from '../fees/feeLines';
import { buildPricedItem } from '../invoices/invoiceDraft';
import type { InvoiceItem } from '../invoices/invoiceTotals';
import { measureWork } from '../invoices/workQuantities';
import { isDecreeOfCheck } from './checkDecrees';
import type { CheckFile, OwnerFile } from './checkFile';
import type { StatutoryCheck } from './surveyHistory';

/** Where the user departs from what is proposed for one owner. */
export interface DocumentChoice {
  issuesDecree?: boolean;
  /** The addressee was heard at the check: VwVfG § 28. */
  isHeard?: boolean;
  issuesInvoice?: boolean;
  /** By the number of a row of the fee table, or the id of a price item. */
  quantities?: FeeQuantities;
}

/** By `getOwnerKey`. */
export type DocumentChoices = Partial<Record<string, DocumentChoice>>;

export interface FeeProposal {
  quantities: FeeQuantities;
  items: InvoiceItem[];
  /** Without the decree that is yet to be issued. */
  billedFees: BilledFee[];
  /** Chimneys whose metres are missing from `quantities`. */
  unmeasuredChimneyCount: number;
}

/** What is issued for one owner. */
interface DocumentPlan {
  issuesCertificate: boolean;
  issuesDecree: boolean;
  issuesInvoice: boolean;
  /** Null if all has been billed. */
  fee: FeeProposal | null;
}

export function getOwnerKey({ unitId }: Pick<OwnerFile, 'unitId'>): string {
  return unitId ?? 'house';
}

/** By default the decree and the fees wait until the survey has seen all of the owner's installations. */
export function planDocuments(
  file: CheckFile,
  owner: OwnerFile,
  role: UserRole,
  choice: DocumentChoice = {},
): DocumentPlan {
  const isComplete = owner.openInstallations.length === 0;
  const issuesDecree =
    role === 'master' && owner.decreeProposal !== null && (choice.issuesDecree ?? isComplete);
  const fee = proposeFee(file, owner, issuesDecree, choice.quantities);
  return {
    issuesCertificate: !owner.isCertificateCurrent,
    issuesDecree,
    issuesInvoice: fee !== null && fee.items.length > 0 && (choice.issuesInvoice ?? isComplete),
    fee,
  };
}

export function hasDocumentsToIssue(plan: DocumentPlan): boolean {
  return plan.issuesCertificate || plan.issuesDecree || plan.issuesInvoice;
}

/** The fees of the whole check less those of its billed records, so that a base fee is due once. */
function proposeFee(
  file: CheckFile,
  owner: OwnerFile,
  issuesDecree: boolean,
  chosenQuantities: FeeQuantities = {},
): FeeProposal | null {
  const { unitId, parts, billedParts, lastPart, decree, isDecreeBilled, feeTable } = owner;
  const unbilledParts = parts.filter((part) => !billedParts.includes(part));
  const unbilledDecrees =
    decree && isDecreeOfCheck(decree, lastPart) && !isDecreeBilled ? [decree] : [];
  const chargedDecree = issuesDecree && !isDecreeBilled ? owner.decreeProposal : unbilledDecrees[0];
  if (unbilledParts.length === 0 && !chargedDecree) return null;

  const quantities = {
    ...subtractFeeQuantities(countCheckFees(parts, file), countCheckFees(billedParts, file)),
    ...(chargedDecree && countDecreeFees(chargedDecree.decreeRows, file.installations, feeTable)),
    ...countOwnPrices(unbilledParts, file),
    ...chosenQuantities,
  };
  const ownItems = file.priceItems.flatMap((priceItem) => {
    const quantity = quantities[priceItem.id];
    return quantity ? buildPricedItem(priceItem, quantity) : [];
  });
  return {
    quantities,
    items: [...ownItems, ...buildFeeItems(quantities, feeTable)],
    billedFees: [
      ...unbilledParts.map((part) => buildCheckFee(part, unitId)),
      ...unbilledDecrees.map(({ id }) => ({ sourceId: id, unitId })),
    ],
    unmeasuredChimneyCount:
      '2.3.1' in chosenQuantities ? 0 : countUnmeasuredChimneys(unbilledParts, file),
  };
}

function buildCheckFee(
  { id, installationResults }: StatutoryCheck,
  unitId: string | null,
): BilledFee {
  const coveredUnitIds = new Set(installationResults.flatMap((result) => result.unitId ?? []));
  return { sourceId: id, unitId, coveredUnitIds: [...coveredUnitIds] };
}

/** By the id of each of the master's price items. One without a unit is due once. */
function countOwnPrices(
  parts: readonly StatutoryCheck[],
  { priceItems, installations }: CheckFile,
): FeeQuantities {
  const results = parts.flatMap(({ installationResults }) => installationResults);
  if (results.length === 0 || priceItems.length === 0) return {};
  const work = results
    .filter(({ kind }) => kind === 'fireplace')
    .map((result) => ({ ...result, task: 'acceptance', quantity: 1 }));
  const unitCounts = { ...measureWork(work, installations)[0]?.unitCounts, visit: 1 };
  return Object.fromEntries(
    priceItems.map(({ id, billingUnit }) => [
      id,
      Math.ceil(unitCounts[billingUnit ?? 'visit'] ?? 0),
    ]),
  );
}
