import {
  type DiaryEntry,
  type FavoriteMeal,
  MAX_FAVORITE_MEAL_COUNT,
} from '@photo-calorie/api-contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../components/use-undo-toast.tsx';
import { AppError } from '../../services/app-error.ts';
import type { SyncedRecord } from '../../services/outbox/synced-collection.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { diaryCollection } from './diary-collection.ts';
import { useFavoriteMeals } from './diary-queries.ts';
import { favoriteCollection } from './favorite-collection.ts';

type Mutation<Input = void> = UseMutationResult<void, Error, Input>;

export type RepeatableMeal = Pick<FavoriteMeal, 'meal' | 'scanId'>;

/** Returns a function that creates the id and the time of a new record. */
export function useRecordFactory(): () => SyncedRecord {
  const { createId, getTime } = useServices();
  return () => ({ id: createId(), updatedAt: getTime().toISOString() });
}

/** Saves copies of the entries under new ids, and offers to undo that. */
export function useCopyEntriesMutation(message: string): Mutation<DiaryEntry[]> {
  const { outbox } = useSession();
  const { playHaptic } = useServices();
  const createRecord = useRecordFactory();
  const offerUndo = useUndoToast();
  return useMutation({
    async mutationFn(entries) {
      const copies = entries.map((entry) => ({ ...entry, ...createRecord() }));
      const copyIds = copies.map(({ id }) => id);
      await outbox.saveRecords(diaryCollection, copies);
      playHaptic('success');
      offerUndo(message, () => outbox.deleteRecords(diaryCollection, copyIds));
    },
  });
}

export function useMoveEntryMutation(entry: DiaryEntry): Mutation<DiaryEntry> {
  const { t } = useTranslation('diary');
  const { outbox } = useSession();
  const offerUndo = useUndoToast();
  return useMutation({
    async mutationFn(movedEntry) {
      await outbox.saveRecords(diaryCollection, [movedEntry]);
      offerUndo(t('moved'), () => outbox.saveRecords(diaryCollection, [entry]));
    },
  });
}

export function useDeleteEntryMutation(): Mutation<DiaryEntry> {
  const { t } = useTranslation('diary');
  const { outbox } = useSession();
  const createRecord = useRecordFactory();
  const offerUndo = useUndoToast();
  return useMutation({
    async mutationFn(entry) {
      await outbox.deleteRecords(diaryCollection, [entry.id]);
      // A deletion is final, so undoing needs a new id: one id, however often it is tapped.
      const restoredEntry = { ...entry, ...createRecord() };
      offerUndo(t('deleted'), () => outbox.saveRecords(diaryCollection, [restoredEntry]));
    },
  });
}

interface FavoriteToggle {
  isFavorite: boolean;
  toggleMutation: Mutation;
}

/** A favorite is identified by its meal's name. */
export function useFavoriteToggle({ meal, scanId }: RepeatableMeal): FavoriteToggle {
  const { outbox } = useSession();
  const createRecord = useRecordFactory();
  const favorites = useFavoriteMeals().records;
  const ids = favorites.filter((favorite) => favorite.meal.name === meal.name).map(({ id }) => id);
  const isFavorite = ids.length > 0;
  const toggleMutation = useMutation({
    async mutationFn() {
      if (isFavorite) return outbox.deleteRecords(favoriteCollection, ids);
      if (favorites.length >= MAX_FAVORITE_MEAL_COUNT) {
        throw new AppError('limitReached', `There are already ${favorites.length} favorites`);
      }
      return outbox.saveRecords(favoriteCollection, [{ ...createRecord(), meal, scanId }]);
    },
  });
  return { isFavorite, toggleMutation };
}
