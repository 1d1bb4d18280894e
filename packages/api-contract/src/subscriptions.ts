import { type } from 'arktype';
import { accountSchema, storeSchema } from './accounts.ts';
import type { Route } from './route.ts';

export const listProductsRoute = {
  method: 'GET',
  path: '/v1/products',
  summary: "List a store's products that grant premium",
  access: 'member',
  query: type({ store: storeSchema }),
  response: type({ productIds: 'string[]' }),
} satisfies Route;

export const verifyPurchaseRoute = {
  method: 'POST',
  path: '/v1/purchases',
  summary: 'Verify a purchase with its store and bind it to the account',
  access: 'member',
  body: type({
    store: storeSchema,
    /** The App Store's signed transaction, or Google Play's purchase token. */
    purchaseToken: '0 < string <= 20000',
  }),
  response: accountSchema,
} satisfies Route;

export type Purchase = typeof verifyPurchaseRoute.body.infer;
