import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerMealPlanRoutes(app: FastifyInstance, dependencies: Dependencies): void {}
