// A degree sign after a number is a temperature.
const MARK = /\*+|[†‡]|(?<=\p{L})°+|…/gu;
const FOOTNOTE_START = /(?<=^|[ (])(?:\*+|[†‡]|°+)(?=\)? ?[=:]? ?\p{L})/gu;

/**
 * Lists the marks in `text` that stand for missing words: an ellipsis, or a footnote mark with which
 * no footnote in `mealTexts` starts. A menu's "Reis*" can refer to an allergen.
 */
export function listUnexplainedMarks(text: string, mealTexts: readonly string[]): string[] {
  const marks = text.match(MARK);
  if (!marks) return [];

  const explainedMarks = new Set(mealTexts.join(', ').match(FOOTNOTE_START));
  return marks.filter((mark) => !explainedMarks.has(mark));
}
