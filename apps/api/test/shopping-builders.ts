import { randomUUID } from 'node:crypto';
import { TEST_TIME } from './builders.ts';

export function buildShoppingItem(overrides = {}) {
  return {
    id: randomUUID(),
    updatedAt: new Date(TEST_TIME).toISOString(),
    name: 'Zwiebel',
    quantity: 1,
    unit: 'piece',
    size: null,
    isChecked: false,
    recipe: null,
    ...overrides,
  };
}

export function buildShoppingItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) =>
    buildShoppingItem({ name: `Product #${100 + index}` }),
  );
}
