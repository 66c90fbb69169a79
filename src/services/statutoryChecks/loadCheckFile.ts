import {
  loadDecreeProposalRecords,
  type DecreeProposalRecords,
} from '../../database/queries/decrees';
import { loadFeeTable } from '../../database/queries/fees';
import { listPriceItems } from '../../database/queries/invoices';
import { findRecord, listPropertyRecords } from '../../database/queries/records';
import { listDocuments } from '../../database/queries/reports';
import { listStatutoryChecks } from '../../database/queries/statutoryChecks';
import type { Database } from '../../database/schema';
import type { Decree } from '../../domain/decrees/decreeHistory';
import { proposeDecree } from '../../domain/decrees/proposeDecree';
import { findAddressee } from '../../domain/documents/addressee';
import { findLatestVersion } from '../../domain/documents/versions';
import type { EntityRecord } from '../../domain/entities/registry';
import { billsFee } from '../../domain/invoices/duplicateInvoices';
import { listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import {
  isDecreeDue,
  isDecreeOfCheck,
  listFollowingDecrees,
} from '../../domain/statutoryChecks/checkDecrees';
import {
  listFeeInvoices,
  type CheckFile,
  type OwnerFile,
} from '../../domain/statutoryChecks/checkFile';
import { listOwnerShares, type OwnerShare } from '../../domain/statutoryChecks/ownerShares';
import {
  listAwaitedInstallations,
  listCheckParts,
  listEarlierChecks,
} from '../../domain/statutoryChecks/surveyHistory';
import { isOutdated } from '../documents/versionState';

interface PropertyRecords extends DecreeProposalRecords {
  defects: EntityRecord<'defect'>[];
  documents: EntityRecord<'document'>[];
  /** Those in force. */
  invoices: EntityRecord<'invoice'>[];
}

/** Null if the check is voided, or is not on this device. */
export async function loadCheckFile(
  db: Database,
  checkId: string,
  today: string,
): Promise<CheckFile | null> {
  const check = await findRecord(db, 'statutoryCheck', checkId);
  if (!check) return null;
  const { propertyId, kind } = check;
  const checks = await listStatutoryChecks(db, propertyId);
  const parts = listCheckParts(check, checks);
  const lastPart = parts.at(-1);
  if (!lastPart) return null;

  const house = {
    ...(await loadDecreeProposalRecords(db, propertyId)),
    defects: await listPropertyRecords(db, 'defect', propertyId),
    documents: await listDocuments(db, propertyId),
    invoices: listInvoicesInForce(await listPropertyRecords(db, 'invoice', propertyId)),
  };
  const owners: OwnerFile[] = [];
  for (const share of listOwnerShares(parts, house, today)) {
    owners.push(await loadOwnerFile(db, share, house, today));
  }
  const isLatestOfKind = checks.findLast((other) => other.kind === kind) === lastPart;
  const priceItems = kind === 'acceptance' ? await listPriceItems(db) : [];
  const records = await listPropertyRecords(db, 'statutoryCheck', propertyId);
  return {
    parts,
    lastPart,
    owners,
    openInstallationCount: isLatestOfKind
      ? listAwaitedInstallations(parts, house.installations, today).length
      : 0,
    installations: house.installations,
    earlierChecks: listEarlierChecks(lastPart, checks),
    priceItems: priceItems.filter(({ task }) => task === kind),
    voidedCheckInvoices: listFeeInvoices(
      house.invoices,
      records.flatMap(({ voidsId }) => voidsId ?? []),
    ),
  };
}

async function loadOwnerFile(
  db: Database,
  share: OwnerShare,
  house: PropertyRecords,
  today: string,
): Promise<OwnerFile> {
  const { unitId, parts, lastPart } = share;
  const findLetter = (sourceId: string): EntityRecord<'document'> | null =>
    findLatestVersion(
      house.documents.filter(
        (version) => version.sourceId === sourceId && version.unitId === unitId,
      ),
    ) ?? null;
  const certificate = findLetter(lastPart.id);
  const { decree, decreeProposal } = resolveDecree(share, house, today);
  const billing = summarizeBilling(share, decree, house);
  const isCheckBilled = billing.billedParts.length === parts.length;
  const serviceDate = isCheckBilled ? (decree?.issuedOn ?? today) : lastPart.date;
  return {
    ...share,
    ...billing,
    addressee: findAddressee('owner', house, unitId),
    certificate,
    isCertificateCurrent: certificate !== null && !(await isOutdated(db, certificate)),
    decree,
    decreeLetter: decree && findLetter(decree.id),
    decreeProposal,
    serviceDate,
    feeTable: await loadFeeTable(db, serviceDate),
  };
}

function resolveDecree(
  share: OwnerShare,
  house: PropertyRecords,
  today: string,
): Pick<OwnerFile, 'decree' | 'decreeProposal'> {
  const { unitId, lastPart } = share;
  // A decree from before the check was entered cannot rest on its findings.
  const decrees = listFollowingDecrees(lastPart, house).filter(
    (decree) => isDecreeOfCheck(decree, lastPart) || decree.createdAt > lastPart.createdAt,
  );
  if (isDecreeDue(share, decrees, house, today)) {
    return {
      decree: null,
      decreeProposal: proposeDecree(house, unitId, house.streetPeriods, today),
    };
  }
  const ownDecrees = decrees.filter((decree) => decree.unitId === unitId);
  const checkDecree = ownDecrees.findLast((decree) => isDecreeOfCheck(decree, lastPart));
  return { decree: checkDecree ?? ownDecrees[0] ?? null, decreeProposal: null };
}

function summarizeBilling(
  { unitId, parts, lastPart }: OwnerShare,
  decree: Decree | null,
  { decrees, invoices }: PropertyRecords,
): Pick<OwnerFile, 'invoices' | 'billedParts' | 'isDecreeBilled'> {
  const isBilled = ({ id: sourceId }: { id: string }): boolean =>
    invoices.some((invoice) => billsFee(invoice, { sourceId, unitId }));
  const ownDecrees = decrees.filter(
    (other) => other === decree || (other.unitId === unitId && isDecreeOfCheck(other, lastPart)),
  );
  const sourceIds = [...parts, ...ownDecrees].map(({ id }) => id);
  return {
    invoices: listFeeInvoices(invoices, sourceIds).filter(({ billedFees }) =>
      billedFees.some((fee) => fee.unitId === unitId),
    ),
    billedParts: parts.filter(isBilled),
    isDecreeBilled: ownDecrees.some(isBilled),
  };
}
