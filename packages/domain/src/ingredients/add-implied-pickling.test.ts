import { expect, it } from 'vitest';
import { buildMeal, catalog, runCheck } from '../../test/builders.ts';
import { createRecipeMeal } from '../meals/create-recipe-meal.ts';
import { addImpliedPickling } from './add-implied-pickling.ts';

it.each([
  ['1 Glas Gurken', '1 Glas Gurken, eingelegt'],
  ['1 Dose Hering', '1 Dose Hering, eingelegt'],
  ['1 jar beets', '1 jar beets, pickled'],
])('reads "%s" as "%s"', (text, expected) => {
  expect(addImpliedPickling(text, catalog)).toBe(expected);
});

it.each(['1 Gurke', '1 Glas Milch', '1 Dose Tomaten', '1 Dose Thunfisch', '1 Glas Gewürzgurken'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(addImpliedPickling(text, catalog)).toBe(text);
  },
);

it('warns of the mustard in a jar of cucumbers', () => {
  const recipe = { title: 'Brotzeit', servings: 2, ingredientLines: ['1 Glas Gurken'] };
  const { meal } = createRecipeMeal(recipe, catalog);

  const { reasons } = runCheck('allergy', meal, { allergens: ['mustard'] });

  expect(reasons[0]).toMatchObject({ code: 'finding', concern: { trigger: 'mustard' } });
});

it.each(['Glas Gurken', 'jarred cucumbers', 'canned herring'])(
  'gives no all-clear for mustard in an item named "%s"',
  (name) => {
    const { level } = runCheck('allergy', buildMeal([{ name }]), { allergens: ['mustard'] });

    expect(level).not.toBe('unremarkable');
  },
);
