import {
  answerScanRoute,
  deleteScanRoute,
  getScanQuotaRoute,
  getScanRoute,
  listScansRoute,
  startScanRoute,
  upgradeScanRoute,
} from '@photo-calorie/api-contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { getScanQuota } from './scan-quota.ts';
import { listFinishedScans } from './scan-repository.ts';
import { createScanResponse } from './scan-response.ts';
import { answerQuestion, deleteScan, getScan, startScan, upgradeScan } from './scan-service.ts';

export function registerScanRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  registerRoute(app, startScanRoute, async ({ caller, params, body }) => {
    const scan = await startScan(dependencies, { userId: caller.id, id: params.id }, body);
    return createScanResponse(dependencies, caller, scan);
  });

  registerRoute(app, answerScanRoute, async ({ caller, params, body }) => {
    const scan = await answerQuestion(dependencies, { userId: caller.id, id: params.id }, body);
    return createScanResponse(dependencies, caller, scan);
  });

  registerRoute(app, getScanRoute, async ({ caller, params }) => {
    const scan = await getScan(dependencies, { userId: caller.id, id: params.id });
    return createScanResponse(dependencies, caller, scan);
  });

  registerRoute(app, upgradeScanRoute, ({ caller, params }) =>
    upgradeScan(dependencies, { userId: caller.id, id: params.id }),
  );

  registerRoute(app, listScansRoute, ({ caller, query }) =>
    listFinishedScans(database, caller.id, query.cursor),
  );

  registerRoute(app, deleteScanRoute, ({ caller, params }) =>
    deleteScan(dependencies, { userId: caller.id, id: params.id }),
  );

  registerRoute(app, getScanQuotaRoute, ({ caller }) =>
    getScanQuota(database, caller, clock.getTime()),
  );
}
