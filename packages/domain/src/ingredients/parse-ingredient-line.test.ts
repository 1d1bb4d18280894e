import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealTextArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries.ts';
import { scaleIngredient } from './ingredient.ts';
import { parseIngredientLine } from './parse-ingredient-line.ts';

describe('parseIngredientLine', () => {
  it.each([
    ['1/4 TL Zimt', 0.25],
    ['½ TL Zimt', 0.5],
    ['1½ TL Zimt', 1.5],
    ['1 ½ TL Zimt', 1.5],
    ['1 1/2 TL Zimt', 1.5],
    ['1-1/2 TL Zimt', 1.5],
    ['1,5 TL Zimt', 1.5],
    ['2 - 3 TL Zimt', 3],
    ['½–1 TL Zimt', 1],
    ['ein bis zwei TL Zimt', 2],
    ['ein halber TL Zimt', 0.5],
    ['anderthalb TL Zimt', 1.5],
    ['ca. 2 TL Zimt', 2],
    ['• 2 TL Zimt', 2],
    ['3. 2 TL Zimt', 2],
    ['2\u00A0TL\tZimt\r', 2],
  ])('reads the quantity of %j as %d', (line, quantity) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit: 'teaspoon', name: 'Zimt' });
  });

  it.each([
    ['1 Gurke', 1, 'piece', 'Gurke'],
    ['2 Limetten', 2, 'piece', 'Limetten'],
    ['80 Gramm Feta', 80, 'gram', 'Feta'],
    ['2 - 3 EL Tahini', 3, 'tablespoon', 'Tahini'],
    ['200g Mehl', 200, 'gram', 'Mehl'],
    ['200 gr. Mehl', 200, 'gram', 'Mehl'],
    ['1.500 g Mehl', 1500, 'gram', 'Mehl'],
    ['1 500 g Mehl', 1500, 'gram', 'Mehl'],
    ['0,75 kg Mehl', 750, 'gram', 'Mehl'],
    ['1,250 kg Mehl', 1250, 'gram', 'Mehl'],
    ['2 Dose(n) Mais', 2, 'can', 'Mais'],
    ['2 Zehe/n Knoblauch', 2, 'clove', 'Knoblauch'],
    ['3 Ei(er)', 3, 'piece', 'Ei'],
    ['3 Eier (Größe M)', 3, 'piece', 'Eier'],
    ['2x Ei', 2, 'piece', 'Ei'],
    ['1 Pck. Backpulver', 1, 'package', 'Backpulver'],
    ['1 Msp. Muskat', 1, 'pinch', 'Muskat'],
    ['Prise Salz', 1, 'pinch', 'Salz'],
    ['eine ganze Tüte Chips', 1, 'package', 'Chips'],
    ['doppelte Portion Reis', 2, 'portion', 'Reis'],
    ['2 whole eggs', 2, 'piece', 'whole eggs'],
    ['1 Paar Wiener', 2, 'piece', 'Wiener'],
    ['3 cm Ingwer', 3, 'centimeter', 'Ingwer'],
    ['a pinch of salt', 1, 'pinch', 'salt'],
    ['half a lemon', 0.5, 'piece', 'lemon'],
    ['2 fl oz milk', 59.14, 'milliliter', 'milk'],
    ['1 lb. beef', 453.6, 'gram', 'beef'],
    ['3 cloves garlic', 3, 'clove', 'garlic'],
    ['4 cloves', 4, 'piece', 'cloves'],
    ['100 g glass noodles', 100, 'gram', 'glass noodles'],
    ['1 cup half and half', 1, 'cup', 'half and half'],
  ])('reads the unit of %j', (line, quantity, unit, name) => {
    expect(parseIngredientLine(line)).toEqual({ quantity, unit, size: null, name, note: null });
  });

  it.each([
    ['1 T sugar', 'tablespoon'],
    ['1 tsp sugar', 'teaspoon'],
  ])('reads the measuring spoon of %j', (line, unit) => {
    expect(parseIngredientLine(line)).toMatchObject({
      unit,
      isMeasuringSpoon: true,
      name: 'sugar',
    });
  });

  it.each([
    ['Mehl 200 g', 200, 'Mehl'],
    ['Mehl: ca. 200g', 200, 'Mehl'],
    ['Mehl Type 405 200 g', 200, 'Mehl Type 405'],
    ['Reis, 150 g', 150, 'Reis'],
    ['2 x 125 g Mozzarella', 250, 'Mozzarella'],
    ['1 Dose Tomaten (400 g)', 400, 'Tomaten'],
    ['2 Filets (à 150 g)', 300, 'Filets'],
    ['2 Filets à ca. 150 g', 300, 'Filets'],
    ['2 fillets (150 g each)', 300, 'fillets'],
    ['1 Dose Mais (400 g, Abtropfgewicht 285 g)', 285, 'Mais'],
    ['2 (14 oz) cans tomatoes', 793.8, 'tomatoes'],
    ['2 cans (14 oz) tomatoes', 793.8, 'tomatoes'],
    ['one 10-ounce can tomatoes', 283.5, 'tomatoes'],
    ['400g can tomatoes', 400, 'tomatoes'],
    ['1 cup (125g) flour', 125, 'flour'],
    ['200g/7oz flour', 200, 'flour'],
    ['200 g (1 cup) sugar', 200, 'sugar'],
    ['1 cup (200 g / 7 oz) sugar', 200, 'sugar'],
  ])('finds the weight in %j', (line, quantity, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, unit: 'gram', name, note: null });
  });

  it("does not take an alternative's weight", () => {
    expect(parseIngredientLine('1 Ei (oder Apfelmus, 60 g)').unit).toBe('piece');
  });

  it.each([
    ['1 gestr. TL Senf', 'teaspoon', 'level', 'Senf'],
    ['1 EL, gehäuft Mehl', 'tablespoon', 'heaped', 'Mehl'],
    ['1 geh. EL Mehl', 'tablespoon', 'heaped', 'Mehl'],
    ['1 EL geh. Petersilie', 'tablespoon', null, 'geh. Petersilie'],
    ['1 kl. Dose Mais', 'can', 'small', 'Mais'],
    ['1 gr. Zwiebel', 'piece', 'large', 'Zwiebel'],
    ['1 m.-große Zwiebel(n)', 'piece', 'medium', 'Zwiebel'],
    ['1 large egg', 'piece', 'large', 'egg'],
    ['1 Big Mac', 'piece', null, 'Big Mac'],
    ['1 medium rare steak', 'piece', null, 'medium rare steak'],
  ])('reads the size of %j', (line, unit, size, name) => {
    expect(parseIngredientLine(line)).toEqual({ quantity: 1, unit, size, name, note: null });
  });

  it.each([
    ['0,75 l Gemüsebrühe, heiß', 750, 'Gemüsebrühe', 'heiß'],
    ['2 EL Öl (oder Butter), kalt', 2, 'Öl', 'oder Butter, kalt'],
    ['200 ml Milch 3,5 %', 200, 'Milch 3,5 %', null],
    ['2 boneless, skinless thighs, diced', 2, 'boneless, skinless thighs', 'diced'],
    ['Saft einer halben Zitrone', 0.5, 'Zitrone', 'Saft'],
    ['etwas Salz', null, 'Salz', 'etwas'],
    ['n. B. Pfeffer', null, 'Pfeffer', 'n. B.'],
    ['ein paar Nüsse', null, 'Nüsse', 'ein paar'],
    ['salt to taste', null, 'salt', 'to taste'],
    ['Öl zum Braten', null, 'Öl', 'zum Braten'],
    ['rice, for serving', null, 'rice', 'for serving'],
  ])('separates the note of %j', (line, quantity, name, note) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity, name, note });
  });

  it.each(['7up', '5-Korn-Brot', '70 % Schokolade', 'Mehl 405', 'five spice powder', 'E 160c', ''])(
    'finds no amount in %j',
    (line) => {
      expect(parseIngredientLine(line)).toMatchObject({ quantity: null, unit: null, name: line });
    },
  );

  it('never throws', () => {
    fc.assert(
      fc.property(mealTextArbitrary, (line) => {
        expect(() => parseIngredientLine(line)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('scaleIngredient', () => {
  it.each([
    ['1/3 TL Zimt', 1],
    ['1½ EL Öl', 4.5],
    ['1 1/2 EL Öl', 4.5],
    ['0,1 g Safran', 0.3],
    ['etwas Salz', null],
  ])('triples %j to %s', (line, expected) => {
    expect(scaleIngredient(parseIngredientLine(line), 3).quantity).toBe(expected);
  });

  it('returns to the original quantity after scaling down and up', () => {
    const third = scaleIngredient(parseIngredientLine('1 Ei'), 1 / 3);

    expect(scaleIngredient(third, 3).quantity).toBe(1);
  });
});
