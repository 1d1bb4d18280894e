import { getTrendRange, TREND_PERIODS, type TrendPeriod } from '@photo-calorie/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useOutboxWrites } from '../../services/outbox/use-outbox.ts';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useToday } from '../accounts/use-today.ts';
import { diaryCollection } from './diary-collection.ts';
import { useDailyIntakesQuery, useWeights } from './diary-queries.ts';
import { CalorieChart, WeightChart } from './trend-charts.tsx';

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation('diary');
  const [period, setPeriod] = useState<TrendPeriod>('month');
  const range = getTrendRange(period, useToday());
  const weights = useWeights();
  const intakesQuery = useDailyIntakesQuery();
  const isOnline = useIsOnline();
  const hasUnsentWrites = useOutboxWrites(diaryCollection).length > 0;

  if (!intakesQuery.data || !weights.query.data) {
    return (
      <Screen>
        <QueryFallback query={intakesQuery.data ? weights.query : intakesQuery} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SegmentedControl
        label={t('trends.period')}
        values={TREND_PERIODS}
        selectedValue={period}
        getLabel={(value) => t(`trends.periods.${value}`)}
        onSelect={setPeriod}
      />
      <WeightChart
        weights={weights.records}
        range={range}
        fallback={<Notice title={t('trends.weight')} message={t('trends.noWeights')} />}
      />
      <CalorieChart
        days={intakesQuery.data.days}
        range={range}
        fallback={<Notice title={t('trends.calories')} message={t('trends.noCalories')} />}
      />
      {(hasUnsentWrites || !isOnline || intakesQuery.isError) && (
        <Notice message={t('trends.unsynced')} />
      )}
    </Screen>
  );
}
