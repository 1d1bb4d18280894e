import {
  listProductAllergens,
  MAX_SHOPPING_NAME_LENGTH,
  parseShoppingAmounts,
  replaceShoppingAmounts,
} from '@photo-calorie/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Field } from '../../components/field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { CheckCard } from '../checks/check-card.tsx';
import { type ListEntry, useSaveShoppingLines } from './shopping-queries.ts';
import { useAmountsText } from './use-amounts-text.ts';

const MAX_AMOUNT_TEXT_LENGTH = 200;

interface ShoppingEntrySheetProps {
  entry: ListEntry;
  onDelete: () => void;
  onClose: () => void;
}

export function ShoppingEntrySheet({
  entry,
  onDelete,
  onClose,
}: ShoppingEntrySheetProps): ReactNode {
  const { t } = useTranslation(['shopping', 'common', 'checks']);
  const initialAmountText = useAmountsText({ isEditable: true })(entry.amounts);
  const saveMutation = useMutation({ mutationFn: useSaveShoppingLines(), onSuccess: onClose });
  const [name, setName] = useState(entry.name);
  const [amountText, setAmountText] = useState(initialAmountText);
  const [showsErrors, setShowsErrors] = useState(false);
  const amounts = parseShoppingAmounts(amountText);
  const isNameChanged = name !== entry.name;
  const isAmountChanged = amountText !== initialAmountText;
  const isNameMissing = name.trim() === '';
  const isAmountInvalid = isAmountChanged && !amounts;
  const allergens = entry.packagedProduct ? listProductAllergens(entry.packagedProduct) : [];

  function saveEntry(): void {
    setShowsErrors(true);
    if (isNameMissing || isAmountInvalid) return;

    const lines =
      isAmountChanged && amounts ? replaceShoppingAmounts(entry.lines, amounts) : entry.lines;
    saveMutation.mutate(
      isNameChanged ? lines.map((line) => ({ ...line, name: name.trim() })) : lines,
    );
  }

  return (
    <Sheet
      title={t('edit.title')}
      onClose={onClose}
      hasUnsavedChanges={isNameChanged || isAmountChanged}
    >
      <TextField
        label={t('edit.name')}
        errorMessage={showsErrors && isNameMissing ? t('edit.nameMissing') : undefined}
        value={name}
        onChangeText={setName}
        maxLength={MAX_SHOPPING_NAME_LENGTH}
      />
      <TextField
        label={t('edit.amount')}
        hint={t('edit.amountHint')}
        errorMessage={showsErrors && isAmountInvalid ? t('edit.amountInvalid') : undefined}
        value={amountText}
        onChangeText={setAmountText}
        maxLength={MAX_AMOUNT_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {entry.recipeTitles.length > 0 && (
        <Field label={t('edit.recipes')}>
          <AppText>{entry.recipeTitles.join('\n')}</AppText>
        </Field>
      )}
      {allergens.length > 0 && (
        <Field label={t('edit.allergens')}>
          <AppText>
            {allergens.map((allergen) => t(`checks:allergens.${allergen}`)).join(', ')}
          </AppText>
        </Field>
      )}
      {entry.allergyResult && <CheckCard result={entry.allergyResult} />}
      <ErrorNotice error={saveMutation.error} />
      <Button label={t('common:save')} onPress={saveEntry} isLoading={saveMutation.isPending} />
      <Button variant="destructive" label={t('common:delete')} onPress={onDelete} />
    </Sheet>
  );
}
