import type { consents as english } from '../en/consents.ts';

export const consents: typeof english = {
  title: 'Deine Daten, deine\u00a0Wahl',
  assurances: {
    location: 'In der EU gespeichert',
    photos: 'Fotos werden nach dem Scan gelöscht',
    withdrawal: 'Jederzeit widerrufbar',
  },
  health: {
    title: 'Meine Gesundheits\u00addaten verarbeiten',
    text: 'Ich willige ein, dass meine Körperdaten, Allergien, Erkrankungen, Medikamente, mein Tagebuch und meine Laborwerte für persönliche Checks, Pläne und den Chat verarbeitet werden.',
    withdrawal:
      'Deine persönlichen Checks enden, auch der Allergie-Check. Es bleiben nur Schnellscans, und Coaches verlieren ihren Zugriff. Deine Gesundheitsdaten werden von diesem Handy entfernt, dein Chat endgültig. Was in deinem Konto liegt, kannst du danach exportieren oder löschen.',
  },
  coachSharing: {
    title: 'Teilen mit einem Coach erlauben',
    text: 'Freiwillig. Ich willige ein, dass Coaches, die ich einlade, die Bereiche lesen, die ich jeweils freigebe.',
    withdrawal: 'Alle deine Coaches verlieren sofort ihren Zugriff.',
  },
  disclaimer: {
    title: 'Eine Wellness-App, kein Medizinprodukt',
    text: 'Alle Werte sind Schätzungen. Der Allergie-Check macht dich nur aufmerksam: Verbindlich sind das Etikett und die Auskunft des Personals. Die App stellt keine Diagnosen, empfiehlt keine Dosierungen und ersetzt keinen Rat aus Arztpraxis oder Apotheke.',
  },
  continue: 'Weiter',
  healthConsentMissing: 'Dafür brauchen wir die erste Einwilligung.',
  quickScansOnly: 'Ohne persönliche Checks scannen',
  withdrawTitle: 'Einwilligung widerrufen?',
  withdraw: 'Widerrufen',
  unsentTitle: 'Nicht alles ist übertragen',
  unsent_one:
    '{{count}} Änderung ließ sich nicht übertragen. Wenn du jetzt widerrufst, geht sie verloren.',
  unsent_other:
    '{{count}} Änderungen ließen sich nicht übertragen. Wenn du jetzt widerrufst, gehen sie verloren.',
  withdrawAnyway: 'Trotzdem widerrufen',
};
