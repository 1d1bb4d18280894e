import { getTrendRange, type TrendPeriod } from '@photo-calorie/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { ListCard } from '../../components/card.tsx';
import { Notice } from '../../components/notice.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import { Screen } from '../../components/screen.tsx';
import { StateView } from '../../components/state-view.tsx';
import { useIsOnline } from '../../services/use-is-online.ts';
import { useToday } from '../accounts/use-today.ts';
import { useWeights } from './diary-queries.ts';
import { CalorieChart, WeightChart } from './trend-charts.tsx';
import { TrendPeriodControl } from './trend-period-control.tsx';
import { useDailyIntakes } from './use-daily-intakes.ts';
import { WeightSheet } from './weight-sheet.tsx';

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation('diary');
  const today = useToday();
  const isOnline = useIsOnline();
  const weights = useWeights();
  const intakes = useDailyIntakes();
  const [period, setPeriod] = useState<TrendPeriod>('month');
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);

  if (!weights.query.data) {
    return (
      <Screen>
        <QueryFallback query={weights.query} />
      </Screen>
    );
  }

  const range = getTrendRange(period, today);
  const isStale = !isOnline || weights.query.isRefetchError || intakes.query.isRefetchError;
  const noWeightsCard = (
    <ListCard>
      <StateView
        icon={ChartLine}
        title={t('trends.weight.title')}
        message={t('trends.weight.empty')}
      >
        <Button
          variant="secondary"
          label={t('add.weight')}
          onPress={() => setIsWeightSheetOpen(true)}
        />
      </StateView>
    </ListCard>
  );
  const noIntakesCard = (
    <ListCard>
      <StateView
        icon={ChartColumn}
        title={t('trends.calories.title')}
        message={t('trends.calories.empty')}
      />
    </ListCard>
  );

  return (
    <Screen>
      <TrendPeriodControl period={period} onSelect={setPeriod} />
      {isStale && <Notice message={t('trends.stale')} />}
      <WeightChart weights={weights.records} range={range} fallback={noWeightsCard} />
      {/* The diary loads the weights, so they can be on the phone while the intakes are not. */}
      {intakes.query.data ? (
        <CalorieChart days={intakes.days} range={range} fallback={noIntakesCard} />
      ) : (
        <QueryFallback query={intakes.query} />
      )}
      {isWeightSheetOpen && (
        <WeightSheet
          draft={{ type: 'weight', date: today }}
          onClose={() => setIsWeightSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
