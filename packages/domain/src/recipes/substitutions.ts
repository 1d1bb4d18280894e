import { type } from 'arktype';
import { isMoreSevere } from '../checks/check-level.ts';
import type { CheckResult, Finding } from '../checks/check-result.ts';
import { evaluateChecks } from '../checks/evaluate-checks.ts';
import type { FoodCatalog } from '../foods/food-catalog.ts';
import { toFoodReference } from '../foods/food.ts';
import { toPerishableFood } from '../foods/perishable-food.ts';
import { getIngredientGrams } from '../ingredients/ingredient-grams.ts';
import { matchIngredient } from '../ingredients/match-ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { removeVagueAmounts } from '../ingredients/vague-amounts.ts';
import { getMainFood } from '../matching/main-food.ts';
import { matchFoods } from '../matching/match-foods.ts';
import type { HealthProfile } from '../profiles/profile.ts';
import { createPortionMeal } from './portion-meal.ts';
import type { Recipe } from './recipe.ts';
import { roundQuantity } from './scale-ingredient-lines.ts';

// The purpose decides how much of a fat is eaten, so the new line keeps it.
const PURPOSE = / (?:zum \p{L}+en|for \w+ing)$/u;

export const substitutionSchema = type({
  replacedFoodId: '0 < string <= 80',
  foodId: '0 < string <= 80',
});

/** Replaces a food in every ingredient line that names this food alone. */
export type Substitution = typeof substitutionSchema.infer;

function substituteLine(line: string, substitution: Substitution, catalog: FoodCatalog): string {
  const ingredient = parseIngredientLine(line);
  const ownFood = getMainFood(matchIngredient(ingredient, catalog));
  const food = catalog.findFood(substitution.foodId);
  if (!food || ownFood?.id !== substitution.replacedFoodId) return line;

  // Rewriting "Milch und Erdnüsse" would remove the peanuts from the checks.
  const description = `${ingredient.name}, ${removeVagueAmounts(ingredient.note ?? '')}`;
  const { matches, unrecognizedWords } = matchFoods(description, catalog);
  if (matches.some((match) => match.food !== ownFood) || unrecognizedWords.length > 0) return line;

  const newDescription = toFoodReference(food).name.de + (PURPOSE.exec(line)?.[0] ?? '');
  if (ingredient.quantity === null) return newDescription;

  const grams = getIngredientGrams(ingredient, ownFood);
  if (grams === null) return line;
  return `${String(roundQuantity(grams)).replace('.', ',')} g ${newDescription}`;
}

export function applySubstitutions(
  recipe: Recipe,
  substitutions: readonly Substitution[],
  catalog: FoodCatalog,
): Recipe {
  const ingredients = recipe.ingredients.map((line) =>
    substitutions.reduce((text, substitution) => substituteLine(text, substitution, catalog), line),
  );
  return { ...recipe, ingredients };
}

/** The steps do not cook the fresh salmon that replaces smoked salmon, so the recipe must say it. */
export function addsUncookedFood({ foodId }: Substitution, catalog: FoodCatalog): boolean {
  const food = catalog.findFood(foodId);
  return !!food && toPerishableFood(food) !== null;
}

/** An import's caption is not rewritten, so the findings in it remain. */
function listItemFindings(checks: readonly CheckResult[]): Finding[] {
  return checks
    .flatMap(({ reasons }) => reasons)
    .filter((reason) => reason.code === 'finding')
    .filter(({ evidence }) => evidence !== 'note');
}

interface RatedPortion {
  recipe: Recipe;
  portion: number;
  checks: readonly CheckResult[];
}

/** Maps each finding of `checks` to the substitution that removes it and raises no check. */
export function findSubstitutions(
  { recipe, portion, checks }: RatedPortion,
  profile: HealthProfile | null,
  catalog: FoodCatalog,
): Map<Finding, Substitution> {
  const findings = listItemFindings(checks);

  function removesFinding(substitution: Substitution, { subject }: Finding): boolean {
    const newRecipe = applySubstitutions(recipe, [substitution], catalog);
    const newMeal = createPortionMeal(newRecipe, portion, catalog);
    const newChecks = evaluateChecks(newMeal, profile, catalog);
    const otherSubjects = findings.map((other) => other.subject).filter((name) => name !== subject);
    const raisesCheck = newChecks.some((newResult) =>
      checks.some(
        ({ check, level }) => check === newResult.check && isMoreSevere(newResult.level, level),
      ),
    );
    return (
      !raisesCheck &&
      listItemFindings(newChecks).every((finding) => otherSubjects.includes(finding.subject))
    );
  }

  const substitutionsByFinding = new Map<Finding, Substitution>();
  for (const finding of findings) {
    if (finding.substitute?.kind !== 'replace') continue;

    const { replacedFood, food } = finding.substitute;
    const substitution = { replacedFoodId: replacedFood.id, foodId: food.id };
    if (removesFinding(substitution, finding)) substitutionsByFinding.set(finding, substitution);
  }
  return substitutionsByFinding;
}
