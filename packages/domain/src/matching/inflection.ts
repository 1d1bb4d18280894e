const MIN_STEM_LENGTH = 4;

/** Plural endings, adjective endings and the linking letters of compounds. */
const ENDINGS = [
  { ending: 's', replacement: '', minBaseLength: 3 },
  { ending: 'e', replacement: '', minBaseLength: 3 },
  { ending: 'n', replacement: '', minBaseLength: 4 },
  { ending: 'es', replacement: '', minBaseLength: 4 },
  { ending: 'en', replacement: '', minBaseLength: 4 },
  { ending: 'er', replacement: '', minBaseLength: 4 },
  { ending: 'em', replacement: '', minBaseLength: 4 },
  { ending: 'ern', replacement: '', minBaseLength: 4 },
  { ending: 'ies', replacement: 'y', minBaseLength: 3 },
];

/** Stems of catalog names that are unrelated words: "Ober" is not "Obers", nor "Glut" "Gluten". */
const UNRELATED_STEMS = new Set(
  `brass collage coup feig glut grant grit hipp kant kante kappe lach latt lava maerz moos mound
  ober pans past pasti print quitt ramp rand same siren smack sous spatz sprit stut stute taub temp
  trip`.split(/\s+/),
);

export const ADJECTIVE_ENDING = /e[mnrs]?$/;

const LAST_UMLAUT = /([aou])e(u?[^aeiou]+(?:e[lnr])?)$/;

/** Lists the forms of which `key` can be an inflection: "nuesse" gives "nuess" and "nuss". */
export function listBaseForms(key: string): string[] {
  const baseForms: string[] = [];
  for (const { ending, replacement, minBaseLength } of ENDINGS) {
    if (key.length - ending.length >= minBaseLength && key.endsWith(ending)) {
      baseForms.push(key.slice(0, -ending.length) + replacement);
    }
  }
  if (!/[aou]e/.test(key)) return baseForms;

  const umlautForms = [key, ...baseForms].filter(
    (form) => form.length > MIN_STEM_LENGTH && LAST_UMLAUT.test(form),
  );
  return [...baseForms, ...umlautForms.map((form) => form.replace(LAST_UMLAUT, '$1$2'))];
}

/** Lists the shorter forms of a name: "kirschen" gives "kirsche", and "kirsch" for compounds. */
export function listStems(key: string): string[] {
  if (!/(?:[es]|[elr]n)$/.test(key)) return [];

  const stems = [key.slice(0, -1)];
  if (/(?:en|oes|aches)$/.test(key)) stems.push(key.slice(0, -2));
  if (key.endsWith('rries')) stems.push(key.replace(/ies$/, 'y'));
  return stems.filter((stem) => stem.length >= MIN_STEM_LENGTH && !UNRELATED_STEMS.has(stem));
}
