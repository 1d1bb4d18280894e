import { describe, expect, it } from 'vitest';
import { buildMeal, catalog } from '../../test/builders.ts';
import { fitsDiet } from './diets.ts';

describe('fitsDiet', () => {
  it.each([
    ['Reis', 'vegan', true],
    ['Honig', 'vegan', false],
    ['Pappardelle', 'vegan', false],
    ['Pappardelle ohne Ei', 'vegan', true],
    ['Butter', 'vegetarian', true],
    ['Lachs', 'vegetarian', false],
    ['Lachs', 'pescatarian', true],
    ['Hähnchen', 'pescatarian', false],
    ['Hähnchen', 'noPork', true],
    ['Gelatine', 'noPork', false],
  ])('rates %s for the diet %s as %s', (name, diet, expected) => {
    expect(fitsDiet(buildMeal([{ name }]), diet, catalog)).toBe(expected);
  });

  it('counts a possible animal source against the diet', () => {
    expect(fitsDiet(buildMeal([{ name: 'Bratkartoffeln' }]), 'noPork', catalog)).toBe(false);
  });

  it('counts an unknown food against the diet', () => {
    expect(fitsDiet(buildMeal([{ name: 'Xylqz' }]), 'vegan', catalog)).toBe(false);
  });
});
