import { type Meal, sumNutrients } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { useCheckResults } from '../checks/use-check-results.ts';

interface MealRowProps {
  meal: Meal;
  /** Shown before the calories, such as the slot or the time. */
  caption: string;
  onPress: () => void;
  action?: ReactNode;
}

/** A meal in a list, rated for the member's current profile. */
export function MealRow({ meal, caption, onPress, action }: MealRowProps): ReactNode {
  const { formatTotal } = useFormatters();
  const results = useCheckResults(meal);
  const kcalText = formatTotal(sumNutrients(meal.items).kcal, 'kcal');
  return (
    <ListRow
      title={meal.name}
      subtitle={`${caption} · ${kcalText}`}
      onPress={onPress}
      action={action}
    >
      <LevelSummary results={results} />
    </ListRow>
  );
}
