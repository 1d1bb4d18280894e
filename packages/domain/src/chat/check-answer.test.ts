import { describe, expect, it } from 'vitest';
import { buildProfile, catalog } from '../../test/builders.ts';
import { checkAnswer } from './check-answer.ts';

function checkForAllergens(answer, ...allergens) {
  return checkAnswer(answer, buildProfile({ allergens }), catalog);
}

describe('checkAnswer', () => {
  it.each([
    ['Have an apple with **peanut** butter after lunch.', 'peanuts', 'peanut butter'],
    ['Nimm einen Löffel Erdnuss- oder Mandelmus.', 'peanuts', 'Erdnuss'],
    ['A peanut-based dip', 'peanuts', 'peanut-based'],
    ['- Rice\n- Milk', 'milk', 'Milk'],
    ['Iss deinen Lieblingsquark.', 'milk', 'Lieblingsquark'],
    ['Dazu ein Frühstücksei.', 'eggs', 'Frühstücksei'],
    ['Das Hähnchen wird meist paniert.', 'gluten', 'paniert'],
    ['Nudelgerichte sättigen lange.', 'gluten', 'Nudelgerichte'],
    ['Obst ohne Nüsse', 'nuts', 'Nüsse'],
    ['Make it without eggs.', 'eggs', 'eggs'],
    ['Zwei Kiwis liefern viel Vitamin C.', 'Kiwi', 'Kiwis'],
    ['Try some zorblax today.', 'Zorblax', 'Zorblax'],
  ])('rates %j Critical for %s and names only the food', (answer, allergen, subject) => {
    expect(checkForAllergens(answer, allergen).reasons[0]).toMatchObject({
      level: 'critical',
      subject,
    });
  });

  it.each([
    ['Choose gluten-free bread.', 'gluten'],
    ['Probiere veganen Käse.', 'milk'],
    ['Das Eiweiß steif schlagen.', 'eggs'],
    ['Setze auf Vollkornprodukte.', 'gluten'],
    ['Pick wholegrain options.', 'wheat'],
  ])('says that %j may contain %s', (answer, allergen) => {
    expect(checkForAllergens(answer, allergen).reasons).toMatchObject([
      { level: 'noteworthy', evidence: 'mayContain' },
    ]);
  });

  it.each([
    'Gib ein wenig Wasser in einen Topf oder eine Pfanne.',
    'Probiere, regelmäßig zu essen. Genuss spielt eine Rolle.',
    'Deine Daten zeigen viel Fett und gesättigte Fettsäuren, aber kaum Eiweißquellen.',
    'One bowl is better than none, and most days look the same.',
    'In a nutshell, the challenge starts with cholesterol and saturated fat.',
  ])('finds no food in %j and gives no all-clear', (answer) => {
    const result = checkForAllergens(
      answer,
      'gluten',
      'milk',
      'eggs',
      'nuts',
      'celery',
      'sulphites',
    );

    expect(result).toEqual({ check: 'allergy', level: 'notRated', reasons: [] });
  });

  it('offers no substitute for "Eiweiß", which may mean protein', () => {
    expect(checkForAllergens('Du isst genug Eiweiß.', 'eggs').reasons).toMatchObject([
      { substitute: null },
    ]);
  });

  it('finds an allergen after more foods than a meal can hold', () => {
    const names = catalog.foods.slice(0, 150).map((food) => food.names.en[0]);

    const { reasons } = checkForAllergens(`${names.join(', ')}, tahini`, 'sesame');

    expect(reasons).toContainEqual(expect.objectContaining({ subject: 'tahini' }));
  });

  it.each([
    ['Eat bread.', ['celiac'], 'critical'],
    ['Eat an apple.', ['celiac'], 'notRated'],
    ['Eat bread.', [], 'unremarkable'],
  ])('rates %j without allergens and with the conditions %j as %s', (answer, conditions, level) => {
    expect(checkAnswer(answer, buildProfile({ conditions }), catalog).level).toBe(level);
  });
});
