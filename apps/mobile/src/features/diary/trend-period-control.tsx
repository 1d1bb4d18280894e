import { TREND_PERIODS, type TrendPeriod } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/segmented-control.tsx';

interface TrendPeriodControlProps {
  period: TrendPeriod;
  onSelect: (period: TrendPeriod) => void;
}

export function TrendPeriodControl({ period, onSelect }: TrendPeriodControlProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <SegmentedControl
      label={t('trends.period')}
      values={TREND_PERIODS}
      selectedValue={period}
      getLabel={(value) => t(`trends.periods.${value}`)}
      onSelect={onSelect}
    />
  );
}
