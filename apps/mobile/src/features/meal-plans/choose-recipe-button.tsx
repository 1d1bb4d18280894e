import type { PlanPosition } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { RecipeChoice } from '../recipes/use-recipe-variant.ts';
import { useSavePlannedMealMutation } from './meal-plan-queries.ts';

interface ChooseRecipeButtonProps {
  choice: RecipeChoice;
  position: PlanPosition;
}

/** Puts a recipe into the slot for which the member searched, and returns to the plan. */
export function ChooseRecipeButton({ choice, position }: ChooseRecipeButtonProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { mutate, isPending } = useSavePlannedMealMutation();

  function returnToPlan(): void {
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
    toast.success(t('add.saved', { date: formatDate(position.date, 'full') }));
  }

  return (
    <Button
      label={t('add.choose', { slot: t(`slots.${position.slot}`) })}
      isLoading={isPending}
      onPress={() =>
        mutate({ ...choice, ...position }, { onSuccess: returnToPlan, onError: showError })
      }
    />
  );
}
