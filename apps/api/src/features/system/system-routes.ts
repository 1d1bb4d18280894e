import { getHealthRoute, getOpenApiRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerRoute } from '../../http/register-route.ts';

export function registerSystemRoutes(app: FastifyInstance, { database }: Dependencies): void {
  registerRoute(app, getHealthRoute, async () => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch (error) {
      throw new ApiError('databaseUnavailable', 'The database does not answer', { cause: error });
    }
    return { status: 'ok', database: 'ok' } as const;
  });

  registerRoute(app, getOpenApiRoute, () => Promise.resolve(app.swagger()));
}
