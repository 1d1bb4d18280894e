import {
  deleteAccountRoute,
  deleteHealthDataRoute,
  exportAccountRoute,
  exportDiaryRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { deleteAccount, deleteHealthData } from './deletion-service.ts';
import { exportAccount, exportDiary } from './export-service.ts';

export function registerAccountDataRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, exportAccountRoute, ({ caller }) => exportAccount(dependencies, caller.id));
  registerRoute(app, exportDiaryRoute, ({ caller, query }) =>
    exportDiary(dependencies, caller.id, query.language),
  );
  registerRoute(app, deleteHealthDataRoute, ({ caller }) =>
    deleteHealthData(dependencies, caller.id),
  );
  registerRoute(app, deleteAccountRoute, ({ caller }) => deleteAccount(dependencies, caller));
}
