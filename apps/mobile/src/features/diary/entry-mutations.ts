import type { DiaryEntry } from '@photo-calorie/api-contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../components/use-undo-toast.tsx';
import type { SyncedRecord } from '../../services/outbox/synced-collection.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { diaryCollection } from './diary-collection.ts';

type Mutation<Input> = UseMutationResult<void, Error, Input>;

/** Returns a function that creates the id and the time of a new record. */
export function useRecordFactory(): () => SyncedRecord {
  const { createId, getTime } = useServices();
  return () => ({ id: createId(), updatedAt: getTime().toISOString() });
}

/** Saves copies of the entries under new ids, and shows `message` with an offer to undo that. */
export function useCopyEntriesMutation(): Mutation<{ entries: DiaryEntry[]; message: string }> {
  const { outbox } = useSession();
  const { playHaptic } = useServices();
  const createRecord = useRecordFactory();
  const offerUndo = useUndoToast();
  return useMutation({
    async mutationFn({ entries, message }) {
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
