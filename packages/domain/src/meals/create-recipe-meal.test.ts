import { describe, expect, it } from 'vitest';
import { catalog, runCheck } from '../../test/builders.ts';
import { convertSodiumToSaltGrams, sumNutrients } from '../nutrients/nutrients.ts';
import { createRecipeMeal } from './create-recipe-meal.ts';

function createRecipe(ingredientLines, servings = 1) {
  return createRecipeMeal({ title: 'Eintopf', servings, ingredientLines }, catalog);
}

function createItem(line) {
  return createRecipe([line]).meal.items[0];
}

describe('createRecipeMeal', () => {
  it('creates one confirmed serving', () => {
    expect(createRecipe(['300 g Reis'], 4).meal).toMatchObject({
      name: 'Eintopf',
      source: 'recipe',
      isPortionConfirmed: true,
      items: [{ name: 'Reis', grams: 75 }],
    });
  });

  it('counts the sodium of 2 g of salt in milligrams', () => {
    const { sodiumMg } = sumNutrients(createRecipe(['2 g Salz']).meal.items);

    expect(sodiumMg.amount).toBe(775);
    expect(convertSodiumToSaltGrams(sodiumMg.amount)).toBe(1.9);
  });

  it.each([
    ['0,75 l Gemüsebrühe, heiß', 'celery'],
    ['2 - 3 EL Tahini', 'sesame'],
    ['1 gestr. TL Senf', 'mustard'],
    ['2 EL Öl (oder Butter)', 'milk'],
    ['200 g Nudeln (glutenfrei) mit Sojasauce', 'gluten'],
    ['Für die Deko Mandeln', 'nuts'],
    ['Für die Deko: 20 g Mandeln', 'nuts'],
    ['Zum Bestreuen: Sesam', 'sesame'],
    ['Erdnüsse:', 'peanuts'],
    ['200 g Nudeln (optional: glutenfrei)', 'gluten'],
    ['1 cup flour (gluten-free is fine)', 'gluten'],
    ['200 g helles oder glutenfreies Mehl', 'gluten'],
    ['1 cup almond milk (or any other)', 'milk'],
    ['8 oz pasta (gluten-free if needed)', 'gluten'],
    ['200 g Nudeln, nach Wunsch glutenfrei', 'gluten'],
    ['50 g Butter (vegan, optional)', 'milk'],
    ['200 g Spätzle (optional ohne Ei)', 'eggs'],
  ])('warns that %j has %s', (line, allergen) => {
    const { meal } = createRecipe(['100 g Reis', line]);

    const { level } = runCheck('allergy', meal, { allergens: [allergen] });

    expect(['critical', 'noteworthy']).toContain(level);
  });

  it("keeps a qualifier in the item's name", () => {
    expect(createItem('1 l Brühe, glutenfrei').name).toBe('Brühe, glutenfrei');
  });

  it.each([
    ['100 g Reis', 'rice'],
    ['1 EL Olivenöl (oder Butter)', 'olive-oil'],
    ['1 EL Butter oder Olivenöl', 'butter'],
    ['Olivenöl zum Braten', 'olive-oil'],
    ['1 tsp paprika', 'paprika-powder'],
    ['3 Stangen Sellerie', 'celery'],
    ['1 pepper, diced', 'bell-pepper'],
    ['1 l Gemüse- oder Hühnerbrühe', 'vegetable-broth'],
    ['1 cup chicken or vegetable broth', 'chicken-broth'],
  ])('takes the nutrients of %j from %s as bought', (line, foodId) => {
    expect(createItem(line).nutrientsPer100g).toEqual(catalog.getFood(foodId).nutrientsPer100g);
  });

  it.each(['Für den Teig:', 'Für die Sauce', 'For the peanut sauce:', 'Außerdem:', '---', ''])(
    'skips %j',
    (line) => {
      expect(createRecipe([line])).toMatchObject({
        meal: { items: [], notes: [] },
        unresolvedLines: [],
      });
    },
  );

  it.each(['200 g Xylqz', 'Spaghetti'])('keeps %j as an unresolved item', (line) => {
    expect(createRecipe([line])).toMatchObject({
      meal: { items: [{ nutrientsPer100g: { kcal: null, sodiumMg: null } }] },
      unresolvedLines: [line],
    });
  });

  it.each([
    ['1 kg Hähnchen mit Knochen', 700],
    ['1 kg Hähnchenschenkel ohne Knochen', 1000],
    ['500 g Garnelen mit Schale', 300],
    ['500 g Kartoffeln mit Schale', 500],
    ['100 g Mandeln, ungeschält', 100],
    ['1 kg Rapsöl zum Frittieren', 100],
    ['20 g oil for frying', 20],
    ['800 g Erdnussöl', 80],
    ['250 g Rapsöl', 250],
    ['1500 g grobes Meersalz', 2],
    ['50 g Salz', 50],
    ['1 kg Venusmuscheln', 300],
    ['1 kg Muschelfleisch', 1000],
    ['2 kg Ente', 1400],
    ['Abrieb von 2 Zitronen', 6.5],
    ['2 Äpfel (klein)', 210],
    ['300 gm rice', 300],
    ['2 10- ounce cans tomatoes', 567],
  ])('counts %j as %d g eaten', (line, expected) => {
    expect(createItem(line).grams).toBeCloseTo(expected);
  });

  it.each(['2 TL Gemüsebrühe', '1 EL Brühe, instant'])('counts %j as salty powder', (line) => {
    const { meal } = createRecipe([line]);

    expect(runCheck('bloodPressure', meal, { conditions: ['hypertension'] }).level).toBe(
      'critical',
    );
  });

  it.each([
    ['20 g Butter + 10 g Öl', 'Butter', 'Öl'],
    ['20 g plus 10 g flour', 'flour', 'flour'],
  ])('weighs both amounts of %j', (line, firstName, secondName) => {
    expect(createRecipe([line]).meal.items).toMatchObject([
      { name: firstName, grams: 20 },
      { name: secondName, grams: 10 },
    ]);
  });

  it('refuses zero servings', () => {
    expect(() => createRecipe(['1 Ei'], 0)).toThrow('servings must be a positive number');
  });

  it('refuses more ingredients than a meal holds', () => {
    expect(() => createRecipe(Array(101).fill('1 Ei'))).toThrow('at most 100 ingredients');
  });
});
