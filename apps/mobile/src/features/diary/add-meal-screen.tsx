import type { FavoriteMeal, MealEntry } from '@photo-calorie/api-contract';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Icon, type IconSource } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { StateView } from '../../components/state-view.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { useFavoriteMeals, useRecentMeals } from './diary-queries.ts';
import { favoriteCollection } from './favorite-collection.ts';
import { QuickAddSheet } from './quick-add-sheet.tsx';
import { RepeatMealRow } from './repeat-meal-row.tsx';
import { RowSyncStatus } from './row-sync-status.tsx';

const LIST_NAMES = ['recent', 'favorites'] as const;

type MealSource = MealEntry | FavoriteMeal;

function removeRepeatedNames(sources: readonly MealSource[]): MealSource[] {
  const names = sources.map(({ meal }) => meal.name);
  return sources.filter(({ meal }, index) => names.indexOf(meal.name) === index);
}

function sumGrams({ meal }: MealSource): number {
  return meal.items.reduce((sum, { grams }) => sum + grams, 0);
}

interface MethodTileProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

function MethodTile({ icon, label, onPress }: MethodTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.accentSoft }]}
    >
      <Icon source={icon} color="accent" size={26} />
      <AppText variant="captionStrong" color="accent" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function AddMealScreen({ route, navigation }: ScreenProps<'AddMeal'>): ReactNode {
  const position = route.params;
  const { t } = useTranslation('diary');
  const { formatAmount, formatDate } = useFormatters();
  const lists = { recent: useRecentMeals(), favorites: useFavoriteMeals() };
  const [listName, setListName] = useState<keyof typeof lists>('recent');
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const { records, query } = lists[listName];

  const header = (
    <Column gap="md" style={styles.header}>
      <AppText color="textMuted">{formatDate(position.date, 'full')}</AppText>
      <Row align="stretch" wraps>
        <MethodTile
          icon={Camera}
          label={t('repeats.scan')}
          onPress={() => navigation.navigate('Camera', { position })}
        />
        <MethodTile
          icon={Keyboard}
          label={t('repeats.type')}
          onPress={() => navigation.navigate('TypeMeal', { position })}
        />
        <MethodTile icon={Zap} label={t('quickAdd')} onPress={() => setIsQuickAddOpen(true)} />
      </Row>
      <SegmentedControl
        label={t('repeats.title')}
        values={LIST_NAMES}
        selectedValue={listName}
        getLabel={(name) => t(`repeats.${name}`)}
        onSelect={setListName}
      />
    </Column>
  );
  const emptyView = (
    <StateView
      icon={listName === 'recent' ? Utensils : Star}
      title={t(`repeats.empty.${listName}.title`)}
      message={t(`repeats.empty.${listName}.message`)}
    />
  );

  return (
    <>
      <ListScreen
        data={removeRepeatedNames(records)}
        keyExtractor={({ meal }) => meal.name}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyView : <QueryFallback query={query} />}
        renderItem={({ item }) => (
          <ListCard>
            <Column>
              <RepeatMealRow
                source={item}
                caption={formatAmount(sumGrams(item), 'g')}
                position={position}
                onLogged={() => navigation.goBack()}
              />
              <RowSyncStatus collection={favoriteCollection} id={item.id} />
            </Column>
          </ListCard>
        )}
      />
      {isQuickAddOpen && (
        <QuickAddSheet
          draft={{ type: 'quickAdd', ...position }}
          onClose={() => setIsQuickAddOpen(false)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.surface,
  },
});
