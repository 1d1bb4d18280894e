import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';

export function registerChatRoutes(app: FastifyInstance, dependencies: Dependencies): void {}
