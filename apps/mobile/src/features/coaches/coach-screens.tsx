import type { Grant } from '@photo-calorie/api-contract';
import type { TFunction } from 'i18next';
import type { ComponentType, ReactNode } from 'react';
import { RootStack, type ScreenProps } from '../../navigation/root-stack.ts';
import { ClientConditions } from './client-conditions.tsx';
import { ClientDiary } from './client-diary.tsx';
import { ClientGate, type ClientViewProps } from './client-gate.tsx';
import { ClientLabMarker, ClientLabs } from './client-labs.tsx';
import { ClientOverview } from './client-overview.tsx';
import { ClientPlan } from './client-plan.tsx';
import { ClientScans } from './client-scans.tsx';
import { ClientWeight } from './client-weight.tsx';
import { CoachAccessScreen } from './coach-access-screen.tsx';

const CATEGORY_VIEWS: Record<Grant, ComponentType<ClientViewProps>> = {
  diary: ClientDiary,
  weight: ClientWeight,
  scans: ClientScans,
  labs: ClientLabs,
  mealPlan: ClientPlan,
  profileConditions: ClientConditions,
};

function ClientScreen({ route }: ScreenProps<'Client'>): ReactNode {
  return <ClientGate {...route.params} renderView={(props) => <ClientOverview {...props} />} />;
}

function ClientCategoryScreen({ route }: ScreenProps<'ClientCategory'>): ReactNode {
  const CategoryView = CATEGORY_VIEWS[route.params.grant];
  return <ClientGate {...route.params} renderView={(props) => <CategoryView {...props} />} />;
}

function ClientLabMarkerScreen({ route }: ScreenProps<'ClientLabMarker'>): ReactNode {
  const { clientId, markerName } = route.params;
  return (
    <ClientGate
      clientId={clientId}
      grant="labs"
      renderView={(props) => <ClientLabMarker {...props} markerName={markerName} />}
    />
  );
}

export function renderCoachScreens(t: TFunction<'coaches'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="CoachAccess"
        component={CoachAccessScreen}
        options={{ title: t('access.title') }}
      />
      <RootStack.Group screenOptions={{ title: t('client.title') }}>
        <RootStack.Screen name="Client" component={ClientScreen} />
        <RootStack.Screen name="ClientCategory" component={ClientCategoryScreen} />
        <RootStack.Screen name="ClientLabMarker" component={ClientLabMarkerScreen} />
      </RootStack.Group>
    </>
  );
}
