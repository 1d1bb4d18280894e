import {
  type DiaryEntry,
  type FavoriteMeal,
  getDiaryDayRoute,
  listFavoriteMealsRoute,
  listRecentMealsRoute,
  listWeightsRoute,
  type MealEntry,
  type WeightEntry,
} from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CallApi } from '../../services/api/api-client.ts';
import { applyChanges } from '../../services/outbox/synced-collection.ts';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useSession } from '../../services/session/session.ts';
import {
  applyChangesOfType,
  applyDayChanges,
  type CachedDay,
  createPartialDay,
  DIARY_DAY_QUERY_KEY,
  diaryCollection,
  RECENT_MEALS_QUERY_KEY,
  WEIGHTS_QUERY_KEY,
} from './diary-collection.ts';
import { favoriteCollection, FAVORITES_QUERY_KEY } from './favorite-collection.ts';

export interface DiaryDayState {
  /** The server's day with the unsent writes on top; those alone while `query` has no data. */
  day: CachedDay;
  query: UseQueryResult<CachedDay>;
}

interface SyncedList<Value> {
  /** The server's records with the unsent writes on top. */
  records: Value[];
  query: UseQueryResult;
}

export function getDayQueryOptions(
  callApi: CallApi,
  date: CalendarDate,
): UseQueryOptions<CachedDay> {
  return {
    queryKey: [...DIARY_DAY_QUERY_KEY, date],
    queryFn: () => callApi(getDiaryDayRoute, { params: { date } }),
    meta: { isPersisted: true },
  };
}

export function useDiaryDay(date: CalendarDate): DiaryDayState {
  const { callApi } = useSession();
  const writes = useOutboxWrites(diaryCollection);
  const query = useQuery(getDayQueryOptions(callApi, date));
  return { query, day: applyDayChanges(query.data ?? createPartialDay(date), writes) };
}

export function useWeights(): SyncedList<WeightEntry> {
  const { callApi } = useSession();
  const writes = useOutboxWrites(diaryCollection);
  const query = useQuery({
    queryKey: WEIGHTS_QUERY_KEY,
    queryFn: () => callApi(listWeightsRoute, {}),
    meta: { isPersisted: true },
  });
  const records = useMemo(
    () => applyChangesOfType('weight', query.data?.entries ?? [], writes),
    [query.data, writes],
  );
  return { query, records };
}

/** Newest first. A meal can occur more than once. */
export function useRecentMeals(): SyncedList<MealEntry> {
  const { callApi } = useSession();
  const writes = useOutboxWrites(diaryCollection);
  const query = useQuery({
    queryKey: RECENT_MEALS_QUERY_KEY,
    queryFn: () => callApi(listRecentMealsRoute, {}),
    meta: { isPersisted: true },
  });
  const records = useMemo(
    () =>
      applyChangesOfType('meal', query.data?.entries ?? [], writes)
        .sort((left, right) => Date.parse(left.date) - Date.parse(right.date))
        .reverse(),
    [query.data, writes],
  );
  return { query, records };
}

export function useFavoriteMeals(): SyncedList<FavoriteMeal> {
  const { callApi } = useSession();
  const writes = useOutboxWrites(favoriteCollection);
  const query = useQuery({
    queryKey: FAVORITES_QUERY_KEY,
    queryFn: () => callApi(listFavoriteMealsRoute, {}),
    meta: { isPersisted: true },
  });
  const records = useMemo(
    () =>
      applyChanges(query.data?.favorites ?? [], writes).sort((left, right) =>
        left.meal.name.localeCompare(right.meal.name),
      ),
    [query.data, writes],
  );
  return { query, records };
}

/** Succeeds once the entries are stored on the phone. */
export function useSaveDiaryEntriesMutation(): UseMutationResult<void, Error, DiaryEntry[]> {
  const { outbox } = useSession();
  return useMutation({ mutationFn: (entries) => outbox.saveRecords(diaryCollection, entries) });
}
