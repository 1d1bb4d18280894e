import { type FoodSearchResult, searchFoods } from '@photo-calorie/domain';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { ListCard } from '../../components/card.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useFoodCatalog } from './use-food-catalog.ts';

const MAX_SUGGESTION_COUNT = 5;

interface FoodSuggestionsProps {
  query: string;
  onSelect: (result: FoodSearchResult) => void;
}

/** The catalog's matches for a text field. The search is deferred, so typing never waits for it. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps): ReactNode {
  const catalog = useFoodCatalog();
  const { language } = useFormatters();
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () =>
      catalog ? searchFoods(deferredQuery, language, catalog).slice(0, MAX_SUGGESTION_COUNT) : [],
    [catalog, deferredQuery, language],
  );

  if (results.length === 0) return null;
  return (
    <ListCard>
      {results.map((result) => (
        <ListRow key={result.food.id} title={result.name} onPress={() => onSelect(result)} />
      ))}
    </ListCard>
  );
}
