import type { DiaryEntry } from '@photo-calorie/api-contract';
import { isFoodEntry } from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useToday } from '../accounts/use-today.ts';
import { type Destination, DestinationForm } from './destination-form.tsx';
import {
  useCopyEntriesMutation,
  useDeleteEntryMutation,
  useMoveEntryMutation,
} from './entry-mutations.ts';
import { useEntryTexts } from './entry-row.tsx';
import { FavoriteSwitch } from './favorite-switch.tsx';

function applyDestination(entry: DiaryEntry, { date, slot }: Destination): DiaryEntry {
  return isFoodEntry(entry) && slot ? { ...entry, date, slot } : { ...entry, date };
}

interface EntryActionsSheetProps {
  entry: DiaryEntry;
  onClose: () => void;
}

/** Its steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function EntryActionsSheet({ entry, onClose }: EntryActionsSheetProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { title } = useEntryTexts(entry);
  const { formatDate } = useFormatters();
  const today = useToday();
  const moveMutation = useMoveEntryMutation(entry);
  const copyMutation = useCopyEntriesMutation();
  const deleteMutation = useDeleteEntryMutation();
  const [step, setStep] = useState<'menu' | 'move' | 'copy'>('menu');
  const slot = isFoodEntry(entry) ? entry.slot : undefined;

  function copyEntry(destination: Destination): void {
    const entries = [applyDestination(entry, destination)];
    const message = t('copied', { date: formatDate(destination.date, 'short') });
    copyMutation.mutate({ entries, message }, { onSuccess: onClose });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {step === 'menu' && (
        <>
          <ListCard>
            <ListRow
              icon={ArrowRightLeft}
              title={t('actions.move')}
              onPress={() => setStep('move')}
            />
            {entry.type !== 'weight' && (
              <ListRow icon={Copy} title={t('actions.copy')} onPress={() => setStep('copy')} />
            )}
            {entry.type === 'meal' && <FavoriteSwitch entry={entry} />}
          </ListCard>
          <ErrorNotice error={deleteMutation.error} />
          <Button
            variant="destructive"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => deleteMutation.mutate(entry, { onSuccess: onClose })}
            isLoading={deleteMutation.isPending}
          />
        </>
      )}
      {step === 'move' && (
        <DestinationForm
          initialDestination={{ date: entry.date, slot }}
          maxDate={entry.type === 'weight' ? today : undefined}
          submitLabel={t('actions.move')}
          mutation={moveMutation}
          onSubmit={(destination) =>
            moveMutation.mutate(applyDestination(entry, destination), { onSuccess: onClose })
          }
        />
      )}
      {step === 'copy' && (
        <DestinationForm
          initialDestination={{ date: today, slot }}
          submitLabel={t('actions.copy')}
          mutation={copyMutation}
          onSubmit={copyEntry}
        />
      )}
    </Sheet>
  );
}
