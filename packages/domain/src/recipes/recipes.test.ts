import { describe, expect, it } from 'vitest';
import { buildRecipe } from '../../test/build-recipe.ts';
import { buildProfile, catalog } from '../../test/builders.ts';
import { mealSchema } from '../meals/meal.ts';
import { rateRecipeMeal } from './exclusions.ts';
import { createPortionMeal } from './portion-meal.ts';
import { createRecipeIndex } from './recipe-index.ts';
import { scaleIngredientLines } from './scale-ingredient-lines.ts';
import { scaleStep } from './scale-step.ts';
import { searchRecipes } from './search-recipes.ts';
import { listSourceDoubts } from './source-doubts.ts';
import { applySubstitutions, findSubstitutions } from './substitutions.ts';

function rateRecipe(recipe, profile, portion = 1) {
  const meal = createPortionMeal(recipe, portion, catalog);
  return rateRecipeMeal({ meal, tags: recipe.tags }, buildProfile(profile), catalog);
}

function listSubstitutions(recipe, profile) {
  const { checks } = rateRecipe(recipe, profile);
  return [
    ...findSubstitutions({ recipe, portion: 1, checks }, buildProfile(profile), catalog).values(),
  ];
}

describe('a portion of a recipe', () => {
  it('weighs its share of the ingredients', () => {
    expect(createPortionMeal(buildRecipe(), 1.5, catalog).items[0].grams).toBe(112.5);
  });

  it.each([
    ['title', { title: 'Reis mit Erdnüssen', sourceText: '' }],
    ['caption', { sourceText: `${'So lecker! '.repeat(700)}\n50 g Erdnüsse` }],
  ])('warns of an allergen that only the %s of an import names', (_, overrides) => {
    const { checks, exclusion } = rateRecipe(buildRecipe(overrides), { allergens: ['peanuts'] });

    expect([checks[0].level, exclusion]).toEqual(['noteworthy', 'check']);
  });

  it('is a valid meal with a caption of the maximum length', () => {
    const recipe = buildRecipe({ sourceText: 'Reis\n'.repeat(1600) });

    expect(mealSchema.allows(createPortionMeal(recipe, 1, catalog))).toBe(true);
  });

  it('keeps the words of a caption without spaces whole', () => {
    const recipe = buildRecipe({ sourceText: `${'Reis\n'.repeat(59)}Erdnüsse\nSalz` });

    expect(rateRecipe(recipe, { allergens: ['peanuts'] }).exclusion).toBe('check');
  });
});

describe('the source doubts of an import', () => {
  it.each([
    ['include an unknown word of the caption', { sourceText: 'Zorblax!' }, ['Zorblax!']],
    ['include no finding', { sourceText: 'Erdnüsse' }, []],
    [
      'include no ingredient that equals the title',
      { title: 'Zorblax', ingredients: ['50 g Zorblax'] },
      [],
    ],
  ])('%s', (_, overrides, expectedSubjects) => {
    const recipe = buildRecipe({ title: 'Reis', sourceText: '', ...overrides });
    const { checks } = rateRecipe(recipe, { allergens: ['peanuts'] });

    const doubts = listSourceDoubts(checks, recipe, createPortionMeal(recipe, 1, catalog));

    expect(doubts.map(({ subject }) => subject)).toEqual(expectedSubjects);
  });
});

describe('a food in both the title and the caption', () => {
  it.each([
    ['is reported for its ingredient alone', '50 g Erdnüsse', ['Erdnüsse']],
    ['is reported once if no ingredient has it', '50 g Reis', ['Reis mit Erdnüssen']],
  ])('%s', (_, line, expectedSubjects) => {
    const recipe = buildRecipe({
      title: 'Reis mit Erdnüssen',
      ingredients: [line],
      sourceText: 'Dazu Erdnüsse',
    });
    const [{ reasons }] = rateRecipe(recipe, { allergens: ['peanuts'] }).checks;

    expect(reasons.filter(({ code }) => code === 'finding').map(({ subject }) => subject)).toEqual(
      expectedSubjects,
    );
  });
});

describe('the exclusion of a recipe', () => {
  it.each([
    ['an allergen', '200 ml Milch', { allergens: ['milk'] }, 'check'],
    ['a cross-reaction', '50 g Lupinenmehl', { allergens: ['peanuts'] }, 'check'],
    ['Critical sodium', '9 g Salz', { conditions: ['hypertension'] }, 'check'],
    ['Noteworthy sodium', '6 g Salz', { conditions: ['hypertension'] }, null],
    ['an animal source', '1 EL Honig', { diets: ['vegan'] }, 'diet'],
    ['a kind of a disliked food', '1 rote Zwiebel', { dislikes: ['onion'] }, 'dislike'],
  ])('follows the rule for %s', (_, line, profile, expected) => {
    expect(rateRecipe(buildRecipe({ ingredients: [line] }), profile).exclusion).toBe(expected);
  });

  it('covers a disliked tag', () => {
    expect(rateRecipe(buildRecipe({ tags: ['spicy'] }), { dislikes: ['spicy'] }).exclusion).toBe(
      'dislike',
    );
  });

  it('depends on the portion', () => {
    const recipe = buildRecipe({ ingredients: ['6 g Salz'] });

    expect(rateRecipe(recipe, { conditions: ['hypertension'] }, 1.5).exclusion).toBe('check');
  });
});

describe('a substitution', () => {
  it.each([
    ['125 g weiche Butter', '125 g Rapsöl'],
    ['2,5 g Butter', '2,5 g Rapsöl'],
    ['0,5 kg Butter zum Ausbacken', '500 g Rapsöl zum Ausbacken'],
    ['etwas Butter', 'Rapsöl'],
    ['50 g Butter und Erdnüsse', '50 g Butter und Erdnüsse'],
    ['50 g Erdnussbutter', '50 g Erdnussbutter'],
  ])('of butter turns "%s" into "%s"', (line, expected) => {
    const substitution = { replacedFoodId: 'butter', foodId: 'rapeseed-oil' };

    const recipe = applySubstitutions(
      buildRecipe({ ingredients: [line] }),
      [substitution],
      catalog,
    );

    expect(recipe.ingredients).toEqual([expected]);
  });

  it('is offered for the own food of a line', () => {
    const recipe = buildRecipe({ ingredients: ['200 ml Milch'] });

    expect(listSubstitutions(recipe, { allergens: ['milk'] })).toEqual([
      { replacedFoodId: 'milk', foodId: 'oat-drink' },
    ]);
  });

  it.each(['200 g Kartoffelgratin', '200 ml Milch und Sahne'])(
    'is not offered for "%s"',
    (line) => {
      expect(
        listSubstitutions(buildRecipe({ ingredients: [line] }), { allergens: ['milk'] }),
      ).toEqual([]);
    },
  );

  it('leaves the warning from the caption of an import', () => {
    const profile = { allergens: ['milk'] };
    const recipe = buildRecipe({
      ingredients: ['200 ml Milch'],
      sourceText: '200 ml Milch, Butter',
    });

    const newRecipe = applySubstitutions(recipe, listSubstitutions(recipe, profile), catalog);

    expect(rateRecipe(newRecipe, profile).checks[0].level).toBe('noteworthy');
  });
});

describe('scaled ingredient lines', () => {
  it.each([
    ['300 g Reis', [[450, 'Reis']]],
    [
      '2 Eier + 4 Eigelb',
      [
        [3, 'Eier'],
        [6, 'Eigelb'],
      ],
    ],
    ['1 Prise Salz', [[2, 'Salz']]],
    ['Für den Teig:', [[undefined, 'Für den Teig:']]],
    ['Salz nach Geschmack', [[undefined, 'Salz nach Geschmack']]],
  ])('take "%s" from 4 to 6 servings', (line, expected) => {
    const lines = scaleIngredientLines(buildRecipe({ ingredients: [line] }), 6, catalog);

    expect(lines.map(({ amount, text }) => [amount?.quantity, text])).toEqual(expected);
  });
});

describe('a doubled step', () => {
  const formatAmount = ({ quantity, unit }) => `${quantity} ${unit}`;

  it.each([
    ['In 1 EL Öl 3 Minuten braten.', 'In 2 tablespoon Öl 3 Minuten braten.'],
    ['80 g Mehl und 1/4 TL Salz mischen.', '160 gram Mehl und 0.5 teaspoon Salz mischen.'],
    ['1,5 l Wasser aufkochen.', '3000 milliliter Wasser aufkochen.'],
    ['Mit 1 1/2 TL Zimt und 1 Prise Salz würzen.', 'Mit 3 teaspoon Zimt und 2 pinch Salz würzen.'],
    ['Je Seite 2 Minuten in 1 EL Öl braten.', 'Je Seite 2 Minuten in 2 tablespoon Öl braten.'],
  ])('turns "%s" into "%s"', (step, expected) => {
    expect(scaleStep(step, 2, formatAmount)).toBe(expected);
  });

  it.each([
    'In 4 gleiche, 2 cm dicke Stücke teilen und bei 200 °C 20 Minuten backen.',
    'Je 1 TL Füllung daraufsetzen.',
    'Auf jedes Blatt Teig 1 TL Füllung setzen.',
    'In jede Portion eine Mulde drücken, 1 TL Füllung hineingeben.',
    'Jede Kugel ausrollen, dünn ausziehen und mit 1 EL Öl beträufeln.',
    'Für eine Portion 85 g Müsli abwiegen.',
  ])('leaves "%s" unchanged', (step) => {
    expect(scaleStep(step, 2, formatAmount)).toBe(step);
  });
});

describe('the recipe search', () => {
  const index = createRecipeIndex(
    [
      buildRecipe({ title: 'Eintopf', ingredients: ['200 g rote Linsen', '2 Möhren'] }),
      buildRecipe({ title: 'Linsensuppe', ingredients: ['200 g Linsen', '2 Tomaten'] }),
      buildRecipe({ title: 'Käsespätzle', ingredients: ['4 Eier', '1 EL Preiselbeeren'] }),
      buildRecipe({ title: 'Poke-Bowl', ingredients: ['200 g Lachs', '100 g Basmatireis'] }),
    ],
    catalog,
  );

  it.each([
    ['KÄSESPÄTZLE', ['Käsespätzle']],
    ['kaesespaetzle', ['Käsespätzle']],
    ['kase spatzle', ['Käsespätzle']],
    ['Linsen', ['Linsensuppe', 'Eintopf']],
    ['lentils', ['Linsensuppe', 'Eintopf']],
    ['lentil soup', ['Linsensuppe']],
    ['tomatoes', ['Linsensuppe']],
    ['Linsen mit Karotten', ['Eintopf']],
    ['fish', ['Poke-Bowl']],
    ['Reis', ['Poke-Bowl']],
    ['Ei', ['Käsespätzle', 'Eintopf']],
    ['chicken', []],
    [' %.* ', ['Eintopf', 'Linsensuppe', 'Käsespätzle', 'Poke-Bowl']],
  ])('for "%s" finds %j', (query, expected) => {
    expect(searchRecipes(query, index, catalog).map(({ title }) => title)).toEqual(expected);
  });
});
