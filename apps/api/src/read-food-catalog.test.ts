import { catalog } from '@photo-calorie/domain/test';
import { describe, expect, it } from 'vitest';
import { readFoodCatalog } from './read-food-catalog.ts';

describe('readFoodCatalog', () => {
  it("reads the foods of the app's bundled catalog, in the same order", () => {
    expect(readFoodCatalog().foods).toEqual(catalog.foods);
  });
});
