import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@photo-calorie/api-contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Dependencies } from './dependencies.ts';
import { registerAccountDataRoutes } from './features/account-data/account-data-routes.ts';
import { registerAccountRoutes } from './features/accounts/account-routes.ts';
import { registerAppConfigRoutes } from './features/app-config/app-config-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerChatRoutes } from './features/chat/chat-routes.ts';
import { registerCoachRoutes } from './features/coaches/coach-routes.ts';
import { registerConsentRoutes } from './features/consents/consent-routes.ts';
import { registerDiaryRoutes } from './features/diary/diary-routes.ts';
import { registerLabRoutes } from './features/labs/lab-routes.ts';
import { registerMealPlanRoutes } from './features/meal-plans/meal-plan-routes.ts';
import { registerProfileRoutes } from './features/profiles/profile-routes.ts';
import { registerRecipeImportRoutes } from './features/recipe-imports/recipe-import-routes.ts';
import { registerRecipeRoutes } from './features/recipes/recipe-routes.ts';
import { registerScanRoutes } from './features/scans/scan-routes.ts';
import { registerShoppingRoutes } from './features/shopping/shopping-routes.ts';
import { registerSubscriptionRoutes } from './features/subscriptions/subscription-routes.ts';
import { registerSystemRoutes } from './features/system/system-routes.ts';
import { registerAccessControl } from './http/access-control.ts';
import { registerErrorHandlers, sendError } from './http/error-handlers.ts';
import { registerOpenApi } from './http/open-api.ts';
import { registerRequestRateLimit } from './http/rate-limit.ts';
import { registerRequestLog } from './http/request-log.ts';
import { registerValidation } from './http/validation.ts';

// The time to receive a request, enough for a photo on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 120_000;

export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the URL, whose parameters are personal data.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
    trustProxy: dependencies.settings.trustedProxies,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });

  registerRequestLog(app);
  registerErrorHandlers(app);
  registerValidation(app);
  registerAccessControl(app, dependencies);
  registerRequestRateLimit(app, dependencies);
  await registerOpenApi(app);

  registerSystemRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  registerConsentRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerScanRoutes(app, dependencies);
  registerDiaryRoutes(app, dependencies);
  registerAppConfigRoutes(app, dependencies);
  registerRecipeRoutes(app, dependencies);
  registerMealPlanRoutes(app, dependencies);
  registerShoppingRoutes(app, dependencies);
  registerRecipeImportRoutes(app, dependencies);
  registerChatRoutes(app, dependencies);
  registerLabRoutes(app, dependencies);
  registerSubscriptionRoutes(app, dependencies);
  registerCoachRoutes(app, dependencies);
  registerAccountDataRoutes(app, dependencies);
  return app;
}
