import { type CheckResult, evaluateChecks, hasAllergies, type Meal } from '@photo-calorie/domain';
import { useMemo } from 'react';
import { useAccount } from '../accounts/account-queries.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';

/** Rates `meal` for the member's current profile, offline too. Undefined while the catalog loads. */
export function useCheckResults(meal: Meal): CheckResult[] | undefined {
  const { profile } = useAccount();
  const catalog = useFoodCatalog();
  return useMemo(() => catalog && evaluateChecks(meal, profile, catalog), [meal, profile, catalog]);
}

/** For a list row. Without allergies, the allergy level would read as a rating of the whole meal. */
export function useRowCheckResults(meal: Meal): CheckResult[] | undefined {
  const { profile } = useAccount();
  const results = useCheckResults(meal);
  if (profile && hasAllergies(profile)) return results;
  return results?.filter(({ check }) => check !== 'allergy');
}
