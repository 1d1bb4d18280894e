import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { isFoodOfKind } from './food-kinds.ts';
import type { Group } from './group-terms.ts';
import { listNamedFoods, type NamedFood } from './list-named-foods.ts';
import { listPreparations } from './read-terms.ts';
import type { FoodState } from './vocabulary/meaning.ts';

const DRIED_FORM =
  /getrocknet|doerr|kandiert|dried|dehydrated|candied|(?:pulver|powder|konzentrat|concentrate)$/;

/** A part of a dish that has a weight of its own: the "Tomatensalat" of "Tomatensalat mit Brot". */
export interface Component {
  headFood: Food;
  /** The other foods of its compound or phrase, and its coating. */
  minorFoods: Food[];
  /** Set if the text says "roh", "gekocht" or the like. */
  state: FoodState | undefined;
  /** True if a word beside the food's name says "getrocknet", "Pulver" or the like. */
  isDried?: boolean;
}

/** The head comes last, except in German menu style: "Pizza Spinat", "Joghurt Kirsche". */
function findHead(namedFoods: readonly NamedFood[]): NamedFood | undefined {
  const [first] = namedFoods;
  const last = namedFoods.at(-1);
  if (!first || !last) return undefined;

  const isMenuStyle =
    first.wordIndex !== last.wordIndex &&
    /^\p{Lu}/u.test(last.text) &&
    (first.food.hasVariableRecipe || first.food.aisle === 'dairy') &&
    first.food.defaultPortionGrams >= last.food.defaultPortionGrams;
  return isMenuStyle ? first : last;
}

function createComponent(group: Group, catalog: FoodCatalog): Component | undefined {
  const namedFoods = listNamedFoods(group).filter(({ hasWeight }) => hasWeight);
  // A style such as "Müllerin Art" follows the food that it garnishes.
  const head =
    findHead(namedFoods.filter(({ food }) => !food.id.endsWith('-style'))) ?? namedFoods[0];
  if (!head) return undefined;

  const minorFoods = namedFoods.filter((namedFood) => namedFood !== head).map(({ food }) => food);
  let state: FoodState | undefined;
  for (const preparation of listPreparations(group.terms)) {
    const coatingIds = preparation.additions
      .filter(
        ({ foodKind }) =>
          !foodKind || isFoodOfKind(head.food, catalog.getContents(head.food.id), foodKind),
      )
      .flatMap(({ ingredientIds = [] }) => ingredientIds);
    minorFoods.push(...coatingIds.map(catalog.getFood));
    state = preparation.state ?? state;
  }
  const isDried = group.terms.some(
    ({ meaning, key }) => meaning.kind !== 'food' && DRIED_FORM.test(key),
  );
  return { headFood: head.food, minorFoods, state, isDried };
}

/** In a food table's name, the second part is a variety, "Fish, salmon", or an ingredient, "Chips, kale". */
function addAttribute(noun: Component, attribute: Component, catalog: FoodCatalog): Component {
  const { id, groupIds = [] } = attribute.headFood;
  const isVariety =
    groupIds.includes(noun.headFood.id) ||
    catalog.getContents(id).ingredientSources.get(noun.headFood.id)?.isCertain;
  if (isVariety) return attribute;
  return {
    headFood: noun.headFood,
    minorFoods: [...noun.minorFoods, attribute.headFood, ...attribute.minorFoods],
    state: noun.state ?? attribute.state,
  };
}

/** Lists what has weight: no bracketed ingredient, alternative, origin ("vom Kalb") or trace. */
export function listComponents(groups: readonly Group[], catalog: FoodCatalog): Component[] {
  const components: Component[] = [];
  for (const group of groups) {
    const describesPrevious =
      components.length > 0 &&
      (group.bracketDepth > 0 || group.link === 'or' || group.link === 'of');
    if (group.presence !== 'present' || describesPrevious) continue;

    const component = createComponent(group, catalog);
    if (!component) continue;

    const isAttribute =
      components.length === 1 &&
      group.link === 'comma' &&
      /^[a-z]/.test(group.terms[0]?.text ?? '');
    const noun = isAttribute ? components.pop() : undefined;
    components.push(noun ? addAttribute(noun, component, catalog) : component);
  }
  return components;
}
