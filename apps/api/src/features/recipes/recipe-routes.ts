import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerRecipeRoutes(app: FastifyInstance, dependencies: Dependencies): void {}
