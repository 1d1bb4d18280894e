import type { LabValue } from '@photo-calorie/api-contract';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { LabMarkerHistory } from './lab-marker-history.tsx';
import { useLabValuesQuery } from './lab-queries.ts';
import { SavedValueSheet } from './saved-value-sheet.tsx';
import { useNewValueSheet } from './use-new-value-sheet.tsx';

/** Opens from the marker list, which has loaded the values, and closes when the marker has none left. */
export function LabMarkerScreen({ route, navigation }: ScreenProps<'LabMarker'>): ReactNode {
  const { markerName } = route.params;
  const { t } = useTranslation('labs');
  const { data: labValues = [] } = useLabValuesQuery();
  const [openValue, setOpenValue] = useState<LabValue | null>(null);
  const markerValues = labValues.filter((labValue) => labValue.markerName === markerName);
  const [latestValue] = markerValues;
  const latestValueWithRange = markerValues.find(
    ({ unit, referenceText }) => unit === latestValue?.unit && referenceText !== '',
  );
  const { openSheet, sheet } = useNewValueSheet(latestValueWithRange ?? latestValue);
  const isEmpty = !openValue && !latestValue;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <>
      <LabMarkerHistory
        markerName={markerName}
        labValues={labValues}
        onSelectValue={setOpenValue}
        footer={<Button label={t('typeValue')} onPress={openSheet} />}
      />
      {sheet}
      {openValue && <SavedValueSheet labValue={openValue} onClose={() => setOpenValue(null)} />}
    </>
  );
}
