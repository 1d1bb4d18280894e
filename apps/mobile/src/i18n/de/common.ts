import type { common as english } from '../en/common.ts';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  loading: 'Wird geladen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  undo: 'Rückgängig',
  atLeast: 'mindestens {{amount}}',
  listEnd: '{{start}} und {{last}}',
  unknownAmount: 'unbekannt',
  numberOutOfRange: 'Gib eine Zahl von {{min}} bis {{max}}\u00a0{{unit}} ein.',
  integerOutOfRange: 'Gib eine ganze Zahl von {{min}} bis {{max}}\u00a0{{unit}} ein.',
  textTooLong: 'Der Text ist zu lang. Möglich sind höchstens {{maxLength}} Zeichen.',
  loadFailed: 'Das konnte nicht geladen werden',
  offline: {
    title: 'Du bist offline',
    notLoaded: 'Sobald du wieder verbunden bist, geht es hier weiter.',
  },
  sync: {
    pending: 'Noch nicht übertragen',
    rejected: 'Nur auf diesem Handy',
    discard: 'Verwerfen',
    discardTitle_one: 'Änderung verwerfen?',
    discardTitle_other: '{{count}} Änderungen verwerfen?',
    discardMessage_one:
      'Sie ist nur auf diesem Handy gespeichert und lässt sich nicht zurückholen.',
    discardMessage_other:
      'Sie sind nur auf diesem Handy gespeichert und lassen sich nicht zurückholen.',
  },
  crash: {
    title: 'Hier ist etwas schiefgegangen',
    message: 'Deine gespeicherten Einträge sind nicht betroffen.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  tabs: {
    home: 'Start',
    diary: 'Tagebuch',
    plan: 'Plan',
    ask: 'Fragen',
    settings: 'Profil',
  },
};
