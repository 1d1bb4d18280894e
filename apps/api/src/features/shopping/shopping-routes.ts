import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerShoppingRoutes(app: FastifyInstance, dependencies: Dependencies): void {}
