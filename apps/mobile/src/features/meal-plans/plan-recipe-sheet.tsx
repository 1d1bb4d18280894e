import {
  isSamePosition,
  MAIN_SLOTS,
  type PlanPosition,
  type PlanSlot,
  type Recipe,
} from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Field } from '../../components/field.tsx';
import { Notice } from '../../components/notice.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRecipeTexts } from '../recipes/use-recipe-texts.ts';
import type { RecipeChoice } from '../recipes/use-recipe-variant.ts';
import { useMealPlanQuery, useSavePlannedMealMutation } from './meal-plan-queries.ts';
import { PlanWeekGrid } from './plan-week-grid.tsx';
import { usePlanDate } from './use-plan-date.ts';
import { WeekControl } from './week-control.tsx';

const SNACK_SLOTS = ['morningSnack', 'afternoonSnack', 'eveningSnack'] as const;

function getDefaultSlot({ mealSlots }: Recipe): PlanSlot {
  const [slot = 'dinner'] = mealSlots;
  return slot === 'snack' ? 'afternoonSnack' : slot;
}

interface PlanRecipeSheetProps {
  choice: RecipeChoice;
  /** The preselected slot. */
  position?: PlanPosition;
  onClose: () => void;
}

export function PlanRecipeSheet({ choice, position, onClose }: PlanRecipeSheetProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const { formatDate } = useFormatters();
  const { formatPortion } = useRecipeTexts();
  const dateState = usePlanDate(position?.date);
  const { today, date, weekStart, selectDate } = dateState;
  const [slot, setSlot] = useState(position?.slot ?? getDefaultSlot(choice.recipe));
  const meals = useMealPlanQuery(weekStart).data?.meals ?? [];
  const saveMutation = useSavePlannedMealMutation();
  const replacedRecipe = meals.find(
    (meal) => isSamePosition(meal, { date, slot }) && meal.recipe.id !== choice.recipe.id,
  )?.recipe;

  function finishSaving(): void {
    onClose();
    toast.success(t('add.saved', { date: formatDate(date, 'full') }));
  }

  return (
    <Sheet title={t('add.title')} onClose={onClose}>
      <WeekControl state={dateState} />
      <PlanWeekGrid
        weekStart={weekStart}
        entries={meals}
        selectedDate={date}
        minDate={today}
        onSelect={selectDate}
      />
      <Field label={t('slot')}>
        <SegmentedControl
          isCompact
          label={t('slot')}
          values={MAIN_SLOTS}
          selectedValue={MAIN_SLOTS.find((value) => value === slot)}
          getLabel={(value) => t(`slots.${value}`)}
          onSelect={setSlot}
        />
      </Field>
      <Field label={t('snack')}>
        <SegmentedControl
          isCompact
          label={t('snack')}
          values={SNACK_SLOTS}
          selectedValue={SNACK_SLOTS.find((value) => value === slot)}
          getLabel={(value) => t(`snackTimes.${value}`)}
          onSelect={setSlot}
        />
      </Field>
      {replacedRecipe && (
        <Notice
          icon={ArrowRightLeft}
          message={t('add.replaces', { title: replacedRecipe.title })}
        />
      )}
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('add.submit', { portion: formatPortion(choice.portion) })}
        isLoading={saveMutation.isPending}
        onPress={() => saveMutation.mutate({ ...choice, date, slot }, { onSuccess: finishSaving })}
      />
    </Sheet>
  );
}
