import type { Decree } from '../decrees/decreeHistory';
import type { DecreeDraft } from '../decrees/proposeDecree';
import type { EntityRecord } from '../entities/registry';
import type { FeeBasis } from '../fees/checkFees';
import type { FeeTable } from '../fees/feeTable';
import type { OwnerShare } from './ownerShares';
import type { StatutoryCheck } from './surveyHistory';

/** An owner's share of a check, with the documents that have been made of it. */
export interface OwnerFile extends OwnerShare {
  /** Null while no owner or manager is on file. */
  addressee: EntityRecord<'contact'> | null;
  /** The latest version. */
  certificate: EntityRecord<'document'> | null;
  isCertificateCurrent: boolean;
  decree: Decree | null;
  decreeLetter: EntityRecord<'document'> | null;
  /** Set while a decree is outstanding. */
  decreeProposal: DecreeDraft | null;
  /** Those in force that bill the share or its decree. */
  invoices: EntityRecord<'invoice'>[];
  /** Those of `parts` that were billed, to this owner or to the house's before the flat was sold. */
  billedParts: StatutoryCheck[];
  /** Also if the billed decree was voided, because its replacement is free. */
  isDecreeBilled: boolean;
  /** The date of the work that is still to be billed, whose rates `feeTable` holds. */
  serviceDate: string;
  feeTable: FeeTable;
}

/** A check with its follow-ups, and all that its documents are made from. */
export interface CheckFile extends FeeBasis {
  parts: StatutoryCheck[];
  lastPart: StatutoryCheck;
  owners: OwnerFile[];
  /** What a follow-up would see today. 0 once the survey is complete, or has been superseded. */
  openInstallationCount: number;
  /** The master's prices for an acceptance. Empty for the other kinds. */
  priceItems: EntityRecord<'priceItem'>[];
  /** The property's invoices in force that bill a check which another device has voided. */
  voidedCheckInvoices: EntityRecord<'invoice'>[];
}

/** Those of `invoices` that bill any owner for one of `sourceIds`. */
export function listFeeInvoices(
  invoices: readonly EntityRecord<'invoice'>[],
  sourceIds: readonly string[],
): EntityRecord<'invoice'>[] {
  return invoices.filter(({ billedFees }) =>
    billedFees.some(({ sourceId }) => sourceIds.includes(sourceId)),
  );
}
