import { DIETS, RECIPE_TAGS, toFoodReference } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip.tsx';
import { Row } from '../../components/layout.tsx';
import { Section } from '../../components/section.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { FoodSuggestions } from '../foods/food-suggestions.tsx';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { type ProfileFieldsProps, toggleValue } from './profile-form.ts';

export function PreferenceFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation(['profiles', 'recipes']);
  const { language } = useFormatters();
  const catalog = useFoodCatalog();
  const { field: dietsField } = useController({ control, name: 'diets' });
  const { field: dislikesField } = useController({ control, name: 'dislikes' });
  const [query, setQuery] = useState('');
  const dislikedFoodIds = dislikesField.value.filter(
    (dislike) => !RECIPE_TAGS.some((tag) => tag === dislike),
  );

  function getDislikeName(dislike: string): string {
    const food = catalog?.findFood(dislike);
    return food ? toFoodReference(food).name[language] : dislike;
  }

  function addDislike(foodId: string): void {
    dislikesField.onChange([...new Set([...dislikesField.value, foodId])]);
    setQuery('');
  }

  return (
    <>
      <Row wraps>
        {DIETS.map((diet) => (
          <Chip
            key={diet}
            label={t(`diets.${diet}`)}
            isSelected={dietsField.value.includes(diet)}
            onPress={() => dietsField.onChange(toggleValue(dietsField.value, diet))}
          />
        ))}
      </Row>
      <Section title={t('dislikes')}>
        <Row wraps>
          {dislikedFoodIds.map((dislike) => (
            <Chip
              key={dislike}
              label={getDislikeName(dislike)}
              isSelected
              onPress={() => dislikesField.onChange(toggleValue(dislikesField.value, dislike))}
            />
          ))}
        </Row>
        <TextField
          label={t('searchDislike')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
        <FoodSuggestions query={query} onSelect={({ food }) => addDislike(food.id)} />
      </Section>
      <Section title={t('recipes:dislikedTags')}>
        <Row wraps>
          {RECIPE_TAGS.map((tag) => (
            <Chip
              key={tag}
              label={t(`recipes:tags.${tag}`)}
              isSelected={dislikesField.value.includes(tag)}
              onPress={() => dislikesField.onChange(toggleValue(dislikesField.value, tag))}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}
