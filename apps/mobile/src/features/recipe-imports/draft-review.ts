import { type RecipeDraft, recipeDraftSchema } from '@photo-calorie/api-contract';
import {
  createPortionMeal,
  createRecipeMeal,
  type FoodCatalog,
  type ImportedRecipe,
  MAX_MEAL_ITEM_COUNT,
  type Meal,
  type MealSlot,
  parseDecimal,
} from '@photo-calorie/domain';

/** What the member can change about a draft. */
export interface DraftValues {
  title: string;
  servingsText: string;
  ingredients: string[];
  mealSlots: MealSlot[];
  /** False until the member has compared a screenshot's lines, for which no source text exists. */
  isConfirmed: boolean;
}

export type DraftProblem =
  'title' | 'servings' | 'noIngredients' | 'tooManyIngredients' | 'unconfirmed' | 'mealSlots';

interface Serving {
  meal: Meal;
  unresolvedLines: string[];
}

interface DraftReview {
  /** Holds placeholders, and must not be saved, while there are `problems`. */
  recipe: ImportedRecipe;
  /** Null if the ingredients are more than a meal holds. */
  serving: Serving | null;
  problems: DraftProblem[];
}

// They keep the ingredient checks running while a field is blank.
const PLACEHOLDER_TITLE = '–';
const PLACEHOLDER_SERVINGS = 1;

function createServing(recipe: ImportedRecipe, catalog: FoodCatalog): Serving | null {
  if (recipe.ingredients.length > MAX_MEAL_ITEM_COUNT) return null;
  try {
    const { unresolvedLines } = createRecipeMeal(
      { ...recipe, ingredientLines: recipe.ingredients },
      catalog,
    );
    return { meal: createPortionMeal(recipe, 1, catalog), unresolvedLines };
  } catch (error) {
    // One line, such as "1 egg + 1 yolk", can hold several ingredients.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function parseServings(text: string): number | null {
  const servings = parseDecimal(text);
  return recipeDraftSchema.get('servings').allows(servings) ? servings : null;
}

export function reviewDraft(
  id: string,
  { durationMinutes, steps, sourceUrl, sourceText }: RecipeDraft,
  { title, servingsText, ingredients, mealSlots, isConfirmed }: DraftValues,
  catalog: FoodCatalog,
): DraftReview {
  const servings = parseServings(servingsText);
  const recipe: ImportedRecipe = {
    id,
    title: title.trim() || PLACEHOLDER_TITLE,
    servings: servings ?? PLACEHOLDER_SERVINGS,
    durationMinutes,
    mealSlots,
    tags: [],
    ingredients,
    steps,
    sourceUrl,
    sourceText,
  };
  const serving = createServing(recipe, catalog);

  const problems: DraftProblem[] = [];
  if (title.trim() === '') problems.push('title');
  if (servings === null) problems.push('servings');
  if (serving === null) problems.push('tooManyIngredients');
  if (serving?.meal.items.length === 0) problems.push('noIngredients');
  if (!isConfirmed) problems.push('unconfirmed');
  if (mealSlots.length === 0) problems.push('mealSlots');
  return { recipe, serving, problems };
}
