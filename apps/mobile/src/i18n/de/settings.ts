import type { settings as english } from '../en/settings.ts';

export const settings: typeof english = {
  title: 'Profil und Konto',
  profile: 'Profil',
  labs: 'Laborwerte',
  account: 'Konto',
  privacy: 'Datenschutz und Infos',
  displayName: 'Name',
  displayNameHint: 'Nur verbundene Coaches und Mitglieder sehen ihn.',
  country: 'Land',
  timeZone: 'Zeitzone',
  search: 'Suchen',
  noMatches: 'Nichts gefunden. Versuch eine andere Schreibweise.',
  unsupportedTimeZone: 'Dein Handy kennt diese Zeitzone nicht. Wähle eine Stadt in der Nähe.',
  consents: 'Einwilligungen',
  sources: 'Quellen',
  legal: { privacy: 'Datenschutz', terms: 'Nutzungsbedingungen', imprint: 'Impressum' },
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutMessage: 'Deine Daten werden von diesem Handy entfernt und bleiben in deinem Konto.',
  signOutUnsent_one: '{{count}} Änderung ist noch nicht übertragen und geht verloren.',
  signOutUnsent_other: '{{count}} Änderungen sind noch nicht übertragen und gehen verloren.',
};
