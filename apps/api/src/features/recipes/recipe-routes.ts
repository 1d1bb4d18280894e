import {
  deleteRecipeRoute,
  getRecipeRoute,
  saveRecipeRoute,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { deleteImportedRecipe } from './recipe-repository.ts';
import { searchRecipePage } from './recipe-search.ts';
import { getRecipe, saveImportedRecipe } from './recipe-service.ts';

export function registerRecipeRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, searchRecipesRoute, ({ caller, query }) =>
    searchRecipePage(dependencies, caller, query),
  );

  registerRoute(app, getRecipeRoute, ({ caller, params }) =>
    getRecipe(dependencies, caller.id, params.id),
  );

  registerRoute(app, saveRecipeRoute, ({ caller, body }) =>
    saveImportedRecipe(dependencies, caller.id, body),
  );

  registerRoute(app, deleteRecipeRoute, ({ caller, params }) =>
    deleteImportedRecipe(dependencies.database, caller.id, params.id),
  );
}
