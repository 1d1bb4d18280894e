import { getTrendRange, type TrendPeriod } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useToday } from '../accounts/use-today.ts';
import { useWeights } from './diary-queries.ts';
import { CalorieChart, WeightChart } from './trend-charts.tsx';
import { TrendPeriodControl } from './trend-period-control.tsx';
import { useDailyIntakes } from './use-daily-intakes.ts';

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation('diary');
  const [period, setPeriod] = useState<TrendPeriod>('month');
  const range = getTrendRange(period, useToday());
  const weights = useWeights();
  const { days, query: intakesQuery } = useDailyIntakes();
  const isOnline = useIsOnline();

  if (!intakesQuery.data || !weights.query.data) {
    return (
      <Screen>
        <QueryFallback query={intakesQuery.data ? weights.query : intakesQuery} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TrendPeriodControl period={period} onSelect={setPeriod} />
      <WeightChart
        weights={weights.records}
        range={range}
        fallback={<Notice title={t('trends.weight')} message={t('trends.noWeights')} />}
      />
      <CalorieChart
        days={days}
        range={range}
        fallback={<Notice title={t('trends.calories')} message={t('trends.noCalories')} />}
      />
      {(!isOnline || intakesQuery.isError) && <Notice message={t('trends.stale')} />}
    </Screen>
  );
}
