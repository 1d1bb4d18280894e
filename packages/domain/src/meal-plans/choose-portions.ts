import type { FoodCatalog } from '../foods/food-catalog.ts';
import { scaleMeal } from '../meals/edit-meal.ts';
import type { MealSlot } from '../meals/meal-slot.ts';
import { memoize } from '../memoize.ts';
import type { Profile } from '../profiles/profile.ts';
import { rateRecipeMeal } from '../recipes/exclusions.ts';
import type { RecipeIndex } from '../recipes/recipe-index.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { type PlanPosition, toMealSlot } from './planned-meal.ts';
import {
  createSimilarityRater,
  type FilledSlot,
  getExcessMinutes,
  getMaxMinutes,
  getPortionCost,
  isPreferred,
  type SlotGoal,
} from './portion-costs.ts';
import { createPortionLister, type PortionOption } from './portion-options.ts';
import { createRandomSource, drawValues } from './seeded-random.ts';

/** Of the day's target. Below the promised 5 %, which leaves room for rounding. */
export const KCAL_TOLERANCE_RATIO = 0.04;

// The planner takes the best of a random sample, because the best of all recipes would be the same
// every week. A sample ends at either count, for each requested recipe.
const PREFERRED_SAMPLE_SIZE = 6;
const MAX_SAMPLE_SIZE = 80;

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

interface SlotRequest extends PlanPosition {
  goalKcal: number;
  filledSlots: readonly FilledSlot[];
  excludedRecipeIds: ReadonlySet<string>;
  maxCount: number;
}

/** Returns portions of distinct recipes that fit the profile, the best first. */
type PortionChooser = (request: SlotRequest) => PortionOption[];

function findBestOption(
  options: readonly PortionOption[],
  goal: SlotGoal,
): PortionOption | undefined {
  let bestOption: PortionOption | undefined;
  let lowestCost = Infinity;
  for (const option of options) {
    const cost = getPortionCost(option, goal);
    if (cost >= lowestCost) continue;
    bestOption = option;
    lowestCost = cost;
  }
  return bestOption;
}

export function createPortionChooser(input: PlannerInput): PortionChooser {
  const { index, catalog, profile, targetKcal, seed, avoidedRecipeIds = [] } = input;
  const drawInteger = createRandomSource(seed);
  const listPortionOptions = createPortionLister(profile, index, catalog);
  // A recipe leaves its set once it turns out to fit at no portion.
  const getCandidates = memoize(
    (slot: MealSlot) => new Set(index.recipes.filter(({ mealSlots }) => mealSlots.includes(slot))),
  );

  function* drawQuickRecipesFirst(recipes: readonly Recipe[], goal: SlotGoal): Generator<Recipe> {
    const quickRecipes = recipes.filter((recipe) => getExcessMinutes(recipe, goal) === 0);
    yield* drawValues(quickRecipes, drawInteger);
    const slowRecipes = recipes.filter((recipe) => getExcessMinutes(recipe, goal) > 0);
    yield* drawValues(slowRecipes, drawInteger);
  }

  function sampleOptions(request: SlotRequest, goal: SlotGoal): PortionOption[] {
    const candidates = getCandidates(toMealSlot(request.slot));
    const options: PortionOption[] = [];
    let preferredCount = 0;
    for (const recipe of drawQuickRecipesFirst([...candidates], goal)) {
      if (request.excludedRecipeIds.has(recipe.id)) continue;

      const option = findBestOption(listPortionOptions(recipe), goal);
      if (!option) {
        candidates.delete(recipe);
        continue;
      }
      options.push(option);
      if (isPreferred(option, goal) && !avoidedRecipeIds.includes(recipe.id)) preferredCount += 1;
      if (preferredCount === PREFERRED_SAMPLE_SIZE * request.maxCount) break;
      if (options.length === MAX_SAMPLE_SIZE * request.maxCount) break;
    }
    return options;
  }

  function fitsProfile({ recipe, portion }: PortionOption): boolean {
    const meal = scaleMeal(index.getServing(recipe).meal, portion);
    return rateRecipeMeal({ meal, tags: recipe.tags }, profile, catalog).exclusion === null;
  }

  return (request) => {
    const goal = {
      kcal: request.goalKcal,
      toleranceKcal: targetKcal * KCAL_TOLERANCE_RATIO,
      maxMinutes: getMaxMinutes(request),
    };
    const rateSimilarity = createSimilarityRater(request, request.filledSlots, avoidedRecipeIds);
    const getCost = (option: PortionOption): number =>
      getPortionCost(option, goal) +
      rateSimilarity(option.recipe.id, index.getServing(option.recipe).traits);
    const rankedOptions = sampleOptions(request, goal)
      .map((option) => ({ option, cost: getCost(option) }))
      .sort((left, right) => left.cost - right.cost);

    const chosenOptions: PortionOption[] = [];
    for (const { option } of rankedOptions) {
      if (chosenOptions.length === request.maxCount) break;
      if (fitsProfile(option)) chosenOptions.push(option);
    }
    return chosenOptions;
  };
}
