const GROUPED_NUMBER = /^([1-9]\d{0,2}(?:([.,'’\s])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a non-negative number with a decimal comma or point; returns null for any other text.
 * A separator before exactly three digits groups thousands: "1.500" and "1,500" are both 1500.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();

  const groupedMatch = GROUPED_NUMBER.exec(trimmedText);
  if (groupedMatch) {
    const [, integerPart = '', , fractionPart = '0'] = groupedMatch;
    return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  }

  return PLAIN_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
