import type { MealEntry } from '@photo-calorie/api-contract';
import type { CalendarDate, Meal } from '@photo-calorie/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { useToday } from '../accounts/use-today.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { useRowCheckResults } from '../checks/use-check-results.ts';
import { useFoodCatalog } from '../foods/use-food-catalog.ts';
import { useCopyEntriesMutation } from './entry-mutations.ts';

function SuggestedMeal({ meal }: { meal: Meal }): ReactNode {
  const results = useRowCheckResults(meal);
  return (
    <Column>
      <AppText color="textMuted">{meal.name}</AppText>
      <LevelSummary results={results} />
    </Column>
  );
}

interface RepeatSlotSuggestionProps {
  /** One slot's meals of the day before `date`. */
  entries: MealEntry[];
  date: CalendarDate;
}

/** Logs the meals again with one tap. It appears only once their levels can be shown. */
export function RepeatSlotSuggestion({ entries, date }: RepeatSlotSuggestionProps): ReactNode {
  const { t } = useTranslation('diary');
  const colors = useColors();
  const today = useToday();
  const catalog = useFoodCatalog();
  const copyMutation = useCopyEntriesMutation();
  const showError = useErrorToast();
  if (!catalog) return null;

  function logMeals(): void {
    const copies = entries.map((entry) => ({ ...entry, date }));
    copyMutation.mutate({ entries: copies, message: t('saved') }, { onError: showError });
  }

  return (
    <Touchable
      role="button"
      disabled={copyMutation.isPending}
      onPress={logMeals}
      style={[styles.suggestion, { borderColor: colors.outline }]}
    >
      <Row>
        <Icon source={Repeat} color="accent" size={18} />
        <AppText variant="label" color="accent">
          {date === today ? t('sameAsYesterday') : t('sameAsDayBefore')}
        </AppText>
      </Row>
      {entries.map(({ id, meal }) => (
        <SuggestedMeal key={id} meal={meal} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
});
