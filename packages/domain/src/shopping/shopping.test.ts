import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealTextArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries.ts';
import { buildRecipe } from '../../test/build-recipe.ts';
import { buildProfile, catalog } from '../../test/builders.ts';
import { createRecipeShoppingLines, parseShoppingText } from './create-shopping-lines.ts';
import { groupUncheckedEntries, mergeShoppingLines } from './merge-shopping-lines.ts';
import { findPackagedProduct } from './packaged-product.ts';
import { createPlannedShoppingLines, isMealListed } from './planned-shopping-lines.ts';
import {
  parseShoppingAmounts,
  replaceShoppingAmounts,
  sumShoppingAmounts,
} from './shopping-amounts.ts';
import { shoppingLineSchema } from './shopping-line.ts';
import { createProductResolver } from './shopping-product.ts';

function createRecipeLines(ingredients, { servings = 4, title = 'Risotto' } = {}) {
  return createRecipeShoppingLines(
    { recipe: { id: 'recipe', title, servings: 4, ingredients }, servings },
    catalog,
  );
}

function mergeLines(lines, profile = buildProfile()) {
  return mergeShoppingLines(lines, createProductResolver(profile, catalog));
}

function listEntries(texts, profile) {
  return mergeLines(parseShoppingText(texts.join('\n'), catalog), profile);
}

describe('createRecipeShoppingLines', () => {
  it('scales 300 g for 4 servings to 450 g for 6', () => {
    expect(createRecipeLines(['300 g Reis'], { servings: 6 })).toMatchObject([
      { name: 'Reis', quantity: 450, unit: 'gram' },
    ]);
  });

  it.each([
    '1 l Wasser',
    '200 ml lauwarmes Wasser',
    '1 cup water',
    'Wasser nach Bedarf',
    '100 ml Nudelwasser',
    'Für den Teig:',
  ])('skips %j', (line) => {
    expect(createRecipeLines([line])).toEqual([]);
  });

  it.each([
    '200 ml Mineralwasser',
    '1 l stilles Wasser',
    '1 Wassermelone',
    '1 EL Rosenwasser',
    '100 ml Wasser oder Milch',
  ])('keeps %j', (line) => {
    expect(createRecipeLines([line])).toHaveLength(1);
  });
});

describe('a planned meal', () => {
  const recipe = buildRecipe({ ingredients: ['200 g Milch'] });
  const meal = { date: '2027-07-10', slot: 'lunch', recipe, portion: 1.5, substitutions: [] };

  it('gives its portion for each person', () => {
    expect(createPlannedShoppingLines(meal, 4, catalog)).toMatchObject([{ quantity: 300 }]);
  });

  it('gives its substitute', () => {
    const substitutions = [{ replacedFoodId: 'milk', foodId: 'oat-drink' }];

    const lines = createPlannedShoppingLines({ ...meal, substitutions }, 1, catalog);

    expect(lines).toMatchObject([{ name: 'Haferdrink' }]);
  });

  it('is listed by its own lines', () => {
    expect(isMealListed(meal, createPlannedShoppingLines(meal, 1, catalog))).toBe(true);
  });

  it.each([
    ['its recipe in another week', { date: '2027-07-17' }],
    ['its recipe in another slot', { slot: 'dinner' }],
    ['the recipe that it replaced', { recipe: buildRecipe({ id: 'replaced' }) }],
  ])('is not listed by the lines of %s', (_, overrides) => {
    const lines = createPlannedShoppingLines({ ...meal, ...overrides }, 1, catalog);

    expect(isMealListed(meal, lines)).toBe(false);
  });

  it('is not listed by lines that were added from its recipe', () => {
    const lines = createRecipeShoppingLines({ recipe, servings: 1.5 }, catalog);

    expect(isMealListed(meal, lines)).toBe(false);
  });
});

describe('findPackagedProduct', () => {
  it.each([
    ['Tamari', ['en:soybeans']],
    ['soy sauce', ['en:gluten', 'en:soybeans']],
    ['laktosefreie Milch', ['en:milk']],
    ['Spaghetti', ['en:gluten', 'en:eggs']],
    ['Spaghetti ohne Ei', ['en:gluten']],
    ['Zucker', []],
  ])('gives %s the tags %j', (name, tags) => {
    expect(findPackagedProduct(name, catalog)).toEqual({
      product_name: name,
      allergens_tags: tags,
    });
  });

  it.each(['Xylofrobs', 'Tamari Xylofrobs', 'Zwiebeln'])('has no record for %s', (name) => {
    expect(findPackagedProduct(name, catalog)).toBeNull();
  });
});

describe('parseShoppingText', () => {
  it.each([
    ['- Milch\r\n\n• 2 Eier', ['Milch', 'Eier']],
    ['Milch, Klopapier; 1,5 kg Äpfel', ['Milch', 'Klopapier', 'Äpfel']],
    ['Nudeln, glutenfrei', ['Nudeln, glutenfrei']],
    ['Müsli (Hafer, Nüsse)', ['Müsli (Hafer, Nüsse)']],
    ['Müsli, ohne Nüsse', ['Müsli, ohne Nüsse']],
    ['Backzutaten:\n- 1.150\u00a0g + 2\u00a0EL Mehl', ['Mehl', 'Mehl']],
    ['6 Flaschen Wasser', ['Wasser']],
  ])('reads %j as %j', (text, names) => {
    expect(parseShoppingText(text, catalog).map(({ name }) => name)).toEqual(names);
  });

  it('returns only lines that the API accepts', () => {
    fc.assert(
      fc.property(mealTextArbitrary, (text) => {
        expect(
          parseShoppingText(text, catalog).filter((line) => !shoppingLineSchema.allows(line)),
        ).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    );
  });
});

describe('mergeShoppingLines', () => {
  it('sums the singular and the plural of a food', () => {
    expect(listEntries(['1 Zwiebel', '3 Zwiebeln'])).toMatchObject([
      { name: 'Zwiebeln', amounts: [{ quantity: 4, unit: 'piece' }] },
    ]);
  });

  it('sums masses and lists spoons beside them', () => {
    expect(listEntries(['400 g Mehl', '0,75 kg Mehl', '2 EL Mehl'])).toMatchObject([
      {
        amounts: [
          { quantity: 1150, unit: 'gram' },
          { quantity: 2, unit: 'tablespoon' },
        ],
      },
    ]);
  });

  it.each([
    ['1 Ei', '2 Eier'],
    ['1 Apfel', '2 Äpfel'],
    ['1 Karotte', '2 Möhren'],
    ['1 Zwiebel', '2 onions'],
    ['1 Zwiebel', '1 große Zwiebel, fein gehackt'],
    ['1 Knoblauchzehe', '2 Zehen Knoblauch'],
    ['1 TL Salz', 'Salz nach Geschmack'],
    ['1 EL Rapsöl', '500 ml Rapsöl zum Frittieren'],
    ['1 Ei', '2 Eier (weich serviert)'],
    ['100 g Lauch', '100 g Porree'],
    ['1 Dose Kidneybohnen', '240 g gekochte Kidneybohnen'],
    ['Klopapier', 'klopapier'],
  ])('merges %j and %j', (...texts) => {
    expect(listEntries(texts)).toHaveLength(1);
  });

  it.each([
    ['Nudeln', 'glutenfreie Nudeln'],
    ['Nudeln', 'Nudeln (glutenfrei)'],
    ['Spaghetti', 'Penne'],
    ['Spaghetti', 'Spaghetti ohne Ei'],
    ['festkochende Kartoffeln', 'mehligkochende Kartoffeln'],
    ['Kartoffeln', 'Kartoffeln, mehligkochend'],
    ['Belugalinsen', 'Tellerlinsen'],
    ['Himbeeren', 'TK-Himbeeren'],
    ['3 Tomaten', '1 Dose Tomaten'],
    ['400 g Tomaten', '1 Dose Tomaten (400 g)'],
    ['350 g Kirschen', '1 Glas Kirschen (350 g)'],
    ['200 g Linsen', '200 g Linsen aus der Dose'],
    ['Zimt', 'Zimtstange'],
    ['Milch 1,5 %', 'Milch 3,5 %'],
    ['Mehl Type 405', 'Mehl Type 1050'],
  ])('keeps %j and %j apart', (...texts) => {
    expect(listEntries(texts)).toHaveLength(2);
  });

  it.each([
    [['1/2 Zitrone', '1/4 Zitrone'], 1],
    [['1,1 Zitronen', '1,7 Zitronen', '0,2 Zitronen'], 3],
    [['1,5 Dosen Mais'], 2],
    [['112,5 g Reis'], 115],
    [['454 g Reis'], 454],
    [['1/3 TL Zimt'], 0.5],
    [['2 EL Rapsöl', '3 TL Rapsöl'], 3],
  ])('rounds the sum of %j up to %d', (texts, quantity) => {
    expect(listEntries(texts)).toMatchObject([{ amounts: [{ quantity }] }]);
  });

  it('keeps a new amount apart from a checked one', () => {
    const [line] = parseShoppingText('1 Zwiebel', catalog);

    expect(mergeLines([line, { ...line, isChecked: true }])).toHaveLength(2);
  });

  it('names each recipe once', () => {
    const lines = ['Suppe', 'Curry', 'Suppe'].flatMap((title) =>
      createRecipeLines(['1 Zwiebel'], { title }),
    );

    expect(mergeLines(lines)).toMatchObject([{ recipeTitles: ['Suppe', 'Curry'] }]);
  });
});

describe('groupUncheckedEntries', () => {
  it('orders the aisles as in a shop', () => {
    const groups = groupUncheckedEntries(
      listEntries(['Klopapier', 'TK-Himbeeren', 'Milch', 'Äpfel']),
    );

    expect(groups.map(({ aisle }) => aisle)).toEqual(['produce', 'dairy', 'frozen', 'other']);
  });
});

describe('allergy levels', () => {
  it.each([
    ['Tamari', ['soybeans'], 'critical'],
    ['Zucker', ['soybeans'], 'unremarkable'],
    ['Xylofrobs', ['soybeans'], 'notRated'],
    ['Xylofrobs', [], 'notRated'],
    ['Salami', [], undefined],
    ['1 Glas Gurken', [], undefined],
    ['1 Glas Gurken', ['mustard'], 'noteworthy'],
    ['1 Dose Karotten', ['mustard'], 'notRated'],
    ['1 Dose Hering', ['milk'], 'notRated'],
    ['1 Dose Hering', ['fish'], 'critical'],
    ['Knollensellerie', ['celery'], 'critical'],
    ['Äpfel (mit Erdnüssen)', ['peanuts'], 'critical'],
    ['Zwiebeln', ['soybeans'], undefined],
  ])('rates %s for %j as %s', (text, allergens, level) => {
    const [entry] = listEntries([text], buildProfile({ allergens }));

    expect(entry.allergyResult?.level).toBe(level);
  });

  it('leaves a packaged item unrated without a profile', () => {
    expect(listEntries(['Zucker'], null)).toMatchObject([{ allergyResult: { level: 'notRated' } }]);
  });

  it('reuses the result when a line is checked', () => {
    const resolveProduct = createProductResolver(buildProfile(), catalog);
    const [line] = parseShoppingText('Tamari', catalog);

    expect(resolveProduct({ ...line, isChecked: true })).toBe(resolveProduct(line));
  });
});

describe('editing amounts', () => {
  it.each(['viel', '0', '3 Kisten voll', '2 +', '9999999 g'])('rejects %j', (text) => {
    expect(parseShoppingAmounts(text)).toBeNull();
  });

  it.each([
    ['', []],
    ['3 cloves', [{ quantity: 3, unit: 'clove' }]],
    ['5', [{ quantity: 5, unit: 'piece' }]],
    ['1 kg + 2 EL + 3', [{ quantity: 1000 }, { quantity: 2 }, { quantity: 3 }]],
  ])('makes two lines sum to %j', (text, expectedAmounts) => {
    const lines = parseShoppingText('1 Zwiebel\n3 Zwiebeln', catalog);

    const editedLines = replaceShoppingAmounts(lines, parseShoppingAmounts(text));

    expect(sumShoppingAmounts(editedLines)).toMatchObject(expectedAmounts);
  });
});
