import type { home as english } from '../en/home.ts';

export const home: typeof english = {
  today: 'Heute',
  kcalLeft: 'kcal übrig',
  kcalOver: 'kcal darüber',
  eatenOfTarget: 'Gegessen: {{eaten}} von {{target}}',
  macros: {
    protein: 'Eiweiß',
    carbs: 'Kohlenhydrate',
    fat: 'Fett',
    fibre: 'Ballaststoffe',
  },
  targetSources: 'So berechnen wir dein Ziel',
  typeMeal: 'Eintippen',
  typeMealStandalone: 'Mahlzeit eintippen',
  meals: 'Mahlzeiten',
  emptyTitle: 'Noch nichts eingetragen',
  emptyMessage: 'Scanne deine erste Mahlzeit oder tipp sie ein.',
  addWater: '{{ml}} ml Wasser eintragen',
  removeWater: 'Letzten Wassereintrag entfernen',
  references: {
    salt: 'Salz',
    sugar: 'Zucker',
    satFat: 'Gesättigte Fettsäuren',
    amount: '{{amount}} · Richtwert {{reference}}',
    sugarNote: 'Der Richtwert gilt für freien Zucker. Wir zählen auch den aus Obst und Milch mit.',
  },
  quickScans: {
    title: 'Schnellscans',
    checksOffTitle: 'Deine Checks sind aus',
    checksOffMessage:
      'Ein Schnellscan zeigt Nährwerte und die Allergene, die wir erkennen. Für Checks, Tagebuch und Plan brauchen wir deine Einwilligung zu Gesundheitsdaten.',
    reviewConsent: 'Einwilligung ansehen',
  },
};
