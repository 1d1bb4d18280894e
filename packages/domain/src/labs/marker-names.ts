import type { Language } from '../text/language.ts';
import { getLabMarker, LAB_MARKERS, type LabMarker } from './lab-markers.ts';

/** Folds spelling variants: "Hämatokrit", "Haematocrit" and "Hematocrit" give the same word. */
function listWords(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ä|ae/g, 'e')
    .replace(/ö/g, 'oe')
    .replace(/ü/g, 'ue')
    .replace(/[kz]/g, 'c')
    .replace(/\bvit\b/g, 'vitamin')
    .replace(/hydroxy/g, 'oh ')
    .split(/[\s.,:()[\]*+°–-]+/)
    .filter(Boolean);
}

/** Blood specimens and methods. Any other word, such as "Urin" or "direkt", names another marker. */
const NEUTRAL_WORDS = new Set(
  listWords(
    `i im in s p serum plasma blut vollblut blood edta naf fluorid venös nüchtern fasting gesamt ges
    total basal wert nach berechnet calculated calc geschätzt estimated enzymatisch enzym jaffe jaffé
    ifcc dcct ngsp hplc eclia clia ckd epi mdrd formel friedewald sampson nih martin hopkins
    quantitativ quant`,
  ),
);

/** An assay's temperature or generation, and the year of a formula. */
const METHOD_DETAILS = /\b37 ?° ?C|\b\d\. ?Gen(?:eration)?|\b20[0-2]\d\b/gi;

function toNameKey(text: string): string {
  return listWords(text.replace(METHOD_DETAILS, ''))
    .filter((word) => !NEUTRAL_WORDS.has(word))
    .sort()
    .join(' ');
}

function listNames({ name, germanName, aliases }: LabMarker): string[] {
  return [name, germanName, ...aliases];
}

const MARKERS_BY_NAME_KEY = new Map(
  LAB_MARKERS.flatMap((marker) =>
    listNames(marker).map((name) => [toNameKey(name), marker] as const),
  ),
);

/** Matches whole names only. In "GPT (ALAT)" or "GOT/AST", every part must name the same marker. */
export function findLabMarker(printedName: string): LabMarker | undefined {
  const wholeNameMarker = MARKERS_BY_NAME_KEY.get(toNameKey(printedName));
  if (wholeNameMarker) return wholeNameMarker;

  const partKeys = printedName
    .split(/[()/]|, /)
    .map(toNameKey)
    .filter(Boolean);
  const partMarkers = partKeys.map((key) => MARKERS_BY_NAME_KEY.get(key));
  return new Set(partMarkers).size === 1 ? partMarkers[0] : undefined;
}

/** Returns the markers with a name in which each typed word starts a word. */
export function searchLabMarkers(query: string): LabMarker[] {
  const queryWords = listWords(query);
  return LAB_MARKERS.filter((marker) => {
    const nameWords = listNames(marker).flatMap(listWords);
    return queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
  });
}

export function getLabMarkerLabel(markerName: string, language: Language): string {
  return language === 'de' ? (getLabMarker(markerName)?.germanName ?? markerName) : markerName;
}
