import type { DiaryEntry } from '@photo-calorie/api-contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { ListRow, SwitchRow } from '../../components/list-row.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useToday } from '../accounts/use-today.ts';
import { type Destination, DestinationForm } from './destination-form.tsx';
import {
  type RepeatableMeal,
  useCopyEntriesMutation,
  useDeleteEntryMutation,
  useFavoriteToggle,
  useMoveEntryMutation,
} from './entry-mutations.ts';
import { useEntryTexts } from './entry-row.tsx';

function moveEntry(entry: DiaryEntry, { date, slot }: Destination): DiaryEntry {
  return 'slot' in entry && slot ? { ...entry, date, slot } : { ...entry, date };
}

function FavoriteSwitch({ entry }: { entry: RepeatableMeal }): ReactNode {
  const { t } = useTranslation('diary');
  const { isFavorite, toggleMutation } = useFavoriteToggle(entry);
  return (
    <>
      <SwitchRow
        icon={Star}
        title={t('actions.favorite')}
        isOn={isFavorite}
        isDisabled={toggleMutation.isPending}
        onChange={() => toggleMutation.mutate()}
      />
      <ErrorNotice error={toggleMutation.error} />
    </>
  );
}

interface EntryActionsSheetProps {
  entry: DiaryEntry;
  onClose: () => void;
}

/** Its steps share one sheet, because iOS cannot present a modal while it dismisses another. */
export function EntryActionsSheet({ entry, onClose }: EntryActionsSheetProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { title } = useEntryTexts(entry);
  const today = useToday();
  const moveMutation = useMoveEntryMutation(entry);
  const copyMutation = useCopyEntriesMutation(t('copied'));
  const deleteMutation = useDeleteEntryMutation();
  const [step, setStep] = useState<'menu' | 'move' | 'copy'>('menu');
  const slot = 'slot' in entry ? entry.slot : undefined;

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
            moveMutation.mutate(moveEntry(entry, destination), { onSuccess: onClose })
          }
        />
      )}
      {step === 'copy' && (
        <DestinationForm
          initialDestination={{ date: today, slot }}
          submitLabel={t('actions.copy')}
          mutation={copyMutation}
          onSubmit={(destination) =>
            copyMutation.mutate([moveEntry(entry, destination)], { onSuccess: onClose })
          }
        />
      )}
    </Sheet>
  );
}
