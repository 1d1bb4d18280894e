import { MAX_FAVORITE_MEAL_COUNT, type MealEntry } from '@photo-calorie/api-contract';
import { useMutation } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { SwitchRow } from '../../components/list-row.tsx';
import { AppError } from '../../services/app-error.ts';
import { useSession } from '../../services/session/session.ts';
import { useFavoriteMeals } from './diary-queries.ts';
import { useRecordFactory } from './entry-mutations.ts';
import { favoriteCollection } from './favorite-collection.ts';

/** A favorite is identified by its meal's name. */
export function FavoriteSwitch({ entry: { meal, scanId } }: { entry: MealEntry }): ReactNode {
  const { t } = useTranslation('diary');
  const { outbox } = useSession();
  const createRecord = useRecordFactory();
  const favorites = useFavoriteMeals().records;
  const ids = favorites.filter((favorite) => favorite.meal.name === meal.name).map(({ id }) => id);

  const mutation = useMutation({
    async mutationFn(isFavorite: boolean) {
      if (!isFavorite) return outbox.deleteRecords(favoriteCollection, ids);
      if (favorites.length >= MAX_FAVORITE_MEAL_COUNT) {
        throw new AppError('limitReached', `There are already ${favorites.length} favorites`);
      }
      return outbox.saveRecords(favoriteCollection, [{ ...createRecord(), meal, scanId }]);
    },
  });

  return (
    <>
      <SwitchRow
        icon={Star}
        title={t('actions.favorite')}
        isOn={ids.length > 0}
        isDisabled={mutation.isPending}
        onChange={mutation.mutate}
      />
      <ErrorNotice error={mutation.error} />
    </>
  );
}
