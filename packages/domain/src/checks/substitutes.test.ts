import { describe, expect, it } from 'vitest';
import { buildMeal, runCheck } from '../../test/builders.ts';

function getSubstitute(checkKind, name, profile) {
  const { reasons } = runCheck(checkKind, buildMeal([{ name, grams: 15 }]), profile);
  return reasons.find((reason) => reason.code === 'finding').substitute;
}

describe('substitutes', () => {
  it('offers tamari for soy sauce with a wheat allergy', () => {
    expect(getSubstitute('allergy', 'Sojasauce', { allergens: ['wheat'] }).food.id).toBe('tamari');
  });

  it('offers coconut aminos instead of tamari with a soy allergy', () => {
    const substitute = getSubstitute('allergy', 'Sojasauce', { allergens: ['wheat', 'soybeans'] });

    expect(substitute.food.id).toBe('coconut-aminos');
  });

  it('advises leaving the food out if every substitute raises a check', () => {
    const allergens = ['wheat', 'soybeans', 'Coconut Aminos', 'Salz'];

    expect(getSubstitute('allergy', 'Sojasauce', { allergens })).toEqual({ kind: 'omit' });
  });

  it('offers no substitute whose varying recipe could hide the allergen', () => {
    const { food } = getSubstitute('allergy', 'Nudeln', { allergens: ['eggs'] });

    expect(food.id).toBe('rice-noodles');
  });

  it('replaces a varying recipe with one that lacks the allergen by definition', () => {
    const { food } = getSubstitute('allergy', 'Brot', { allergens: ['gluten', 'fish'] });

    expect(food.id).toBe('gluten-free-bread');
  });

  it('offers none for vitamin K', () => {
    expect(getSubstitute('medication', 'Natto', { medications: ['anticoagulant'] })).toBeNull();
  });
});
