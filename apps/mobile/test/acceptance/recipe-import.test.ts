import {
  buildTikTokPage,
  PEANUT_NOODLES_CAPTION,
  TIKTOK_EMBED_URL,
  TIKTOK_VIDEO_URL,
} from '@photo-calorie/api/test/recipe-pages.ts';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchAsMember } from '../launch-app.tsx';
import { importLink, openRecipeImport } from '../recipe-import-actions.ts';
import { expectHeading, expectText, pressButton } from '../user-actions.ts';

it('acceptance 10: a video link gives a checked recipe, and 4 servings double its quantities', async () => {
  const { api } = await launchAsMember({ profile: { allergens: ['peanuts'] } });
  await api.setPages({ [TIKTOK_EMBED_URL]: buildTikTokPage(PEANUT_NOODLES_CAPTION) });
  await openRecipeImport();

  await importLink(TIKTOK_VIDEO_URL);

  await expectText('200 g rice noodles');
  await expectHeading('Per serving');
  await expectText('581 kcal');
  await expectHeading('Allergies: Critical');
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('2');

  await pressButton('Save recipe');
  await pressButton('Servings: more');
  await pressButton('Servings: more');
  await pressButton('Add to list');
  await fireEventAsync.press(await screen.findByText('Open list'));

  expect(await screen.findByRole('checkbox', { name: '400 g' })).toHaveTextContent(/rice noodles/);
  expect(screen.getByRole('checkbox', { name: '120 g' })).toHaveTextContent(/peanuts/);
  expect(screen.getByRole('checkbox', { name: '300 g' })).toHaveTextContent(/carrot/);
});
