import { getRecord } from '../../database/queries/records';
import { listVisitJobs } from '../../database/queries/workProofs';
import type { ForeignDecree } from '../../domain/certificates/foreignDecree';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  writeDocuments,
  type DocumentSession,
  type DocumentTransaction,
} from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';

/** Keeps `decree` on the property, beside the rows of its other jobs, and stores the Formblatt. */
export function createWorkProof(
  session: DocumentSession,
  visit: EntityRecord<'visit'>,
  decree: ForeignDecree,
): Promise<EntityRecord<'document'>> {
  return writeDocuments(session, async (transaction) => {
    const { writer } = transaction;
    const property = await getRecord(writer.db, 'property', visit.propertyId);
    const otherRows = (property.foreignDecree?.decreeRows ?? []).filter(
      (storedRow) => !decree.decreeRows.some(({ jobKey }) => jobKey === storedRow.jobKey),
    );
    const foreignDecree = { ...decree, decreeRows: [...otherRows, ...decree.decreeRows] };
    await writer.updateRecord('property', property.id, { foreignDecree });
    return storeReport(transaction, { type: 'workProof', visitId: visit.id });
  });
}

/** Stores the visit's Formblatt if the decree on file has a row for each of its jobs. */
export async function storeWorkProofIfComplete(
  transaction: DocumentTransaction,
  visitId: string,
): Promise<EntityRecord<'document'> | null> {
  const jobs = await listVisitJobs(transaction.writer.db, visitId);
  const isComplete = jobs.length > 0 && jobs.every(({ number }) => number !== '');
  return isComplete ? storeReport(transaction, { type: 'workProof', visitId }) : null;
}

export async function removeForeignDecree(
  { store }: Pick<DocumentSession, 'store'>,
  propertyId: string,
): Promise<void> {
  await store.write((writer) =>
    writer.updateRecord('property', propertyId, { foreignDecree: null }),
  );
}
