import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Stops accepting connections and waits for requests in progress. Connections
 * that are still open after gracePeriodMs are destroyed.
 */
export async function closeApp(
  app: FastifyInstance,
  gracePeriodMs: number,
): Promise<void> {
  // server.close() ignores keep-alive connections that become idle later.
  const idleTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const graceTimer = setTimeout(
    () => app.server.closeAllConnections(),
    gracePeriodMs,
  );
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}
