import {
  getClientConditionsRoute,
  getClientDayRoute,
  getClientPlanRoute,
  listClientIntakesRoute,
  listClientLabValuesRoute,
  listClientScansRoute,
  listClientWeightsRoute,
} from '@photo-calorie/api-contract';
import { type DateRange, getCalendarDate, getTrendRange } from '@photo-calorie/domain';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import { listDailyIntakes, listWeightEntries } from '../diary/trend-repository.ts';
import { listLabValues } from '../labs/lab-repository.ts';
import { findProfile } from '../profiles/profile-repository.ts';
import { getClientDay, listClientPlanEntries, listClientScans } from './client-data-service.ts';
import type { LinkedClient } from './coach-tables.ts';

export function registerClientDataRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const getYearRange = ({ timeZone }: LinkedClient): DateRange =>
    getTrendRange('year', getCalendarDate(clock.getTime(), timeZone));

  registerRoute(app, getClientDayRoute, ({ client, params }) =>
    getClientDay(dependencies, client, params.date),
  );

  registerRoute(app, listClientIntakesRoute, async ({ client }) => ({
    days: await listDailyIntakes(database, client.id, getYearRange(client)),
  }));

  registerRoute(app, listClientWeightsRoute, async ({ client }) => ({
    entries: await listWeightEntries(database, client.id, getYearRange(client)),
  }));

  registerRoute(app, listClientScansRoute, ({ client, query }) =>
    listClientScans(dependencies, client, query.cursor),
  );

  registerRoute(app, listClientLabValuesRoute, async ({ client }) => ({
    values: await listLabValues(database, client.id),
  }));

  registerRoute(app, getClientPlanRoute, async ({ client, params }) => ({
    entries: await listClientPlanEntries(dependencies, client, params.weekStart),
  }));

  // The response schema strips the profile's other fields.
  registerRoute(app, getClientConditionsRoute, async ({ client }) => ({
    profile: await findProfile(database, client),
  }));
}
