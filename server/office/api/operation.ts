import type { FastifyReply, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { AppError } from '../../../src/domain/errors/appError';
import type { FileContext } from '../../files/fileStorage';
import { parseInput } from '../../http/validation';
import type { WriteContext } from '../../sync/listeners';

type InputSchema = yup.AnyObjectSchema;

/** The yup schemas validate the request and are published as the OpenAPI description. */
interface OperationDescription<Params = InputSchema, Query = InputSchema, Body = InputSchema> {
  operationId: string;
  method: 'GET' | 'PUT' | 'PATCH';
  /** Relative to `OFFICE_API_PATH`. */
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body for each success status. */
  responses: Record<number, yup.Schema | 'file'>;
}

export interface OfficeScope {
  context: WriteContext & FileContext;
  /** The district of the request's key. */
  districtId: string;
}

export interface Operation extends OperationDescription {
  handleRequest(scope: OfficeScope, request: FastifyRequest, reply: FastifyReply): Promise<unknown>;
}

interface ParsedRequest<
  Params extends InputSchema,
  Query extends InputSchema,
  Body extends InputSchema,
> {
  params: yup.InferType<Params>;
  query: yup.InferType<Query>;
  body: yup.InferType<Body>;
}

const EMPTY_SCHEMA: InputSchema = yup.object();
const MAX_QUOTED_NAME_LENGTH = 50;

export function defineOperation<
  Params extends InputSchema,
  Query extends InputSchema,
  Body extends InputSchema,
>(
  description: OperationDescription<Params, Query, Body>,
  handler: (
    scope: OfficeScope,
    request: ParsedRequest<Params, Query, Body>,
    reply: FastifyReply,
  ) => Promise<unknown>,
): Operation {
  return {
    ...description,
    async handleRequest(scope, request, reply) {
      const params = parseExactInput(description.params ?? EMPTY_SCHEMA, request.params);
      const query = parseExactInput(description.query ?? EMPTY_SCHEMA, request.query);
      const body = parseExactInput(description.body ?? EMPTY_SCHEMA, request.body);
      return handler(scope, { params, query, body }, reply);
    },
  };
}

/** Refuses unknown names, because a misspelled filter would otherwise match every record. */
function parseExactInput(schema: InputSchema, input: unknown): object {
  const values: object = parseInput(schema, input);
  const knownNames = Object.keys(schema.fields);
  const unknownName = Object.keys(input ?? {}).find((name) => !knownNames.includes(name));
  if (unknownName === undefined) return values;
  throw new AppError(
    'invalidRequest',
    `${unknownName.slice(0, MAX_QUOTED_NAME_LENGTH)} is not one of [${knownNames.join(', ')}]`,
  );
}
