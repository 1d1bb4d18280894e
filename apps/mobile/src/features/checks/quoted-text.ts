import type { Finding } from '@photo-calorie/domain';

const MAX_QUOTE_LENGTH = 80;
const QUOTED_WORD_COUNT = 4;

/** A long text, such as the caption of an imported recipe, is not quoted whole. */
export function isLongText(text: string): boolean {
  return text.length > MAX_QUOTE_LENGTH;
}

export function truncateQuote(text: string): string {
  return isLongText(text) ? `${text.split(/\s+/, QUOTED_WORD_COUNT).join(' ')}…` : text;
}

export function isFromLongNote({ evidence, subject }: Finding): boolean {
  return evidence === 'note' && isLongText(subject);
}
