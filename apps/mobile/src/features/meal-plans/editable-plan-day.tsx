import {
  type CalendarDate,
  isSamePosition,
  type PlanPosition,
  type PlanSlot,
  type RatedPlannedMeal,
} from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LogMealButton } from './log-meal-button.tsx';
import { MealActionButton } from './meal-action-button.tsx';
import { PlanDayCard } from './plan-day-card.tsx';
import { SwapMealSheet } from './swap-meal-sheet.tsx';

type Entry = RatedPlannedMeal & { isLogged: boolean };

interface EditablePlanDayProps {
  date: CalendarDate;
  today: CalendarDate;
  entries: readonly Entry[];
  targetKcal: number | null;
  /** While it is true, a meal may be logged although `isLogged` is false. */
  isDiaryLoading: boolean;
}

/** The member's own day, whose meals can be opened, logged and swapped. */
export function EditablePlanDay({
  date,
  today,
  entries,
  targetKcal,
  isDiaryLoading,
}: EditablePlanDayProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const navigation = useNavigation();
  const [swapPosition, setSwapPosition] = useState<PlanPosition | null>(null);

  function openRecipe({ slot, recipe, portion, substitutions }: Entry): void {
    const plannedMeal = { date, slot, recipe, portion, substitutions };
    navigation.navigate('Recipe', { recipeId: recipe.id, plannedMeal });
  }

  function renderActions(slot: PlanSlot, entry: Entry | undefined): ReactNode {
    if (entry?.isLogged) return null;

    const slotName = t(`slots.${slot}`);
    return (
      <>
        {entry && date <= today && (
          <LogMealButton key={date} plannedMeal={entry} isDisabled={isDiaryLoading} />
        )}
        {date >= today && (
          <MealActionButton
            icon={entry ? ArrowRightLeft : Plus}
            text={t(entry ? 'actions.swap' : 'actions.choose')}
            label={t(entry ? 'swap.label' : 'swap.choose', { slot: slotName })}
            onPress={() => setSwapPosition({ date, slot })}
          />
        )}
      </>
    );
  }

  return (
    <>
      <PlanDayCard
        date={date}
        entries={entries}
        targetKcal={targetKcal}
        onOpen={openRecipe}
        renderActions={renderActions}
      />
      {swapPosition && (
        <SwapMealSheet
          position={swapPosition}
          currentMeal={entries.find((entry) => isSamePosition(entry, swapPosition))}
          onClose={() => setSwapPosition(null)}
        />
      )}
    </>
  );
}
