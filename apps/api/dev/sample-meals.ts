import type { LocalizedText } from '@photo-calorie/domain';

interface SampleItem {
  foodId: string;
  grams: number;
  confidence: number;
}

export interface SampleMeal {
  dish: LocalizedText;
  items: SampleItem[];
}

const STIR_FRY: SampleMeal = {
  dish: { de: 'Hähnchen mit Brokkoli und Reis', en: 'Chicken with broccoli and rice' },
  items: [
    { foodId: 'rice', grams: 180, confidence: 96 },
    { foodId: 'chicken', grams: 120, confidence: 91 },
    { foodId: 'broccoli', grams: 90, confidence: 95 },
    { foodId: 'soy-sauce', grams: 15, confidence: 86 },
  ],
};

const LOW_CONFIDENCE_BREAKFAST: SampleMeal = {
  dish: { de: 'Joghurt mit Beeren', en: 'Yogurt with berries' },
  items: [
    { foodId: 'yogurt', grams: 200, confidence: 88 },
    { foodId: 'blueberry', grams: 80, confidence: 97 },
    { foodId: 'quinoa', grams: 30, confidence: 50 },
  ],
};

function createPastaMeal(sauceId: string, dish: LocalizedText): SampleMeal {
  return {
    dish,
    items: [
      { foodId: 'pasta', grams: 240, confidence: 95 },
      { foodId: sauceId, grams: 130, confidence: 90 },
      { foodId: 'parmesan', grams: 12, confidence: 84 },
    ],
  };
}

export const SAMPLE_QUESTION = {
  text: {
    de: 'Ist das eine Sahne- oder eine Tomatensauce?',
    en: 'Is the sauce cream- or tomato-based?',
  },
  options: [
    {
      text: { de: 'Sahnesauce', en: 'Cream sauce' },
      meal: createPastaMeal('cream-sauce', {
        de: 'Nudeln mit Sahnesauce',
        en: 'Pasta with cream sauce',
      }),
    },
    {
      text: { de: 'Tomatensauce', en: 'Tomato sauce' },
      meal: createPastaMeal('tomato-sauce', {
        de: 'Nudeln mit Tomatensauce',
        en: 'Pasta with tomato sauce',
      }),
    },
  ],
} as const;

/** Sharp photos get these in turn; after the last one comes the question. */
export const SAMPLE_MEALS = [STIR_FRY, LOW_CONFIDENCE_BREAKFAST];
