export const home = {
  today: 'Today',
  kcalLeft: 'kcal left',
  kcalOver: 'kcal over',
  eatenOfTarget: 'Eaten: {{eaten}} of {{target}}',
  macros: {
    protein: 'Protein',
    carbs: 'Carbs',
    fat: 'Fat',
    fibre: 'Fibre',
  },
  meals: 'Meals',
  emptyTitle: 'Nothing logged yet',
  emptyMessage: 'Scan or type your first meal of the day.',
  notSynced: 'No connection. You see what is on this phone; new entries sync later.',
  quickScans: {
    title: 'Quick scans',
    checksOffTitle: 'Your personal checks are off',
    checksOffMessage:
      'A quick scan shows nutrients and the allergens that we see. Checks, diary and plan need your consent to process health data.',
    reviewConsent: 'Review the consent',
  },
};
