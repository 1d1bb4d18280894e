import type { RecipeSource } from '@photo-calorie/api-contract';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { LoadingView, StateView } from '../../components/state-view.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { ImportFailureNotice } from './import-failure-notice.tsx';
import { useImportRecipeMutation, usePickScreenshotMutation } from './recipe-import-mutations.ts';
import { SourceTextField, type SourceTexts } from './source-text-field.tsx';

const SOURCE_KINDS = ['link', 'text', 'screenshot'] as const;

export function RecipeImportScreen({ navigation }: ScreenProps<'RecipeImport'>): ReactNode {
  const { t } = useTranslation(['recipeImports', 'common', 'photos']);
  const [kind, setKind] = useState<RecipeSource['kind']>('link');
  const { control, handleSubmit, formState } = useForm<SourceTexts>({
    defaultValues: { link: '', text: '' },
  });
  const importMutation = useImportRecipeMutation();
  const pickMutation = usePickScreenshotMutation();
  const markSaved = useDiscardGuard(formState.isDirty);

  function selectKind(newKind: RecipeSource['kind']): void {
    setKind(newKind);
    importMutation.reset();
    pickMutation.reset();
  }

  function importSource(source: RecipeSource): void {
    importMutation.mutate(source, {
      onSuccess: (draft) => {
        markSaved();
        navigation.replace('RecipeReview', { draft });
      },
    });
  }

  function importScreenshot(): void {
    selectKind('screenshot');
    pickMutation.mutate(undefined, {
      onSuccess: (photoBase64) => {
        if (photoBase64) importSource({ kind: 'screenshot', photoBase64 });
      },
    });
  }

  function startImport(): void {
    if (kind === 'screenshot') importScreenshot();
    else void handleSubmit((texts) => importSource({ kind, text: texts[kind] }))();
  }

  if (importMutation.isPending) {
    return (
      <Screen
        footer={<Button variant="text" label={t('common:cancel')} onPress={importMutation.reset} />}
      >
        <LoadingView message={t(`${kind}.progress`)} />
      </Screen>
    );
  }

  const submitLabel = kind === 'screenshot' ? t('screenshot.pick') : t('source.submit');
  return (
    <Screen
      footer={
        <Button label={submitLabel} onPress={startImport} isLoading={pickMutation.isPending} />
      }
    >
      <SegmentedControl
        label={t('source.label')}
        values={SOURCE_KINDS}
        selectedValue={kind}
        getLabel={(value) => t(`source.kinds.${value}`)}
        onSelect={selectKind}
      />
      <ImportFailureNotice
        error={importMutation.error}
        onPasteText={() => selectKind('text')}
        onPickScreenshot={importScreenshot}
      />
      {pickMutation.isError && <Notice isError message={t('photos:readFailed')} />}
      {kind === 'screenshot' ? (
        <StateView icon={ScanText} title={t('screenshot.title')} message={t('screenshot.hint')} />
      ) : (
        <SourceTextField key={kind} control={control} kind={kind} onSubmit={startImport} />
      )}
      {!importMutation.isError && <Notice icon={Lock} message={t('source.privacy')} />}
    </Screen>
  );
}
