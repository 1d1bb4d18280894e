import type { VocabularyEntry } from './meaning.ts';

const COLOUR_AND_TASTE_WORDS = `rot gruen gelb weiss schwarz braun blau lila violett golden hell dunkel klar suess sauer saure
  bitter herb edelsuess lieblich halbtrocken
  red green yellow white black brown blue purple dark pale clear sweet sour`;

// Origins that mostly name a style of cooking ("griechisch", "Thai") are preparations instead.
const ORIGIN_WORDS = `deutsch oesterreichisch schweizer hollaendisch daenisch irisch schottisch norwegisch argentinisch
  neuseelaendisch kalifornisch europaeisch atlantisch pazifisch allgaeuer spreewaelder beelitzer
  bodensee nordsee ostsee atlantik pazifik alaska alpen berg meer eu deutschland italien spanien frankreich
  german austrian dutch irish scottish norwegian californian european atlantic pacific alaskan alpine sea`;

const DERIVATIVE_WORDS = `pulver granulat extrakt konzentrat isolat hydrolysat protein faser flocke schrot kleie keim
  kern samen saat korn koerner mark wurzel bluete fruchtfleisch erzeugnis erzeugnisse produkt bestandteil basis
  powder granule extract concentrate isolate fibre fiber flake germ kernel seed root blossom pulp flesh
  product solids derivative based`;

const ADDITIVE_CLASS_WORDS = `emulgator stabilisator verdickungsmittel geliermittel saeuerungsmittel saeureregulator
  antioxidationsmittel konservierungsstoff konservierungsmittel farbstoff trennmittel ueberzugsmittel
  feuchthaltemittel festigungsmittel mehlbehandlungsmittel geschmacksverstaerker fuellstoff faerbend
  emulsifier stabilizer stabiliser thickener gelling_agent acidity_regulator acid antioxidant preservative
  colour color colouring coloring anti_caking_agent glazing_agent humectant firming_agent`;

const CUT_WORDS = `filet brust brueste keule schenkel fluegel ruecken nacken schulter bauch huefte lende oberschale medaillon
  tranche innenfilet fillet breast thigh leg wing drumstick loin tenderloin shoulder belly shank chop medallion`;

/** These words name no ingredient as long as they describe a food that is named. */
export const DEPENDENT_WORDS: VocabularyEntry[] = [
  { kind: 'descriptor', words: COLOUR_AND_TASTE_WORDS },
  { kind: 'descriptor', words: ORIGIN_WORDS },
  { kind: 'form', words: DERIVATIVE_WORDS },
  { kind: 'form', words: ADDITIVE_CLASS_WORDS },
  { kind: 'cut', words: CUT_WORDS },
];
