import type { LabPage } from '@photo-calorie/api-contract';
import {
  appendLabPage,
  type CalendarDate,
  createLabDraft,
  EMPTY_LAB_ROW,
  type LabDraft,
  type LabRow,
  upsertLabDraft,
} from '@photo-calorie/domain';
import { usePreventRemove } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { LabPageCapture } from './lab-page-capture.tsx';
import { LabReviewTable } from './lab-review-table.tsx';
import { LabValueSheet } from './lab-value-sheet.tsx';
import { NoLabValuesView } from './no-lab-values-view.tsx';
import { SaveDraftsFooter } from './save-drafts-footer.tsx';

export function LabReviewScreen({ navigation }: ScreenProps<'LabReview'>): ReactNode {
  const { t } = useTranslation(['labs', 'common']);
  const { createId, playHaptic } = useServices();
  const sex = useAccount().profile?.sex;
  const [drafts, setDrafts] = useState<LabDraft[]>([]);
  const [isCameraOpen, setIsCameraOpen] = useState(true);
  const [openDraft, setOpenDraft] = useState<LabDraft | null>(null);
  const hasDrafts = drafts.length > 0;
  const isOpenDraftNew = !drafts.some(({ id }) => id === openDraft?.id);
  const markSaved = useDiscardGuard(hasDrafts && !isCameraOpen);

  // Going back from the camera of a further page returns to the values.
  usePreventRemove(hasDrafts && isCameraOpen, () => setIsCameraOpen(false));

  function createDraft(row: LabRow, sampledOn: CalendarDate | null): LabDraft {
    return createLabDraft(row, { id: createId(), sampledOn }, { sex });
  }

  function addPage({ rows, sampledOn }: LabPage): void {
    const pageDrafts = rows.map((row) => createDraft(row, sampledOn));
    setDrafts(appendLabPage(drafts, pageDrafts));
    setIsCameraOpen(false);
  }

  function storeOpenDraft(editedDraft: LabDraft): void {
    setDrafts(upsertLabDraft(drafts, editedDraft));
    setOpenDraft(null);
  }

  function deleteOpenDraft(): void {
    setDrafts(drafts.filter(({ id }) => id !== openDraft?.id));
    setOpenDraft(null);
  }

  function closeAfterSave(): void {
    playHaptic('success');
    markSaved();
    navigation.goBack();
  }

  if (isCameraOpen) return <LabPageCapture onPage={addPage} />;

  return (
    <Screen footer={hasDrafts && <SaveDraftsFooter drafts={drafts} onSaved={closeAfterSave} />}>
      {hasDrafts ? <AppText color="textMuted">{t('review.hint')}</AppText> : <NoLabValuesView />}
      <LabReviewTable drafts={drafts} onChange={setDrafts} onEdit={setOpenDraft} />
      <Column gap="sm">
        <Button
          variant="secondary"
          icon={Camera}
          label={t('review.addPage')}
          onPress={() => setIsCameraOpen(true)}
        />
        <Button
          variant="secondary"
          icon={Keyboard}
          label={t('typeValue')}
          onPress={() => setOpenDraft(createDraft(EMPTY_LAB_ROW, drafts.at(-1)?.sampledOn ?? null))}
        />
      </Column>
      {openDraft && (
        <LabValueSheet
          draft={openDraft}
          submitLabel={t('common:done')}
          onSubmit={storeOpenDraft}
          onDelete={isOpenDraftNew ? undefined : deleteOpenDraft}
          onClose={() => setOpenDraft(null)}
        />
      )}
    </Screen>
  );
}
