import type { Finding } from '@photo-calorie/domain';

// A longer text, such as the caption of an imported recipe, is not quoted whole.
export const MAX_QUOTE_LENGTH = 80;
const QUOTED_WORD_COUNT = 4;

export function getFirstWords(text: string): string {
  return text.split(/\s+/, QUOTED_WORD_COUNT).join(' ');
}

export function truncateQuote(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `${getFirstWords(text)}…` : text;
}

export function isFromLongNote({ evidence, subject }: Finding): boolean {
  return evidence === 'note' && subject.length > MAX_QUOTE_LENGTH;
}
