import type { PerishableKind } from '../foods/perishable-food.ts';

// The patterns match one German or English sentence of a recipe, after `normalizeText`.

const SERVED_RAW =
  /\broh (?:servier|verzehr|ess|geniess|lass|anricht)|\bbleib\w+ roh\b|\b(?:serve|eat|leave|stay)\w* (?:\w+ ){0,2}raw\b/;
const UNDONE_CENTER =
  /\b(?:innen|inneren|kern|mitte)\b(?: \w+){0,4} (?:rosa|roh|blutig|glasig)\b|\b(?:rosa|roh|glasig)\w* (?:im )?kern\b|\b(?:pink|raw|translucent) (?:inside|cent|middle|(?:in|at|on) the (?:cent|middle|inside))|\b(?:center|centre|middle|inside)\b(?: \w+){0,3} (?:pink|raw|translucent)\b/;
const RARE =
  /\b(?:medium|for|to|until|it|cook\w*|serve\w*)[ -]rare\b|\bmedium (?:ge)?(?:brat|gar|grill)(?:en|t)\b|\b(?:for|until) medium(?![ -]\w)/;

/** What says that a food is served raw, pink or soft. */
export const UNDERCOOKING_PATTERNS: Record<PerishableKind, RegExp[]> = {
  egg: [
    /carbonara|hollandaise|bearnaise|zabaione|shakshuka/,
    /spiegelei|wachsweich|onsen|verlorene eier|sunny|over[ -]easy|soft[ -]?boil/,
    /\bei(?:er)?\b.{0,120}pochier|pochier.{0,120}\bei(?:er)?\b|\bpoach.{0,120}\beggs?\b|\beggs?\b.{0,120}\bpoach/,
    /\bei(?:er)?\b.{0,120}(?:wasser|strudel|sauce|mulden?) gleiten/,
    /\bei(?:er)?\b.{0,120}\bin (?:\w+ ){1,2}(?:pfanne|mulde|vertiefung|nest|mitte)\w* (?:auf)?schlagen/,
    /\bcrack\b.{0,120}\b(?:pan|skillet|wells?)\b/,
    /\bei(?:er)?\b[^,]{0,120} weich ?(?:ge)?koch|\b(?:fry|fried) (?:\w+ )?eggs?\b/,
    /\bei(?:er)?\b[^,]{0,120}\b[2-7] min\w* (?:\w+ )?(?:koch|koechel|brat)|\bboil\w* (?:\w+ )?eggs?\b[^,]{0,120}\b[2-7] min/,
    /(?:eigelb|dotter|kern)\w*(?: \w+){0,2} (?:noch (?:\w+ )?(?:fluessig|weich|cremig)|(?:fluessig|weich) (?:bleib|ist|sind|sein))/,
    /\b(?:fluessig|weich)\w* (?:eigelb|dotter|kern)/,
    /\b(?:runny|jammy|soft) (?:egg|yolk)|\byolks?(?: \w+){0,3} (?:runny|jammy|liquid|soft\b(?! \w))/,
    /bis das (?:eiweiss|eiklar|weisse)\b(?: \w+){0,2} (?:gestockt|stockt|fest ist)|\bwhites?(?: \w+){0,2} set\b/,
    /\b(?:gerade|kaum|leicht|knapp) gestockt|\bgestockt\b.{0,120} aber noch\b|\beggs?\b.{0,120}\b(?:just|barely|softly) set\b/,
    SERVED_RAW,
  ],
  meat: [
    /(?:rosa|blutig|englisch) (?:ge)?(?:brat|gar|grill)|\b(?:noch|zart|leicht|schoen) ?rosa\b|\brosa (?:ist|sind|sein|bleib)/,
    /\b(?:still|slightly|stays?|remains?) pink\b/,
    /(?:kerntemperatur|(?:core|internal) temperature)\D{0,20}(?:[45]\d|6[0-2]|1[1-3]\d)\b/,
    UNDONE_CENTER,
    RARE,
    SERVED_RAW,
  ],
  // A prawn that is pink is cooked, and an onion can be "glasig" too.
  fish: [
    /\b(?:noch|leicht) glasig\b(?! (?:an)?(?:duenst|schwitz))|\bglasig (?:ge)?(?:gar|zieh)|\b(?:still|slightly) translucent\b/,
    UNDONE_CENTER,
    RARE,
    SERVED_RAW,
  ],
};

/** "Bis das Fleisch nicht mehr rosa ist" says the opposite of its last words. */
export const NEGATED_DONENESS =
  /\b(?:nichts?|kein\w*|not|no|never)\b(?: \w+){0,2} (?:rosa|roh|blutig|glasig|fluessig|pink|raw|rare|translucent|runny)\w*|ohne (?:zu )?(?:backen|kochen)|\bno.(?:bake|cook)/g;

export const FIRM_YOLK =
  /(?:eigelb|dotter)e? (?:\w+ )?(?:fest|hart|gestockt|durchgegart) (?:ist|sind)|unter ruehren.{0,40} fest\b|\byolks? (?:is|are) (?:firm|hard)/;

/** An oven heats the whole dish, whichever ingredients the sentence names. */
export const BAKING =
  /back(?:en|e|t|st)\b|(?:in den|im) (?:\w+ )?(?:back)?ofen|gratinier|\bbake\b|\bin(?:to)? the (?:\w+ )?oven/;

export const HEATING =
  /(?:koch|brat|duenst|schmor|roest|grill|daempf|erhitz|frittier|pochier|blanchier|braeun|stock)(?:en|e|t|st)\b|\b(?:mit|weiter|vor|durch)?gar(?:en|t)?\b|durchgegart|koechel|sieden|kochend|aufwallen|\bhitze\b|\bsud\b|\b(?:cook|boil|simmer|fry|sear|saute|roast|grill|broil|steam|braise|poach|microwave|scramble|heat the|brown the|(?:low|medium|high) heat)(?:s|ing)?\b|airfryer|fritteuse|mikrowelle|waffeleisen/;

/** Foods that are heated apart from the rest, like the coffee of a tiramisu or the rice of a bowl. */
export const SEPARATELY_HEATED_FOOD =
  /kaffee|espresso|coffee|schokolade|kuvertuere|chocolate|gelatin|reis\b|\brice\b|nudeln|noodles|pasta|spaghetti|edamame|\bbrot|\bbread\b|baguette|croutons|sesam|kerne\b|nuesse|mandeln|\bnuts\b|almonds|beeren\b|berries|(?:sahne|milch) (?:erhitz|aufkoch)|heat the (?:cream|milk)|(?:fuer die|for the) (?:marinade|glasur|glaze)|mirin|reisessig/;

/** A sentence that is about a side dish heats nothing else, even in the oven. */
export const SIDE_DISH_SENTENCE =
  /^(?:inzwischen )?(?:d(?:ie|as|en) )?(?:\w*kartoffeln|baguette|pommes|spargel) (?:\d|i[mn] |bei )|^\w+ the (?:potatoes|baguette|fries|asparagus)/;

export const EGG_MENTION =
  /\bei(?:er\w*|gelb\w*|weiss\w*|klar|schnee|masse|mischung)?\b|dotter|\beggs?\b|yolk/;

/** Only a raw egg can be beaten or separated, whatever an earlier step did with the other eggs. */
export const RAW_EGG_HANDLING =
  /schlagen\b|trennen|verquirl|schaumig|\bei(?:er)?(?:masse|mischung|milch)|\b(?:whisk|beat|whip|separate|crack|egg mixture)\b/;

/** The only evidence in a recipe without steps. */
export const COOKED_DISH_TITLE =
  /kuchen|muffin|brownie|keks|plaetzchen|waffel|auflauf|gratin|quiche|lasagne|suppe|eintopf|gulasch|ragout|bolognese|curry|chili|pfanne|ofen|frikadelle|puffer|schnitzel|gebacken|gebraten|gegrillt|cake|cookie|waffle|casserole|soup|stew|stir.fry|baked|roasted|grilled/;
export const UNCOOKED_DISH_TITLE =
  /no.?bake|ohne (?:backen|kochen|ofen)|kuehlschrank|\bkalte|\broh|\braw\b|teig\b|dough/;
