import { getAppConfigRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';

export function registerAppConfigRoutes(app: FastifyInstance, { settings }: Dependencies): void {
  registerRoute(app, getAppConfigRoute, () => Promise.resolve(settings.appConfig));
}
