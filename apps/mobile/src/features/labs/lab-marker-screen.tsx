import type { LabValue } from '@photo-calorie/api-contract';
import { type ReactNode, useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { LabMarkerHistory } from './lab-marker-history.tsx';
import { useLabValuesQuery } from './lab-queries.ts';
import { SavedValueSheet } from './saved-value-sheet.tsx';

/** Opens from the marker list, which has loaded the values, and closes when the marker has none left. */
export function LabMarkerScreen({ route, navigation }: ScreenProps<'LabMarker'>): ReactNode {
  const { markerName } = route.params;
  const { data: labValues = [] } = useLabValuesQuery();
  const [openValue, setOpenValue] = useState<LabValue | null>(null);
  const isEmpty = !openValue && !labValues.some((labValue) => labValue.markerName === markerName);

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <>
      <LabMarkerHistory
        markerName={markerName}
        labValues={labValues}
        onSelectValue={setOpenValue}
      />
      {openValue && <SavedValueSheet labValue={openValue} onClose={() => setOpenValue(null)} />}
    </>
  );
}
