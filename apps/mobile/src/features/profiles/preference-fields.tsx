import { DIETS, RECIPE_TAGS, type RecipeTag, toFoodReference } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { FoodSuggestions } from '../foods/food-suggestions.tsx';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { ChipGroup } from './chip-group.tsx';
import type { ProfileFieldsProps } from './profile-form.ts';

function DislikedFoodsField({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { language } = useFormatters();
  const catalog = useFoodCatalog();
  const { field } = useController({ control, name: 'dislikes' });
  const [query, setQuery] = useState('');
  const foodIds = field.value.filter((dislike) => !RECIPE_TAGS.some((tag) => tag === dislike));

  function getFoodName(foodId: string): string {
    const food = catalog?.findFood(foodId);
    return food ? toFoodReference(food).name[language] : foodId;
  }

  function addFood(foodId: string): void {
    field.onChange([...new Set([...field.value, foodId])]);
    setQuery('');
  }

  return (
    <>
      <TextField
        label={t('searchDislike')}
        placeholder={t('searchDislikePlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      <FoodSuggestions query={query} onSelect={({ food }) => addFood(food.id)} />
      {foodIds.length > 0 && <ChipGroup values={foodIds} getLabel={getFoodName} field={field} />}
    </>
  );
}

function DislikedTagsField({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { field } = useController({ control, name: 'dislikes' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (tag: RecipeTag): string => t(`tags.${tag}`);
  const selectedTags = RECIPE_TAGS.filter((tag) => field.value.includes(tag));

  return (
    <>
      <ListCard>
        <ListRow
          title={t('dislikedTags')}
          subtitle={selectedTags.map(getLabel).join(' · ')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('dislikedTags')} onClose={() => setIsSheetOpen(false)}>
          <ChipGroup values={RECIPE_TAGS} getLabel={getLabel} field={field} />
          <Button label={t('common:done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function PreferenceFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { field } = useController({ control, name: 'diets' });
  return (
    <>
      <ChipGroup values={DIETS} getLabel={(diet) => t(`diets.${diet}`)} field={field} />
      <Section title={t('dislikes')}>
        <DislikedFoodsField control={control} />
      </Section>
      <DislikedTagsField control={control} />
    </>
  );
}
