import type { FastifyInstance } from 'fastify';
import type { ServerDatabase } from './database/database';

/** Everything that one directory of `server/` adds to the server, given its `Context`. */
export interface ServerFeature<Context> {
  /** The HTTP status of each `AppError` code. An unlisted code is answered with 400. */
  errorStatuses?: Record<string, number>;
  /** These routes require an access token, and `request.principal` is its owner. */
  registerRoutes?(app: FastifyInstance, context: Context): void | Promise<void>;
  /** These routes are open, or check a credential of their own. */
  registerPublicRoutes?(app: FastifyInstance, context: Context): void | Promise<void>;
  /** Creates the feature's job queues and starts their workers, before the server listens. */
  startWorkers?(context: Context): Promise<void>;
  /** Invalidates the feature's secrets, which may have been revoked after the backup. */
  onDatabaseRestored?(db: ServerDatabase, now: Date): Promise<unknown>;
}
