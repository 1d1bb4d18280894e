import type { Meal } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/list-row.tsx';
import { LevelSummary } from '../checks/level-badge.tsx';
import { useRowCheckResults } from '../checks/use-check-results.ts';
import { useMealKcalText } from './use-meal-kcal-text.ts';

interface MealRowProps {
  meal: Meal;
  /** Shown before the calories, such as the slot or the time. */
  caption: string;
  onPress: () => void;
  action?: ReactNode;
}

/** A meal in a list, rated for the member's current profile. */
export function MealRow({ meal, caption, onPress, action }: MealRowProps): ReactNode {
  const getKcalText = useMealKcalText();
  const results = useRowCheckResults(meal);
  return (
    <ListRow
      title={meal.name}
      subtitle={`${caption} · ${getKcalText(meal)}`}
      onPress={onPress}
      action={action}
    >
      <LevelSummary results={results} />
    </ListRow>
  );
}
