import { describe, expect, it } from 'vitest';
import { buildMeal, catalog, runCheck } from '../../test/builders.ts';
import { getAllergyLevel, getPresence, listFoodIds } from '../../test/match-queries.ts';
import { matchFoods } from './match-foods.ts';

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
    ['sun-dried tomato', 'sun-dried-tomato'],
    ['dried cherry', 'dried-cherry'],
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
    ['Birne, getrocknet', 'dried-pear'],
    ['Kartoffeln, püriert', 'mashed-potatoes'],
    ['Tomaten (getrocknet)', 'sun-dried-tomato'],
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
    'Erdbeer Becher',
    'Vanille Protein',
    'Omas Reis',
    'Reis und mehr',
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

describe('a name that shares its ending with the next one', () => {
  it.each([
    ['Weiß- und Maismehl', 'wheat', 'possible'],
    ['Erd-, Wal- und Haselnüsse', 'peanuts', 'possible'],
    ['Kiwi- oder Sojajoghurt', 'milk', 'possible'],
    ['Mager-/Sojamilch', 'milk', 'possible'],
    ['whole or almond milk', 'milk', 'possible'],
    ['Hafermilch oder normale', 'milk', 'possible'],
    ['Reis- und Maismehl', 'wheat', 'absent'],
    ['Hafer- oder Sojamilch', 'milk', 'absent'],
    ['soy or almond milk', 'milk', 'absent'],
  ])('in %s, %s is %s', (text, trigger, presence) => {
    expect(getPresence(text, trigger)).toBe(presence);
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
    ['Reis mit weiteren Zutaten', ['Zutaten']],
    ['Reis (enthält Allergene)', ['Allergene']],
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
    'Äpfel 2-3 Stück',
    'Cola 0,5',
    'Reis 4,20 €',
    'rice (see note 2)',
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
