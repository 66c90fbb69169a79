import { findRecord, listRecords } from '../../database/queries/records';
import { listDocuments } from '../../database/queries/reports';
import type { Database } from '../../database/schema';
import { listLaterVersions } from '../../domain/documents/versions';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';

interface SigningState {
  sendableDocuments: DocumentReference[];
  unsignedDocuments: EntityRecord<'document'>[];
}

/** The certificates among `documents` that lack their sweep's signature. */
export async function listUnsignedDocuments(
  db: Database,
  documents: readonly DocumentReference[],
): Promise<EntityRecord<'document'>[]> {
  const ids = documents
    .filter(({ entity }) => entity === 'document')
    .map(({ recordId }) => recordId);
  const records = await listRecords(db, 'document', ids);
  return records.filter(({ awaitedSignerId }) => awaitedSignerId !== null);
}

export async function assertSigned(
  db: Database,
  documents: readonly DocumentReference[],
): Promise<void> {
  const [unsigned] = await listUnsignedDocuments(db, documents);
  if (!unsigned) return;
  throw new AppError(
    'certificateUnsigned',
    `document ${unsigned.id} lacks the signature of ${unsigned.awaitedSignerId}`,
  );
}

/** Of each unsigned document, the latest version counts. */
export async function loadSigningState(
  db: Database,
  references: readonly DocumentReference[],
): Promise<SigningState> {
  const documents: DocumentReference[] = [];
  for (const reference of references) documents.push(await skipUnsignedVersion(db, reference));
  const unsignedDocuments = await listUnsignedDocuments(db, documents);
  const sendableDocuments = documents.filter(
    ({ recordId }) => !unsignedDocuments.some(({ id }) => id === recordId),
  );
  return { sendableDocuments, unsignedDocuments };
}

async function skipUnsignedVersion(
  db: Database,
  reference: DocumentReference,
): Promise<DocumentReference> {
  const version =
    reference.entity === 'document' ? await findRecord(db, 'document', reference.recordId) : null;
  if (!version?.awaitedSignerId) return reference;
  const versions = listLaterVersions(version, await listDocuments(db, version.propertyId));
  return { entity: 'document', recordId: (versions.at(-1) ?? version).id };
}
