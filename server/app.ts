import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { MINUTE_MS } from '../src/domain/dates/durations';
import { SERVER_TIME_HEADER } from '../src/domain/dates/serverTime';
import { AppError } from '../src/domain/errors/appError';
import { LIMITS } from '../src/domain/limits';
import { requireAccessToken } from './auth/principal';
import type { ServerConfig } from './config';
import { openContext, type ContextOptions, type ServerContext } from './context';
import { FEATURES } from './features';
import { drainConnectionsOnClose } from './http/drainConnections';
import { sendError } from './http/errorHandler';
import { checkNestingDepth } from './http/validation';
import { LOG_SERIALIZERS } from './logging';
import { endExpiredLoans } from './sync/endExpiredLoans';

export interface ServerOptions extends ServerConfig, ContextOptions {
  /** The browser origins that may call the API, or `true` for all. The phone app needs none. */
  corsOrigins?: true | (string | RegExp)[];
  logger?: FastifyLoggerOptions;
}

export interface ServerApp {
  app: FastifyInstance;
  context: ServerContext;
}

// Long enough to upload the largest file over a weak mobile connection.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
const CORS_CACHE_SECONDS = 7200;

/** Builds the API on a migrated database. Closing `app` closes `context`. */
export async function buildApp(options: ServerOptions): Promise<ServerApp> {
  const app = createFastify(options);
  const context = await openContext(options, app.log);
  app.addHook('onClose', () => context.close());
  drainConnectionsOnClose(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.header(SERVER_TIME_HEADER, context.getNow().toISOString());
    done();
  });
  await registerMiddleware(app, options);
  await registerRoutes(app, context);
  return { app, context };
}

function createFastify({ transport, logger }: ServerOptions): FastifyInstance {
  return fastify({
    https:
      transport.kind === 'certificate' ? { cert: transport.certificate, key: transport.key } : null,
    // Only the address that the proxy itself appended to X-Forwarded-For can be trusted.
    trustProxy: transport.kind === 'tlsProxy' && ((_address, hopIndex) => hopIndex === 0),
    bodyLimit: LIMITS.requestBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: { serializers: LOG_SERIALIZERS, ...logger },
    frameworkErrors: sendError,
  });
}

async function registerMiddleware(app: FastifyInstance, options: ServerOptions): Promise<void> {
  app.setErrorHandler(sendError);
  // Fastify's own handler would log the URL.
  app.setNotFoundHandler(() => {
    throw new AppError('notFound', 'No route matches the method and path');
  });
  app.addHook('preValidation', async (request) => {
    if (request.mediaType === 'application/json') checkNestingDepth(request.body);
  });
  // The HTTP clients of iOS and Android would keep responses in a cache on disk.
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  if (options.corsOrigins) {
    await app.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'content-range'],
      maxAge: CORS_CACHE_SECONDS,
    });
  }
}

/** Each feature gets its own Fastify scopes, so its hooks and body parsers affect no other. */
async function registerRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  for (const feature of FEATURES) {
    await app.register(async (scope) => feature.registerPublicRoutes?.(scope, context));
    await app.register(async (scope) => {
      requireAccessToken(scope, context);
      scope.addHook('onRequest', (request) => endExpiredLoans(context, request.principal));
      await feature.registerRoutes?.(scope, context);
    });
  }
}
