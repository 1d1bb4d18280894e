import type { LabValue } from '@photo-calorie/api-contract';
import { getLabMarkerLabel, type LabSeries, listLabSeries } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LabChart } from './lab-chart.tsx';
import { LabValueRow } from './lab-value-row.tsx';

interface LabMarkerHistoryProps extends Pick<ScrollViewProps, 'refreshControl'> {
  markerName: string;
  /** The values of any markers, the newest first. */
  labValues: readonly LabValue[];
  /** Without it the history is read-only. */
  onSelectValue?: (labValue: LabValue) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A chart of one value without a range would be a dot on an arbitrary axis. */
function hasComparison({ points, latest }: LabSeries): boolean {
  return points.length > 1 || latest.refLow !== null || latest.refHigh !== null;
}

/** A whole screen with one marker's charts and values. */
export function LabMarkerHistory({
  markerName,
  labValues,
  onSelectValue,
  header,
  footer,
  refreshControl,
}: LabMarkerHistoryProps): ReactNode {
  const { t } = useTranslation('labs');
  const { language, formatDate } = useFormatters();
  const markerValues = labValues.filter((labValue) => labValue.markerName === markerName);

  return (
    <ListScreen
      refreshControl={refreshControl}
      footer={footer}
      data={markerValues}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          <AppText variant="title" role="heading">
            {getLabMarkerLabel(markerName, language)}
          </AppText>
          {listLabSeries(markerValues)
            .filter(hasComparison)
            .map((series) => (
              <LabChart key={series.latest.unit} series={series} />
            ))}
          <AppText variant="heading" role="heading">
            {t('history.values')}
          </AppText>
        </Column>
      }
      renderItem={({ item }) => (
        <ListCard>
          <LabValueRow
            title={formatDate(item.sampledOn, 'withYear')}
            labValue={item}
            onPress={onSelectValue && (() => onSelectValue(item))}
          />
        </ListCard>
      )}
      ListEmptyComponent={<AppText color="textMuted">{t('empty.title')}</AppText>}
      ListFooterComponent={<Notice message={t('disclaimer')} />}
    />
  );
}
