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
  targetSources: 'How the target is calculated',
  typeMeal: 'Type a meal',
  typeMealStandalone: 'Type a meal',
  meals: 'Meals',
  emptyTitle: 'Nothing logged yet',
  emptyMessage: 'Scan or type your first meal of the day.',
  addWater: 'Add {{ml}} ml of water',
  removeWater: 'Remove the last water entry',
  references: {
    salt: 'Salt',
    sugar: 'Sugar',
    satFat: 'Saturated fat',
    amount: '{{amount}} · daily reference {{reference}}',
    sugarNote: 'The reference is for free sugars. We count all sugar, from fruit and milk too.',
  },
  quickScans: {
    title: 'Quick scans',
    checksOffTitle: 'Your personal checks are off',
    checksOffMessage:
      'A quick scan shows nutrients and the allergens that we see. Checks, diary and plan need your consent to process health data.',
    reviewConsent: 'Review the consent',
  },
};
