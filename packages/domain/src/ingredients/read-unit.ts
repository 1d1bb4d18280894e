import { splitWords } from '../matching/normalize-text.ts';
import type { IngredientUnit, Prefix } from './ingredient.ts';

interface UnitConversion {
  unit: IngredientUnit;
  factor: number;
  isMeasuringSpoon?: true;
}

/** Each row holds a unit, the factor that converts to it, and normalized spellings. */
const UNIT_SPELLINGS: [IngredientUnit, number, string][] = [
  ['gram', 0.001, 'mg milligramm milligram milligrams'],
  ['gram', 1, 'g gr gm gms gramm gram grams gramme grammes'],
  ['gram', 10, 'dag dkg deka'],
  ['gram', 1000, 'kg kilo kilos kilogramm kilogram kilograms'],
  ['gram', 500, 'pfund pfd'],
  ['gram', 28.35, 'oz ounce ounces'],
  ['gram', 453.6, 'lb lbs pound pounds'],
  ['milliliter', 1, 'ml milliliter milliliters millilitre millilitres ccm'],
  ['milliliter', 10, 'cl zentiliter'],
  ['milliliter', 100, 'dl deziliter'],
  ['milliliter', 1000, 'l ltr liter liters litre litres'],
  ['milliliter', 29.57, 'floz fluidounce fluidounces'],
  ['milliliter', 473, 'pt pint pints'],
  ['milliliter', 946, 'qt quart quarts'],
  ['milliliter', 3785, 'gal gallon gallons'],
  ['teaspoon', 1, 'tl teel teeloeffel kaffeeloeffel'],
  ['tablespoon', 1, 'el essl essloeffel loeffel spoonful'],
  ['cup', 1, 'tasse tassen c cup cups mug mugs'],
  ['piece', 1, 'stueck stuecke stueckchen st stk stck piece pieces pc pcs ear ears'],
  ['piece', 2, 'paar'],
  ['slice', 1, 'scheibe scheiben sch spalte spalten slice slices rasher rashers strip strips'],
  ['clove', 1, 'zehe zehen clove cloves'],
  ['leaf', 1, 'blatt blaetter blaettchen bl leaf leaves sheet sheets'],
  ['sprig', 1, 'zweig zweige zweiglein stiel stiele staengel stengel sprig sprigs'],
  ['stalk', 1, 'stange stangen stg stalk stalks spear spears'],
  ['bunch', 1, 'bund buende bd bunch bunches'],
  ['head', 1, 'kopf koepfe knolle knollen head heads bulb bulbs'],
  ['handful', 1, 'handvoll haendevoll handful handfuls'],
  ['scoop', 1, 'kugel kugeln scoop scoops ball balls'],
  ['cube', 1, 'wuerfel cube cubes'],
  ['can', 1, 'dose dosen buechse can cans tin tins'],
  ['jar', 1, 'glas glaeser jar jars'],
  ['glass', 1, 'glass glasses'],
  ['tub', 1, 'becher schale schalen schaelchen tub tubs pot pots container containers punnet'],
  ['package', 1, 'packung packungen paeckchen pck pckg pkt pk paket pakete beutel tuete tueten'],
  [
    'package',
    1,
    'kaestchen tafel tafeln rolle rollen package packages pkg pack packs packet packets',
  ],
  ['package', 1, 'bag bags box boxes carton cartons sachet sachets envelope block blocks'],
  ['bottle', 1, 'flasche flaschen fl bottle bottles'],
  ['pinch', 1, 'prise prisen pr msp messerspitze messerspitzen pinch pinches'],
  ['drop', 1, 'tropfen drop drops'],
  ['dash', 1, 'spritzer dash dashes squeeze'],
  ['splash', 1, 'schuss schluck splash splashes drizzle glug'],
  ['knob', 1, 'stich klecks knob knobs dollop dollops'],
  ['stick', 1, 'stick sticks'],
  ['portion', 1, 'portion portionen port teller schuessel portions serving servings plate plates'],
  ['portion', 1, 'bowlof bowlsof'],
  ['centimeter', 1, 'cm zentimeter'],
  ['centimeter', 2.54, 'inch inches'],
];

const MEASURING_SPOON_SPELLINGS: [IngredientUnit, string][] = [
  ['teaspoon', 'tsp tsps teaspoon teaspoons'],
  ['tablespoon', 'tbsp tbsps tb tbs tbl tbls tblsp tablespoon tablespoons'],
];

const CONVERSIONS_BY_SPELLING = new Map<string, UnitConversion>([
  ...UNIT_SPELLINGS.flatMap(([unit, factor, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { unit, factor }] as const),
  ),
  ...MEASURING_SPOON_SPELLINGS.flatMap(([unit, spellings]) =>
    spellings
      .split(' ')
      .map((spelling) => [spelling, { unit, factor: 1, isMeasuringSpoon: true }] as const),
  ),
]);

const UNIT_WORD = new RegExp(
  String.raw`^(?:fl\.? ?oz|fluid ounces?|h(?:and|ände) voll|bowls? of|\p{L}+)(?:\.|(?![\p{L}\d-]))`,
  'iu',
);

/** Foods whose name starts with the spelling of a unit. Cloves are a unit only for garlic. */
const FOOD_NAME = new RegExp(
  String.raw`^(?:glass? n(?:oo|u)d|pound cake|port |st\.? galler|t bone|head cheese|cube steak|bottle gourd|löffel biskuit|cloves?(?![\p{L} ]{0,20}garlic)\b|\p{L}+ (?:and|or|und|oder) )`,
  'iu',
);

export function readUnit(text: string): Prefix<UnitConversion> | null {
  if (FOOD_NAME.test(text)) return null;

  const [word = ''] = UNIT_WORD.exec(text) ?? [];
  // Only its case tells an American tablespoon ("T") from a teaspoon ("t").
  const spelling = splitWords(word.replace(/^T$/, 'tbsp').replace(/^t$/, 'tsp')).join('');
  const value = CONVERSIONS_BY_SPELLING.get(spelling);
  return value ? { value, rest: text.slice(word.length).trimStart() } : null;
}

export function isMetricUnit(unit: IngredientUnit): boolean {
  return unit === 'gram' || unit === 'milliliter';
}
