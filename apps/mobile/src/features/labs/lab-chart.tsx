import { formatLabValue, getLabMarkerLabel, type LabSeries } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { LineChart } from '../../components/line-chart.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RangePositionText } from './lab-value-row.tsx';

export function LabChart({ series }: { series: LabSeries }): ReactNode {
  const { latest, points, hasConvertedValues } = series;
  const { unit, refLow, refHigh } = latest;
  const { t } = useTranslation('labs');
  const { language, formatDate } = useFormatters();
  const valueText = formatLabValue(latest, language);
  const dateText = formatDate(latest.sampledOn, 'withYear');
  const legends = [
    (refLow ?? refHigh) !== null && t('history.band'),
    hasConvertedValues && t('history.converted', { unit }),
    points.some(({ comparator }) => comparator) && t('history.comparator'),
  ].filter(Boolean);

  return (
    <Card>
      <Column gap="xs">
        <Row align="baseline" wraps>
          <AppText variant="title">{valueText}</AppText>
          <AppText color="textMuted">{unit}</AppText>
        </Row>
        <AppText variant="caption" color="textMuted">
          {dateText}
        </AppText>
        <RangePositionText labValue={latest} />
      </Column>
      <LineChart
        points={points.map(({ sampledOn, value, comparator }) => ({
          date: sampledOn,
          value,
          isFlagged: comparator !== null,
        }))}
        referenceBand={{ min: refLow, max: refHigh }}
        summary={t('history.chartSummary', {
          marker: getLabMarkerLabel(latest.markerName, language),
          amount: `${valueText} ${unit}`,
          date: dateText,
        })}
      />
      {legends.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {legends.join(' ')}
        </AppText>
      )}
    </Card>
  );
}
