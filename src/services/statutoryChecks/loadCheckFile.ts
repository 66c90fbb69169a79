import { loadAddressBook } from '../../database/queries/contacts';
import { listDecrees, loadDecreeProposal } from '../../database/queries/decrees';
import { loadFeeTable } from '../../database/queries/fees';
import { listPriceItems } from '../../database/queries/invoices';
import { findRecord, listPropertyRecords } from '../../database/queries/records';
import { listDocuments } from '../../database/queries/reports';
import { listStatutoryChecks } from '../../database/queries/statutoryChecks';
import type { Database } from '../../database/schema';
import type { Decree } from '../../domain/decrees/decreeHistory';
import { findAddressee, type AddressBook } from '../../domain/documents/addressee';
import { findLatestVersion } from '../../domain/documents/versions';
import type { EntityRecord } from '../../domain/entities/registry';
import { billsFee } from '../../domain/invoices/duplicateInvoices';
import { listInvoicesInForce } from '../../domain/payments/invoiceAccount';
import {
  callsForDecree,
  findFollowingDecree,
  listFeeInvoices,
  type CheckFile,
  type OwnerFile,
} from '../../domain/statutoryChecks/checkFile';
import { listOwnerShares, type OwnerShare } from '../../domain/statutoryChecks/ownerShares';
import {
  listAwaitedInstallations,
  listCheckParts,
} from '../../domain/statutoryChecks/surveyHistory';
import { isOutdated } from '../documents/versionState';

type Invoice = EntityRecord<'invoice'>;

interface PropertyPapers extends AddressBook {
  documents: EntityRecord<'document'>[];
  decrees: Decree[];
  /** Those in force. */
  invoices: Invoice[];
}

/** Null if the check has been taken back, or is not on this device. */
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

  const [addressBook, installations, defects, documents, decrees, allInvoices] = await Promise.all([
    loadAddressBook(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
    listPropertyRecords(db, 'defect', propertyId),
    listDocuments(db, propertyId),
    listDecrees(db, propertyId),
    listPropertyRecords(db, 'invoice', propertyId),
  ]);
  const invoices = listInvoicesInForce(allInvoices);
  const papers = { ...addressBook, documents, decrees, invoices };
  const owners: OwnerFile[] = [];
  for (const share of listOwnerShares(parts, { ...addressBook, installations, defects }, today)) {
    owners.push(await loadOwnerFile(db, share, papers, today));
  }
  const isLatestOfKind = checks.findLast((other) => other.kind === kind) === lastPart;
  const isCheckBilled = owners.every(
    (owner) => listFeeInvoices(owner.invoices, [owner.lastPart.id]).length > 0,
  );
  // Once the check is billed, only today's decree is left.
  const serviceDate = isCheckBilled ? today : lastPart.date;
  const priceItems = kind === 'acceptance' ? await listPriceItems(db) : [];
  const records = await listPropertyRecords(db, 'statutoryCheck', propertyId);
  return {
    parts,
    lastPart,
    owners,
    openInstallationCount: isLatestOfKind
      ? listAwaitedInstallations(parts, installations, today).length
      : 0,
    installations,
    earlierChecks: checks.filter((other) => !parts.includes(other) && other.date <= lastPart.date),
    serviceDate,
    feeTable: await loadFeeTable(db, serviceDate),
    priceItems: priceItems.filter(({ task }) => task === kind),
    groundlessInvoices: listFeeInvoices(
      invoices,
      records.flatMap(({ voidsId }) => voidsId ?? []),
    ),
  };
}

async function loadOwnerFile(
  db: Database,
  share: OwnerShare,
  papers: PropertyPapers,
  today: string,
): Promise<OwnerFile> {
  const { unitId, parts, lastPart } = share;
  const findLetter = (sourceId: string): EntityRecord<'document'> | null =>
    findLatestVersion(
      papers.documents.filter(
        (version) =>
          version.sourceId === sourceId &&
          version.unitId === unitId &&
          !version.recipient?.isAuthority,
      ),
    ) ?? null;
  const certificate = findLetter(lastPart.id);
  const isDecreeDue =
    callsForDecree(lastPart) && parts.some((part) => part.installationResults.length > 0);
  const decree = isDecreeDue ? findFollowingDecree(lastPart, unitId, papers.decrees) : null;
  const proposal =
    isDecreeDue && !decree
      ? await loadDecreeProposal(db, lastPart.propertyId, unitId, today)
      : null;
  const sources = decree ? [...parts, decree] : parts;
  return {
    ...share,
    addressee: findAddressee('owner', papers, unitId),
    certificate,
    isCertificateCurrent: certificate !== null && !(await isOutdated(db, certificate)),
    decree,
    decreeLetter: decree && findLetter(decree.id),
    decreeProposal: proposal?.decreeRows.length ? proposal : null,
    invoices: papers.invoices.filter((invoice) =>
      sources.some(({ id }) => billsFee(invoice, { sourceId: id, unitId })),
    ),
  };
}
