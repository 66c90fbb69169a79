import { groupItems } from '../collections/groupItems';
import type { AddressBook } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { billsFee } from '../invoices/duplicateInvoices';
import { listOwnerShares, type OwnerShare } from '../statutoryChecks/ownerShares';
import {
  getFirstPartId,
  listEarlierChecks,
  type StatutoryCheck,
} from '../statutoryChecks/surveyHistory';
import { countCheckFees } from './checkFees';
import { subtractFeeQuantities } from './feeLines';

/** The records of one property. */
interface FeeRecords extends AddressBook {
  /** Neither voids nor voided, oldest first. */
  checks: readonly StatutoryCheck[];
  installations: readonly EntityRecord<'installation'>[];
  defects: readonly EntityRecord<'defect'>[];
  /** Those in force. */
  invoices: readonly EntityRecord<'invoice'>[];
  priceList: readonly EntityRecord<'priceItem'>[];
}

/** The last record of each check for which at least one owner has not been billed. */
export function selectUnbilledChecks(records: FeeRecords, today: string): StatutoryCheck[] {
  return [...groupItems(records.checks, getFirstPartId).values()]
    .filter((parts) =>
      listOwnerShares(parts, records, today).some((share) => hasUnbilledFee(share, records)),
    )
    .flatMap((parts) => parts.slice(-1));
}

function hasUnbilledFee(
  { unitId, parts, lastPart }: OwnerShare,
  { checks, installations, invoices, priceList }: FeeRecords,
): boolean {
  const billedParts = parts.filter(({ id: sourceId }) =>
    invoices.some((invoice) => billsFee(invoice, { sourceId, unitId })),
  );
  if (billedParts.length === parts.length) return false;
  if (lastPart.kind === 'acceptance' && priceList.some(({ task }) => task === 'acceptance'))
    return true;
  const basis = { installations, earlierChecks: listEarlierChecks(lastPart, checks) };
  const quantities = subtractFeeQuantities(
    countCheckFees(parts, basis),
    countCheckFees(billedParts, basis),
  );
  return Object.values(quantities).some((quantity = 0) => quantity > 0);
}
