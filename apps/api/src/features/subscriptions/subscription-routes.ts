import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerSubscriptionRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {}
