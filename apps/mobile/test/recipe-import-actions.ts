import { enterText, openTab, pressButton } from './user-actions.ts';

export async function openRecipeImport() {
  await openTab('Plan');
  await pressButton('Recipes');
  await pressButton(/^Import/);
}

export async function importLink(text) {
  await enterText('Link to a video or recipe page', text);
  await pressButton('Read the recipe');
}
