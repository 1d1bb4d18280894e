import {
  type RecipeDraft,
  type RecipeImportRequest,
  SCREENSHOT_MAX_SIDE_PX,
} from '@photo-calorie/api-contract';
import { type Language, MAX_SOURCE_TEXT_LENGTH } from '@photo-calorie/domain';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeModelCall, consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { normalizePhoto } from '../scans/normalize-photo.ts';
import { cleanText } from './clean-text.ts';
import { createDraft } from './create-draft.ts';
import { importLink } from './import-link.ts';
import { listSentencesWithUnlistedFoods } from './unlisted-foods.ts';
import { verifyRecipe } from './verify-recipe.ts';

// Links make the API fetch pages even when they need no model call.
const IMPORT_LIMIT: RateLimit = { name: 'recipeImports', maxCount: 30, windowSeconds: 3600 };

interface ImportContext {
  dependencies: Dependencies;
  userId: string;
  language: Language;
}

async function importText(
  { dependencies, userId, language }: ImportContext,
  rawText: string,
): Promise<RecipeDraft | null> {
  const text = cleanText(rawText);
  if (text === '' || text.length > MAX_SOURCE_TEXT_LENGTH) return null;

  await consumeModelCall(dependencies, userId);
  const recipe = verifyRecipe(await dependencies.visionModel.parseRecipe({ text, language }), text);
  return recipe && createDraft(recipe, { origin: 'text', sourceUrl: null, sourceText: text });
}

async function importScreenshot(
  { dependencies, userId, language }: ImportContext,
  photoBase64: string,
): Promise<RecipeDraft | null> {
  await consumeModelCall(dependencies, userId);
  const screenshot = await normalizePhoto(photoBase64, SCREENSHOT_MAX_SIDE_PX);
  const recipe = await dependencies.visionModel.parseRecipe({ screenshot, language });
  const sourceText = listSentencesWithUnlistedFoods(recipe, dependencies.catalog).join('\n');
  return createDraft(recipe, { origin: 'screenshot', sourceUrl: null, sourceText });
}

function importSource(
  context: ImportContext,
  source: RecipeImportRequest['source'],
): Promise<RecipeDraft | null> {
  if (source.kind === 'screenshot') return importScreenshot(context, source.photoBase64);
  if (source.kind === 'text') return importText(context, source.text);

  const { pageFetcher, catalog, settings } = context.dependencies;
  return importLink(
    {
      pageFetcher,
      catalog,
      youtubeApiKey: settings.youtubeApiKey,
      importCaption: (caption) => importText(context, caption),
    },
    source.text,
  );
}

export async function importRecipe(
  dependencies: Dependencies,
  userId: string,
  { source, language }: RecipeImportRequest,
): Promise<RecipeDraft> {
  if (!dependencies.settings.appConfig.flags.recipe_import_enabled) {
    throw new ApiError('featureDisabled', 'recipe_import_enabled is off');
  }
  await consumeRateLimit(dependencies, IMPORT_LIMIT, userId);

  const draft = await importSource({ dependencies, userId, language }, source);
  if (draft) return draft;
  throw source.kind === 'link'
    ? new ApiError('unreadableLink', 'source.text has no link that leads to a readable recipe')
    : new ApiError('noRecipeFound', `The ${source.kind} has no readable ingredient list`);
}
