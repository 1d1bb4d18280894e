import type { FavoriteMeal, MealEntry } from '@photo-calorie/api-contract';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import type { DiaryPosition } from '../meals/meal-params.ts';
import { MealRow } from '../meals/meal-row.tsx';
import { useCopyEntriesMutation } from './entry-mutations.ts';

interface RepeatMealRowProps {
  source: MealEntry | FavoriteMeal;
  caption: string;
  position: DiaryPosition;
  onLogged: () => void;
}

/** An earlier meal, rated for today's profile. Its button logs it; the row opens it for editing. */
export function RepeatMealRow({
  source,
  caption,
  position,
  onLogged,
}: RepeatMealRowProps): ReactNode {
  const { meal, scanId } = source;
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const isRated = useFoodCatalog() !== undefined;
  const copyMutation = useCopyEntriesMutation();
  const showError = useErrorToast();

  function logMeal(): void {
    const entry: MealEntry = { ...source, ...position, type: 'meal' };
    copyMutation.mutate(
      { entries: [entry], message: t('saved') },
      { onSuccess: onLogged, onError: showError },
    );
  }

  return (
    <MealRow
      meal={meal}
      caption={caption}
      onPress={() => navigation.navigate('Meal', { meal, scanId, position })}
      action={
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('actions.logAgain', { name: meal.name })}
          onPress={logMeal}
          isDisabled={!isRated || copyMutation.isPending || copyMutation.isSuccess}
        />
      }
    />
  );
}
