import type { Term } from './read-terms.ts';
import type { Preparation } from './vocabulary/meaning.ts';

const DONENESS_WORD =
  /^(?:gekocht|gegart|gebraten|gebacken|erhitzt|durchge|gutdurch|hart|pasteuri|(?:fully)?cooked|(?:hard)?boiled|heated|welldone)/;
const LIMITING_WORD =
  /^(?:nicht|kaum|fast|halb|leicht|kurz|teilweise|not|isnt|almost|half|semi|lightly|slightly|partly|partially)$/;
const INTENSIFIER = /^(?:ganz|sehr|so|very|well)$/;

const UNDERCOOKED: Preparation = {
  kind: 'preparation',
  additions: [
    { foodKind: 'meat', possibleTriggers: ['rawMeat'] },
    { foodKind: 'fish', possibleTriggers: ['rawFish'] },
    { foodKind: 'egg', possibleTriggers: ['rawEgg'] },
  ],
};

function limitsDoneness({ key }: Term, index: number, terms: readonly Term[]): boolean {
  if (!LIMITING_WORD.test(key)) return false;

  const nextKey = terms[index + 1]?.key ?? '';
  return DONENESS_WORD.test(INTENSIFIER.test(nextKey) ? (terms[index + 2]?.key ?? '') : nextKey);
}

/** Makes the "nicht" of "nicht ganz durchgebraten" or the "lightly" of "lightly cooked" a preparation. */
export function markUndercooking(terms: readonly Term[]): Term[] {
  return terms.map((term, index) =>
    limitsDoneness(term, index, terms) ? { ...term, meaning: UNDERCOOKED } : term,
  );
}
