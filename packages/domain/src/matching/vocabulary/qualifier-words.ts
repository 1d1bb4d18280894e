import type { AnimalSource } from '../../foods/food.ts';
import type { Trigger } from '../../foods/triggers.ts';
import type { Qualifier, VocabularyEntry } from './meaning.ts';

type QualifierEntry = Omit<Qualifier, 'kind'> & { words: string };

const SLAUGHTER_SOURCES: AnimalSource[] = ['pork', 'meat', 'fish', 'shellfish'];
const SLAUGHTER_TRIGGERS: Trigger[] = [
  'fish',
  'crustaceans',
  'molluscs',
  'rawMeat',
  'rawFish',
  'highMercury',
  'liver',
];
const MILK_TRIGGERS: Trigger[] = ['milk', 'lactose', 'rawMilk', 'softCheese'];
const EGG_TRIGGERS: Trigger[] = ['eggs', 'rawEgg'];

/** What "…frei", "…-free" and "ohne …" mean for each word that names a trigger itself. */
const ABSENCES: QualifierEntry[] = [
  // Gluten-free products may be made with wheat starch.
  { words: 'gluten', clearedTriggers: ['gluten'], reducedTriggers: ['wheat'] },
  { words: 'weizen wheat', clearedTriggers: ['wheat'], relatedTriggers: ['gluten'] },
  { words: 'laktose lactose', clearedTriggers: ['lactose'], relatedTriggers: ['highFodmap'] },
  {
    words: 'milch milcheiweiss milchprodukte milk dairy',
    clearedTriggers: MILK_TRIGGERS,
    reducedTriggers: ['highCalcium'],
  },
  {
    words: 'ei eier huehnerei egg eggs',
    clearedTriggers: EGG_TRIGGERS,
    removedAnimalSources: ['egg'],
  },
  { words: 'nuss nuesse schalenfruechte nut nuts treenut treenuts', clearedTriggers: ['nuts'] },
  { words: 'erdnuss erdnuesse peanut peanuts', clearedTriggers: ['peanuts'] },
  { words: 'soja soy soya', clearedTriggers: ['soybeans'] },
  { words: 'fisch fish', clearedTriggers: ['fish'] },
  { words: 'krebstier krebstiere crustacean crustaceans', clearedTriggers: ['crustaceans'] },
  { words: 'weichtier weichtiere mollusc molluscs', clearedTriggers: ['molluscs'] },
  { words: 'sellerie celery', clearedTriggers: ['celery'] },
  { words: 'senf mustard', clearedTriggers: ['mustard'] },
  { words: 'sesam sesame', clearedTriggers: ['sesame'] },
  { words: 'sulfit sulfite sulfites sulphite sulphites', clearedTriggers: ['sulphites'] },
  { words: 'lupine lupinen lupin', clearedTriggers: ['lupin'] },
  { words: 'fruktose fructose', clearedTriggers: ['fructose'] },
  { words: 'sorbit sorbitol', clearedTriggers: ['sorbitol'] },
  { words: 'histamin histamine', clearedTriggers: ['histamine'] },
  { words: 'koffein coffein caffeine', clearedTriggers: ['caffeine'] },
  // "Alkoholfrei" allows up to 0.5 % by volume.
  { words: 'alkohol alcohol', clearedTriggers: [], reducedTriggers: ['alcohol'] },
];

const OTHER_QUALIFIERS: QualifierEntry[] = [
  {
    words: 'vegan rein_pflanzlich plant_based',
    clearedTriggers: [...SLAUGHTER_TRIGGERS, ...MILK_TRIGGERS, ...EGG_TRIGGERS],
    reducedTriggers: ['highCalcium'],
    removedAnimalSources: [...SLAUGHTER_SOURCES, 'milk', 'egg', 'honey'],
  },
  {
    words: 'vegetarisch vegetarian',
    clearedTriggers: SLAUGHTER_TRIGGERS,
    removedAnimalSources: SLAUGHTER_SOURCES,
  },
  // "Veggie" also means vegetable: veggie shrimp bowl.
  { words: 'veggie', clearedTriggers: [], reducedTriggers: SLAUGHTER_TRIGGERS },
  // Plant creams and "non-dairy" creamers often contain buttermilk or caseinate.
  {
    words: 'pflanzlich',
    clearedTriggers: SLAUGHTER_TRIGGERS,
    reducedTriggers: [...MILK_TRIGGERS, ...EGG_TRIGGERS, 'highCalcium'],
    removedAnimalSources: SLAUGHTER_SOURCES,
  },
  { words: 'non_dairy', clearedTriggers: [], reducedTriggers: [...MILK_TRIGGERS, 'highCalcium'] },
  {
    words: 'fleischlos fleischfrei meatless meat_free',
    clearedTriggers: ['rawMeat', 'liver'],
    removedAnimalSources: ['pork', 'meat'],
  },
  { words: 'eggless', clearedTriggers: EGG_TRIGGERS, removedAnimalSources: ['egg'] },
  { words: 'ungeschwefelt unsulphured unsulfured', clearedTriggers: ['sulphites'] },
  { words: 'entkoffeiniert decaf decaffeinated', clearedTriggers: ['caffeine'] },
  { words: 'non_alcoholic', clearedTriggers: [], reducedTriggers: ['alcohol'] },
  {
    words: 'pasteurisiert ultrahocherhitzt uht pasteurized pasteurised',
    clearedTriggers: ['rawMilk', 'rawEgg'],
  },
  {
    words: 'durchgebraten durchgegart gut_durch well_done fully_cooked cooked_through',
    clearedTriggers: ['rawMeat', 'rawFish', 'rawEgg'],
  },
];

export const ABSENCE_QUALIFIERS_BY_WORD: ReadonlyMap<string, Qualifier> = new Map(
  ABSENCES.flatMap(({ words, ...qualifier }) =>
    words.split(' ').map((word) => [word, { kind: 'qualifier', ...qualifier }]),
  ),
);

export const QUALIFIER_WORDS: VocabularyEntry[] = [
  ...[...ABSENCE_QUALIFIERS_BY_WORD].map(([word, qualifier]) => ({
    ...qualifier,
    words: `${word}frei ${word}free`,
  })),
  ...OTHER_QUALIFIERS.map((entry): VocabularyEntry => ({ kind: 'qualifier', ...entry })),
];
