import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { LabMarkerScreen } from './lab-marker-screen.tsx';
import { LabReviewScreen } from './lab-review-screen.tsx';
import { LabsScreen } from './labs-screen.tsx';

export function renderLabScreens(t: TFunction<'labs'>): ReactNode {
  return (
    <>
      <RootStack.Screen name="Labs" component={LabsScreen} options={{ title: t('title') }} />
      <RootStack.Screen
        name="LabMarker"
        component={LabMarkerScreen}
        options={{ title: t('title') }}
      />
      <RootStack.Screen
        name="LabReview"
        component={LabReviewScreen}
        options={{ title: t('review.title') }}
      />
    </>
  );
}
