import { importedRecipeSchema, MAX_MEAL_NAME_LENGTH } from '@photo-calorie/domain';
import { type } from 'arktype';
import { languageSchema } from './accounts.ts';
import type { Route } from './route.ts';
import { MAX_PHOTO_BODY_BYTES, photoBase64Schema } from './scans.ts';

export const SCREENSHOT_MAX_SIDE_PX = 2048;
export const MAX_INGREDIENT_LINE_LENGTH = 300;

/** The `text` of a link is whatever a share button produced, with the link anywhere in it. */
const recipeSourceSchema = type.or(
  { kind: "'link' | 'text'", text: importedRecipeSchema.get('sourceText') },
  { kind: "'screenshot'", photoBase64: photoBase64Schema },
);

export const recipeDraftSchema = importedRecipeSchema
  .pick('durationMinutes', 'ingredients', 'steps', 'sourceUrl', 'sourceText')
  .merge({
    /** Empty if the source has none. */
    title: `string <= ${MAX_MEAL_NAME_LENGTH}`,
    /** Null if the source states none. */
    servings: importedRecipeSchema.get('servings').or('null'),
    /** The model reads a text or a screenshot; structured data needs no model. */
    origin: "'structuredData' | 'text' | 'screenshot'",
  });

export type RecipeSource = typeof recipeSourceSchema.infer;
export type RecipeDraft = typeof recipeDraftSchema.infer;

export const importRecipeRoute = {
  method: 'POST',
  path: '/v1/recipe-imports',
  summary: 'Read a recipe draft from a link, a text or a screenshot; nothing is stored',
  access: 'consentingMember',
  body: type({ source: recipeSourceSchema, language: languageSchema }),
  maxBodyBytes: MAX_PHOTO_BODY_BYTES,
  response: recipeDraftSchema,
} satisfies Route;

export type RecipeImportRequest = typeof importRecipeRoute.body.infer;
