import type { MealPlan } from '@photo-calorie/api-contract';
import { type CalendarDate, hasEmptyMainSlot, hasRepeatedRecipe } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { PlanEntry } from './plan-entry.ts';

interface PlanNoticesProps {
  plan: MealPlan;
  remainingEntries: readonly PlanEntry[];
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function PlanNotices({
  plan,
  remainingEntries,
  selectedDate,
  onSelectDate,
}: PlanNoticesProps): ReactNode {
  const { t } = useTranslation('mealPlans');
  const { formatDate } = useFormatters();
  const flaggedDates = remainingEntries
    .filter(({ exclusion }) => exclusion)
    .map(({ date }) => date)
    .sort();
  const [firstFlaggedDate] = flaggedDates;

  return (
    <>
      {firstFlaggedDate !== undefined && (
        <Notice isError message={t('flagged', { count: flaggedDates.length })}>
          {!flaggedDates.includes(selectedDate) && (
            <Button
              variant="text"
              label={t('showDay', { date: formatDate(firstFlaggedDate, 'full') })}
              onPress={() => onSelectDate(firstFlaggedDate)}
            />
          )}
        </Notice>
      )}
      {plan.isGenerated && hasRepeatedRecipe(plan.meals) && <Notice message={t('repeats')} />}
      {plan.isGenerated && hasEmptyMainSlot(plan.meals) && <Notice message={t('gaps')} />}
    </>
  );
}
