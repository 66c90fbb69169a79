import type { FastifyInstance } from 'fastify';
import type { Migration } from 'kysely';
import type { ServerContext } from './context';

/** Everything that one directory of `server/` adds to the server. */
export interface ServerFeature {
  /** The migrations of all features run in the order of their names, such as `0002-accounts`. */
  migrations?: Record<string, Migration>;
  /** The HTTP status of each `AppError` code. An unlisted code is answered with 400. */
  errorStatuses?: Record<string, number>;
  /** These routes require an access token, and `request.principal` is its owner. */
  registerRoutes?(app: FastifyInstance, context: ServerContext): void | Promise<void>;
  /** These routes are open, or check a credential of their own. */
  registerPublicRoutes?(app: FastifyInstance, context: ServerContext): void | Promise<void>;
  /** Creates the feature's job queues and starts their workers, before the server listens. */
  startWorkers?(context: ServerContext): Promise<void>;
}
