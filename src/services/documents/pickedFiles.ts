import type { EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { MEDIA_TYPES } from '../../domain/files/fileKey';
import { LIMITS, MEBIBYTE } from '../../domain/limits';
import { updateFirm } from '../firm/firmSettings';
import { assertDecodable } from '../photos/photoFiles';
import type { DocumentSession } from './documentTransaction';

// The logo is embedded in every PDF.
const LOGO_BYTES = MEBIBYTE;
// PDF readers accept the header anywhere in the first kilobyte.
const HEADER_BYTES = 1024;
const HEADER_PATTERNS = { pdf: /%PDF-/, png: /^\x89PNG/, jpg: /^\xff\xd8\xff/ };

interface FileRequirements {
  extensions: readonly (keyof typeof HEADER_PATTERNS)[];
  maxBytes: number;
  typeErrorCode: string;
  /** Throws if the file at `uri` is damaged after its header. */
  checkContent?(uri: string): Promise<void>;
}

/** Lets the user pick a file and stores it. Returns null if they cancel. */
async function pickFile(
  { platform, files }: DocumentSession,
  { extensions, maxBytes, typeErrorCode, checkContent }: FileRequirements,
): Promise<{ name: string; fileKey: string } | null> {
  function assertSize(sizeInBytes: number): void {
    if (sizeInBytes <= maxBytes) return;
    throw new AppError('pickedFileTooLarge', `${sizeInBytes} bytes exceed maxBytes ${maxBytes}`, {
      megabytes: maxBytes / MEBIBYTE,
    });
  }

  const picked = await platform.documentPicker.pickDocument(
    extensions.map((extension) => MEDIA_TYPES[extension]),
  );
  if (!picked) return null;
  assertSize(picked.sizeInBytes ?? 0);
  const bytes = await platform.fileSystem.readUri(picked.uri);
  assertSize(bytes.length);

  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  const extension = extensions.find((candidate) => HEADER_PATTERNS[candidate].test(header));
  if (!extension)
    throw new AppError(
      typeErrorCode,
      `The file's header matches none of: ${extensions.join(', ')}`,
    );
  await checkContent?.(picked.uri);
  return { name: picked.name, fileKey: await files.saveFile(bytes, extension) };
}

/** Adds a picked PDF to a house file, or to the district's documents if `propertyId` is null. */
export async function attachPdf(
  session: DocumentSession,
  propertyId: string | null,
): Promise<EntityRecord<'document'> | null> {
  const file = await pickFile(session, {
    extensions: ['pdf'],
    maxBytes: LIMITS.fileBytes,
    typeErrorCode: 'notAPdf',
  });
  if (!file) return null;
  return session.store.write((writer) =>
    writer.createRecord('document', {
      propertyId,
      userId: session.user.id,
      title: file.name.replace(/\.pdf$/i, '').trim() || 'PDF',
      kind: 'other',
      pdfUri: file.fileKey,
      createdAt: session.platform.clock.getNow().toISOString(),
    }),
  );
}

export async function pickLogo(session: DocumentSession): Promise<void> {
  const file = await pickFile(session, {
    extensions: ['png', 'jpg'],
    maxBytes: LOGO_BYTES,
    typeErrorCode: 'notALogo',
    checkContent: (uri) =>
      assertDecodable(session, uri).catch((error: unknown) => {
        throw new AppError('logoUnreadable', `The logo cannot be decoded: ${String(error)}`);
      }),
  });
  if (file) await updateFirm(session, { logoUri: file.fileKey });
}
