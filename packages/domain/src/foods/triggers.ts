/** The 14 allergens of Regulation (EU) 1169/2011, Annex II. */
export const EU_ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soybeans',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;

export const INTOLERANCES = ['lactose', 'fructose', 'histamine', 'sorbitol'] as const;

/** What a member can select. `wheat` includes spelt, emmer, einkorn and khorasan. */
export const ALLERGENS = [...EU_ALLERGENS, 'wheat', ...INTOLERANCES] as const;

/** Everything that an ingredient-based check looks for. */
export const TRIGGERS = [
  ...ALLERGENS,
  'alcohol',
  'highPurine',
  'moderatePurine',
  'sugaryDrink',
  'highFodmap',
  'rawMeat',
  'rawFish',
  'rawEgg',
  'rawMilk',
  'softCheese',
  'rawProduce',
  'highMercury',
  'liver',
  'caffeine',
  'quinine',
  'liquorice',
  'grapefruit',
  'redYeastRice',
  'highVitaminK',
  'affectsClotting',
  'highCalcium',
  'potassiumSalt',
] as const;

export type EuAllergen = (typeof EU_ALLERGENS)[number];
export type Allergen = (typeof ALLERGENS)[number];
export type Trigger = (typeof TRIGGERS)[number];

export const IMPLIED_TRIGGERS: Partial<Record<Trigger, Trigger>> = {
  wheat: 'gluten',
  lactose: 'milk',
};

/**
 * Triggers that depend on the dose or that heat removes. A food inherits them from an ingredient
 * as possible only; its own entry lists them where they are certain.
 */
export const PREPARATION_DEPENDENT_TRIGGERS: ReadonlySet<Trigger> = new Set([
  ...INTOLERANCES,
  'alcohol',
  'highPurine',
  'sugaryDrink',
  'rawMeat',
  'rawFish',
  'rawEgg',
  'rawMilk',
  'softCheese',
  'rawProduce',
  'liver',
] as const);

export function isAllergen(text: string): text is Allergen {
  return ALLERGENS.some((allergen) => allergen === text);
}
