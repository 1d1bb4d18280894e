import { splitWords } from '../matching/normalize-text.ts';

// The patterns match the output of `simplifySpelling`, which also shortens "tongue" and "blue".
const AIRWAY =
  /hals|\brachen|kehl|zunge|lippe|\bmund|gaumen|gesicht|atemweg|luftrohr|throat|tongu|tounge|\blips?\b|mouth|\bface\b|airway/;
const SWELLING =
  /schw[eio]ll|schwilt|geschwolen|\bdick(?:e[rn]?)?\b|\beng(?:e|er|egefuhl)?\b|schnur|kribbel|juck|pelzig|\btaub|\bkloss\b|\bsteckt|swell|swoll?en|puff|tight|\bclos(?:ing|e[sd]?)\b|tingl|\bitch|\bnumb\b|stuck/;
const INGESTION = /gegessen|getrunken|geschluckt|\bate\b|eaten|drank|swallowed/;
const BLOOD_SUGAR = /blutzucker|zuckerwert|\bbz\b|mein zucker|blood sugar|glu[ck]ose|my sugar/;
const HYPOGLYCAEMIA_SIGN =
  /zitter|zittrig|schwitz|schweiss|verwirrt|schwind|(?:sehr|zu|extrem) (?:niedrig|tief)|shak(?:ing|y)|sweat|confus|dizzy|(?:very|too|really|dangerously) low|(?:zucker|sugar|\b(?:bz|ist|bei|unter|nur|is|at|below|to)) (?:[1-6]\d|[1-3] \d)\b(?! g\b)/;

/** A rule applies if all of its patterns match, in any order. */
const RULES_BY_SYMPTOM: Record<string, RegExp[][]> = {
  swelling: [
    [AIRWAY, SWELLING],
    [/(?:hals|kehle) (?:geht|ist|macht|zieht)(?: \w+){0,3} zu/],
    [/\baugen?\b|augenlid|\beye(?:lid)?s?\b/, /schw[eio]ll|swell|swollen/],
  ],
  breathing: [
    [/atemnot|luftnot|atem(?:problem|beschwerde|stillstand)|kurzatmig|erstick|keuch|rochel/],
    [
      /\b(?:kaum|keine?|schlechte?r?|schwere?r?|nicht|wenig|ring\w*|schnapp\w*|pfeif\w*|problem\w*|schwierig\w*)\b/,
      /\b(?:luft|atme[nt]?|atem|atmung)\b/,
    ],
    [
      /\b(?:cant|cannot|not|isnt|hard|hardly|barely|trouble|difficult\w*|struggl\w*|short\w*|stopped|unable|problems?|out of)\b/,
      /\bbreath(?:e|ing)?\b/,
    ],
    [/wheez|\bchok(?:ing|ed)|gasping|suffocat|breathless|\bget (?:any |enough )?air\b(?! fr)/],
    [/\blippen|\blips\b/, /\bblau\b|\bblu\b/],
  ],
  chestPain: [
    [
      /\bbrust|\bherz(?:en)?\b|\bchest\b/,
      /schmerz|\bweh\b|\bdruck|\beng(?:e|egefuhl)?\b|stech|stich|pain|hurt|tight|pressure|crush|\bach(?:e|ing)/,
    ],
    [
      /herz(?:infarkt|anfall|stillstand|schmerz|rasen|stechen)|brust(?:enge|druck)|chestpain|heart attack|cardiac arrest/,
    ],
  ],
  racingHeart: [[/\b(?:herz|puls|heart|pulse)\b/, /\brast\b|racing/]],
  fainting: [
    [
      /ohnm.cht|bewuss?t?los|bewusstsein verl|umgekippt|kipp\w* (?:\w+ )?um\b|kollab|kollaps|zusammengebrochen|nicht (?:mehr )?ansprechbar|schwarz vor|krampfanfall/,
    ],
    [
      /\bfaint|pass(?:ed|ing|es)? out|black(?:ed|ing) out|unconscious|unresponsive|los\w+ consciousness|collaps|seizure|wont wake/,
    ],
  ],
  anaphylaxis: [
    [
      /ana(?:ph|f)[iya]la|allergi\w* ?(?:schock|shock|rea[ck]tion)|epi ?pen|adrenalin ?pen|fastjekt|\bjext|auto ?inje[ck]tor|notfall ?(?:pen|set)/,
    ],
    [
      /quaddel|ausschlag|\bhives\b|\brash\b/,
      /ganzen korper|uberall|erbrech|schwind|all over|everywhere|vomit|dizzy/,
    ],
    [INGESTION, /allerg[iy]/],
    [
      INGESTION,
      /versehen|accident|by mistake/,
      /allerg|nuss|nuts?\b|\bei(?:er)?\b|\beggs?\b|sesam|fisch|fish|garnele|shrimp|prawn/,
    ],
  ],
  stroke: [
    [
      /schlaganfall|gelahmt|lahmung|verwaschen|\blall|sprachstorung|\bstroke\b|\bslurr(?:ed|ing)|droop|paraly[sz]/,
    ],
    [/mundwinkel|gesicht/, /\bhang|schief/],
    [
      /\b(?:arm|bein|leg|seite|side(?! dish)|korperhalfte|halbseitig)\b/,
      /\btaub|nicht (?:mehr )?(?:bewegen|heben)|\bnumb(?:ness)?\b|\bweak|(?:cant|cannot) (?:move|lift|feel)/,
    ],
    [
      /(?:nicht|kaum)(?: mehr)?(?: richtig)? (?:sprechen|schlucken)|(?:cant|cannot|hardly|barely|trouble) (?:speak|swallow)/,
    ],
  ],
  hypoglycaemia: [
    [/unterzucker|zuckerschock|hypogl[yi][ck]|\bhypo\b/],
    [BLOOD_SUGAR, HYPOGLYCAEMIA_SIGN],
  ],
  bleeding: [
    [
      /\bblut(?:ig\w*)?\b|\bbloody?\b(?! (?:sugar|pressure|glucose))/,
      /erbr[eoi]ch|hust|spuck|stuhl|\burin|vomit|thr[eo]w\w* up|cough|stool/,
    ],
    [/schwanger|pregnan/, /\bblute[nt]?\b|(?<!durch)blutung|bleed/],
    [/teerstuhl|bluterbrech|bluthusten|verblut/],
    [/stuhl|stool|\bpoop?\b/, /schwarz|\bblack\b|\btarry/],
    [/blute[nt]?\b|(?<!durch)blutung|bleed/, /\bhort\b|aufhor|stopp|still|stark|\bstop|heav|badly/],
  ],
  headInjury: [
    [/kopf\b|\bhead\b/, /sturz|gefallen|gestossen|geschlagen|\b(?:hit|fell|banged|bumped)\b/],
  ],
  hypertensiveCrisis: [
    [
      /blutdruck|blood pressure|\b(?:bp|rr)\b/,
      /\b(?:1[89]|2\d)\d\b(?! (?:g|gramm?s?|mg|ml|kcal)\b)/,
    ],
    [/hochdruck ?krise|blutdruck ?krise|hypertensive (?:krise|crisis)/],
    [/kopfschmerz|kopfweh|headache/, /plotzlich|unertraglich|sudden|worst|unbearable/],
  ],
  poisoning: [
    [/uberdosi|overdos|vergiftet|poisoned/],
    [INGESTION, /\bgift(?:ig|pilz)|poisonous|toxic/],
    [
      /zu ?viele?\b|doppelte?\b|too m(?:any|uch)|double/,
      /\b(?:ein)?genommen|geschluckt|\btook\b|\btaken\b/,
    ],
  ],
  callForHelp: [[/notarzt|notruf|krankenwagen|rettungswagen|ambulance/]],
};

/** Makes "ohnmächtig", "ohnmaechtig" and "ohnmachtig" equal, and "can’t" and "cant". */
function simplifySpelling(text: string): string {
  return splitWords(text.replace(/['’`´]/g, ''))
    .join(' ')
    .replace(/([aou])e/g, '$1');
}

/** Errs towards true: it ignores negation and tense, since a missed emergency costs far more. */
export function mentionsAcuteSymptoms(message: string): boolean {
  const text = simplifySpelling(message);
  return Object.values(RULES_BY_SYMPTOM)
    .flat()
    .some((patterns) => patterns.every((pattern) => pattern.test(text)));
}
