import { listProductsRoute, verifyPurchaseRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getAccount } from '../accounts/account-service.ts';
import { getPurchaseVerifier, verifyPurchase } from './subscription-service.ts';

export function registerSubscriptionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  // The app asks before it shows offers, so nobody pays in a store that the API cannot verify.
  registerRoute(app, listProductsRoute, ({ query }) =>
    Promise.resolve({ productIds: getPurchaseVerifier(dependencies, query.store).productIds }),
  );

  registerRoute(app, verifyPurchaseRoute, async ({ caller, body }) => {
    await verifyPurchase(dependencies, caller.id, body);
    return getAccount(dependencies, caller);
  });
}
