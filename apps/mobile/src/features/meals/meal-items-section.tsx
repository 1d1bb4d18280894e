import {
  addMealItem,
  type CheckResult,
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
import { LevelSummary } from '../checks/level-badge.tsx';
import { listItemResults } from '../checks/list-item-results.ts';
import { truncateQuote } from '../checks/quoted-text.ts';
import { MealItemSheet } from './meal-item-sheet.tsx';

interface MealItemRowProps {
  item: MealItem;
  results: readonly CheckResult[];
  unrecognizedWords: readonly string[];
  onPress: () => void;
}

function MealItemRow({ item, results, unrecognizedWords, onPress }: MealItemRowProps): ReactNode {
  const { t } = useTranslation('meals');
  const { formatAmount } = useFormatters();
  const { kcal } = sumNutrients([item]);
  return (
    <ListRow
      title={item.name}
      subtitle={kcal.isComplete ? formatAmount(kcal.amount, 'kcal') : t('kcalUnknown')}
      value={formatAmount(item.grams, 'g', 1)}
      onPress={onPress}
    >
      {unrecognizedWords.length > 0 && (
        <AppText variant="captionStrong" color="notRated">
          {t('unrecognized', { words: unrecognizedWords.join(', ') })}
        </AppText>
      )}
      <LevelSummary results={listItemResults(results, item.name)} />
    </ListRow>
  );
}

interface MealItemsSectionProps {
  meal: Meal;
  results: readonly CheckResult[];
  catalog: FoodCatalog;
  onChange: (meal: Meal) => void;
}

export function MealItemsSection({
  meal,
  results,
  catalog,
  onChange,
}: MealItemsSectionProps): ReactNode {
  const { t } = useTranslation('meals');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const editedItem = editedIndex === null ? undefined : meal.items[editedIndex];
  const notes = [...new Set(meal.notes.map(truncateQuote))].join(' · ');

  function listUnrecognizedWords({ name }: MealItem): string[] {
    return matchFoods(name, catalog).unrecognizedWords;
  }

  return (
    <Section title={t('items')} description={notes ? t('notes', { notes }) : undefined}>
      <ListCard>
        {meal.items.map((item, index) => (
          <MealItemRow
            key={index}
            item={item}
            results={results}
            unrecognizedWords={listUnrecognizedWords(item)}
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
      {editedIndex !== null && editedItem && (
        <MealItemSheet
          item={editedItem}
          suggestsFoods={listUnrecognizedWords(editedItem).length > 0}
          onSubmit={(input) => onChange(updateMealItem(meal, editedIndex, input, catalog))}
          onRemove={() => onChange(removeMealItem(meal, editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
