import type { LabValue } from '@photo-calorie/api-contract';
import { type ReactNode, useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { LabMarkerHistory } from './lab-marker-history.tsx';
import { useLabValuesQuery } from './lab-queries.ts';
import { SavedValueSheet } from './saved-value-sheet.tsx';
import { TypeValueButton } from './type-value-button.tsx';

/** Opens from the marker list, which has loaded the values, and closes when the marker has none left. */
export function LabMarkerScreen({ route, navigation }: ScreenProps<'LabMarker'>): ReactNode {
  const { markerName } = route.params;
  const { data: labValues = [] } = useLabValuesQuery();
  const [openValue, setOpenValue] = useState<LabValue | null>(null);
  const markerValues = labValues.filter((labValue) => labValue.markerName === markerName);
  const [latestValue] = markerValues;
  const latestValueWithRange = markerValues.find(
    ({ unit, referenceText }) => unit === latestValue?.unit && referenceText !== '',
  );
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
        footer={
          <TypeValueButton variant="primary" previousValue={latestValueWithRange ?? latestValue} />
        }
      />
      {openValue && <SavedValueSheet labValue={openValue} onClose={() => setOpenValue(null)} />}
    </>
  );
}
