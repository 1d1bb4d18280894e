import type { Addition, Preparation, VocabularyEntry } from './meaning.ts';

const UNNAMED_INGREDIENTS: Addition = { hasVariableRecipe: true };
const SALT: Addition = { ingredientIds: ['salt'] };
const SUGAR: Addition = { ingredientIds: ['sugar'] };
const SWEET_DRINK: Addition = { foodKind: 'drink', possibleTriggers: ['sugaryDrink'] };
const SEASONING: Addition[] = [
  { ...SALT, foodKind: 'unseasonedMeatOrFish' },
  { possibleIngredientIds: ['garlic', 'onion'], hasVariableRecipe: true },
];
const RAW_MEAT: Addition = { foodKind: 'meat', triggers: ['rawMeat'] };
const RAW_FISH: Addition = { foodKind: 'fish', triggers: ['rawFish'] };
const SOFT_EGG: Addition = { foodKind: 'egg', possibleTriggers: ['rawEgg'] };
const CURED_MEAT: Addition = { foodKind: 'meat', possibleTriggers: ['rawMeat', 'histamine'] };
const CURED_FISH: Addition = { foodKind: 'fish', possibleTriggers: ['rawFish', 'histamine'] };

type PreparationEntry = Omit<Preparation, 'kind'> & { words: string };

const COOKING_METHODS: PreparationEntry[] = [
  {
    words: `gekocht vorgekocht hartgekocht gegart vorgegart gedaempft dampfgegart blanchiert erhitzt aufgewaermt getoastet
      aufgebrueht al_dente koch cooked precooked boiled hard_boiled steamed blanched heated reheated warmed microwaved toasted brewed`,
    additions: [],
    state: 'served',
  },
  {
    words: `gegrillt geroestet gebacken geduenstet geschmort grill roest ofen back schmor
      grilled chargrilled broiled roasted baked oven stewed braised simmered charred browned wilted`,
    additions: [UNNAMED_INGREDIENTS],
    state: 'served',
  },
  {
    words: 'kurzgebraten kurz_angebraten seared pan_seared',
    additions: [
      { possibleIngredientIds: ['butter'] },
      { foodKind: 'redMeatCut', possibleTriggers: ['rawMeat'] },
      { foodKind: 'fish', possibleTriggers: ['rawFish'] },
      UNNAMED_INGREDIENTS,
    ],
    state: 'served',
  },
  {
    words: 'gebraten angebraten geschwenkt sautiert brat pan_fried sauteed',
    additions: [{ possibleIngredientIds: ['butter'] }, UNNAMED_INGREDIENTS],
    state: 'served',
  },
  {
    words: 'stir_fried wok_fried aus_dem_wok',
    additions: [{ possibleIngredientIds: ['soy-sauce', 'sesame-oil'] }, ...SEASONING],
    state: 'served',
  },
  {
    words: 'frittiert fritiert fried deep_fried knusprig kross knusper crispy crunchy',
    additions: [
      { foodKind: 'poultry', possibleIngredientIds: ['breading'] },
      { foodKind: 'fish', possibleIngredientIds: ['breading'] },
      { possibleTriggers: ['wheat', 'gluten'] },
      UNNAMED_INGREDIENTS,
    ],
    state: 'served',
  },
  {
    words: 'flambiert beschwipst mit_schuss flambe flambeed drunken',
    additions: [{ possibleTriggers: ['alcohol'] }, UNNAMED_INGREDIENTS],
  },
];

const COATINGS: PreparationEntry[] = [
  {
    words: 'paniert breaded crumbed',
    additions: [{ ingredientIds: ['breading'] }, UNNAMED_INGREDIENTS],
    state: 'served',
  },
  {
    words: 'im_backteig im_teigmantel battered in_batter',
    additions: [{ ingredientIds: ['batter'] }, UNNAMED_INGREDIENTS],
    state: 'served',
  },
  {
    words: 'ausgebacken ummantelt crusted coated',
    additions: [{ possibleIngredientIds: ['breading', 'butter'] }, UNNAMED_INGREDIENTS],
  },
  { words: 'mehliert bemehlt floured', additions: [{ ingredientIds: ['wheat-flour'] }] },
  {
    words: 'scalloped',
    additions: [{ ingredientIds: ['cream'], possibleIngredientIds: ['roux'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'ueberbacken gratiniert au_gratin gratinated cheesy',
    additions: [{ ingredientIds: ['cheese'] }, UNNAMED_INGREDIENTS],
    state: 'served',
  },
  {
    words: 'gebuttert geschmelzt geschmaelzt buttered buttery',
    additions: [{ ingredientIds: ['butter'] }],
  },
  {
    words: 'sahnig rahmig creamed',
    additions: [{ ingredientIds: ['cream'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'cremig verfeinert schaum gestampft creamy foam mashed',
    additions: [{ possibleIngredientIds: ['cream'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'legiert',
    additions: [
      { ingredientIds: ['egg-yolk'], possibleIngredientIds: ['cream'] },
      UNNAMED_INGREDIENTS,
    ],
  },
  {
    words: 'gebunden angedickt saemig thickened',
    additions: [{ possibleIngredientIds: ['roux'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'glasiert glaciert karamellisiert kandiert glazed caramelized caramelised candied',
    additions: [SUGAR, { possibleIngredientIds: ['butter'] }, UNNAMED_INGREDIENTS],
  },
  { words: 'angemacht dressed', additions: [{ ingredientIds: ['dressing'] }, UNNAMED_INGREDIENTS] },
  { words: 'gezuckert sugared', additions: [SUGAR, SWEET_DRINK] },
  { words: 'gesuesst sweetened', additions: [SUGAR, SWEET_DRINK, UNNAMED_INGREDIENTS] },
  { words: 'gesalzen salted', additions: [SALT] },
  { words: 'salzig salty', additions: [SALT, UNNAMED_INGREDIENTS] },
  {
    words: 'angereichert fortified',
    additions: [{ foodKind: 'drink', possibleTriggers: ['highCalcium'] }],
  },
];

const RAW_STATES: PreparationEntry[] = [
  {
    words: 'roh ungekocht ungegart raw uncooked',
    additions: [
      RAW_MEAT,
      RAW_FISH,
      { foodKind: 'egg', triggers: ['rawEgg'] },
      { foodKind: 'dairy', triggers: ['rawMilk'] },
    ],
    state: 'bought',
  },
  {
    words:
      'unpasteurisiert nicht_pasteurisiert unpasteurized unpasteurised not_pasteurized not_pasteurised',
    additions: [
      { foodKind: 'dairy', triggers: ['rawMilk'] },
      SOFT_EGG,
      { possibleTriggers: ['rawProduce'] },
    ],
  },
  {
    words: `blutig rosa halbroh halbgar englisch_gebraten nicht_durch nicht_durchgebraten nicht_durchgegart saignant
      rare medium_rare undercooked not_well_done`,
    additions: [RAW_MEAT, RAW_FISH, SOFT_EGG],
    state: 'served',
  },
  {
    words: 'unbehandelt naturbelassen',
    additions: [{ foodKind: 'dairy', possibleTriggers: ['rawMilk'] }],
  },
  { words: 'keime', additions: [{ possibleTriggers: ['rawProduce'] }, UNNAMED_INGREDIENTS] },
  {
    words:
      'kaltgepresst frisch_gepresst cold_pressed freshly_pressed freshly_squeezed fresh_squeezed',
    additions: [{ foodKind: 'drink', possibleTriggers: ['rawProduce'] }],
  },
  // "Medium" is also a size, and "englisch" an origin.
  {
    words: 'medium englisch glasig',
    additions: [
      { foodKind: 'redMeatCut', triggers: ['rawMeat'] },
      { foodKind: 'redMeat', possibleTriggers: ['rawMeat'] },
      { foodKind: 'fish', possibleTriggers: ['rawFish'] },
    ],
  },
  {
    words: 'weich_gekocht wachsweich pochiert soft_boiled poached runny over_easy',
    additions: [SOFT_EGG],
    state: 'served',
  },
  { words: 'weich fluessig soft', additions: [{ ...SOFT_EGG, foodKind: 'plainEgg' }] },
];

const PRESERVATION_METHODS: PreparationEntry[] = [
  {
    words: 'geraeuchert heissgeraeuchert raeucher gepoekelt poekel smoked cured',
    additions: [SALT, CURED_MEAT, CURED_FISH],
  },
  {
    words: 'kaltgeraeuchert luftgetrocknet cold_smoked air_dried dry_cured',
    additions: [RAW_MEAT, RAW_FISH, CURED_MEAT, CURED_FISH],
  },
  { words: 'gebeizt graved', additions: [SALT, RAW_FISH, CURED_MEAT, UNNAMED_INGREDIENTS] },
  {
    words:
      'getrocknet gefriergetrocknet sonnengetrocknet gedoerrt trocken doerr dry dried freeze_dried sun_dried dehydrated',
    additions: [
      { foodKind: 'sweetProduce', possibleTriggers: ['sulphites', 'fructose'] },
      CURED_MEAT,
      CURED_FISH,
    ],
    state: 'bought',
  },
  { words: 'geschwefelt sulphured sulfured', additions: [{ triggers: ['sulphites'] }] },
  {
    words: 'eingelegt fermentiert pickled fermented',
    additions: [{ possibleTriggers: ['histamine'] }, CURED_FISH, UNNAMED_INGREDIENTS],
  },
  { words: 'mariniert marinated', additions: [CURED_FISH, ...SEASONING] },
  { words: 'gereift aged', additions: [{ foodKind: 'meat', possibleTriggers: ['histamine'] }] },
  {
    words: 'zuckerfrei zuckerreduziert diaet zero sugar_free diet',
    additions: [{ possibleTriggers: ['sorbitol'] }, UNNAMED_INGREDIENTS],
  },
];

const RECIPE_HINTS: PreparationEntry[] = [
  {
    words: 'vollkorn mehrkorn whole_grain wholemeal multigrain',
    additions: [{ possibleTriggers: ['wheat', 'gluten'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'gefuellt stuffed filled',
    additions: [{ ingredientIds: ['filling'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'gespickt larded',
    additions: [{ possibleIngredientIds: ['bacon'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: `fertigprodukt rezept grundrezept exotisch getraenkt betraeufelt gestreckt geschichtet eingemacht
      rohkost fruehstueck mittagessen abendessen breakfast lunch dinner imitation blended
      allem aehnlich eingedickt kuenstlich everything similar artificial
      und_mehr und_so und_andere und_weitere und_more und_other oder_so oma tages
      recipe frosted scrambled deli bakery cafeteria substitute scharf fruchtig garniert belegt bestreut getoppt
      ueberzogen aromatisiert zubereitet zubereitung fertig instant mischung mix allerlei variation auswahl
      beilage einlage garnitur topping geschmack spezial art hausfrauen bauern gaertnerin foerster mus masse
      spiced hearty tangy smoky fruity garnished garnish topped loaded
      covered wrapped tossed flavored flavoured flavor flavour prepared ready mixture blend medley
      side special style a_la alla nfs restaurant`,
    additions: [UNNAMED_INGREDIENTS],
  },
  {
    words: `italienisch griechisch franzoesisch spanisch tuerkisch ungarisch polnisch russisch schwedisch
      toskanisch amerikanisch
      bayerisch bayrisch schwaebisch fraenkisch badisch rheinisch westfaelisch saechsisch hessisch steirisch
      tiroler suedtiroler elsaesser pfaelzer schwarzwaelder berner prager alplaendisch alpenlaendisch sizilianisch andalusisch baskisch portugiesisch
      kroatisch serbisch balkan skandinavisch finnisch levantinisch persisch syrisch aegyptisch tunesisch aethiopisch
      westafrikanisch suedafrikanisch brasilianisch peruanisch kubanisch toskana toscana provence
      herbstlich winterlich sommerlich al_forno
      sicilian portuguese persian ethiopian brazilian peruvian cuban hawaiian southern
      italian greek french spanish turkish hungarian polish russian swedish swiss english tuscan american bavarian`,
    additions: [
      { foodKind: 'unseasonedMeatOrFish', possibleIngredientIds: ['garlic', 'onion'] },
      UNNAMED_INGREDIENTS,
    ],
  },
  {
    words: `gewuerzt wuerzig pikant feurig herzhaft deftig mediterran provenzalisch orientalisch arabisch
      libanesisch marokkanisch afrikanisch indisch mexikanisch karibisch kreolisch tex_mex
      seasoned spicy savory savoury rotisserie barbecued blackened mediterranean oriental
      lebanese moroccan african indian mexican caribbean creole`,
    additions: SEASONING,
  },
  {
    words:
      'asiatisch asia chinesisch japanisch koreanisch thailaendisch vietnamesisch indonesisch balinesisch malaysisch philippinisch asian chinese japanese korean thai vietnamese indonesian',
    additions: [{ possibleIngredientIds: ['soy-sauce', 'sesame'] }, ...SEASONING],
  },
  {
    words: 'suess_sauer suess_saure sweet_sour sweet_und_sour',
    additions: [{ possibleIngredientIds: ['sweet-and-sour-sauce'] }, UNNAMED_INGREDIENTS],
  },
  // Shapes that are usually formed with a binder or baked from dough.
  {
    words: `schnitte stern happen nocke ball bites finger square`,
    additions: [{ possibleTriggers: ['wheat', 'gluten', 'eggs', 'milk'] }, UNNAMED_INGREDIENTS],
  },
  {
    words: 'stange stick ring ecke herz kugel tafel platte heart scoop platter',
    additions: [UNNAMED_INGREDIENTS],
  },
];

export const PREPARATION_WORDS: VocabularyEntry[] = [
  ...COOKING_METHODS,
  ...COATINGS,
  ...RAW_STATES,
  ...PRESERVATION_METHODS,
  ...RECIPE_HINTS,
].map((entry) => ({ kind: 'preparation', ...entry }));
