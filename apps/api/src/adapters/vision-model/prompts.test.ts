import { expect, it } from 'vitest';
import { createLabCompletionRequest } from './lab-prompt.ts';
import { createPhotoCompletionRequest } from './photo-prompt.ts';
import { createRecipeCompletionRequest } from './recipe-prompt.ts';

const PHOTO = Buffer.from('jpeg');
const MEAL_REQUEST = createPhotoCompletionRequest({
  photo: PHOTO,
  language: 'en',
  note: '',
  clarifications: [],
  profile: null,
});

it.each([
  ['a lab page', createLabCompletionRequest(PHOTO)],
  ['a recipe', createRecipeCompletionRequest({ language: 'de', text: '300 g Reis' })],
])('allows 120 s for transcribing %s', (_, request) => {
  expect(request.timeoutMs).toBe(120_000);
});

it("asks for a meal's carbohydrates without fibre", () => {
  expect(MEAL_REQUEST.systemPrompt).toContain('carbs excludes fibre');
});

it('lets the model list as many items and likely ingredients as a meal can hold', () => {
  expect(MEAL_REQUEST.replySchema.schema.properties.items).toMatchObject({
    maxItems: 100,
    items: { properties: { likelyIngredients: { maxItems: 30 } } },
  });
});
