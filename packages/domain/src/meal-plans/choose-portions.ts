import type { CheckLevel } from '../checks/check-level.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { scaleMeal } from '../meals/edit-meal.ts';
import type { MealSlot } from '../meals/meal-slot.ts';
import { memoize } from '../memoize.ts';
import type { Profile } from '../profiles/profile.ts';
import { rateRecipeMeal } from '../recipes/exclusions.ts';
import type { RecipeIndex } from '../recipes/recipe-index.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { type PlanPosition, toMealSlot } from './planned-meal.ts';
import { createPortionLister, type PortionOption } from './portion-options.ts';
import { createRandomSource, drawValues } from './seeded-random.ts';

/** Of the day's target. Below the promised 5 %, which leaves room for rounding. */
export const KCAL_TOLERANCE_RATIO = 0.04;

// The best of a random sample, because the best of all recipes would be the same every week.
const SAMPLE_SIZE = 16;

const USUAL_MINUTES: Record<MealSlot, number> = { breakfast: 25, lunch: 45, dinner: 45, snack: 20 };

const LEVEL_COSTS: Record<CheckLevel, number> = {
  unremarkable: 0,
  notRated: 3,
  noteworthy: 4,
  critical: Infinity,
};

const COSTS = {
  perRepeat: 100,
  missedTolerance: 10,
  avoidedRecipe: 6,
  longPreparation: 1.5,
  perServingFromOne: 1,
  perTraitOfDay: 1,
  perKcalTolerance: 0.5,
  perTraitOfWeek: 0.15,
};

export interface PlannerInput {
  index: RecipeIndex;
  catalog: FoodCatalog;
  profile: Profile;
  targetKcal: number;
  /** A non-negative integer. The same input and seed give the same result. */
  seed: number;
  /** Chosen only where little else fits, such as the recipes of the week being replaced. */
  avoidedRecipeIds?: readonly string[];
}

/** What the planner needs to know of a meal that is already in the week. */
export interface FilledSlot extends PlanPosition {
  recipeId: string;
  kcal: number;
  traits: readonly string[];
}

interface SlotRequest extends PlanPosition {
  goalKcal: number;
  filledSlots: readonly FilledSlot[];
  excludedRecipeIds: ReadonlySet<string>;
  maxCount: number;
}

/** Returns portions of distinct recipes that fit the profile, the best first. */
type PortionChooser = (request: SlotRequest) => PortionOption[];

function findClosestOption(
  options: readonly PortionOption[],
  goalKcal: number,
): PortionOption | undefined {
  if (options.length === 0) return undefined;
  return options.reduce((closest, option) =>
    Math.abs(option.kcal - goalKcal) < Math.abs(closest.kcal - goalKcal) ? option : closest,
  );
}

export function createPortionChooser(input: PlannerInput): PortionChooser {
  const { index, catalog, profile, targetKcal, seed, avoidedRecipeIds = [] } = input;
  const drawInteger = createRandomSource(seed);
  const listPortionOptions = createPortionLister(profile, index, catalog);
  // A recipe leaves its set once it turns out to fit at no portion.
  const getCandidates = memoize(
    (slot: MealSlot) => new Set(index.recipes.filter(({ mealSlots }) => mealSlots.includes(slot))),
  );

  /** In multiples of the tolerance. */
  function getKcalError({ kcal }: PortionOption, { goalKcal }: SlotRequest): number {
    return Math.abs(kcal - goalKcal) / (targetKcal * KCAL_TOLERANCE_RATIO);
  }

  function getSimilarityCost(recipe: Recipe, { date, filledSlots }: SlotRequest): number {
    const { traits } = index.getServing(recipe);
    let cost = 0;
    for (const filledSlot of filledSlots) {
      const traitCost = filledSlot.date === date ? COSTS.perTraitOfDay : COSTS.perTraitOfWeek;
      for (const trait of traits) if (filledSlot.traits.includes(trait)) cost += traitCost;
      if (filledSlot.recipeId === recipe.id) cost += COSTS.perRepeat;
    }
    return cost;
  }

  function getCost(option: PortionOption, request: SlotRequest): number {
    const kcalError = getKcalError(option, request);
    const isLong = (option.recipe.durationMinutes ?? 0) > USUAL_MINUTES[toMealSlot(request.slot)];
    return (
      LEVEL_COSTS[option.level] +
      (isLong ? COSTS.longPreparation : 0) +
      kcalError * (kcalError > 1 ? COSTS.missedTolerance : COSTS.perKcalTolerance) +
      Math.abs(option.portion - 1) * COSTS.perServingFromOne +
      (avoidedRecipeIds.includes(option.recipe.id) ? COSTS.avoidedRecipe : 0) +
      getSimilarityCost(option.recipe, request)
    );
  }

  /** Draws recipes until `SAMPLE_SIZE` for each requested one have a portion within the tolerance. */
  function sampleOptions(request: SlotRequest): PortionOption[] {
    const candidates = getCandidates(toMealSlot(request.slot));
    const options: PortionOption[] = [];
    let onTargetCount = 0;
    for (const recipe of drawValues([...candidates], drawInteger)) {
      if (request.excludedRecipeIds.has(recipe.id)) continue;

      const option = findClosestOption(listPortionOptions(recipe), request.goalKcal);
      if (!option) {
        candidates.delete(recipe);
        continue;
      }
      options.push(option);
      if (getKcalError(option, request) <= 1) onTargetCount += 1;
      if (onTargetCount === SAMPLE_SIZE * request.maxCount) break;
    }
    return options;
  }

  function fitsProfile({ recipe, portion }: PortionOption): boolean {
    const meal = scaleMeal(index.getServing(recipe).meal, portion);
    return rateRecipeMeal({ meal, tags: recipe.tags }, profile, catalog).exclusion === null;
  }

  return (request) => {
    const rankedOptions = sampleOptions(request)
      .map((option) => ({ option, cost: getCost(option, request) }))
      .sort((left, right) => left.cost - right.cost);

    const chosenOptions: PortionOption[] = [];
    for (const { option } of rankedOptions) {
      if (chosenOptions.length === request.maxCount) break;
      if (fitsProfile(option)) chosenOptions.push(option);
    }
    return chosenOptions;
  };
}
