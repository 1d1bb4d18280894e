import {
  importRecipeRoute,
  type RecipeDraft,
  type RecipeSource,
  SCREENSHOT_MAX_SIDE_PX,
} from '@photo-calorie/api-contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { MODEL_REQUEST_TIMEOUT_MS } from '../../services/api/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';

// Besides the model, the API waits up to 8 s for each of at most six pages.
const IMPORT_TIMEOUT_MS = MODEL_REQUEST_TIMEOUT_MS + 48_000;

export function useImportRecipeMutation(): UseMutationResult<RecipeDraft, Error, RecipeSource> {
  const { callApi } = useSession();
  const { language } = useFormatters();
  return useMutation({
    mutationFn: (source) =>
      callApi(importRecipeRoute, { body: { source, language } }, { timeoutMs: IMPORT_TIMEOUT_MS }),
  });
}

/** Gives the chosen screenshot as a base64 JPEG, or null if the user cancels. */
export function usePickScreenshotMutation(): UseMutationResult<string | null, Error, void> {
  const { pickPhoto, readPhoto } = useServices();
  return useMutation({
    mutationFn: async () => {
      const uri = await pickPhoto();
      return uri ? readPhoto(uri, SCREENSHOT_MAX_SIDE_PX) : null;
    },
  });
}
