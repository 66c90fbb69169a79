import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { STATUS_CODES } from 'node:http';
import * as yup from 'yup';
import { MEDIA_TYPES } from '../../../src/domain/files/fileKey';
import { OPENAPI_PATH } from '../../../src/domain/office/officeKey';
import { toJsonSchema, toSchemaOrReference } from './jsonSchema';
import { buildRecordSchema, OFFICE_ENTITIES } from './officeRecords';
import type { Operation } from './operation';

const errorSchema = yup
  .object({ code: yup.string().defined(), message: yup.string().defined(), params: yup.object() })
  .meta({ jsonSchema: { $id: 'error' } });

/** Publishes the description of the routes that are added to `app` afterwards. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Kehrtag office API',
        description: 'Plan the appointments of one district and read back its finished work.',
        version: '1',
      },
      components: { securitySchemes: { officeKey: { type: 'http', scheme: 'bearer' } } },
      security: [{ officeKey: [] }],
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
  });
  for (const schema of [errorSchema, ...OFFICE_ENTITIES.map(buildRecordSchema)]) {
    app.addSchema(toJsonSchema(schema));
  }
  app.get(OPENAPI_PATH, { schema: { hide: true } }, async () => app.swagger());
}

export function describeOperation(operation: Operation): FastifySchema {
  const { operationId, summary, params, query, body, responses } = operation;
  const successResponses = Object.entries(responses).map(([status, schema]) => [
    status,
    describeResponse(STATUS_CODES[status], schema),
  ]);
  return {
    operationId,
    summary,
    params: params && toJsonSchema(params),
    querystring: query && toJsonSchema(query),
    body: body && toJsonSchema(body),
    response: {
      ...Object.fromEntries(successResponses),
      default: describeResponse('Error', errorSchema),
    },
  };
}

function describeResponse(description: string | undefined, body: yup.Schema | 'file'): object {
  const content =
    body === 'file'
      ? Object.values(MEDIA_TYPES).map((type) => [type, { schema: { contentMediaType: type } }])
      : [['application/json', { schema: toSchemaOrReference(body) }]];
  return { description, content: Object.fromEntries(content) };
}
