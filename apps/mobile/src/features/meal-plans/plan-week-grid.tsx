import { type CalendarDate, listPlanDates, MAIN_SLOTS, toSystemDate } from '@photo-calorie/domain';
import Minus from 'lucide-react-native/icons/minus';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { getRecipeIcon } from '../recipes/recipe-plate.tsx';
import type { PlanEntry } from './plan-entry.ts';

// Seven columns must fit side by side. The day's heading repeats the date at full size.
const MAX_FONT_SCALE = 1.3;

interface PlanWeekGridProps {
  weekStart: CalendarDate;
  entries: readonly Pick<PlanEntry, 'date' | 'slot' | 'recipe' | 'exclusion'>[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Earlier days cannot be selected. */
  minDate?: CalendarDate;
}

function DayColumn(props: PlanWeekGridProps & { date: CalendarDate }): ReactNode {
  const { date, entries, selectedDate, onSelect, minDate = date } = props;
  const { t } = useTranslation('mealPlans');
  const { formatDate } = useFormatters();
  const colors = useColors();
  const dayEntries = entries.filter((entry) => entry.date === date);
  const isSelected = date === selectedDate;
  const isFlagged = dayEntries.some(({ exclusion }) => exclusion);
  const dateText = formatDate(date, 'full');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isFlagged ? t('flaggedDay', { date: dateText }) : dateText}
      disabled={date < minDate}
      onPress={() => onSelect(date)}
      style={[styles.day, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText
        variant="heading"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {toSystemDate(date).getDate()}
      </AppText>
      <Column gap="sm" style={styles.icons}>
        {MAIN_SLOTS.map((slot) => {
          const recipe = dayEntries.find((entry) => entry.slot === slot)?.recipe;
          return (
            <Icon
              key={slot}
              source={recipe ? getRecipeIcon(recipe) : Minus}
              color={isSelected ? 'onAccent' : 'outline'}
              size={17}
            />
          );
        })}
      </Column>
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: colors.criticalSoft }]}>
          <Icon source={OctagonAlert} color="critical" size={15} />
        </View>
      )}
    </Touchable>
  );
}

/** The seven days of a week with their main meals. It reads no account and no query. */
export function PlanWeekGrid(props: PlanWeekGridProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  return (
    <View role="radiogroup" aria-label={t('day')} style={styles.week}>
      {listPlanDates(props.weekStart).map((date) => (
        <DayColumn key={date} date={date} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  icons: { paddingVertical: SPACING.xs },
  flag: { position: 'absolute', top: -SPACING.sm, right: 0, padding: 2, borderRadius: RADIUS.pill },
});
