import {
  addMealItem,
  type FoodCatalog,
  matchFoods,
  MAX_MEAL_ITEM_COUNT,
  type Meal,
  type MealItem,
  removeMealItem,
  sumNutrients,
  updateMealItem,
} from '@photo-calorie/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { Section } from '../../components/section.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { truncateQuote } from '../checks/quoted-text.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { MealItemSheet } from './meal-item-sheet.tsx';

interface MealItemRowProps {
  item: MealItem;
  catalog: FoodCatalog;
  onPress: () => void;
}

function MealItemRow({ item, catalog, onPress }: MealItemRowProps): ReactNode {
  const { t } = useTranslation('meals');
  const { formatAmount, formatTotal } = useFormatters();
  const { unrecognizedWords } = matchFoods(item.name, catalog);
  return (
    <ListRow
      title={item.name}
      subtitle={formatTotal(sumNutrients([item]).kcal, 'kcal')}
      value={formatAmount(item.grams, 'g', 1)}
      onPress={onPress}
    >
      {unrecognizedWords.length > 0 && (
        <AppText variant="captionStrong" color="notRated">
          {t('unrecognized', { words: unrecognizedWords.join(', ') })}
        </AppText>
      )}
    </ListRow>
  );
}

interface MealItemsSectionProps {
  meal: Meal;
  onChange: (meal: Meal) => void;
}

export function MealItemsSection({ meal, onChange }: MealItemsSectionProps): ReactNode {
  const { t } = useTranslation('meals');
  const catalog = useFoodCatalog();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  if (!catalog) return null;

  const notes = [...new Set(meal.notes.map(truncateQuote))].join(' · ');
  return (
    <Section title={t('items')} description={notes ? t('notes', { notes }) : undefined}>
      <ListCard>
        {meal.items.map((item, index) => (
          <MealItemRow
            key={index}
            item={item}
            catalog={catalog}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {meal.items.length < MAX_MEAL_ITEM_COUNT && (
          <ListRow icon={Plus} title={t('addItem')} onPress={() => setIsAdding(true)} />
        )}
      </ListCard>
      {isAdding && (
        <MealItemSheet
          onSubmit={(input) => onChange(addMealItem(meal, input, catalog))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedIndex !== null && (
        <MealItemSheet
          item={meal.items[editedIndex]}
          onSubmit={(input) => onChange(updateMealItem(meal, editedIndex, input, catalog))}
          onRemove={() => onChange(removeMealItem(meal, editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
