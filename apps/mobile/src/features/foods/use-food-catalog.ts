import type { FoodCatalog } from '@photo-calorie/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/services.ts';

/** Returns undefined until the bundled catalog is indexed, which starts after the first render. */
export function useFoodCatalog(): FoodCatalog | undefined {
  const { loadFoodCatalog } = useServices();
  return useQuery({
    queryKey: ['foodCatalog'],
    queryFn: loadFoodCatalog,
    staleTime: 'static',
    networkMode: 'always',
    structuralSharing: false,
    throwOnError: true,
  }).data;
}
