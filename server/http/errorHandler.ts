import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { AppError, type ErrorParams } from '../../src/domain/errors/appError';
import { FEATURES } from '../features';

interface ErrorResponse {
  status: number;
  code: string;
  message: string;
  params?: ErrorParams;
}

const COMMON_STATUSES = {
  forbidden: 403,
  notFound: 404,
  requestTooLarge: 413,
  tooManyAttempts: 429,
  databaseUnavailable: 503,
  mailNotConfigured: 503,
};

const STATUS_BY_CODE = new Map<string, number>([
  ...Object.entries(COMMON_STATUSES),
  ...FEATURES.flatMap((feature) => Object.entries(feature.errorStatuses ?? {})),
]);

// SQLSTATE class 22 is a value that its column cannot hold.
const DATA_EXCEPTION_PATTERN = /^22...$/;
// SQLSTATE classes 08, 53 and 57P, and socket errors. pg gives its own errors no code.
const OUTAGE_CODE_PATTERN = /^(08...|53...|57P..|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
const OUTAGE_MESSAGE_PATTERN =
  /^Connection terminated|^Cannot use a pool|is not queryable$|trying to connect$/;

/** Answers any error with `{code, message}` and a fitting status. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, ...body } = describeFailure(error, request);
  if (status >= 500)
    request.log[status === 500 ? 'error' : 'warn']({ err: error }, 'Request failed');
  if (body.params?.retryAfterSeconds) reply.header('retry-after', body.params.retryAfterSeconds);
  void reply.status(status).type('application/json').send(body);
}

function describeFailure(error: FastifyError, request: FastifyRequest): ErrorResponse {
  const { code, message, statusCode } = error;
  if (error instanceof AppError) {
    const params = Object.keys(error.params).length > 0 ? error.params : undefined;
    return { status: STATUS_BY_CODE.get(code) ?? 400, code, message, params };
  }
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return { status: 413, code: 'requestTooLarge', message: `The body exceeds ${bodyLimit} bytes` };
  }
  if (statusCode !== undefined && statusCode >= 400 && statusCode < 500) {
    return { status: statusCode, code: 'invalidRequest', message };
  }
  if (DATA_EXCEPTION_PATTERN.test(code)) {
    return { status: 400, code: 'invalidRequest', message };
  }
  if (OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(message)) {
    return { status: 503, code: 'databaseUnavailable', message: 'The database is unavailable' };
  }
  return { status: 500, code: 'serverError', message: 'The server failed to handle the request' };
}
