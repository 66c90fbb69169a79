import type { ReportRequest } from '../../documents/kinds';
import { CERTIFICATE_TYPES } from '../../documents/kinds/checkCertificate';
import type { DocumentReference } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import type { CheckFile, OwnerFile } from '../../domain/statutoryChecks/checkFile';
import {
  getOwnerKey,
  hasDocumentsToIssue,
  planDocuments,
  type DocumentChoice,
  type DocumentChoices,
} from '../../domain/statutoryChecks/documentPlan';
import { getFirstPartId } from '../../domain/statutoryChecks/surveyHistory';
import { issueDecree, type IssuedDecree } from '../decrees/decrees';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';
import { issueFeeInvoice } from '../fees/feeInvoices';
import { loadCheckFile } from './loadCheckFile';
import { getPermittedInspector } from './recordCheck';

type OwnerDocuments = Pick<OwnerFile, 'certificate' | 'decreeLetter' | 'invoices'>;

/**
 * Issues the certificates, decrees and fee invoices that the check still lacks. Returns all documents
 * of each owner who has got a new one.
 */
export async function issueCheckDocuments(
  transaction: DocumentTransaction,
  checkId: string,
  choices: DocumentChoices = {},
): Promise<DocumentReference[]> {
  const file = await loadCheckFile(transaction.writer.db, checkId, transaction.today);
  if (!file) throw new AppError('recordNotFound', `statutoryCheck ${checkId} is missing or voided`);
  await getPermittedInspector(transaction, file.lastPart.kind);
  const documents: DocumentReference[] = [];
  for (const owner of file.owners) {
    const choice = choices[getOwnerKey(owner)] ?? {};
    documents.push(...(await issueOwnerDocuments(transaction, file, owner, choice)));
  }
  return documents;
}

export function listOwnerDocuments({
  certificate,
  decreeLetter,
  invoices,
}: OwnerDocuments): DocumentReference[] {
  const letters = [certificate, decreeLetter].filter((letter) => letter !== null);
  return [
    ...letters.map(({ id }) => ({ entity: 'document', recordId: id }) as const),
    ...invoices.map(({ id }) => ({ entity: 'invoice', recordId: id }) as const),
  ];
}

async function issueOwnerDocuments(
  transaction: DocumentTransaction,
  file: CheckFile,
  owner: OwnerFile,
  choice: DocumentChoice,
): Promise<DocumentReference[]> {
  const plan = planDocuments(file, owner, transaction.user.role, choice);
  if (!hasDocumentsToIssue(plan)) return [];
  if (!owner.addressee) {
    throw new AppError('ownerMissing', `property ${owner.lastPart.propertyId} has no owner`);
  }
  const certificate = plan.issuesCertificate
    ? await storeReport(transaction, getCertificateRequest(owner))
    : owner.certificate;
  const issued = plan.issuesDecree ? await issueProposedDecree(transaction, owner, choice) : null;
  const invoices = [...owner.invoices];
  if (plan.issuesInvoice && plan.fee) {
    const decreeFees = issued ? [{ sourceId: issued.decree.id, unitId: owner.unitId }] : [];
    const invoice = await issueFeeInvoice(transaction, {
      propertyId: file.lastPart.propertyId,
      owner: owner.addressee,
      serviceDate: owner.serviceDate,
      items: plan.fee.items,
      billedFees: [...plan.fee.billedFees, ...decreeFees],
    });
    invoices.push(invoice);
  }
  const decreeLetter = issued?.letter ?? owner.decreeLetter;
  return listOwnerDocuments({ certificate, decreeLetter, invoices });
}

/** An outdated certificate keeps its request, so that the new version replaces it. */
function getCertificateRequest({ certificate, unitId, parts, lastPart }: OwnerFile): ReportRequest {
  if (certificate?.reportRequest) return certificate.reportRequest as ReportRequest;
  return {
    type: CERTIFICATE_TYPES[lastPart.kind],
    checkId: lastPart.id,
    unitId,
    defectIds: [...new Set(parts.flatMap(({ defectIds }) => defectIds))].sort(),
  };
}

async function issueProposedDecree(
  transaction: DocumentTransaction,
  { decreeProposal, addressee, lastPart }: OwnerFile,
  { isHeard }: DocumentChoice,
): Promise<IssuedDecree | null> {
  if (!decreeProposal) return null;
  const hearing = isHeard && addressee && { heardName: addressee.name, heardOn: lastPart.date };
  return issueDecree(
    transaction,
    { ...decreeProposal, ...hearing },
    {
      origin: lastPart.kind === 'acceptance' ? 'acceptance' : 'survey',
      sourceId: getFirstPartId(lastPart),
    },
  );
}
