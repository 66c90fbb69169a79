import * as yup from 'yup';
import { field } from '../../../src/domain/entities/fields';
import { sendRecordFile } from '../../files/sendRecordFile';
import { cursorSchema } from './changeCursor';
import {
  buildRecordSchema,
  createNotFoundError,
  OFFICE_ENTITIES,
  recordIdSchema,
  selectDistrictRecords,
} from './officeRecords';
import { defineOperation } from './operation';
import { limitSchema } from './paging';
import { excludeDrafts, readChanges } from './readChanges';

const entitySchema = yup.string().oneOf(OFFICE_ENTITIES).defined();

const changeSchema = yup
  .object({
    entity: entitySchema,
    id: yup.string().defined(),
    isDeleted: yup.boolean().defined(),
    files: yup
      .array(yup.object({ field: yup.string().defined(), path: yup.string().defined() }))
      .defined()
      .meta({
        jsonSchema: {
          description: 'The files that are on the server. A later upload is a new change.',
        },
      }),
    ...Object.fromEntries(OFFICE_ENTITIES.map((entity) => [entity, buildRecordSchema(entity)])),
  })
  .meta({
    jsonSchema: { description: 'Unless it is deleted, the record is under the name in `entity`.' },
  });

const listChanges = defineOperation(
  {
    operationId: 'listChanges',
    method: 'GET',
    path: '/changes',
    summary: 'Read the records that were created, changed or deleted after a cursor',
    query: yup.object({
      cursor: cursorSchema.meta({
        jsonSchema: { description: 'From the last response. Omit it to read all.' },
      }),
      entities: yup
        .array(entitySchema)
        .transform((_value, input: unknown) => String(input).split(','))
        .meta({
          jsonSchema: { description: 'Repeated or separated by commas. The default is all.' },
        }),
      limit: limitSchema,
    }),
    responses: {
      200: yup.object({
        changes: yup.array(changeSchema).defined(),
        cursor: yup.string().defined(),
        hasMore: yup.boolean().defined(),
      }),
    },
  },
  (scope, { query }) => readChanges(scope, query),
);

const downloadFile = defineOperation(
  {
    operationId: 'downloadFile',
    method: 'GET',
    path: '/files/:entity/:recordId/:fileKey',
    summary: 'Download the PDF or photo of a record',
    params: yup.object({
      entity: entitySchema,
      recordId: recordIdSchema,
      fileKey: field.file().schema,
    }),
    responses: { 200: 'file' },
  },
  async ({ context, districtId }, { params: file }, reply) => {
    await selectDistrictRecords(context.db, districtId, file.entity)
      .where('id', '=', file.recordId)
      .where(excludeDrafts(file.entity))
      .executeTakeFirstOrThrow(() => createNotFoundError(file.entity, file.recordId));
    return sendRecordFile(context, file, reply);
  },
);

export const CHANGE_OPERATIONS = [listChanges, downloadFile];
