import { listEffectiveDecrees, type Decree } from '../decrees/decreeHistory';
import type { DecreeDraft } from '../decrees/proposeDecree';
import type { EntityRecord } from '../entities/registry';
import type { FeeBasis } from '../fees/checkFees';
import type { FeeTable } from '../fees/feeTable';
import type { OwnerShare } from './ownerShares';
import { getFirstPartId, type StatutoryCheck } from './surveyHistory';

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
}

/** A check with its follow-ups, and all that its documents are made from. */
export interface CheckFile extends FeeBasis {
  parts: StatutoryCheck[];
  lastPart: StatutoryCheck;
  owners: OwnerFile[];
  /** What a follow-up would see today. 0 once the survey is complete, or has been superseded. */
  openInstallationCount: number;
  /** The date of the work that is still to be billed, whose rates `feeTable` holds. */
  serviceDate: string;
  feeTable: FeeTable;
  /** The master's prices for an acceptance. Empty for the other kinds. */
  priceItems: EntityRecord<'priceItem'>[];
  /** The property's invoices in force that bill a check which another device has taken back. */
  groundlessInvoices: EntityRecord<'invoice'>[];
}

/** SchfHwG § 14a(1) and (4). */
export function callsForDecree({ kind, result, usedForm }: StatutoryCheck): boolean {
  if (kind === 'acceptance') return result !== 'refused' && (usedForm?.isFinalStage ?? true);
  return kind === 'survey';
}

/**
 * The decree for `unitId` that names the check, or else one that came after its record `part`.
 * `decrees` are all of the property's.
 */
export function findFollowingDecree(
  part: StatutoryCheck,
  unitId: string | null,
  decrees: readonly Decree[],
): Decree | null {
  const candidates = listEffectiveDecrees(decrees).filter((decree) => decree.unitId === unitId);
  return (
    candidates.findLast(({ sourceId }) => sourceId === getFirstPartId(part)) ??
    candidates.find(
      ({ issuedOn, createdAt }) => issuedOn >= part.date && createdAt > part.createdAt,
    ) ??
    null
  );
}

/** Whether the check has seen a fireplace, and no owner has got a decree since. */
export function lacksDecree(check: StatutoryCheck, decrees: readonly Decree[]): boolean {
  const unitIds = [...new Set(decrees.map(({ unitId }) => unitId))];
  return (
    callsForDecree(check) &&
    check.installationResults.some(({ kind }) => kind === 'fireplace') &&
    !unitIds.some((unitId) => findFollowingDecree(check, unitId, decrees))
  );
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
