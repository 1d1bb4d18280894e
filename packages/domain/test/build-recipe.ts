export function buildRecipe(overrides = {}) {
  return {
    id: 'tomatenreis',
    title: 'Tomatenreis',
    servings: 4,
    durationMinutes: 30,
    mealSlots: ['lunch', 'dinner'],
    tags: [],
    ingredients: ['300 g Reis', '4 Tomaten'],
    steps: ['Den Reis mit den Tomaten 20 Minuten garen.'],
    ...overrides,
  };
}
