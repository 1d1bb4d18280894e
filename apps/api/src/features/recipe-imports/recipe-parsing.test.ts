import { describe, expect, it } from 'vitest';
import { buildJsonLdPage, buildRecipeNode, buildRecipePage } from '../../../test/recipe-pages.ts';
import { parsePostLink, selectRecipeUrl } from './recipe-links.ts';
import { listStatedServings } from './stated-servings.ts';
import { findStructuredRecipe } from './structured-recipe.ts';

describe('parsePostLink', () => {
  it.each([
    ['www.tiktok.com/@a.b/video/7300000000000000123?_r=1&_t=x', '7300000000000000123'],
    ['www.tiktok.com/@/video/73', '73'],
    ['www.tiktok.com/@a/photo/73', '73'],
    ['www.tiktok.com/embed/73', '73'],
    ['www.tiktok.com/share/video/73/', '73'],
    ['m.tiktok.com/v/73.html', '73'],
    ['www.instagram.com/reel/Ab-c_1/?igsh=x', 'Ab-c_1'],
    ['instagram.com/reels/Abc', 'Abc'],
    ['www.instagram.com/a.b/p/Abc/', 'Abc'],
    ['www.instagram.com/tv/Abc', 'Abc'],
    ['m.youtube.com/watch?feature=share&v=abcdefghi-_', 'abcdefghi-_'],
    ['youtube.com/shorts/abcdefghijk?si=x', 'abcdefghijk'],
    ['www.youtube.com/live/abcdefghijk', 'abcdefghijk'],
    ['youtu.be/abcdefghijk?si=x', 'abcdefghijk'],
    ['de.pinterest.com/pin/42/', '42'],
    ['www.pinterest.de/pin/10-minute-noodles--42/', '42'],
    ['pinterest.co.uk/pin/42/sent/?invite_code=x', '42'],
  ])('finds the id in %s', (link, expectedId) => {
    expect(parsePostLink(`https://${link}`).id).toBe(expectedId);
  });

  it.each([
    'vm.tiktok.com/ZM-abc/',
    'www.instagram.com/share/reel/Abc',
    'www.instagram.com/reels/audio/123/',
    'www.youtube.com/@example',
    'nottiktok.com/@a/video/73',
    'tiktok.com.example/@a/video/73',
  ])('finds no post in %s', (link) => {
    expect(parsePostLink(`https://${link}`)).toBeNull();
  });
});

describe('selectRecipeUrl', () => {
  it.each([
    ['Try this (https://pin.it/abc)!', 'https://pin.it/abc'],
    ['Schau mal: „https://pin.it/abc“', 'https://pin.it/abc'],
    ['Https://pin.it/abc😍', 'https://pin.it/abc'],
    ['recipes.example/soup', 'https://recipes.example/soup'],
    ['https://shop.example/ https://pin.it/abc', 'https://pin.it/abc'],
    ['https://www.tiktok.com/tiktoklite https://vm.tiktok.com/Z-1/', 'https://vm.tiktok.com/Z-1/'],
    ['lentil soup', undefined],
  ])('reads %j', (text, expectedUrl) => {
    expect(selectRecipeUrl(text)).toBe(expectedUrl);
  });
});

describe('listStatedServings', () => {
  it.each([
    ['Zutaten für 4 Personen', [4]],
    ['Für zwei Portionen', [2]],
    ['Serves 4-6', [4]],
    ['4 to 6 servings', [4]],
    ['Zutaten für 2:', [2]],
    ['Bake for 20 minutes', []],
    ['Pro Portion: 450 kcal', []],
  ])('reads %j', (text, expectedCounts) => {
    expect(listStatedServings(text)).toEqual(expectedCounts);
  });
});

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
