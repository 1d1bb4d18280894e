import type { home as english } from '../en/home.ts';

export const home: typeof english = {
  today: 'Heute',
  kcalLeft: 'kcal übrig',
  kcalOver: 'kcal darüber',
  eatenOfTarget: 'Gegessen: {{eaten}} von {{target}}',
  macros: {
    protein: 'Eiweiß',
    carbs: 'Kohlenh.',
    fat: 'Fett',
    fibre: 'Ballastst.',
  },
  meals: 'Mahlzeiten',
  emptyTitle: 'Noch nichts eingetragen',
  emptyMessage: 'Scanne deine erste Mahlzeit oder tipp sie ein.',
  notSynced:
    'Keine Verbindung. Du siehst den Stand auf diesem Handy; neue Einträge werden später übertragen.',
  quickScans: {
    title: 'Schnellscans',
    checksOffTitle: 'Deine persönlichen Checks sind aus',
    checksOffMessage:
      'Ein Schnellscan zeigt Nährwerte und die Allergene, die wir erkennen. Für Checks, Tagebuch und Plan brauchen wir deine Einwilligung zu Gesundheitsdaten.',
    reviewConsent: 'Einwilligung ansehen',
  },
};
