import type { FoodCatalog } from '../foods/food-catalog.ts';
import type { Food } from '../foods/food.ts';
import { type Allergen, ALLERGENS, isAllergen } from '../foods/triggers.ts';
import { matchFoods } from '../matching/match-foods.ts';
import { splitWords } from '../matching/normalize-text.ts';

/** The normalized words by which people name each selectable allergen. */
const ALLERGEN_WORDS: Record<Allergen, string[]> = {
  gluten: ['gluten', 'zoeliakie', 'celiac', 'coeliac'],
  crustaceans: [
    'krebstier',
    'krebstiere',
    'krustentiere',
    'schalentiere',
    'meeresfruechte',
    'seafood',
    'crustacean',
    'crustaceans',
    'shellfish',
  ],
  eggs: ['ei', 'eier', 'huehnerei', 'huehnereier', 'huehnereiweiss', 'egg', 'eggs'],
  fish: ['fisch', 'fische', 'fish', 'seafood'],
  // Many people who type "Nüsse" mean peanuts too.
  peanuts: ['erdnuss', 'erdnuesse', 'peanut', 'peanuts', 'nuss', 'nuesse', 'nut', 'nuts'],
  soybeans: ['soja', 'sojabohnen', 'soy', 'soya', 'soybean', 'soybeans'],
  milk: ['milch', 'kuhmilch', 'milcheiweiss', 'milchprodukte', 'milk', 'dairy'],
  nuts: ['nuss', 'nuesse', 'schalenfruechte', 'nut', 'nuts'],
  celery: ['sellerie', 'celery'],
  mustard: ['senf', 'mustard'],
  sesame: ['sesam', 'sesame'],
  sulphites: ['sulfit', 'sulfite', 'schwefeldioxid', 'sulfites', 'sulphite', 'sulphites'],
  lupin: ['lupine', 'lupinen', 'lupin'],
  molluscs: [
    'weichtier',
    'weichtiere',
    'schalentiere',
    'meeresfruechte',
    'molluscs',
    'mollusks',
    'seafood',
    'shellfish',
  ],
  wheat: ['weizen', 'wheat'],
  lactose: ['laktose', 'milchzucker', 'lactose'],
  fructose: ['fruktose', 'fruchtzucker', 'fructose'],
  histamine: ['histamin', 'histamine'],
  sorbitol: ['sorbit', 'sorbitol'],
};

/** As an allergy, these words mean more foods than in a meal, where "Curry" is only the dish. */
const WIDER_MEANINGS: { words: string[]; foodIds: string[] }[] = [
  { words: ['chili', 'chilli'], foodIds: ['chili'] },
  { words: ['curry'], foodIds: ['curry-powder', 'curry-paste'] },
  { words: ['kakao', 'schokolade', 'chocolate'], foodIds: ['cocoa'] },
  { words: ['kohl', 'cabbage'], foodIds: ['brassicas'] },
  { words: ['pepper'], foodIds: ['bell-pepper'] },
];

const ALLERGY_WORDING =
  /allergi(?:en?|sch|es|c)(?: gegen| auf| to)?|allergy|intoleran(?:z|ce|t)|unvertr(?:ä|ae)glichkeit/gi;

// In an allergy entry, "keine Tomaten" names tomatoes; in a meal it would rule them out.
const NEGATION_WORDING = /\b(?:kein(?:e[mnrs]?)?|nicht|ohne|no|not|without)\b/gi;

/** What the app understood of one entry of `Profile.allergens`. */
export interface ResolvedAllergen {
  text: string;
  /** The selectable allergens that the text names. */
  allergens: Allergen[];
  /** The other catalog foods that it names. */
  foods: Food[];
  /** The remaining words, which can only be searched by name. */
  unmatchedWords: string[];
}

function findAllergensByWord(word: string): Allergen[] {
  return ALLERGENS.filter((allergen) => ALLERGEN_WORDS[allergen].includes(word));
}

export function resolveAllergen(text: string, catalog: FoodCatalog): ResolvedAllergen {
  if (isAllergen(text)) return { text, allergens: [text], foods: [], unmatchedWords: [] };

  const foodText = text.replace(ALLERGY_WORDING, ' ').replace(NEGATION_WORDING, ' ');
  const words = splitWords(foodText);
  const allergens = [...new Set(words.flatMap(findAllergensByWord))];
  if (words.length > 0 && words.every((word) => findAllergensByWord(word).length > 0)) {
    return { text, allergens, foods: [], unmatchedWords: [] };
  }

  const { matches, unrecognizedWords } = matchFoods(foodText, catalog);
  const widerFoods = WIDER_MEANINGS.filter((meaning) =>
    meaning.words.includes(words.join(' ')),
  ).flatMap(({ foodIds }) => foodIds.map(catalog.getFood));
  const foods = [...new Set([...matches.map((match) => match.food), ...widerFoods])];
  const isUnderstood = foods.length > 0 || unrecognizedWords.length > 0;
  return { text, allergens, foods, unmatchedWords: isUnderstood ? unrecognizedWords : [text] };
}
