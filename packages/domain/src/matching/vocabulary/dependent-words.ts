import type { VocabularyEntry } from './meaning.ts';

const COLOUR_AND_TASTE_WORDS = `rot gruen gelb weiss schwarz braun blau lila violett golden hell dunkel dunkl grau klar suess sauer saure
  bitter herb edelsuess lieblich halbtrocken
  red green yellow white black brown blue purple dark pale clear sweet sour`;

// Origins that mostly name a style of cooking ("griechisch", "Thai") are preparations instead.
const ORIGIN_WORDS = `deutsch sueddeutsch norddeutsch belgisch
  oesterreichisch schweizer hollaendisch daenisch irisch schottisch norwegisch argentinisch
  neuseelaendisch kalifornisch europaeisch atlantisch pazifisch allgaeuer spreewaelder beelitzer
  schrobenhausener berchtesgadener muenchner muenchener nordisch mittelmeer madagaskar oesterreich
  bodensee nordsee ostsee atlantik pazifik alaska alpen berg meer eu deutschland italien spanien frankreich
  british belgian australian usa german austrian dutch irish scottish norwegian californian european atlantic pacific alaskan alpine sea`;

const DERIVATIVE_WORDS = `pulver granulat extrakt konzentrat isolat hydrolysat extrudat protein faser flocke schrot kleie keim
  kern samen saat korn koerner mark wurzel bluete fruchtfleisch erzeugnis erzeugnisse produkt bestandteil basis
  powder granule extract concentrate isolate fibre fiber flake germ kernel seed root blossom pulp flesh
  extractive oleoresin product solids derivative based`;

// "Weitere Zutaten" and "enthält Allergene" leave open which.
const PLACEHOLDER_WORDS = 'zutat ingredient allergen';

/** A label names the additive after its class, "Emulgator: Lecithin", so the class adds nothing. */
export const ADDITIVE_CLASS_WORDS: ReadonlySet<string> = new Set(
  `emulgator stabilisator verdickungsmittel geliermittel saeuerungsmittel saeureregulator
  antioxidationsmittel konservierungsstoff konservierungsmittel farbstoff trennmittel ueberzugsmittel
  feuchthaltemittel festigungsmittel mehlbehandlungsmittel geschmacksverstaerker fuellstoff
  emulsifier stabilizer stabiliser thickener acid antioxidant preservative colour color`
    .split(/\s+/)
    .flatMap((word) => [word, `${word}e`, `${word}en`, `${word}s`]),
);

const CUT_WORDS = `filet brust brueste keule schenkel fluegel ruecken nacken schulter bauch huefte lende oberschale medaillon
  tranche innenfilet fillet breast thigh leg wing drumstick loin tenderloin shoulder belly shank chop medallion`;

/** These words name no ingredient as long as they describe a food that is named. */
export const DEPENDENT_WORDS: VocabularyEntry[] = [
  { kind: 'descriptor', words: COLOUR_AND_TASTE_WORDS },
  { kind: 'descriptor', words: ORIGIN_WORDS },
  { kind: 'form', words: DERIVATIVE_WORDS },
  { kind: 'form', words: PLACEHOLDER_WORDS },
  { kind: 'cut', words: CUT_WORDS },
];
