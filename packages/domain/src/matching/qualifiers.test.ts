import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { getAllergyLevel, getPresence, listFoodIds } from '../../test/match-queries.ts';
import { matchFoods } from './match-foods.ts';

describe('qualifiers', () => {
  it.each([
    ['glutenfreie Spätzle', 'gluten'],
    ['Spätzle (glutenfrei)', 'gluten'],
    ['Spätzle, glutenfrei', 'gluten'],
    ['2 glutenfreie Pizzen', 'gluten'],
    ['Pizza, 100 % glutenfrei', 'gluten'],
    ['Milch 3,5 % laktosefrei', 'lactose'],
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
    'Nudeln, glutenfrei oder vegan',
    'pasta, gluten-free or vegan',
    'Pasta, gluten-free or vegan',
    'Nudeln nicht ganz glutenfrei',
    'Pizza, 1x glutenfrei',
    'pizzas, one is gluten-free',
    'Pizza halb ohne Gluten',
    'cookies, some without gluten',
    'half gluten-free pizza',
    'halb glutenfreie Nudeln',
    '99 % glutenfreie Pizza',
    'Pizza so gut wie glutenfrei',
    'Kekse, zwei davon glutenfrei',
    'cookies, a few gluten-free',
    'Nudeln bei Bedarf glutenfrei',
    'Nudeln möglichst glutenfrei',
    'Nudeln (z. B. glutenfrei)',
    'pasta gluten-free $2 extra',
    'pizza gluten-free style',
    'glutenfreie Nudeln und normale',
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
