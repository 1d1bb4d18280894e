import {
  deleteDiaryEntryRoute,
  type DiaryDay,
  type DiaryEntry,
  saveDiaryEntryRoute,
} from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import {
  applyChanges,
  type RecordChange,
  type SyncedCollection,
} from '../../services/outbox/synced-collection.ts';
import { ACCOUNT_QUERY_KEY } from '../../services/session/stored-account.ts';
import { SCAN_HISTORY_QUERY_KEY } from '../scans/scan-queries.ts';

export const DIARY_DAY_QUERY_KEY = ['diary', 'day'];
export const WEIGHTS_QUERY_KEY = ['diary', 'weights'];
export const INTAKES_QUERY_KEY = ['diary', 'intakes'];
export const RECENT_MEALS_QUERY_KEY = ['diary', 'recentMeals'];

/** What a change makes stale besides the days. A deletion does not tell the entry's type. */
const STALE_QUERY_KEYS: Record<DiaryEntry['type'] | 'deletion', QueryKey[]> = {
  meal: [INTAKES_QUERY_KEY, RECENT_MEALS_QUERY_KEY, SCAN_HISTORY_QUERY_KEY],
  quickAdd: [INTAKES_QUERY_KEY],
  water: [],
  exercise: [],
  weight: [INTAKES_QUERY_KEY, WEIGHTS_QUERY_KEY, ACCOUNT_QUERY_KEY],
  deletion: [INTAKES_QUERY_KEY, WEIGHTS_QUERY_KEY, ACCOUNT_QUERY_KEY, RECENT_MEALS_QUERY_KEY],
};

export type EntryChanges = readonly RecordChange<DiaryEntry>[];

export type EntryOfType<Type extends DiaryEntry['type']> = Extract<DiaryEntry, { type: Type }>;

export interface CachedDay extends DiaryDay {
  /** The day was never fetched, and holds only what this phone wrote. */
  isPartial?: boolean;
}

export function createPartialDay(date: CalendarDate): CachedDay {
  return { date, targetKcal: null, entries: [], isPartial: true };
}

/** A change can also move an entry into or out of the day. */
export function applyDayChanges(day: CachedDay, changes: EntryChanges): CachedDay {
  return {
    ...day,
    entries: applyChanges(day.entries, changes).filter(({ date }) => date === day.date),
  };
}

export function applyChangesOfType<Type extends DiaryEntry['type']>(
  type: Type,
  entries: readonly DiaryEntry[],
  changes: EntryChanges,
): EntryOfType<Type>[] {
  return applyChanges(entries, changes).filter(
    (entry): entry is EntryOfType<Type> => entry.type === type,
  );
}

/** Returns the days that hold the changed entries before or after `changes`, without applying them. */
export function listAffectedDays(queryClient: QueryClient, changes: EntryChanges): CachedDay[] {
  const changedIds = new Set(changes.map(({ id }) => id));
  const previousDates = queryClient
    .getQueriesData<CachedDay>({ queryKey: DIARY_DAY_QUERY_KEY })
    .flatMap(([, day]) => (day?.entries.some(({ id }) => changedIds.has(id)) ? day.date : []));
  const newDates = changes.flatMap(({ record }) => record?.date ?? []);
  return [...new Set([...previousDates, ...newDates])].map(
    (date) =>
      queryClient.getQueryData<CachedDay>([...DIARY_DAY_QUERY_KEY, date]) ?? createPartialDay(date),
  );
}

/** Leaves other days untouched: a full cache evicts by the time of the last update. */
function updateCachedDays(queryClient: QueryClient, changes: EntryChanges): void {
  // A day that no screen has opened has no query yet that could opt into persistence.
  queryClient.setQueryDefaults(DIARY_DAY_QUERY_KEY, { meta: { isPersisted: true } });
  for (const day of listAffectedDays(queryClient, changes)) {
    queryClient.setQueryData([...DIARY_DAY_QUERY_KEY, day.date], applyDayChanges(day, changes));
  }
}

export const diaryCollection: SyncedCollection<DiaryEntry> = {
  name: 'diary',
  queryKeys: [DIARY_DAY_QUERY_KEY],
  listFurtherQueryKeys: ({ record }) => STALE_QUERY_KEYS[record?.type ?? 'deletion'],

  sendChange(callApi, { id, record }) {
    return record
      ? callApi(saveDiaryEntryRoute, { body: record })
      : callApi(deleteDiaryEntryRoute, { params: { id } });
  },

  updateCache(queryClient, changes) {
    updateCachedDays(queryClient, changes);
    queryClient.setQueryData<{ entries: DiaryEntry[] }>(
      WEIGHTS_QUERY_KEY,
      (list) => list && { entries: applyChangesOfType('weight', list.entries, changes) },
    );
    queryClient.setQueryData<{ entries: DiaryEntry[] }>(
      RECENT_MEALS_QUERY_KEY,
      (list) => list && { entries: applyChangesOfType('meal', list.entries, changes) },
    );
  },
};
