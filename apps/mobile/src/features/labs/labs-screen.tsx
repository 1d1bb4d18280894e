import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { LabMarkerList } from './lab-marker-list.tsx';
import { useLabValuesQuery } from './lab-queries.ts';
import { NoLabValuesView } from './no-lab-values-view.tsx';
import { TypeValueButton } from './type-value-button.tsx';

export function LabsScreen({ navigation }: ScreenProps<'Labs'>): ReactNode {
  const { t } = useTranslation('labs');
  const query = useLabValuesQuery();

  return (
    <LabMarkerList
      labValues={query.data ?? []}
      onOpenMarker={(markerName) => navigation.navigate('LabMarker', { markerName })}
      emptyView={query.data ? <NoLabValuesView /> : <QueryFallback query={query} />}
      footer={
        <>
          <Button
            icon={Camera}
            label={t('photograph')}
            onPress={() => navigation.navigate('LabReview')}
          />
          <TypeValueButton variant="text" />
        </>
      }
    />
  );
}
