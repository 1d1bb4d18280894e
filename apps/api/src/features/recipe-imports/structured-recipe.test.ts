import { describe, expect, it } from 'vitest';
import { buildJsonLdPage, buildRecipeNode, buildRecipePage } from '../../../test/recipe-pages.ts';
import { findStructuredRecipe } from './structured-recipe.ts';

describe('findStructuredRecipe', () => {
  it.each([
    ['an array', [[{ '@type': 'WebSite' }, buildRecipeNode()]]],
    ['a graph', [{ '@graph': [buildRecipeNode()] }]],
    ['a later block', [{ '@type': 'WebSite' }, buildRecipeNode()]],
    ['a node with several types', [buildRecipeNode({ '@type': ['Article', 'Recipe'] })]],
  ])('finds the recipe in %s', (_, blocks) => {
    expect(findStructuredRecipe(buildJsonLdPage(...blocks)).title).toBe('Quick dinner');
  });

  it.each([
    ['malformed JSON', '{"ingredients":'],
    ['deeply nested JSON', `${'['.repeat(50_000)}"ingredients"${']'.repeat(50_000)}`],
  ])('skips a block of %s', (_, json) => {
    const html = `<script type="application/ld+json">${json}</script>${buildRecipePage()}`;

    expect(findStructuredRecipe(html).title).toBe('Quick dinner');
  });

  it.each([
    [{ recipeIngredient: ['1 Ei', '50 g <b>Erdn&uuml;sse</b>'] }],
    [{ recipeIngredient: '1 Ei\n50 g Erdnüsse' }],
    [{ recipeIngredient: [{ textValue: '1 Ei' }, { value: 50, unitText: 'g', name: 'Erdnüsse' }] }],
    [{ recipeIngredient: null, ingredients: ['1 Ei', '50 g Erdnüsse'] }],
  ])('reads the ingredients of %j', (overrides) => {
    const recipe = findStructuredRecipe(buildRecipePage(overrides));

    expect(recipe.ingredients).toEqual(['1 Ei', '50 g Erdnüsse']);
  });

  it.each([
    ['Chop.\nBoil.'],
    ['["Chop.","Boil."]'],
    [{ 0: { text: 'Chop.' }, 1: { text: 'Boil.' } }],
    [
      [
        { name: 'First', itemListElement: [{ text: 'Chop.' }] },
        { '@type': 'HowToSection' },
        'Boil.',
      ],
    ],
  ])('reads the steps of %j', (recipeInstructions) => {
    const recipe = findStructuredRecipe(buildRecipePage({ recipeInstructions }));

    expect(recipe.steps).toEqual(['Chop.', 'Boil.']);
  });

  it.each([
    [4, 4],
    [['4', '4 Portionen'], 4],
    [['1', '1 loaf'], null],
    [undefined, null],
  ])('reads the yield %j as %j servings', (recipeYield, expectedServings) => {
    expect(findStructuredRecipe(buildRecipePage({ recipeYield })).servings).toBe(expectedServings);
  });

  it('tolerates a raw line break in a string', () => {
    const html = buildRecipePage().replace('Quick dinner', 'Quick\ndinner');

    expect(findStructuredRecipe(html).title).toBe('Quick dinner');
  });

  it('reads the total time', () => {
    const recipe = findStructuredRecipe(buildRecipePage({ totalTime: 'P0DT1H15M' }));

    expect(recipe.durationMinutes).toBe(75);
  });
});
