import type { FastifyInstance } from 'fastify';
import { runCleanup } from './cleanup.ts';
import { ConfigError } from './config.ts';
import type { Dependencies } from './dependencies.ts';

const CLEANUP_INTERVAL_MS = 60_000;

// Longer than a scan's model call.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * Closes all connections after the last open response. By itself, `app.close()` waits until each
 * client that was not idle at that moment gives up its keep-alive connection.
 */
function registerConnectionDraining(app: FastifyInstance): void {
  const { server } = app;
  let openResponseCount = 0;
  let isClosing = false;

  function closeDrainedConnections(): void {
    if (isClosing && openResponseCount === 0) server.closeAllConnections();
  }

  server.on('request', (_request, response) => {
    openResponseCount += 1;
    response.on('close', () => {
      openResponseCount -= 1;
      closeDrainedConnections();
    });
  });
  app.addHook('preClose', (done) => {
    isClosing = true;
    closeDrainedConnections();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    done();
  });
}

/** Listens and runs the periodic cleanup. SIGTERM and SIGINT finish the open requests first. */
export async function startServer(
  app: FastifyInstance,
  dependencies: Dependencies,
  port: number,
): Promise<void> {
  const cleanupTimer = setInterval(() => void runCleanup(dependencies), CLEANUP_INTERVAL_MS);
  registerConnectionDraining(app);
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await dependencies.database.destroy();
  });
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close());

  try {
    await app.listen({ host: '0.0.0.0', port });
  } catch (error) {
    const isPortInUse = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
    throw isPortInUse ? new ConfigError(`Port ${port} is in use: set PORT to a free one.`) : error;
  }
  // Not awaited: it calls the stores, whose outage must not delay the start.
  void runCleanup(dependencies);
}
