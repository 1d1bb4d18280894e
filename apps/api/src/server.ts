import type { FastifyInstance } from 'fastify';
import { runCleanup } from './cleanup.ts';
import { ConfigError } from './config.ts';
import type { Dependencies } from './dependencies.ts';

const CLEANUP_INTERVAL_MS = 60_000;

/** Listens and runs the periodic cleanup. SIGTERM and SIGINT finish the open requests first. */
export async function startServer(
  app: FastifyInstance,
  dependencies: Dependencies,
  port: number,
): Promise<void> {
  await runCleanup(dependencies);
  const cleanupTimer = setInterval(() => void runCleanup(dependencies), CLEANUP_INTERVAL_MS);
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
}
