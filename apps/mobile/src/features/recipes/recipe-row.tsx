import type { CheckResult, NutrientTotal, Recipe } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING, useHasLargeText } from '../../theme/theme.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { RecipePlate } from './recipe-plate.tsx';
import { useRecipeTexts } from './use-recipe-texts.ts';

interface RecipeRowProps {
  entry: { recipe: Recipe; kcal: NutrientTotal; portion?: number; checks?: readonly CheckResult[] };
  /** Shown above the title. */
  caption?: string;
  onPress?: () => void;
  /** Controls below the row. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function RecipeRow({
  entry,
  caption,
  onPress,
  actions,
  children,
}: RecipeRowProps): ReactNode {
  const { recipe, kcal, portion, checks } = entry;
  const { formatTotal } = useFormatters();
  const { formatPortion, describeRecipe } = useRecipeTexts();
  const hasLargeText = useHasLargeText();
  const details = [formatTotal(kcal, 'kcal'), ...(portion ? [formatPortion(portion)] : [])];

  const cells = (
    <>
      {!hasLargeText && <RecipePlate recipe={recipe} />}
      <Column fills style={styles.texts}>
        {!!caption && (
          <AppText variant="captionStrong" color="accent">
            {caption}
          </AppText>
        )}
        <AppText variant="label">{recipe.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {describeRecipe(recipe, details)}
        </AppText>
        <LevelSummary results={checks?.filter(({ level }) => level !== 'unremarkable')} />
        {children}
      </Column>
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable role="button" onPress={() => onPress()} style={styles.row}>
          {cells}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {cells}
        </View>
      )}
      {actions && (
        <View style={[styles.actions, hasLargeText && styles.leadingActions]}>{actions}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
    paddingRight: SPACING.xs,
  },
  leadingActions: { justifyContent: 'flex-start' },
});
