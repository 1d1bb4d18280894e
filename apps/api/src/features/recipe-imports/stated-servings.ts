const NUMBER_WORDS = [
  ['one', 'eine'],
  ['two', 'zwei'],
  ['three', 'drei'],
  ['four', 'vier'],
  ['five', 'fünf'],
  ['six', 'sechs'],
];

// Of a range such as "4–6", the lower number counts, which gives the larger serving.
const COUNT = String.raw`(?<![\p{L}\d]|\d[.,])(\d{1,3}(?!\d)|(?:${NUMBER_WORDS.flat().join('|')})\b)(?: ?(?:-|–|to|bis) ?\d{1,3})?`;

const SERVINGS_STATEMENTS = [
  String.raw`${COUNT} ?(?:(?:große|kleine|large|small) )?(?:portion|person|pers\b|serving|people)`,
  String.raw`\b(?:serves:?|feeds|servings:|portions:|portionen:|personen:) ?${COUNT}`,
  String.raw`\b(?:für|for) ${COUNT}(?= ?(?:[:)!]|$))`,
].map((pattern) => new RegExp(pattern, 'gimu'));

function parseCount(text: string): number {
  const wordIndex = NUMBER_WORDS.findIndex((words) => words.includes(text.toLowerCase()));
  return wordIndex === -1 ? Number(text) : wordIndex + 1;
}

/** Lists the numbers that `text` states as servings, as in "serves 4" or "für 2 Personen". */
export function listStatedServings(text: string): number[] {
  return SERVINGS_STATEMENTS.flatMap((statement) =>
    [...text.matchAll(statement)].map(([, count = '']) => parseCount(count)),
  );
}
