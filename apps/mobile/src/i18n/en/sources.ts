export const sources = {
  nutrientsTitle: 'Nutrients',
  nutrientsDescription:
    'An AI model estimates photographed meals. Typed meals and missing figures come from these tables; a few are our own estimates.',
  targetTitle: 'Calorie target',
  targetDescription:
    'Resting energy times your activity, with 7,700\u00a0kcal per kilogram. Never below 1,200\u00a0kcal for women and 1,500\u00a0kcal for men.',
  checksTitle: 'Checks',
  checksDescription:
    'An AI model labelled which foods contain which allergens and triggers; no clinician has reviewed this. The limits per serving are the app’s own, not guideline values.',
  recipesTitle: 'Recipes',
  recipesDescription:
    'An AI model wrote the app’s recipes; they are not kitchen-tested. Their nutrients, allergens and diets are calculated from the ingredients. Always check that meat, fish and eggs are cooked through.',
  bls: {
    title: 'Bundeslebens\u00admittel\u00adschlüssel (BLS)\u00a04.0',
    credit:
      'Max Rubner-Institut (2025), DOI 10.25826/Data20251217-134202-0, CC BY 4.0. Figures rounded.',
  },
  swiss: {
    title: 'Swiss Food Composition Database\u00a07.1',
    credit: 'Federal Food Safety and Veterinary Office (BLV), naehrwertdaten.ch',
  },
  usda: {
    title: 'FoodData Central: SR Legacy and FNDDS',
    credit: 'U.S. Department of Agriculture (USDA), public domain',
  },
  mifflin: {
    title: 'Mifflin-St Jeor formula',
    credit: 'American Journal of Clinical Nutrition, 1990',
  },
  allergens: {
    title: 'The 14 main allergens',
    credit: 'Regulation (EU) No 1169/2011, Annex II',
  },
  lactose: {
    title: 'Lactose',
    credit: 'European Food Safety Authority (EFSA)',
  },
  histamine: {
    title: 'Histamine',
    credit: 'German guideline on ingested histamine',
  },
  vitaminK: {
    title: 'Vitamin K and blood thinners',
    credit: 'Schurgers et al., Blood, 2004',
  },
  liquorice: {
    title: 'Liquorice and blood pressure',
    credit: 'PubMed Central, PMC6836258',
  },
};
