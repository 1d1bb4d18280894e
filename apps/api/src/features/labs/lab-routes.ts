import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerLabRoutes(app: FastifyInstance, dependencies: Dependencies): void {}
