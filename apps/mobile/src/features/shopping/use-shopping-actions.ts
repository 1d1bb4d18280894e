import type { ShoppingItem } from '@photo-calorie/api-contract';
import type { ShoppingLine } from '@photo-calorie/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useUndoToast } from '../../components/use-undo-toast.tsx';
import { getErrorCode } from '../../services/app-error.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { shoppingCollection } from './shopping-collection.ts';
import { type ListEntry, useSaveShoppingLines } from './shopping-queries.ts';

/** Each action shows its own failure in a toast. */
interface ShoppingActions {
  /** Stable, so that memoized rows do not render again. */
  toggleEntry: (entry: ListEntry) => void;
  /** Offers undo. */
  removeEntries: (entries: readonly ListEntry[]) => void;
  /** Like `removeEntries`, after a confirmation. */
  clearList: (entries: readonly ListEntry[]) => Promise<void>;
}

/** A deleted id cannot be used again, so undo stores the content as a new item. */
function toLine(item: ShoppingItem): ShoppingLine {
  const { name, quantity, unit, size, isChecked, recipe, planPosition } = item;
  return { name, quantity, unit, size, isChecked, recipe, planPosition };
}

export function useShoppingActions(): ShoppingActions {
  const { t } = useTranslation(['shopping', 'common', 'errors']);
  const { outbox } = useSession();
  const { showConfirmation } = useServices();
  const saveLines = useSaveShoppingLines();
  const showUndoToast = useUndoToast();
  const showError = useCallback(
    (error: unknown) => void toast.error(t(`errors:${getErrorCode(error)}`)),
    [t],
  );

  const toggleEntry = useCallback(
    ({ lines, isChecked }: ListEntry) => {
      saveLines(lines.map((line) => ({ ...line, isChecked: !isChecked }))).catch(showError);
    },
    [saveLines, showError],
  );

  function removeEntries(entries: readonly ListEntry[]): void {
    const items = entries.flatMap(({ lines }) => lines);
    const ids = items.map(({ id }) => id);
    const message = t('removed', { count: entries.length, name: entries[0]?.name });
    let isRestored = false;

    // The toast stays pressable while it fades out, and a second undo would double the amounts.
    async function restoreItems(): Promise<void> {
      if (isRestored) return;
      isRestored = true;
      await saveLines(items.map(toLine));
    }

    outbox
      .deleteRecords(shoppingCollection, ids)
      .then(() => showUndoToast(message, restoreItems), showError);
  }

  async function clearList(entries: readonly ListEntry[]): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('clearAll.title'),
      message: t('clearAll.message'),
      confirmLabel: t('clearAll.label'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) removeEntries(entries);
  }

  return { toggleEntry, removeEntries, clearList };
}
