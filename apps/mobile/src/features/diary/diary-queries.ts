import { type DiaryDay, type DiaryEntry, getDiaryDayRoute } from '@photo-calorie/api-contract';
import type { CalendarDate } from '@photo-calorie/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useSession } from '../../services/session/session.ts';
import { applyDayChanges, DIARY_DAY_QUERY_KEY, diaryCollection } from './diary-collection.ts';

interface DiaryDayState {
  /** The server's day with the unsent writes on top; those alone while `query` has no data. */
  day: DiaryDay;
  query: UseQueryResult<DiaryDay>;
}

export function useDiaryDay(date: CalendarDate): DiaryDayState {
  const { callApi } = useSession();
  const writes = useOutboxWrites(diaryCollection);
  const query = useQuery({
    queryKey: [...DIARY_DAY_QUERY_KEY, date],
    queryFn: () => callApi(getDiaryDayRoute, { params: { date } }),
    meta: { isPersisted: true },
  });
  return {
    query,
    day: applyDayChanges(query.data ?? { date, targetKcal: null, entries: [] }, writes),
  };
}

/** Succeeds once the entries are stored on the phone. */
export function useSaveDiaryEntriesMutation(): UseMutationResult<void, Error, DiaryEntry[]> {
  const { outbox } = useSession();
  return useMutation({ mutationFn: (entries) => outbox.saveRecords(diaryCollection, entries) });
}
