import { type Meal, type PlannedMeal, toMealSlot } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/layout.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useToday } from '../accounts/use-today.ts';
import { PlanRecipeSheet } from '../meal-plans/plan-recipe-sheet.tsx';
import { SaveMealFooter } from '../meals/save-meal-footer.tsx';
import { useRecipeTexts } from './use-recipe-texts.ts';
import type { RecipeChoice } from './use-recipe-variant.ts';

interface PortionActionsProps {
  choice: RecipeChoice;
  meal: Meal;
  /** Preselects the slot in the plan and in the diary. */
  plannedMeal?: PlannedMeal;
}

/** The buttons that log a portion of a recipe or put it into the plan, with their sheets. */
export function PortionActions({ choice, meal, plannedMeal }: PortionActionsProps): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatPortion } = useRecipeTexts();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'log' | 'plan' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const diaryPosition = plannedMeal && {
    date: plannedMeal.date < today ? plannedMeal.date : today,
    slot: toMealSlot(plannedMeal.slot),
  };

  return (
    <Row wraps>
      <View style={styles.button}>
        <Button variant="secondary" label={t('log')} onPress={() => setOpenSheet('log')} />
      </View>
      <View style={styles.button}>
        <Button
          variant="secondary"
          label={plannedMeal ? t('updatePlan') : t('plan')}
          onPress={() => setOpenSheet('plan')}
        />
      </View>
      {openSheet === 'log' && (
        <Sheet
          title={t('logTitle', { portion: formatPortion(choice.portion) })}
          onClose={closeSheet}
        >
          <SaveMealFooter
            params={{ meal, scanId: null, position: diaryPosition }}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === 'plan' && (
        <PlanRecipeSheet choice={choice} position={plannedMeal} onClose={closeSheet} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
