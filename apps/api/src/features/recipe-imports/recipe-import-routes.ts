import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerRecipeImportRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {}
