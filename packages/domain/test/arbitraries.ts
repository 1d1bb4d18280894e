import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1169, numRuns: 200 };

const TEXT_FRAGMENTS = [
  ...'0|1|1/0|½|1,5|1.500|999999|-|x|%|(|)|[|,|;|:|.|/|_|\n|\r\n|-\n|🥜'.split('|'),
  ...'g|kg|l|EL|Dose|cup|à|ca.|eine|half|etwas|große|mit|und|oder|ohne|glutenfrei'.split('|'),
  ...'Zutaten:|Frühstück:|Kann Spuren von|enthalten|Für den Teig:|Reis|Ei|Öl|Xylqz'.split('|'),
  'x'.repeat(600),
];

/** Any Unicode text, or a random sequence of the fragments that the parser treats specially. */
export const mealTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  fc
    .array(fc.tuple(fc.constantFrom(...TEXT_FRAGMENTS), fc.constantFrom(' ', ' ', '')), {
      maxLength: 25,
      size: 'max',
    })
    .map((fragments) => fragments.flat().join('')),
);
