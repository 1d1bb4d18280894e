import type { MealPlan } from '@photo-calorie/api-contract';
import { toMealSlot } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Search from 'lucide-react-native/icons/search';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/button.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { LoadingView, StateView } from '../../components/state-view.tsx';
import { TabHeader } from '../../components/tab-header.tsx';
import { useDiaryDay } from '../diary/diary-queries.ts';
import { GermanRecipesNotice } from '../recipes/german-recipes-notice.tsx';
import { EditablePlanDay } from './editable-plan-day.tsx';
import { GeneratePlanButton } from './generate-plan-button.tsx';
import { isMealLogged } from './is-meal-logged.ts';
import { useMealPlanQuery, useRatedMeals } from './meal-plan-queries.ts';
import { PlanNotices } from './plan-notices.tsx';
import { PlanWeekGrid } from './plan-week-grid.tsx';
import { ShopWeekSheet } from './shop-week-sheet.tsx';
import { usePlanDate } from './use-plan-date.ts';
import { WeekControl } from './week-control.tsx';

export function MealPlanScreen(): ReactNode {
  const { t } = useTranslation(['mealPlans', 'recipes', 'shopping']);
  const navigation = useNavigation();
  const dateState = usePlanDate();
  const { today, date, week, weekStart, selectDate, selectWeek } = dateState;
  const query = useMealPlanQuery(weekStart);
  const ratedMeals = useRatedMeals(query.data?.meals);
  const todayDiary = useDiaryDay(today);
  const selectedDiary = useDiaryDay(date < today ? date : today);
  const [isShopSheetOpen, setIsShopSheetOpen] = useState(false);

  const diaryEntries = [...todayDiary.day.entries, ...selectedDiary.day.entries];
  const entries = (ratedMeals ?? []).map((meal) => ({
    ...meal,
    isLogged: isMealLogged(meal, diaryEntries),
  }));
  const remainingEntries = entries.filter((entry) => entry.date >= today && !entry.isLogged);
  const keptSlots = entries
    .filter((entry) => entry.date === today && entry.isLogged)
    .map(({ slot }) => slot);

  function renderMainAction(plan: MealPlan): ReactNode {
    if (!plan.isGenerated) return <GeneratePlanButton plan={plan} keptSlots={keptSlots} />;
    const hasRemainingMainMeal = remainingEntries.some(({ slot }) => toMealSlot(slot) !== 'snack');
    if (week === 'current' && ratedMeals && !hasRemainingMainMeal) {
      return <Button label={t('showNextWeek')} onPress={() => selectWeek('next')} />;
    }
    return <Button label={t('shop.label')} onPress={() => setIsShopSheetOpen(true)} />;
  }

  function renderWeek(plan: MealPlan): ReactNode {
    if (!plan.isGenerated && plan.meals.length === 0) {
      return <StateView icon={ChefHat} title={t('empty.title')} message={t('empty.message')} />;
    }
    if (!ratedMeals) return <LoadingView />;

    // A past or logged meal cannot be swapped, so its day carries no flag.
    const gridEntries = entries.map((entry) =>
      entry.date < today || entry.isLogged ? { ...entry, exclusion: null } : entry,
    );
    return (
      <>
        <PlanWeekGrid
          weekStart={weekStart}
          entries={gridEntries}
          selectedDate={date}
          onSelect={selectDate}
        />
        <PlanNotices
          plan={plan}
          remainingEntries={remainingEntries}
          selectedDate={date}
          onSelectDate={selectDate}
        />
        <EditablePlanDay
          date={date}
          today={today}
          entries={entries}
          targetKcal={selectedDiary.day.targetKcal}
          isDiaryLoading={selectedDiary.query.isLoading}
        />
        {plan.isGenerated && <GeneratePlanButton plan={plan} keptSlots={keptSlots} />}
      </>
    );
  }

  return (
    <Screen isHeaderless footer={query.data && renderMainAction(query.data)}>
      <TabHeader title={t('title')}>
        <IconButton
          icon={Search}
          label={t('recipes:search.title')}
          onPress={() => navigation.navigate('RecipeSearch')}
        />
        <IconButton
          icon={ShoppingBasket}
          label={t('shopping:title')}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      </TabHeader>
      <WeekControl state={dateState} />
      {query.data ? renderWeek(query.data) : <QueryFallback query={query} />}
      <GermanRecipesNotice />
      {isShopSheetOpen && (
        <ShopWeekSheet meals={remainingEntries} onClose={() => setIsShopSheetOpen(false)} />
      )}
    </Screen>
  );
}
