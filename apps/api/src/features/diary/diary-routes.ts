import {
  deleteDiaryEntryRoute,
  deleteFavoriteMealRoute,
  getDiaryDayRoute,
  listDailyIntakesRoute,
  listFavoriteMealsRoute,
  listRecentMealsRoute,
  listWeightsRoute,
  saveDiaryEntryRoute,
  saveFavoriteMealRoute,
} from '@photo-calorie/api-contract';
import { type DateRange, getCalendarDate, getTrendRange } from '@photo-calorie/domain';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { registerRoute } from '../../http/register-route.ts';
import type { User } from '../accounts/user-tables.ts';
import { getDay, listRecentMeals } from './diary-repository.ts';
import { deleteDiaryEntry, listIntakesWithTargets, saveDiaryEntry } from './diary-service.ts';
import { deleteFavorite, insertFavorite, listFavorites } from './favorite-repository.ts';
import { listWeightEntries } from './trend-repository.ts';

export function registerDiaryRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  const getYearRange = ({ timeZone }: User): DateRange =>
    getTrendRange('year', getCalendarDate(clock.getTime(), timeZone));

  registerRoute(app, getDiaryDayRoute, ({ caller, params }) =>
    getDay(database, caller.id, params.date),
  );

  registerRoute(app, saveDiaryEntryRoute, ({ caller, body }) =>
    saveDiaryEntry(dependencies, caller, body),
  );

  registerRoute(app, deleteDiaryEntryRoute, ({ caller, params }) =>
    deleteDiaryEntry(dependencies, caller, params.id),
  );

  registerRoute(app, listWeightsRoute, async ({ caller }) => ({
    entries: await listWeightEntries(database, caller.id, getYearRange(caller)),
  }));

  registerRoute(app, listDailyIntakesRoute, async ({ caller }) => ({
    days: await listIntakesWithTargets(database, caller.id, getYearRange(caller)),
  }));

  registerRoute(app, listRecentMealsRoute, async ({ caller }) => ({
    entries: await listRecentMeals(database, caller.id),
  }));

  registerRoute(app, listFavoriteMealsRoute, async ({ caller }) => ({
    favorites: await listFavorites(database, caller.id),
  }));

  registerRoute(app, saveFavoriteMealRoute, ({ caller, body }) =>
    insertFavorite(database, caller.id, body),
  );

  registerRoute(app, deleteFavoriteMealRoute, ({ caller, params }) =>
    deleteFavorite(database, caller.id, params.id),
  );
}
