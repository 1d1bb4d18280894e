import {
  deleteDiaryEntryRoute,
  type DiaryDay,
  type DiaryEntry,
  saveDiaryEntryRoute,
} from '@photo-calorie/api-contract';
import {
  applyChanges,
  type RecordChange,
  type SyncedCollection,
} from '../../services/outbox/synced-collection.ts';

export const DIARY_DAY_QUERY_KEY = ['diary', 'day'];

/** A change can also move an entry into or out of the day. */
export function applyDayChanges(
  day: DiaryDay,
  changes: readonly RecordChange<DiaryEntry>[],
): DiaryDay {
  return {
    ...day,
    entries: applyChanges(day.entries, changes).filter(({ date }) => date === day.date),
  };
}

export const diaryCollection: SyncedCollection<DiaryEntry> = {
  name: 'diary',
  queryKeys: [['diary']],

  sendChange(callApi, { id, record }) {
    return record
      ? callApi(saveDiaryEntryRoute, { body: record })
      : callApi(deleteDiaryEntryRoute, { params: { id } });
  },

  updateCache(queryClient, changes) {
    queryClient.setQueriesData<DiaryDay>(
      { queryKey: DIARY_DAY_QUERY_KEY },
      (day) => day && applyDayChanges(day, changes),
    );
  },
};
