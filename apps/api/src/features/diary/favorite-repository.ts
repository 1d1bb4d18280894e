import { type FavoriteMeal, MAX_FAVORITE_MEAL_COUNT } from '@photo-calorie/api-contract';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { runWithHealthConsent } from '../consents/consent-lock.ts';

export async function listFavorites(database: Database, userId: string): Promise<FavoriteMeal[]> {
  const rows = await database
    .selectFrom('favoriteMeals')
    .select('favorite')
    .where('userId', '=', userId)
    .where('favorite', 'is not', null)
    .$narrowType<{ favorite: NotNull }>()
    .execute();
  return rows.map(({ favorite }) => favorite);
}

export function insertFavorite(
  database: Database,
  userId: string,
  favorite: FavoriteMeal,
): Promise<void> {
  return runWithHealthConsent(database, userId, async (transaction) => {
    await transaction
      .insertInto('favoriteMeals')
      .values({ userId, id: favorite.id, favorite })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const favorites = await listFavorites(transaction, userId);
    if (favorites.length > MAX_FAVORITE_MEAL_COUNT) {
      throw new ApiError(
        'limitReached',
        `A member has at most ${MAX_FAVORITE_MEAL_COUNT} favorites`,
      );
    }
  });
}

export async function deleteFavorite(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .insertInto('favoriteMeals')
    .values({ userId, id })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ favorite: null }))
    .execute();
}
