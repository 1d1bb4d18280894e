import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildMeal, catalog, runCheck } from '../../test/builders.ts';
import { getMainFood } from './main-food.ts';
import { matchFoods } from './match-foods.ts';
import { PREPARATION_WORDS } from './vocabulary/preparation-words.ts';

function listFoodIds(text) {
  return matchFoods(text, catalog).matches.map(({ food }) => food.id);
}

function getAllergyLevel(name, allergen) {
  return runCheck('allergy', buildMeal([{ name }]), { allergens: [allergen] }).level;
}

function getPresence(text, trigger) {
  const sources = matchFoods(text, catalog)
    .matches.filter(({ clearedTriggers }) => !clearedTriggers.includes(trigger))
    .flatMap(({ triggerSources }) => triggerSources.get(trigger) ?? []);
  if (sources.length === 0) return 'absent';
  return sources.some(({ isCertain }) => isCertain) ? 'certain' : 'possible';
}

describe('names', () => {
  it.each([
    ['Sojasoße', 'soy-sauce'],
    ['H Milch', 'milk'],
    ['SOJA-SAUCE', 'soy-sauce'],
    ['Kaese', 'cheese'],
    ['creme fraiche', 'creme-fraiche'],
    ['Äpfel', 'apple'],
    ['Walnüssen', 'walnut'],
    ['strawberries', 'strawberry'],
    ['tomatoes', 'tomato'],
    ['roten Zwiebeln', 'red-onion'],
    ['Erd\u00adnüsse', 'peanut'],
    ['Thun\ufb01sch', 'tuna'],
  ])('reads the variant %s as %s', (text, foodId) => {
    expect(listFoodIds(text)).toEqual([foodId]);
  });

  it.each([
    ['Topf', 'quark'],
    ['Ober', 'cream'],
    ['Oberfläche', 'cream'],
    ['Glut', 'gluten'],
    ['Rand', 'beetroot'],
    ['Kante', 'agar'],
  ])('does not read the ordinary word %s as %s', (text, foodId) => {
    expect(listFoodIds(text)).not.toContain(foodId);
  });

  it('clears the sulphites of unsulphured fruit', () => {
    expect(getPresence('ungeschwefelte Datteln', 'sulphites')).toBe('absent');
  });

  it('reads an E number with a space', () => {
    expect(getPresence('E 220', 'sulphites')).toBe('certain');
  });

  it('reads an additive instead of the class before it', () => {
    expect(getPresence('Emulgator: Sonnenblumenlecithin', 'soybeans')).toBe('absent');
  });

  it('takes the longest phrase first', () => {
    expect(listFoodIds('peanut butter')).toEqual(['peanut-butter']);
  });

  it.each([
    'peanut, butter',
    'peanut (butter)',
    'peanut & butter',
    'peanut\nbutter',
    'peanut - butter',
    'peanut* butter',
  ])('joins no phrase across the separator of %j', (text) => {
    expect(listFoodIds(text)).toEqual(['peanut', 'butter']);
  });

  it.each([
    ['Cheese, cheddar', 'cheddar'],
    ['Rice, brown, cooked', 'brown-rice'],
    ['Oil, olive', 'olive-oil'],
    ['Toast, French', 'french-toast'],
  ])('resolves the inverted name %s', (text, foodId) => {
    expect(listFoodIds(text)).toEqual([foodId]);
  });

  it.each(['Milk, almond', 'milk, almond', 'Butter, peanut'])(
    'keeps the milk of %s, which may be a list',
    (text) => {
      expect(getPresence(text, 'milk')).toBe('certain');
    },
  );

  it.each(['Bread, banana', 'Rice, fried with peas'])(
    'warns of the egg in the dish that %s may name',
    (text) => {
      expect(getPresence(text, 'eggs')).toBe('possible');
    },
  );

  it.each([
    ['100 g oat milk', 'oat-drink'],
    ['1 milk', 'milk'],
    ['1% milk', 'low-fat-milk'],
  ])('joins no unit or count to the name in %s', (text, foodId) => {
    expect(listFoodIds(text)).toEqual([foodId]);
  });

  it.each([
    ['Reis Milch Zucker', 'possible'],
    ['Kakao Butter', 'possible'],
    ['Butter Bohnen Speck', 'possible'],
    ['Eis kalt', 'possible'],
    ['Reismilch', 'absent'],
    ['Reis-Milch', 'absent'],
    ['butter beans', 'absent'],
  ])('reads a name with an unusual space as a list too: in %s, milk is %s', (text, presence) => {
    expect(getPresence(text, 'milk')).toBe(presence);
  });

  it.each([
    ['Gluten', 'gluten'],
    ['glutenhaltiges Getreide', 'gluten'],
    ['Schalenfrüchte', 'nuts'],
    ['tree nuts', 'nuts'],
    ['Krebstiere', 'crustaceans'],
    ['Weichtiere', 'molluscs'],
    ['Sulfite', 'sulphites'],
    ['Schwefeldioxid', 'sulphites'],
    ['Soja', 'soybeans'],
    ['Lupinen', 'lupin'],
    ['Laktose', 'lactose'],
    ['Milcherzeugnisse', 'milk'],
    ['dairy', 'milk'],
  ])('warns of the label word %s', (text, allergen) => {
    expect(getAllergyLevel(text, allergen)).toBe('critical');
  });
});

describe('compounds', () => {
  it.each([
    'Erbseneiweiß',
    'Reis',
    'Eisbergsalat',
    'Hirsebrei',
    'Linseneiweiß',
    'Linsen-Eiweiß',
    'Fischerei',
  ])('finds no egg in %s', (text) => {
    expect(getPresence(text, 'eggs')).toBe('absent');
  });

  it.each([
    ['2 Eiweiß', 'eggs'],
    ['Hühnereiweiß', 'eggs'],
    ['Eiernudeln', 'eggs'],
    ['Enteneiweiß', 'eggs'],
    ['Eischeiben', 'eggs'],
    ['Sojaproteinisolat', 'soybeans'],
    ['Süßmolkenpulver', 'milk'],
    ['Hartweizengrieß', 'gluten'],
    ['Pistazienreis', 'nuts'],
  ])('finds the allergen of %s', (text, allergen) => {
    expect(getAllergyLevel(text, allergen)).toBe('critical');
  });

  it.each([
    'Hausdressing',
    'Kiwireis',
    'Kürbissterne',
    'Kiwibecher',
    'Mohnstück',
    'Blaukiwi',
    'Kohlrabi in Sahne',
  ])('gives no all-clear for %s, whose recipe is unknown', (text) => {
    expect(getAllergyLevel(text, 'peanuts')).toBe('notRated');
  });

  it.each([
    ['Buchweizen', 'unremarkable'],
    ['Haferflocken', 'noteworthy'],
    ['glutenfreie Nudeln mit Sojasauce', 'critical'],
  ])('rates %s as %s for celiac disease', (name, level) => {
    expect(runCheck('gluten', buildMeal([{ name }]), { conditions: ['celiac'] }).level).toBe(level);
  });
});

describe('unrecognized words', () => {
  it.each([
    ['Reis mit Blörg', ['Blörg']],
    ['Reis 花生', ['花生']],
    ['Reis 🥜', ['🥜']],
    ['Reis арахис', ['арахис']],
    ['Reis (G)', ['G']],
    ['Reis G', ['G']],
    ['Reis³', ['³']],
    ['Reis (1,7)', ['1,7']],
    ['Reis mit Tranche', ['Tranche']],
    ['Reis, Extrakt', ['Extrakt']],
    ['Reis mit Blauem', ['Blauem']],
    ['Erdnussblörg', ['Erdnussblörg']],
    ['Haselnsus', ['Haselnsus']],
  ])('reports those of %s in their own spelling', (text, words) => {
    expect(matchFoods(text, catalog).unrecognizedWords).toEqual(words);
  });

  it.each([
    '2 große, reife Bio-Tomaten (ca. 250 g), fein gewürfelt',
    '½ cup of finely chopped fresh parsley',
    'Zutaten: Äpfel 99,5 %, Zimt*',
    'Kürbiskernöl g.g.A.',
    'Gouda, 45 % Fett i. Tr.',
    'konzentrierter Kiwisaft, gefiltert',
  ])('has none in %s', (text) => {
    expect(matchFoods(text, catalog).unrecognizedWords).toEqual([]);
  });

  it('warns of a food inside a partly known word', () => {
    expect(getAllergyLevel('Erdnussblörg', 'peanuts')).toBe('critical');
  });

  it('warns of a near-miss spelling as uncertain', () => {
    expect(getPresence('Haselnsus', 'nuts')).toBe('possible');
  });

  it('gives no all-clear for a near miss of a food without triggers', () => {
    expect(getAllergyLevel('Kartofel', 'nuts')).toBe('notRated');
  });
});

describe('preparations', () => {
  it.each([
    ['panierter Kohlrabi', 'gluten', 'certain'],
    ['Kohlrabi, paniert', 'gluten', 'certain'],
    ['Blörg, paniert', 'gluten', 'certain'],
    ['Fenchel überbacken', 'milk', 'certain'],
    ['Kiwi im Backteig', 'gluten', 'certain'],
    ['mehlierter Lachs', 'wheat', 'certain'],
    ['gebutterter Reis', 'milk', 'certain'],
    ['flambierte Kiwi', 'alcohol', 'possible'],
    ['frittierter Kohlrabi', 'gluten', 'possible'],
    ['frittierte Garnelen', 'eggs', 'possible'],
    ['Kohlrabi süß-sauer', 'soybeans', 'possible'],
    ['Tee mit Schuss', 'alcohol', 'possible'],
    ['rohes Lamm', 'rawMeat', 'certain'],
    ['Steak medium', 'rawMeat', 'certain'],
    ['Steak mit Reis, blutig', 'rawMeat', 'certain'],
    ['raw cod', 'rawFish', 'certain'],
    ['Ei (roh)', 'rawEgg', 'certain'],
    ['Milch, nicht pasteurisiert', 'rawMilk', 'certain'],
    ['rohe Karotten', 'rawMeat', 'absent'],
    ['1 medium chicken breast', 'rawMeat', 'absent'],
    ['geräucherter Kabeljau', 'rawFish', 'possible'],
    ['Ei, weich gekocht', 'rawEgg', 'possible'],
    ['getrocknete Kiwi', 'sulphites', 'possible'],
    ['Rosinen, geschwefelt', 'sulphites', 'certain'],
  ])('in %s, %s is %s', (text, trigger, presence) => {
    expect(getPresence(text, trigger)).toBe(presence);
  });

  it('explains the trigger by its food path', () => {
    const [match] = matchFoods('panierter Kohlrabi', catalog).matches;

    const foodIds = match.triggerSources.get('wheat').foodPath.map(({ id }) => id);

    expect(foodIds.slice(0, 2)).toEqual(['kohlrabi', 'breading']);
  });

  it.each([
    'marinierter Kohlrabi',
    'seasoned kohlrabi',
    'kiwi squares',
    'almonds or similar',
    'Kohlrabi nach Art des Hauses',
    'Reis mit Beilage',
  ])('gives no all-clear for the unnamed ingredients of %s', (text) => {
    expect(getAllergyLevel(text, 'peanuts')).toBe('notRated');
  });

  it('adds only foods of the catalog', () => {
    const foodIds = PREPARATION_WORDS.flatMap(({ additions }) => additions).flatMap(
      ({ ingredientIds = [], possibleIngredientIds = [] }) => [
        ...ingredientIds,
        ...possibleIngredientIds,
      ],
    );

    expect(foodIds.filter((foodId) => !catalog.findFood(foodId))).toEqual([]);
  });
});

describe('menu shorthand', () => {
  it.each(['Funghi', 'Tonno'])('warns that %s may be a pizza', (name) => {
    expect(getAllergyLevel(name, 'gluten')).toBe('noteworthy');
  });
});

describe('shapes', () => {
  it.each([
    'Kokoswürfel',
    'Paprikastange',
    'Apfelstreifen',
    'Kirschstückchen',
    'almond slice',
    'date slice',
  ])('gives no all-clear for the baked good %s', (name) => {
    expect(getAllergyLevel(name, 'gluten')).not.toBe('unremarkable');
  });

  it.each(['Paprikastreifen', 'Mangowürfel', 'apple slices', 'tomato slice', 'almond slices'])(
    'reads %s as the plain food',
    (name) => {
      expect(getAllergyLevel(name, 'gluten')).toBe('unremarkable');
    },
  );
});

describe('qualifiers', () => {
  it.each([
    ['glutenfreie Spätzle', 'gluten'],
    ['Spätzle (glutenfrei)', 'gluten'],
    ['Spätzle, glutenfrei', 'gluten'],
    ['gluten-free kiwi cake', 'gluten'],
    ['gluten- und laktosefreier Kuchen', 'gluten'],
    ['Spätzle ohne Ei', 'eggs'],
    ['cake without nuts', 'nuts'],
    ['veganer Käsekuchen', 'milk'],
    ['Cappuccino, entkoffeiniert', 'caffeine'],
    ['Steak, well-done', 'rawMeat'],
    ['Tiramisu (pasteurisiert)', 'rawEgg'],
  ])('%s has no %s', (text, trigger) => {
    expect(getPresence(text, trigger)).toBe('absent');
  });

  it.each([
    ['Milch, laktosefrei', 'milk', 'certain'],
    ['Milch, laktosefrei', 'highCalcium', 'certain'],
    ['glutenfreie Spätzle', 'wheat', 'possible'],
    ['Pumpernickel, weizenfrei', 'gluten', 'certain'],
    ['weizenfreie Spätzle', 'gluten', 'possible'],
    ['Camembert, pasteurisiert', 'softCheese', 'certain'],
    ['Rum, alkoholfrei', 'alcohol', 'possible'],
    ['veganes Bier', 'highPurine', 'certain'],
    ['veganes Lamm', 'soybeans', 'possible'],
  ])('leaves other triggers: in %s, %s is %s', (text, trigger, presence) => {
    expect(getPresence(text, trigger)).toBe(presence);
  });

  it.each([
    'glutenfreie Spätzle und Brot',
    'glutenfreie Spätzle Sojasauce',
    'Spätzle mit Sauce (glutenfrei)',
    'Spätzle mit Blörg, glutenfrei',
    'Spätzle, glutenfreie, vegane Sauce',
    'Spätzle glutenfrei Sauce',
    'Spätzle. Glutenfrei',
    'Spätzle, glutenfrei: Reis',
    'Spätzle mit glutenfreier Beilage',
    'pasta, gluten-free side',
    'Spätzle, Beilage glutenfrei',
    'Spätzle, Beilage ohne Gluten',
    'Spätzle mit Beilage (glutenfrei)',
    'Spätzle mit Beilage ohne Gluten',
  ])('does not reach the other food of %s', (text) => {
    expect(getPresence(text, 'gluten')).toBe('certain');
  });

  it.each([
    'Nudeln, nicht glutenfrei',
    'nicht glutenfreie Nudeln',
    'Nudeln, auch glutenfrei erhältlich',
    'Nudeln (auf Wunsch glutenfrei)',
    'glutenfreie Nudeln auf Anfrage',
    'pasta (gluten-free optional)',
    'Nudeln, glutenfrei?',
    'Pizza halb glutenfrei',
    'Kekse, davon 2 glutenfrei',
    'glutenfreie oder normale Nudeln',
    'normale oder glutenfreie Nudeln',
    'Nudeln (klassisch/glutenfrei)',
    'Nudeln (glutenfrei: nein)',
    'regular or gluten-free pasta',
    'Nudeln, nicht vegan und glutenfrei',
    'Nudeln, glutenfrei - nein',
  ])('clears nothing in %s', (text) => {
    expect(getPresence(text, 'gluten')).not.toBe('absent');
  });

  it('gives no all-clear for a denied qualifier on a plain food', () => {
    expect(getAllergyLevel('Reis (nicht erdnussfrei)', 'peanuts')).toBe('notRated');
  });

  it('removes the animal sources of a whole vegan compound', () => {
    const { matches } = matchFoods('veganes Lammkäseschnitzel', catalog);

    expect(matches.flatMap(({ animalSources }) => [...animalSources.keys()])).toEqual([]);
  });
});

describe('exclusions', () => {
  it('does not report the excluded food', () => {
    expect(listFoodIds('Reis ohne Zwiebeln')).toEqual(['rice']);
  });

  it.each([
    ['Pizza ohne Käse', 'gluten', 'certain'],
    ['Kuchen ohne Haselnüsse', 'nuts', 'possible'],
    ['Reis ohne Zwiebeln und Käse', 'milk', 'possible'],
    ['Reis ohne Zwiebeln mit Käse', 'milk', 'certain'],
    ['rice no onions extra cheese', 'milk', 'possible'],
    ['Reis mit oder ohne Käse', 'milk', 'certain'],
    ['Reis mit/ohne Käse', 'milk', 'possible'],
    ['Reis, auf Wunsch ohne Käse', 'milk', 'possible'],
    ['Reis, nicht ohne Käse', 'milk', 'possible'],
    ['no-salt-peanuts', 'peanuts', 'possible'],
    ['egg free-range', 'eggs', 'certain'],
    ['Fisch frei von Gräten', 'fish', 'certain'],
    ['Schnitzel ohne Ei', 'eggs', 'possible'],
    ['Ramen ohne Ei', 'eggs', 'possible'],
    ['Bratwurst ohne Senf', 'mustard', 'possible'],
    ['Pad Thai ohne Erdnüsse', 'peanuts', 'possible'],
    ['Müsli ohne Milch', 'milk', 'possible'],
    ['Baklava ohne Nüsse', 'nuts', 'possible'],
    ['Galette ohne Ei', 'eggs', 'possible'],
    ['Halva ohne Sesam', 'sesame', 'possible'],
    ['Edamame ohne Soja', 'soybeans', 'possible'],
    ['Paella ohne Krebstiere', 'crustaceans', 'possible'],
    ['Sahne ohne Milch', 'milk', 'possible'],
    ['Marzipan ohne Nüsse', 'nuts', 'possible'],
    ['Spätzle ohne rohes Ei', 'eggs', 'certain'],
  ])('in %s, %s stays %s', (text, trigger, presence) => {
    expect(getPresence(text, trigger)).toBe(presence);
  });
});

describe('traces', () => {
  it.each([
    ['Reis. Kann Spuren von Soja, Sesam und Erdnüssen enthalten.', 'possible'],
    ['rice (may contain milk, peanuts)', 'possible'],
    ['Kann Spuren von Soja enthalten. Erdnüsse', 'certain'],
    ['Reis (kann Soja enthalten), Erdnüsse', 'certain'],
  ])('in %s, peanuts are %s', (text, presence) => {
    expect(getPresence(text, 'peanuts')).toBe(presence);
  });
});

describe('getMainFood', () => {
  it.each([
    ['Kiwisalat', 'salad'],
    ['kiwi soup', 'soup'],
    ['Vollkornbrot mit Butter', 'wholegrain-bread'],
    ['Yogurt, plain', 'yogurt'],
    ['Milk, almond', 'almond-drink'],
    ['Fish, cod', 'cod'],
    ['Pizza Kiwi', 'pizza'],
    ['Kohlrabi Müllerin Art', 'kohlrabi'],
    ['Kohlrabi, überbacken', 'kohlrabi'],
    ['Kartofel', undefined],
    ['Spuren von Sesam', undefined],
  ])('finds that of %s', (text, foodId) => {
    expect(getMainFood(matchFoods(text, catalog))?.id).toBe(foodId);
  });
});

it('keeps a warning whatever sentence follows it', () => {
  const word = fc.constantFrom(
    ...'ohne vegan erdnussfrei Erdnüsse nicht mit oder , ( ) : Spuren Reis Butter 🥜'.split(' '),
  );

  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(getPresence(`Erdnüsse. ${words.join(' ')}`, 'peanuts')).toBe('certain');
    }),
    { seed: 1, numRuns: 500 },
  );
});
