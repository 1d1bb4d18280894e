import {
  deletePlannedMealRoute,
  generateMealPlanRoute,
  getMealPlanRoute,
  listMealAlternativesRoute,
  savePlannedMealRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { readMealPlan } from './meal-plan-repository.ts';
import {
  generateMealPlan,
  listMealAlternatives,
  replacePlannedMeal,
  savePlannedMeal,
} from './meal-plan-service.ts';

export function registerMealPlanRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, getMealPlanRoute, ({ caller, params }) =>
    readMealPlan(dependencies, caller.id, params.weekStart),
  );

  registerRoute(app, generateMealPlanRoute, ({ caller, params, body }) =>
    generateMealPlan(dependencies, caller, params.weekStart, body),
  );

  registerRoute(app, savePlannedMealRoute, ({ caller, body }) =>
    savePlannedMeal(dependencies, caller, body),
  );

  registerRoute(app, deletePlannedMealRoute, ({ caller, params }) =>
    replacePlannedMeal(dependencies, caller, params, null),
  );

  registerRoute(app, listMealAlternativesRoute, async ({ caller, params, query }) => ({
    meals: await listMealAlternatives(dependencies, caller, params, query.seedId),
  }));
}
