import type { FastifyBaseLogger, FastifyLoggerOptions } from 'fastify';

export type Logger = Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;

/**
 * URLs can hold secrets, and the messages of PostgreSQL and SMTP errors quote user data. So a
 * request is logged by its route pattern, and an error by its type, code and stack frames.
 */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({
    type: error.name,
    message: error.code ?? error.name,
    stack: (error.stack ?? '').replace(error.message, ''),
  }),
};
