import { splitWords } from '../matching/normalize-text.ts';

function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Whether `label` contains every word of `searchText`. An umlaut matches as "ü", "ue" or "u". */
export function matchesSearchText(label: string, searchText: string): boolean {
  const labelWords = [...splitWords(label), ...splitWords(removeDiacritics(label))];
  return splitWords(searchText).every((searchWord) =>
    labelWords.some((labelWord) => labelWord.includes(searchWord)),
  );
}
