import type { PlanPosition, RatedPlannedMeal, RecipeRating } from '@photo-calorie/domain';

/** What the week grid and the day card show of a meal. A reader without the profile has no rating. */
export type PlanEntry = PlanPosition &
  Pick<RatedPlannedMeal, 'recipe' | 'portion' | 'kcal'> &
  Partial<RecipeRating> & { isLogged?: boolean };
