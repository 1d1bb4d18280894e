import {
  deleteRecipeRoute,
  getRecipeRoute,
  type RecipeFilters,
  type RecipeResult,
  saveRecipeRoute,
  searchRecipesRoute,
} from '@photo-calorie/api-contract';
import type { ImportedRecipe, Recipe } from '@photo-calorie/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../../services/session/session.ts';

/** The prefix of every query that lists recipes: the search and the weekly plans. */
export const RECIPE_LISTS_QUERY_KEY = ['recipeLists'];

function getRecipeQueryKey(id: string): string[] {
  return ['recipe', id];
}

export function useRecipeSearchQuery(
  filters: RecipeFilters,
): UseInfiniteQueryResult<RecipeResult[]> {
  const { callApi } = useSession();
  return useInfiniteQuery({
    queryKey: [...RECIPE_LISTS_QUERY_KEY, 'search', filters],
    queryFn: ({ pageParam }) =>
      callApi(searchRecipesRoute, { query: { ...filters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    placeholderData: keepPreviousData,
    // Results hold levels, which must not outlive a change of the profile.
    gcTime: 0,
  });
}

/** `knownRecipe` is the copy that a list already holds, so that the recipe opens offline. */
export function useRecipeQuery(id: string, knownRecipe?: Recipe): UseQueryResult<Recipe> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: getRecipeQueryKey(id),
    queryFn: () => callApi(getRecipeRoute, { params: { id } }),
    initialData: knownRecipe,
  });
}

export function useSaveRecipeMutation(): UseMutationResult<void, Error, ImportedRecipe> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (recipe) => callApi(saveRecipeRoute, { body: recipe }),
    onSuccess: (_, recipe) => {
      queryClient.setQueryData(getRecipeQueryKey(recipe.id), recipe);
      void queryClient.invalidateQueries({ queryKey: RECIPE_LISTS_QUERY_KEY });
    },
  });
}

export function useDeleteRecipeMutation(): UseMutationResult<void, Error, string> {
  const { callApi, queryClient } = useSession();
  return useMutation({
    mutationFn: (id) => callApi(deleteRecipeRoute, { params: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: RECIPE_LISTS_QUERY_KEY }),
  });
}
