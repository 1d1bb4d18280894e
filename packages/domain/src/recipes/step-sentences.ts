// A digit starts a sentence only after a word that is too long for "ca." or "mind.".
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[.!?]) (?=\p{Lu})|(?<=\p{L}{5}[.!?]) (?=\d)`,
  'u',
);

export function splitStepSentences(steps: readonly string[]): string[] {
  return steps.flatMap((step) => step.split(SENTENCE_BOUNDARY));
}
