import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { field } from '../../src/domain/entities/fields';
import { ENTITY_NAMES } from '../../src/domain/entities/registry';
import { uuidSchema } from '../../src/domain/entities/schemas';
import type { FileStatusResponse } from '../../src/domain/sync/protocol';
import { checkFileSize } from '../../src/domain/sync/recordLimits';
import { parseInput } from '../http/validation';
import { writeToDistrict } from '../sync/districtWriter';
import type { WriteContext } from '../sync/listeners';
import { checkDownloadAccess, checkUploadAccess } from './fileAccess';
import type { FileContext } from './fileStorage';
import { findRecordFile, saveFileStream } from './fileStorage';
import { sendRecordFile } from './sendRecordFile';

const FILE_ROUTE = '/files/:entity/:recordId/:fileKey';

const fileSchema = yup.object({
  entity: yup.string().oneOf(ENTITY_NAMES).required(),
  recordId: uuidSchema,
  fileKey: field.file().schema,
});

export function registerFileRoutes(
  app: FastifyInstance,
  context: WriteContext & FileContext,
): void {
  // The upload handler streams the body to disk, after it has checked access.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(FILE_ROUTE, (request) => receiveFile(context, request));

  app.get(`${FILE_ROUTE}/status`, async (request): Promise<FileStatusResponse> => {
    const file = parseInput(fileSchema, request.params);
    await checkUploadAccess(context.db, request.principal, file);
    return { isStored: (await findRecordFile(context, file)) !== null };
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
  const { districtId, userId } = request.principal;
  const file = parseInput(fileSchema, request.params);
  checkFileSize(Number(request.headers['content-length'] ?? 0));
  await checkUploadAccess(context.db, request.principal, file);
  // Destroying the request would close the socket before a refusal is sent.
  await saveFileStream(context, file.fileKey, request.raw.iterator({ destroyOnReturn: false }));
  await writeToDistrict(context, districtId, { kind: 'server', userId }, (writer) =>
    writer.confirmFiles([file]),
  );
  return { isStored: true };
}
