import type { accountData as english } from '../en/account-data.ts';

export const accountData: typeof english = {
  title: 'Deine Daten',
  settingsRow: 'Daten exportieren oder Konto löschen',
  accountOptions: 'Kontooptionen',
  account: 'Dein Konto',
  export: {
    title: 'Exportieren',
    description: 'Die Dateien sind nicht verschlüsselt. Achte darauf, wohin du sie schickst.',
    json: 'Alle Daten exportieren',
    jsonHint: 'JSON-Datei mit allem aus deinem Konto',
    csv: 'Tagebuch exportieren',
    csvHint: 'CSV-Datei für Excel, Numbers und Co.',
    fileNames: { json: 'photo-calorie-daten', csv: 'photo-calorie-tagebuch' },
    unsent_one: '{{count}} Änderung ist noch nicht übertragen und fehlt im Export.',
    unsent_other: '{{count}} Änderungen sind noch nicht übertragen und fehlen im Export.',
  },
  delete: 'Löschen',
  deleteForGood: 'Endgültig löschen',
  healthData: {
    title: 'Nur Gesundheitsdaten',
    text: 'Löscht Profil, Tagebuch, Favoriten, Scans, Wochenpläne und Laborwerte. Konto, Abo, Rezepte und Einkaufsliste bleiben.',
    delete: 'Gesundheitsdaten löschen',
    confirmTitle: 'Gesundheitsdaten endgültig löschen?',
    deleted: 'Deine Gesundheitsdaten wurden gelöscht.',
  },
  wholeAccount: {
    title: 'Ganzes Konto',
    text: 'Löscht dein Konto mit allen Daten, auf dem Server und auf diesem Handy. Das lässt sich nicht rückgängig machen.',
    subscription:
      'Ein Abo endet nicht mit deinem Konto. Kündige es separat in dem Store, in dem du es abgeschlossen hast.',
    delete: 'Konto löschen',
    confirmTitle: 'Konto löschen?',
    deleted: 'Dein Konto wurde gelöscht.',
    signInAgain: 'Du wurdest abgemeldet. Melde dich neu an und prüfe, ob dein Konto noch besteht.',
  },
  withdrawal: {
    title: 'Einwilligung ist widerrufen',
    text: 'Deine Gesundheitsdaten wurden von diesem Handy entfernt. Was du nicht löschst, bleibt ungenutzt in deinem Konto und ist wieder da, wenn du erneut einwilligst.',
    discarded_one: '{{count}} nicht übertragene Änderung wurde verworfen.',
    discarded_other: '{{count}} nicht übertragene Änderungen wurden verworfen.',
  },
};
