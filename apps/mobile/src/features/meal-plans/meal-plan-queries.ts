import {
  deletePlannedMealRoute,
  generateMealPlanRoute,
  getMealPlanRoute,
  listMealAlternativesRoute,
  type MealPlan,
  savePlannedMealRoute,
} from '@photo-calorie/api-contract';
import {
  type CalendarDate,
  createPlannedMealRater,
  type PlannedMeal,
  type PlanPosition,
  type PlanSlot,
  type RatedPlannedMeal,
} from '@photo-calorie/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { RECIPE_LISTS_QUERY_KEY } from '../recipes/recipe-queries.ts';

type PlanMutation<Input> = UseMutationResult<MealPlan, Error, Input>;

function getPlanQueryKey(weekStart: CalendarDate): string[] {
  return [...RECIPE_LISTS_QUERY_KEY, 'mealPlan', weekStart];
}

export function useMealPlanQuery(weekStart: CalendarDate): UseQueryResult<MealPlan> {
  const { callApi } = useSession();
  return useQuery({
    queryKey: getPlanQueryKey(weekStart),
    queryFn: () => callApi(getMealPlanRoute, { params: { weekStart } }),
    meta: { isPersisted: true },
  });
}

export function useAlternativesQuery({
  date,
  slot,
}: PlanPosition): UseQueryResult<{ meals: PlannedMeal[] }> {
  const { callApi } = useSession();
  const { createId } = useServices();
  return useQuery({
    queryKey: ['mealAlternatives', date, slot],
    queryFn: () =>
      callApi(listMealAlternativesRoute, { params: { date, slot }, query: { seedId: createId() } }),
    // Each fetch draws other recipes, so only the member asks for one.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Rates `meals` for the member's current profile, offline too. Undefined while anything loads. */
export function useRatedMeals(
  meals: readonly PlannedMeal[] | undefined,
): RatedPlannedMeal[] | undefined {
  const { profile } = useAccount();
  const catalog = useFoodCatalog();
  const rateMeal = useMemo(
    () => catalog && createPlannedMealRater(profile, catalog),
    [profile, catalog],
  );
  return rateMeal && meals?.map(rateMeal);
}

function usePlanMutation<Input>(
  mutationFn: (input: Input) => Promise<MealPlan>,
): PlanMutation<Input> {
  const { queryClient } = useSession();
  return useMutation({
    mutationFn,
    onSuccess: async (plan) => {
      const queryKey = getPlanQueryKey(plan.weekStart);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, plan);
    },
  });
}

/** Takes today's slots that must stay. */
export function useGeneratePlanMutation(weekStart: CalendarDate): PlanMutation<PlanSlot[]> {
  const { callApi } = useSession();
  const { createId } = useServices();
  return usePlanMutation((keptSlots) =>
    callApi(generateMealPlanRoute, {
      params: { weekStart },
      body: { generationId: createId(), keptSlots },
    }),
  );
}

export function useSavePlannedMealMutation(): PlanMutation<PlannedMeal> {
  const { callApi } = useSession();
  return usePlanMutation(({ date, slot, recipe, portion, substitutions }) =>
    callApi(savePlannedMealRoute, {
      body: { date, slot, recipeId: recipe.id, portion, substitutions },
    }),
  );
}

export function useDeletePlannedMealMutation(): PlanMutation<PlanPosition> {
  const { callApi } = useSession();
  return usePlanMutation(({ date, slot }) =>
    callApi(deletePlannedMealRoute, { params: { date, slot } }),
  );
}
