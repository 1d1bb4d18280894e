import type { RecipeDraft } from '@photo-calorie/api-contract';
import type { FoodCatalog } from '@photo-calorie/domain';
import { type Page, PageFetchError } from '../../adapters/page-fetcher/page-fetcher.ts';
import { cleanText } from './clean-text.ts';
import { createDraft } from './create-draft.ts';
import { extractUrls } from './extract-urls.ts';
import type { PlatformAccess } from './platforms/platform.ts';
import { findPlatform, parsePostLink, type PostLink, selectRecipeUrl } from './recipe-links.ts';
import { findStructuredRecipe } from './structured-recipe.ts';
import { listSentencesWithUnlistedFoods } from './unlisted-foods.ts';

const MAX_LINKED_PAGE_COUNT = 3;

interface LinkContext extends PlatformAccess {
  catalog: FoodCatalog;
  importCaption: (caption: string) => Promise<RecipeDraft | null>;
}

/** Every cause gives the same result, so that a caller learns nothing about the API's network. */
function ignoreFetchError(error: unknown): null {
  if (error instanceof PageFetchError) return null;
  throw error;
}

function importPage({ url, text }: Page, catalog: FoodCatalog): RecipeDraft | null {
  const recipe = findStructuredRecipe(text);
  if (!recipe) return null;

  const sourceText = listSentencesWithUnlistedFoods(recipe, catalog).join('\n');
  return createDraft(recipe, { origin: 'structuredData', sourceUrl: url, sourceText });
}

async function importLinkedPage(context: LinkContext, text: string): Promise<RecipeDraft | null> {
  const urls = [...new Set(extractUrls(cleanText(text)))].filter((url) => !findPlatform(url));
  for (const url of urls.slice(0, MAX_LINKED_PAGE_COUNT)) {
    const page = await context.pageFetcher.fetchPage(url).catch(ignoreFetchError);
    const draft = page && importPage(page, context.catalog);
    if (draft) return draft;
  }
  return null;
}

async function importPost(
  context: LinkContext,
  { platform, id }: PostLink,
): Promise<RecipeDraft | null> {
  const post = await platform.fetchPost(id, context).catch(ignoreFetchError);
  if (!post) return null;

  const draft = await context.importCaption(post.caption);
  if (draft) return { ...draft, sourceUrl: platform.formatPostUrl(id) };
  return importLinkedPage(context, post.linkedUrl ?? post.caption);
}

/** Returns null if `sharedText` has no link that leads to a recipe. */
export async function importLink(
  context: LinkContext,
  sharedText: string,
): Promise<RecipeDraft | null> {
  const url = selectRecipeUrl(cleanText(sharedText));
  if (!url) return null;

  const postLink = parsePostLink(url);
  if (postLink) return importPost(context, postLink);

  // Any other link is a recipe page, or a short link that redirects to a post.
  const page = await context.pageFetcher
    .fetchPage(url, { isDestination: (nextUrl) => parsePostLink(nextUrl) !== null })
    .catch(ignoreFetchError);
  if (!page) return null;

  const redirectedLink = parsePostLink(page.url);
  return redirectedLink ? importPost(context, redirectedLink) : importPage(page, context.catalog);
}
