const FRACTIONS = [
  { value: 0, text: '' },
  { value: 1 / 4, text: '¼' },
  { value: 1 / 3, text: '⅓' },
  { value: 1 / 2, text: '½' },
  { value: 2 / 3, text: '⅔' },
  { value: 3 / 4, text: '¾' },
  { value: 1, text: '' },
];

/** A smaller quantity is too far from an eighth to be shown as one. */
export const MIN_FRACTION_QUANTITY = 0.09;
const MAX_EIGHTH_QUANTITY = 0.18;

/** Rounds `quantity` to a fraction that a cook can measure: "⅛", "¾", "1", "1⅓". */
export function formatFraction(quantity: number): string {
  if (quantity <= MAX_EIGHTH_QUANTITY) return '⅛';

  const remainder = quantity % 1;
  const fraction = FRACTIONS.reduce((nearest, other) =>
    Math.abs(other.value - remainder) < Math.abs(nearest.value - remainder) ? other : nearest,
  );
  const wholeNumber = Math.floor(quantity) + Math.floor(fraction.value);
  return wholeNumber === 0 ? fraction.text : `${wholeNumber}${fraction.text}`;
}
