import { describe, expect, it } from 'vitest';
import { catalog } from '../../test/builders.ts';
import { getAllergyLevel, getPresence } from '../../test/match-queries.ts';
import { matchFoods } from './match-foods.ts';
import { PREPARATION_WORDS } from './vocabulary/preparation-words.ts';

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
    ['Hähnchen nicht ganz durchgebraten', 'rawMeat', 'possible'],
    ['chicken, not fully cooked', 'rawMeat', 'possible'],
    ['beef, seared', 'rawMeat', 'possible'],
    ['lightly cooked salmon', 'rawFish', 'possible'],
    ['Ei nicht hart', 'rawEgg', 'possible'],
    ['Nudeln kurz gekocht', 'rawEgg', 'absent'],
    ['unbehandelte Milch', 'rawMilk', 'possible'],
    ['Brokkolikeime', 'rawProduce', 'possible'],
    ['frisch gepresster Apfelsaft', 'rawProduce', 'possible'],
    ['fortified orange juice', 'highCalcium', 'possible'],
    ['gereiftes Rindfleisch', 'histamine', 'possible'],
    ['gesüßter Tee', 'sugaryDrink', 'possible'],
    ['mariniertes Hähnchen', 'highFodmap', 'possible'],
    ['Reis mexikanisch', 'highFodmap', 'possible'],
    ['spanische Orangen', 'highFodmap', 'absent'],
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
