import {
  deleteLabValueRoute,
  extractLabPageRoute,
  listLabValuesRoute,
  saveLabValuesRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { extractLabPage } from './extract-lab-page.ts';
import { deleteLabValue, listLabValues, saveLabValues } from './lab-repository.ts';

export function registerLabRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerRoute(app, extractLabPageRoute, ({ caller, body }) =>
    extractLabPage(dependencies, caller, body.photoBase64),
  );

  registerRoute(app, listLabValuesRoute, async ({ caller }) => ({
    values: await listLabValues(database, caller.id),
  }));

  registerRoute(app, saveLabValuesRoute, ({ caller, body }) =>
    saveLabValues(database, caller.id, body.values),
  );

  registerRoute(app, deleteLabValueRoute, ({ caller, params }) =>
    deleteLabValue(database, caller.id, params.id),
  );
}
