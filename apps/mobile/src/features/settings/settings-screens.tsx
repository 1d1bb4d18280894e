import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { CountryScreen, TimeZoneScreen } from '../accounts/region-screens.tsx';
import { ConsentSettingsScreen } from '../consents/consent-settings-screen.tsx';
import { EditProfileScreen } from '../profiles/edit-profile-screen.tsx';
import { SourcesScreen } from './sources-screen.tsx';

/** The consent and the profile setup link to it too. */
export function renderSourcesScreen(t: TFunction<'settings'>): ReactNode {
  return (
    <RootStack.Screen name="Sources" component={SourcesScreen} options={{ title: t('sources') }} />
  );
}

export function renderSettingsScreens(t: TFunction<'settings'>): ReactNode {
  return (
    <>
      <RootStack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: t('profile') }}
      />
      <RootStack.Screen
        name="Consents"
        component={ConsentSettingsScreen}
        options={{ title: t('consents') }}
      />
      <RootStack.Screen
        name="Country"
        component={CountryScreen}
        options={{ title: t('country') }}
      />
      <RootStack.Screen
        name="TimeZone"
        component={TimeZoneScreen}
        options={{ title: t('timeZone') }}
      />
      {renderSourcesScreen(t)}
    </>
  );
}
