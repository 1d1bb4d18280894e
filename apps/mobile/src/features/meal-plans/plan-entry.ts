import type { PlanPosition, RatedPlannedMeal, RecipeRating } from '@photo-calorie/domain';

/** What the week grid and the day card show of a meal. A reader without the profile has no rating. */
export type PlanEntry = PlanPosition &
  Pick<RatedPlannedMeal, 'recipe' | 'kcal'> &
  Partial<RecipeRating> & {
    /** Without it, `kcal` is that of one serving. */
    portion?: number;
    isLogged?: boolean;
  };
