import { importRecipeRoute } from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { importRecipe } from './recipe-import-service.ts';

export function registerRecipeImportRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, importRecipeRoute, ({ caller, body }) =>
    importRecipe(dependencies, caller.id, body),
  );
}
