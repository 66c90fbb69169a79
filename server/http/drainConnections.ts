import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Node closes only the connections that are idle when shutdown begins. One that was busy would
 * then delay the shutdown by its whole keep-alive timeout.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const { server } = app;
    if (!server.listening) return;
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
  });
}
