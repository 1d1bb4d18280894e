import {
  MAX_RECIPE_QUERY_LENGTH,
  type RecipeFilters,
  type RecipeResult,
} from '@photo-calorie/api-contract';
import Link from 'lucide-react-native/icons/link';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ScreenFrame } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { TextField } from '../../components/text-field.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { SPACING, useHasLargeText } from '../../theme/theme.ts';
import { useAppConfig } from '../app-config/use-app-config.ts';
import { GermanRecipesNotice } from './german-recipes-notice.tsx';
import { RecipeFilterBar } from './recipe-filter-bar.tsx';
import { useRecipeSearchQuery } from './recipe-queries.ts';
import { RecipeRow } from './recipe-row.tsx';

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so that a keystroke does not render the list. */
function SearchField({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { t } = useTranslation('recipes');
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View style={styles.field}>
      <TextField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_RECIPE_QUERY_LENGTH}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
    </View>
  );
}

export function RecipeSearchScreen({ route, navigation }: ScreenProps<'RecipeSearch'>): ReactNode {
  const position = route.params?.position;
  const { t } = useTranslation('recipes');
  const canImport = useAppConfig()?.flags.recipe_import_enabled;
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<RecipeFilters>(position ? { fitsProfile: 'true' } : {});
  const query = useRecipeSearchQuery({ ...filters, text });
  // Offline, the previous results would stay under a query that they do not answer.
  const results = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const emptyMessage = filters.isImported && text === '' ? 'emptyImportedMessage' : 'emptyMessage';
  const hasLargeText = useHasLargeText();
  const listRef = useRef<FlatList<RecipeResult>>(null);
  const filterBar = <RecipeFilterBar filters={filters} onChange={setFilters} />;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters]);

  return (
    <ScreenFrame>
      <SearchField onSearch={setText} />
      {!hasLargeText && filterBar}
      <FlatList
        ref={listRef}
        data={results}
        keyExtractor={({ recipe }) => recipe.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        aria-busy={query.isPlaceholderData}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
        }}
        ListHeaderComponent={
          <>
            {hasLargeText && <View style={styles.fullWidth}>{filterBar}</View>}
            <GermanRecipesNotice />
            {canImport && text === '' && (
              <Button
                variant="text"
                icon={Link}
                label={t('search.import')}
                onPress={() => navigation.navigate('RecipeImport')}
              />
            )}
          </>
        }
        ListEmptyComponent={
          results ? (
            <StateView
              icon={SearchX}
              title={t('search.emptyTitle')}
              message={t(`search.${emptyMessage}`)}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <QueryFallback query={{ ...query, refetch: query.fetchNextPage }} />
          ) : null
        }
        renderItem={({ item, item: { recipe } }) => (
          <ListCard>
            <RecipeRow
              entry={item}
              onPress={() =>
                navigation.navigate('Recipe', { recipeId: recipe.id, recipe, position })
              }
            />
          </ListCard>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  fullWidth: { marginHorizontal: -SPACING.lg },
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: 0 },
});
