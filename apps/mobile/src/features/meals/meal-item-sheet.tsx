import {
  type FoodSearchResult,
  ITEM_GRAMS_RANGE,
  type ItemInput,
  MAX_ITEM_NAME_LENGTH,
} from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { NumberField } from '../../components/number-field.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { FoodSuggestions } from '../foods/food-suggestions.tsx';

interface MealItemSheetProps {
  /** Absent for a new item. */
  item?: ItemInput;
  /** Opens with suggestions for the item's name, as for a name that was not recognized. */
  suggestsFoods?: boolean;
  onSubmit: (input: ItemInput) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function MealItemSheet({
  item,
  suggestsFoods,
  onSubmit,
  onRemove,
  onClose,
}: MealItemSheetProps): ReactNode {
  const { t } = useTranslation(['meals', 'common']);
  const [searchQuery, setSearchQuery] = useState(item && suggestsFoods ? item.name : '');
  const { control, handleSubmit, setValue, formState } = useForm<ItemInput>({
    defaultValues: { name: item?.name ?? '', grams: item?.grams },
  });
  const { isDirty, dirtyFields } = formState;
  const {
    field: { ref: nameRef, ...nameField },
    fieldState: nameState,
  } = useController({
    control,
    name: 'name',
    rules: {
      validate: (name) => name.trim() !== '' || t('itemNameRequired'),
      maxLength: {
        value: MAX_ITEM_NAME_LENGTH,
        message: t('common:textTooLong', { maxLength: MAX_ITEM_NAME_LENGTH }),
      },
    },
  });

  function selectFood({ name, food }: FoodSearchResult): void {
    nameField.onChange(name);
    setSearchQuery('');
    if (!item && !dirtyFields.grams) {
      setValue('grams', food.defaultPortionGrams, { shouldValidate: true });
    }
  }

  const submitItem = handleSubmit(({ name, grams }) => {
    onSubmit({ name: name.trim(), grams });
    onClose();
  });

  function removeItem(): void {
    onRemove?.();
    onClose();
  }

  return (
    <Sheet
      title={item ? t('editItem') : t('addItem')}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
    >
      <TextField
        ref={nameRef}
        label={t('itemName')}
        errorMessage={nameState.error?.message}
        value={nameField.value}
        onChangeText={(name) => {
          nameField.onChange(name);
          setSearchQuery(name);
        }}
        autoFocus={!item}
        autoCorrect={false}
      />
      <FoodSuggestions query={searchQuery} onSelect={selectFood} />
      <NumberField
        control={control}
        name="grams"
        label={t('itemWeight')}
        unit="g"
        range={ITEM_GRAMS_RANGE}
      />
      <Button label={t('common:done')} onPress={() => void submitItem()} />
      {onRemove && <Button variant="destructive" label={t('removeItem')} onPress={removeItem} />}
    </Sheet>
  );
}
