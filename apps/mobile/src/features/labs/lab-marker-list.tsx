import {
  getLabMarkerLabel,
  type LabMeasurement,
  listLatestMeasurements,
} from '@photo-calorie/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { ListCard } from '../../components/card.tsx';
import { Notice } from '../../components/notice.tsx';
import { ListScreen } from '../../components/screen.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { LabValueRow } from './lab-value-row.tsx';

interface LabMarkerListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  labValues: readonly LabMeasurement[];
  onOpenMarker: (markerName: string) => void;
  emptyView: ReactElement;
  header?: ReactElement;
  footer?: ReactNode;
}

/** A whole screen with the latest value of each marker, in alphabetical order. */
export function LabMarkerList({
  labValues,
  onOpenMarker,
  emptyView,
  header,
  footer,
  refreshControl,
}: LabMarkerListProps): ReactNode {
  const { t } = useTranslation('labs');
  const { language, formatDate } = useFormatters();
  const markers = listLatestMeasurements(labValues)
    .map((latest) => ({ latest, label: getLabMarkerLabel(latest.markerName, language) }))
    .sort((left, right) => left.label.localeCompare(right.label, language));

  return (
    <ListScreen
      refreshControl={refreshControl}
      data={markers}
      keyExtractor={({ latest }) => latest.markerName}
      renderItem={({ item: { latest, label } }) => (
        <ListCard>
          <LabValueRow
            title={label}
            labValue={latest}
            dateText={formatDate(latest.sampledOn, 'shortWithYear')}
            onPress={() => onOpenMarker(latest.markerName)}
          />
        </ListCard>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      ListFooterComponent={markers.length > 0 ? <Notice message={t('disclaimer')} /> : undefined}
      footer={footer}
    />
  );
}
