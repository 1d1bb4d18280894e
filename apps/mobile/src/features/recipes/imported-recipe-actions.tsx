import type { ImportedRecipe } from '@photo-calorie/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/layout.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useServices } from '../../services/services.ts';
import { useDeleteRecipeMutation } from './recipe-queries.ts';

interface ImportedRecipeActionsProps {
  recipe: ImportedRecipe;
  onDeleted: () => void;
}

export function ImportedRecipeActions({
  recipe: { id, sourceUrl },
  onDeleted,
}: ImportedRecipeActionsProps): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { showConfirmation } = useServices();
  const showError = useErrorToast();
  const deleteMutation = useDeleteRecipeMutation();

  async function deleteRecipe(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) deleteMutation.mutate(id, { onSuccess: onDeleted, onError: showError });
  }

  return (
    <Column>
      {sourceUrl !== null && (
        <Button
          variant="text"
          icon={ExternalLink}
          label={t('openSource')}
          onPress={() => void Linking.openURL(sourceUrl).catch(showError)}
        />
      )}
      <Button
        variant="destructive"
        label={t('delete.label')}
        isLoading={deleteMutation.isPending}
        onPress={() => void deleteRecipe()}
      />
    </Column>
  );
}
