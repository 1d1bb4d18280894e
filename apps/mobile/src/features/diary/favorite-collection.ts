import {
  deleteFavoriteMealRoute,
  type FavoriteMeal,
  saveFavoriteMealRoute,
} from '@photo-calorie/api-contract';
import { applyChanges, type SyncedCollection } from '../../services/outbox/synced-collection.ts';

export const FAVORITES_QUERY_KEY = ['diary', 'favorites'];

export const favoriteCollection: SyncedCollection<FavoriteMeal> = {
  name: 'favoriteMeals',
  queryKeys: [FAVORITES_QUERY_KEY],

  sendChange(callApi, { id, record }) {
    return record
      ? callApi(saveFavoriteMealRoute, { body: record })
      : callApi(deleteFavoriteMealRoute, { params: { id } });
  },

  updateCache(queryClient, changes) {
    queryClient.setQueryData<{ favorites: FavoriteMeal[] }>(
      FAVORITES_QUERY_KEY,
      (list) => list && { favorites: applyChanges(list.favorites, changes) },
    );
  },
};
