import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { QueryFallback } from '../../components/query-fallback.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useHasLargeText } from '../../theme/theme.ts';
import { LabMarkerList } from './lab-marker-list.tsx';
import { useLabValuesQuery } from './lab-queries.ts';
import { NoLabValuesView } from './no-lab-values-view.tsx';
import { useNewValueSheet } from './use-new-value-sheet.tsx';

export function LabsScreen({ navigation }: ScreenProps<'Labs'>): ReactNode {
  const { t } = useTranslation('labs');
  const query = useLabValuesQuery();
  const hasLargeText = useHasLargeText();
  const { openSheet, sheet } = useNewValueSheet();
  const typeButton = <Button variant="text" label={t('typeValue')} onPress={openSheet} />;

  return (
    <>
      <LabMarkerList
        labValues={query.data ?? []}
        onOpenMarker={(markerName) => navigation.navigate('LabMarker', { markerName })}
        emptyView={query.data ? <NoLabValuesView /> : <QueryFallback query={query} />}
        header={hasLargeText ? typeButton : undefined}
        footer={
          <>
            <Button
              icon={Camera}
              label={t('photograph')}
              onPress={() => navigation.navigate('LabReview')}
            />
            {!hasLargeText && typeButton}
          </>
        }
      />
      {sheet}
    </>
  );
}
