import { getRecord } from '../../database/queries/records';
import type { Letterhead } from '../../documents/frame/page';
import { buildIssuer } from '../../domain/documents/parties';
import { hasErrorCode } from '../../domain/errors/appError';
import { buildDataUri } from '../../domain/files/dataUri';
import { getMediaType } from '../../domain/files/fileKey';
import type { FileReference, FileStore } from '../files/fileStore';
import type { Session } from '../session/session';

async function readDataUri(files: FileStore, reference: FileReference): Promise<string> {
  const bytes = await files.readFile(reference);
  return buildDataUri(getMediaType(reference.fileKey), bytes);
}

/** The firm's current letterhead. It reads a file, so it cannot run inside `store.write`. */
export async function loadLetterhead({
  store,
  files,
  user,
}: Pick<Session, 'store' | 'files' | 'user'>): Promise<Letterhead> {
  const district = await getRecord(store.db, 'district', user.districtId);
  const letterhead = {
    issuer: buildIssuer(district),
    language: district.documentLanguage,
    logoDataUri: null,
  };
  if (!district.logoUri) return letterhead;
  try {
    const reference = {
      entity: 'district',
      recordId: district.id,
      fileKey: district.logoUri,
    } as const;
    return { ...letterhead, logoDataUri: await readDataUri(files, reference) };
  } catch (error) {
    // A logo that has not been downloaded yet must not block an invoice.
    if (hasErrorCode(error, 'fileUnavailable')) return letterhead;
    throw error;
  }
}
