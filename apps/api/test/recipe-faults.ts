import {
  convertSodiumToSaltGrams,
  createPortionMeal,
  createRecipeMeal,
  EU_ALLERGENS,
  matchFoods,
  parseIngredientLine,
  sumNutrients,
} from '@photo-calorie/domain';
import { catalog } from '@photo-calorie/domain/test';

const SERVING_LIMITS = {
  breakfast: { minKcal: 220, maxKcal: 750, maxSaltGrams: 3.5 },
  lunch: { minKcal: 300, maxKcal: 1000, maxSaltGrams: 5 },
  dinner: { minKcal: 300, maxKcal: 1000, maxSaltGrams: 5 },
  snack: { minKcal: 60, maxKcal: 400, maxSaltGrams: 2 },
};

const UNDERCOOKED_SUFFIX = ', nicht durchgegart';
const RAW_TRIGGERS = ['rawEgg', 'rawMeat', 'rawFish'];
const PULSE = /bohnen|kichererbsen|linsen/i;
const COOKED = /^gekochte |aus der Dose$/;

/** German capitalizes nouns. The stem drops umlauts and plural endings. */
function listNouns(text) {
  return (text.match(/\p{Lu}\p{Ll}+/gu) ?? []).map((noun) => {
    const word = noun.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
    return { noun, word, stem: word.replace(/(?<=..)(?:en|er|e|n)$/, '') };
  });
}

function isSameFood(first, second) {
  const [shorter, longer] = [first.stem, second.stem].sort(
    (left, right) => left.length - right.length,
  );
  return longer.endsWith(shorter) || (shorter.length >= 4 && longer.startsWith(shorter));
}

function listLineFaults(line, stepNouns) {
  const { quantity, name } = parseIngredientLine(line);
  const isUsed = listNouns(name).some((noun) =>
    stepNouns.some((stepNoun) => isSameFood(noun, stepNoun)),
  );
  return [quantity === null && `"${line}" has no amount`, !isUsed && `no step uses "${line}"`];
}

function listItemFaults({ name }) {
  return matchFoods(name, catalog).unrecognizedWords.map((word) => `"${word}" is not recognized`);
}

function listServingFaults(meal, slot) {
  const { minKcal, maxKcal, maxSaltGrams } = SERVING_LIMITS[slot];
  const { kcal, sodiumMg } = sumNutrients(meal.items);
  const saltGrams = convertSodiumToSaltGrams(sodiumMg.amount);
  return [
    (kcal.amount < minKcal || kcal.amount > maxKcal) &&
      `a serving must have ${minKcal} to ${maxKcal} kcal, received ${kcal.amount}`,
    saltGrams > maxSaltGrams &&
      `a serving must have at most ${maxSaltGrams} g of salt, received ${saltGrams}`,
  ];
}

/** An allergen that only the steps name would escape the checks, which read the ingredients. */
function listUnlistedAllergenFaults(itemMatches, stepNouns, listedNouns) {
  const absentAllergens = EU_ALLERGENS.filter(
    (allergen) => !itemMatches.some((match) => match.triggerSources.has(allergen)),
  );
  const addsAllergen = (match) =>
    !match.hasVariableRecipe &&
    absentAllergens.some((allergen) => match.triggerSources.get(allergen)?.isCertain);

  return stepNouns
    .filter((stepNoun) => !listedNouns.some((noun) => isSameFood(noun, stepNoun)))
    .filter(({ noun }) => {
      const { matches, unrecognizedWords } = matchFoods(noun, catalog);
      return unrecognizedWords.length === 0 && matches.some(addsAllergen);
    })
    .map(({ noun }) => `the steps name "${noun}", whose allergen is in no ingredient`);
}

function hasRawTrigger(name) {
  return matchFoods(name, catalog).matches.some(({ triggerSources }) =>
    RAW_TRIGGERS.some((trigger) => triggerSources.has(trigger)),
  );
}

/** Reads the steps like those of an import. The lines must say what these leave undercooked. */
function listDonenessFaults(recipe) {
  return createPortionMeal({ ...recipe, sourceText: '' }, 1, catalog)
    .items.filter(({ name }) => name.endsWith(UNDERCOOKED_SUFFIX))
    .map(({ name }) => name.replace(UNDERCOOKED_SUFFIX, ''))
    .filter((name) => !hasRawTrigger(name))
    .map((name) => `"${name}" is not cooked through, which its ingredient line must say`);
}

/** A cook who takes dried beans for canned ones serves them raw, and raw beans are toxic. */
function listPulseFaults({ name }) {
  if (!PULSE.test(name) || COOKED.test(name)) return [];

  const isCanned = matchFoods(name, catalog).matches.some(({ food }) => food.aisle === 'canned');
  return isCanned ? [`"${name}" must say that it is cooked or canned`] : [];
}

/** Returns a message for each rule that a curated recipe breaks. */
export function listRecipeFaults({ title, servings, mealSlots, ingredients, steps }) {
  const { meal, unresolvedLines } = createRecipeMeal(
    { title, servings, ingredientLines: ingredients },
    catalog,
  );
  const itemMatches = meal.items.flatMap(({ name }) => matchFoods(name, catalog).matches);
  const stepText = steps.join(' ');
  const stepNouns = listNouns(stepText);
  const isHeated =
    /\b(?:an|auf)?(?:braten|backen|kochen|köcheln|dünsten|garen|rösten|schmoren)\b/.test(stepText);

  return [
    ...unresolvedLines.map((line) => `"${line}" does not resolve`),
    ...ingredients.flatMap((line) => listLineFaults(line, stepNouns)),
    ...meal.items.flatMap(listItemFaults),
    ...meal.items.flatMap(listPulseFaults),
    ...listServingFaults(meal, mealSlots[0]),
    ...listDonenessFaults({ title, servings, ingredients, steps }),
    ...listUnlistedAllergenFaults(itemMatches, stepNouns, listNouns(ingredients.join(' '))),
    isHeated && !/\d (?:Sekunde|Minute|Stunde)/.test(stepText) && 'the steps give no time',
    /ofen\b/i.test(stepText) && !/\d °C/.test(stepText) && 'the steps give no oven temperature',
  ].filter(Boolean);
}
