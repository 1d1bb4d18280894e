import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealTextArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries.ts';
import { catalog, runCheck } from '../../test/builders.ts';
import { createTypedMeal } from './create-typed-meal.ts';
import { mealSchema } from './meal.ts';

const LABEL =
  'Zutaten: Zucker, Haselnüsse (13 %), Emulgator: Lecithine (Soja). Kann Spuren von Milch, Ei und Sesam enthalten.';

function createMeal(text) {
  return createTypedMeal(text, catalog).meal;
}

function listItemNames(text) {
  return createMeal(text).items.map((item) => item.name);
}

function listItemGrams(text) {
  return createMeal(text).items.map((item) => item.grams);
}

function getAllergyLevel(text, allergen) {
  return runCheck('allergy', createMeal(text), { allergens: [allergen] }).level;
}

describe('createTypedMeal', () => {
  it.each([
    ['2 Scheiben Vollkornbrot mit Butter, 1 Apfel', ['Vollkornbrot', 'Butter', 'Apfel']],
    ['Schnitzel mit Pommes, dazu Salat', ['Schnitzel', 'Pommes', 'Salat']],
    ['Frühstück:\r\n\r\n- 1 Apfel\r\n- 0,2 l Milch\r\n', ['Apfel', 'Milch']],
    ['ca. 150 g Reis. 1 gestr. TL Senf.', ['Reis', 'Senf']],
    ['Reis, 150 g, Apfel', ['Reis', 'Apfel']],
    ['toast and an apple', ['toast', 'apple']],
    ['rice, 150 g and peas', ['rice', 'peas']],
    ['Port Salut, cup noodles', ['Port Salut', 'cup noodles']],
    ['1 kleiner Brauner', ['1 kleiner Brauner']],
    ['sugar, milk ingredients', ['sugar', 'milk ingredients']],
    ['spaghetti with garlic and oil', ['spaghetti with garlic and oil']],
    ['100 g oat milk, port wine', ['oat milk', 'port wine']],
    ['1 Teller Birnen, Bohnen und Speck', ['Birnen, Bohnen und Speck']],
    ['Mr. Tom', ['Mr. Tom']],
    ['Kaffee, schwarz, Bohnen, grün', ['Kaffee, schwarz', 'Bohnen, grün']],
    ['Pizza:\nTomaten', ['Pizza', 'Tomaten']],
    ['Salat:\n200 g Tomaten', ['Tomaten']],
    ['half vegan pizza', ['half vegan pizza']],
    ['half a vegan pizza', ['vegan pizza']],
    ['half an apple', ['apple']],
    ['Macaroni and cheese with peas', ['Macaroni and cheese', 'peas']],
    ['Salat (Gurke, Tomate und Feta), Brot', ['Salat (Gurke, Tomate und Feta)', 'Brot']],
    ['Salat (Gurke, Brot', ['Salat (Gurke', 'Brot']],
    ['Weizen- und Roggenmehl', ['Weizen- und Roggenmehl']],
    ['Brot, glutenfrei, Nudeln', ['Brot, glutenfrei', 'Nudeln']],
    ['Brot, glutenfreie und vegane Nudeln', ['Brot', 'glutenfreie und vegane Nudeln']],
    ['bread, gluten-free and vegan pasta', ['bread', 'gluten-free and vegan pasta']],
    ['Salat, ohne Ei, mit Käse', ['Salat, ohne Ei', 'Käse']],
    ['Döner ohne Tomaten und Zwiebeln', ['Döner ohne Tomaten und Zwiebeln']],
  ])('splits %j into its foods', (text, expected) => {
    expect(listItemNames(text)).toEqual(expected);
  });

  it.each([
    ['Cola ohne Zucker und Erdnüsse', 'peanuts'],
    ['glutenfreie Nudeln mit Sojasauce', 'gluten'],
    ['milk, vegan, gluten-free cookies', 'milk'],
    ['Baguette\nglutenfrei\nReis', 'gluten'],
    ['Reis, kann Spuren von Sesam enthalten, Milch', 'milk'],
    ['rice, may contain sesame, 1 glass of milk', 'milk'],
    ['Zutaten: Zucker, Erd-\r\nnüsse', 'peanuts'],
    ['ZUTATEN: ZUCKER, ERD-\nNÜSSE', 'peanuts'],
    ['Zutaten: Zucker, Erd\u00ADnüsse', 'peanuts'],
    ['Zutaten: Zucker, _Weizen_mehl', 'gluten'],
  ])('rates %j as critical for %s', (text, allergen) => {
    expect(getAllergyLevel(text, allergen)).toBe('critical');
  });

  it('checks the end of an item that is longer than a name may be', () => {
    expect(getAllergyLevel(`Füllung (${'Zucker, '.repeat(200)}Sesam)`, 'sesame')).toBe('critical');
  });

  it('confirms the portion if every item has an amount', () => {
    expect(createMeal('150 g Reis, 1 Apfel').isPortionConfirmed).toBe(true);
  });

  it('gives an item without an amount its default portion, unconfirmed', () => {
    expect(createMeal('150 g Reis, Salz')).toMatchObject({
      isPortionConfirmed: false,
      items: [{ grams: 150 }, { grams: 1 }],
    });
  });

  it('reports the words that it does not recognize', () => {
    const { unrecognizedWords } = createTypedMeal('Reis mit xylqz', catalog);

    expect(unrecognizedWords).toEqual(['xylqz']);
  });

  it.each([
    ['empty', ' \r\n, - '],
    ['parsed', 'x'.repeat(4000)],
    ['tooLong', 'x'.repeat(4001)],
    ['parsed', 'Ei, '.repeat(100)],
    ['tooManyItems', 'Ei, '.repeat(101)],
  ])('returns the status %s at a limit', (status, text) => {
    expect(createTypedMeal(text, catalog).status).toBe(status);
  });

  it('always satisfies the meal schema', () => {
    fc.assert(
      fc.property(mealTextArbitrary, (text) => {
        const result = createTypedMeal(text, catalog);
        fc.pre(result.status === 'parsed');

        expect(mealSchema.allows(result.meal)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('passes a food on to the checks, whatever text surrounds it', () => {
    fc.assert(
      fc.property(mealTextArbitrary, mealTextArbitrary, (textBefore, textAfter) => {
        const meal = createMeal(`${textBefore} Sesam ${textAfter}`);
        fc.pre(meal !== undefined);

        expect([...meal.items.map((item) => item.name), ...meal.notes].join()).toContain('Sesam');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createTypedMeal with an ingredient label', () => {
  it('makes each ingredient an item', () => {
    expect(listItemNames(LABEL)).toEqual([
      'Zucker',
      'Haselnüsse (13 %)',
      'Emulgator: Lecithine (Soja)',
    ]);
  });

  it('keeps the statement on traces as one note', () => {
    expect(createMeal(LABEL).notes).toEqual(['Kann Spuren von Milch, Ei und Sesam enthalten']);
  });

  it.each([
    ['nuts', 'critical'],
    ['soybeans', 'critical'],
    ['milk', 'noteworthy'],
    ['eggs', 'noteworthy'],
    ['sesame', 'noteworthy'],
  ])('rates %s as %s', (allergen, expected) => {
    expect(getAllergyLevel(LABEL, allergen)).toBe(expected);
  });

  it('weighs an ingredient by its printed percentage', () => {
    expect(listItemGrams('Zutaten: Zucker, Kakao 7,4 %, Salz')[1]).toBeCloseTo(7.4);
  });

  it('weighs ingredients in descending order', () => {
    const grams = listItemGrams('Zutaten: Zucker, Öl, Haselnüsse 13 %, Keks (Mehl 60 %), Salz');

    expect(grams).toEqual([...grams].sort((left, right) => right - left));
  });

  it.each([LABEL, 'Zutaten: Reis', 'Zutaten: Tomaten 90 %, Öl 30 %, Salz'])(
    'weighs %j as 100 g',
    (text) => {
      expect(listItemGrams(text).reduce((sum, grams) => sum + grams)).toBeCloseTo(100, 1);
    },
  );

  it('gives a footnote no weight', () => {
    expect(listItemNames('Zutaten: Reis*. *aus biologischem Anbau')).toEqual(['Reis*']);
  });

  it.each([
    'Zutaten: Reis, Salz. Nährwerte pro 100 g: Energie 350 kcal, Eiweiß 7 g',
    'Nährwerte\nEnergie 1465 kJ / 350 kcal\nFett 1,2 g\n- davon Zucker <0,5 g\nZutaten: Reis, Salz',
  ])('skips the nutrition table of %j', (text) => {
    expect(listItemNames(text)).toEqual(['Reis', 'Salz']);
  });

  it('reads the text after a nutrition table', () => {
    const text = 'Zutaten: Reis. Nährwerte: Eiweiß 7 g. Kann Spuren von Sesam enthalten.';

    expect(getAllergyLevel(text, 'sesame')).toBe('noteworthy');
  });

  it('joins wrapped lines', () => {
    expect(listItemNames('Zutaten: Zucker, geröstete\nMandeln,\nSalz')).toEqual([
      'Zucker',
      'geröstete Mandeln',
      'Salz',
    ]);
  });

  it('keeps one ingredient a line apart', () => {
    const text = 'Zutaten:\nReis\nSalz\nKann Spuren von Milch, Ei, Soja, Senf enthalten';

    expect(listItemNames(text)).toEqual(['Reis', 'Salz']);
  });

  it('uses the title as the name and checks it as a note', () => {
    expect(createMeal('Erdnussriegel\nZutaten: Zucker')).toMatchObject({
      name: 'Erdnussriegel',
      notes: ['Erdnussriegel'],
    });
  });

  it('weighs a list with amounts as a meal, despite the header', () => {
    expect(listItemGrams('Zutaten:\n200 g Reis\n50 g Erbsen')).toEqual([200, 50]);
  });
});

describe("a menu's allergen codes and marks", () => {
  it.each([
    'Reis 7',
    'Reis 1,3,7',
    'Reis 1 3 7',
    'Reis 1/3/7',
    'Reis (1.3.7)',
    'Reis 7 mit Brokkoli',
    'Reis A,C,G',
    'Reis g',
    'Reis 2 G',
    'Reis 1c',
    'Reis (So)',
    'Reis⁷',
    'Reis ⑦',
    'Reis, Allergene: 7',
    'Reis*',
    'Reis**',
    'Reis†',
    'Reis mit ...',
    'Zutaten: Reis, Salz, …',
    'Zutaten: Reis*, Salz**. *aus biologischem Anbau',
  ])('gives no all-clear for %j', (text) => {
    expect(getAllergyLevel(text, 'milk')).toBe('notRated');
  });

  it.each([
    '2 Äpfel',
    'Äpfel: 2',
    'Reis 200 g',
    '* Reis\n* Apfel',
    '**Zutaten:** Reis',
    'Zutaten: Reis*. *aus biologischem Anbau',
  ])('finds none in %j', (text) => {
    expect(getAllergyLevel(text, 'milk')).toBe('unremarkable');
  });

  it('reports them as unrecognized', () => {
    expect(createTypedMeal('Reis 7, Apfel*', catalog).unrecognizedWords).toEqual(['7', '*']);
  });
});

describe('a unit that implies the food', () => {
  it.each([
    ['1 Kugel Vanille', 'Vanille-Eis'],
    ['Vanille, 2 Kugeln', 'Vanille-Eis'],
    ['two scoops of strawberry', 'strawberry ice cream'],
    ['1 Tafel Haselnuss', 'Haselnuss-Schokolade'],
    ['1 Becher Erdbeere', 'Erdbeere-Joghurt'],
    ['2 Scheiben Kürbiskern', 'Kürbiskern-Brot'],
    ['1 Stück Mohn', 'Mohn-Gebäck'],
    ['2 Scheiben Lachs', 'Lachs, geräuchert'],
    ['1 Stück Kirsch', 'Kirschkuchen'],
    ['4 cl Marille', 'Marille-Schnaps'],
    ['1 Glas Orange', 'Orange-Saft'],
    ['0,5 l Weizen', 'Weizenbier'],
    ['1 Flasche Hefe', 'Hefeweizen'],
    ['1 Becher Kakao', 'Kakaogetränk'],
  ])('reads %s as %s', (text, name) => {
    expect(listItemNames(text)).toEqual([name]);
  });

  it.each([
    ['1 Kugel Mozzarella', 'Mozzarella'],
    ['1 scoop rice', 'rice'],
    ['1 Glas Kirschen', 'Kirschen'],
    ['2 Scheiben Avocado', 'Avocado'],
    ['20 Kürbiskerne', 'Kürbiskerne'],
    ['2 cl Limette', 'Limette'],
    ['100 g Weizen', 'Weizen'],
    ['1 Würfel Hefe', 'Hefe'],
  ])('leaves %s as %s', (text, name) => {
    expect(listItemNames(text)).toEqual([name]);
  });
});

describe('added salt and sugar', () => {
  it.each([
    ['125 g Stremellachs', 'bloodPressure', 'critical'],
    ['200 g Cashews, gesalzen', 'bloodPressure', 'noteworthy'],
    ['150 g gepökeltes Schweinefleisch', 'bloodPressure', 'noteworthy'],
    ['500 ml gesüßter Tee', 'diabetes', 'critical'],
    ['150 g mariniertes Hähnchen', 'bloodPressure', 'noteworthy'],
    ['150 g marinierte Erdbeeren', 'bloodPressure', 'unremarkable'],
    ['100 g kandierte Ananas', 'diabetes', 'critical'],
  ])('rates %s for %s as %s', (text, checkKind, expected) => {
    const profile = { conditions: ['hypertension', 'diabetes2'] };

    expect(runCheck(checkKind, createMeal(text), profile).level).toBe(expected);
  });
});
