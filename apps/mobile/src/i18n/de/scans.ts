import type { scans as english } from '../en/scans.ts';

export const scans: typeof english = {
  title: 'Mahlzeit scannen',
  mode: 'Art des Scans',
  modes: {
    quick: {
      title: 'Schnellscan',
      hint: 'Nährwerte und Allergien, unbegrenzt',
    },
    full: {
      title: 'Vollscan',
      hint: 'Nährwerte und alle Checks',
    },
  },
  retry: 'Erneut senden',
  retryAsQuickScan: 'Als Schnellscan senden',
  readyToSend: 'Dein Foto ist noch da. Du kannst es jetzt als Vollscan senden.',
  remaining_zero: 'Heute kein Vollscan mehr übrig',
  remaining_one: 'Heute noch {{count}} Vollscan',
  remaining_other: 'Heute noch {{count}} Vollscans',
  note: {
    add: 'Hinweis ergänzen',
    edit: 'Hinweis: {{note}}',
    title: 'Hinweis',
    label: 'Was sieht man auf dem Foto nicht?',
    placeholder: 'z. B. mit viel Butter',
  },
  analyzing: 'Wir sehen uns dein Essen an …',
  retake: 'Neues Foto',
  typeInstead: 'Stattdessen eintippen',
  notCounted: 'Das hat keinen Vollscan gekostet.',
  offline: {
    title: 'Zum Scannen brauchst du Internet',
    beforePhoto: 'Du kannst jetzt fotografieren und das Foto senden, sobald du wieder online bist.',
    afterPhoto: 'Das Foto bleibt hier, bis du diese Ansicht verlässt.',
  },
  failures: {
    noFood: 'Auf dem Foto ist kein Essen zu erkennen.',
    tooManyQuestions: 'Bitte fotografiere noch einmal: Wir konnten das Essen nicht erkennen.',
    modelTimeout: 'Die Analyse hat zu lange gedauert.',
    modelBusy: 'Gerade ist viel los. Versuch es gleich noch einmal.',
    modelUnavailable: 'Die Analyse ist gerade nicht verfügbar.',
    invalidModelReply: 'Die Analyse war unvollständig, deshalb haben wir sie verworfen.',
    expired: 'Der Scan war zu lange unterbrochen.',
  },
  clarify: {
    title: 'Eine Rückfrage',
    unknown: 'Weiß ich nicht',
    discardTitle: 'Diesen Scan verwerfen?',
    discardMessage: 'Das Foto wird gelöscht, und der Scan zählt nicht.',
  },
  upgrade: 'Alles prüfen (1\u00a0Vollscan)',
  history: {
    title: 'Scan-Verlauf',
    emptyTitle: 'Noch keine Scans',
    emptyMessage: 'Hier erscheinen deine Ergebnisse. Die Fotos bewahren wir nicht auf.',
    delete: 'Scan {{name}} löschen',
    deleteTitle: 'Diesen Scan löschen?',
    deleteMessage: 'Einträge im Tagebuch bleiben erhalten.',
  },
};
