import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@photo-calorie/api-contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/accounts/account-routes.ts';
import { registerAppConfigRoutes } from './features/app-config/app-config-routes.ts';
import { registerAuthRoutes } from './features/auth/auth-routes.ts';
import { registerChatRoutes } from './features/chat/chat-routes.ts';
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
import { registerRequestLog } from './http/request-log.ts';
import { registerValidation } from './http/validation.ts';

export async function createApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the URL, whose parameters are personal data.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: dependencies.settings.trustedProxies,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });

  registerRequestLog(app);
  registerErrorHandlers(app);
  registerValidation(app);
  registerAccessControl(app, dependencies);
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
  return app;
}
