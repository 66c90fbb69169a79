import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { field } from '../../src/domain/entities/fields';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import { uuidSchema } from '../../src/domain/entities/schemas';
import { AppError } from '../../src/domain/errors/appError';
import type { FileReference, FileStatusResponse } from '../../src/domain/sync/protocol';
import { checkFileSize } from '../../src/domain/sync/recordLimits';
import type { Principal } from '../auth/principal';
import { parseInput } from '../http/validation';
import { writeToDistrict } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { checkDownloadAccess, checkUploadAccess } from './fileAccess';
import type { FileContext } from './fileStorage';
import { findRecordFile, saveFileStream } from './fileStorage';
import { completeUpload, countReceivedBytes, saveChunk } from './partialUploads';
import { sendRecordFile } from './sendRecordFile';

const FILE_ROUTE = '/files/:entity/:recordId/:fileKey';

const fileSchema = yup.object({
  entity: yup.string().oneOf(ENTITY_NAMES).required(),
  recordId: uuidSchema,
  fileKey: field.file().schema,
});

const chunkSchema = yup.object({
  offset: yup.number().integer().min(0).max(yup.ref('size')).required(),
  size: yup.number().integer().min(0).required(),
});

export function registerFileRoutes(
  app: FastifyInstance,
  context: WriteContext & FileContext,
): void {
  // The upload handlers stream the body to disk, after they have checked access.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(FILE_ROUTE, (request) => receiveFile(context, request));
  app.patch(FILE_ROUTE, (request) => receiveChunk(context, request));

  app.get(`${FILE_ROUTE}/status`, async (request): Promise<FileStatusResponse> => {
    const file = parseInput(fileSchema, request.params);
    await checkUploadAccess(context.db, request.principal, file);
    if (await findRecordFile(context, file)) return { isStored: true };
    const upload = { fileKey: file.fileKey, deviceId: request.principal.deviceId };
    return { isStored: false, receivedBytes: await countReceivedBytes(context, upload) };
  });

  app.get(FILE_ROUTE, { compress: false }, async (request, reply) => {
    const file = parseInput(fileSchema, request.params);
    await checkDownloadAccess(context.db, request.principal, file);
    return sendRecordFile(context, file, reply);
  });
}

async function receiveFile(
  context: WriteContext & FileContext,
  request: FastifyRequest,
): Promise<FileStatusResponse> {
  const file = parseInput(fileSchema, request.params);
  checkFileSize(Number(request.headers['content-length'] ?? 0));
  await checkUploadAccess(context.db, request.principal, file);
  await saveFileStream(context, file.fileKey, readBody(request));
  return confirmFile(context, request.principal, file);
}

async function receiveChunk(
  context: WriteContext & FileContext,
  request: FastifyRequest,
): Promise<FileStatusResponse> {
  const file = parseInput(fileSchema, request.params);
  const { offset, size } = parseInput(chunkSchema, request.query);
  checkFileSize(size);
  await checkUploadAccess(context.db, request.principal, file);
  if (await findRecordFile(context, file)) return { isStored: true };
  const upload = { fileKey: file.fileKey, deviceId: request.principal.deviceId };
  // A chunk that would leave a gap is ignored. The response says where to continue.
  if (offset <= (await countReceivedBytes(context, upload))) {
    await saveChunk(context, upload, { offset, size, body: readBody(request) });
  }
  const receivedBytes = await countReceivedBytes(context, upload);
  if (receivedBytes < size) return { isStored: false, receivedBytes };
  await completeUpload(context, upload);
  return confirmFile(context, request.principal, file);
}

async function* readBody({ raw }: FastifyRequest): AsyncGenerator<Uint8Array> {
  try {
    // Destroying the request would close the socket before a refusal is sent.
    yield* raw.iterator({ destroyOnReturn: false });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ECONNRESET') throw error;
    throw new AppError('invalidRequest', 'The connection closed before the body was complete');
  }
}

async function confirmFile(
  context: WriteContext,
  { districtId, userId }: Principal,
  file: FileReference,
): Promise<FileStatusResponse> {
  await writeToDistrict(context, districtId, { kind: 'server', userId }, (writer) =>
    writer.confirmFiles([file]),
  );
  return { isStored: true };
}
