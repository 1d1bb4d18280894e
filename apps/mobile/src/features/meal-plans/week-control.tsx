import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import type { PlanDateState } from './use-plan-date.ts';

const WEEKS = ['current', 'next'] as const;

export function WeekControl({ state }: { state: PlanDateState }): ReactNode {
  const { t } = useTranslation('mealPlans');
  return (
    <SegmentedControl
      label={t('week')}
      values={WEEKS}
      selectedValue={state.week}
      getLabel={(week) => t(`weeks.${week}`)}
      onSelect={state.selectWeek}
    />
  );
}
