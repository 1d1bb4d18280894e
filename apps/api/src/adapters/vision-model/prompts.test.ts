import { expect, it } from 'vitest';
import { createLabCompletionRequest } from './lab-prompt.ts';
import { createPhotoCompletionRequest } from './photo-prompt.ts';
import { createRecipeCompletionRequest } from './recipe-prompt.ts';

const PHOTO = Buffer.from('jpeg');

it.each([
  ['a lab page', createLabCompletionRequest(PHOTO)],
  ['a recipe', createRecipeCompletionRequest({ language: 'de', text: '300 g Reis' })],
])('allows 120 s for transcribing %s', (_, request) => {
  expect(request.timeoutMs).toBe(120_000);
});

it("asks for a meal's carbohydrates without fibre", () => {
  const request = { photo: PHOTO, language: 'en', note: '', clarifications: [], profile: null };

  expect(createPhotoCompletionRequest(request).systemPrompt).toContain('carbs excludes fibre');
});
