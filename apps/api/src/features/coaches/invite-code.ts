import { randomInt } from 'node:crypto';

// No vowels, so that no word forms, and no pairs that sound alike, such as M and N or B and P.
const LETTERS = 'CHJKLMQRSWXY';
const DIGITS = '0123456789';

const CODE_PATTERN = new RegExp(`([${LETTERS}]{4})(\\d{3})(\\d{3})`);
const SEPARATORS = /[\s\p{Dash}\p{Format}]/gu;

function createRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Returns one of about 20 billion codes such as "KMRW-482-915". */
export function createInviteCode(): string {
  return [
    createRandomText(LETTERS, 4),
    createRandomText(DIGITS, 3),
    createRandomText(DIGITS, 3),
  ].join('-');
}

/** Finds a code in `text`, in any case and with any spacing, and returns it as it is stored. */
export function findInviteCode(text: string): string | undefined {
  return CODE_PATTERN.exec(text.replace(SEPARATORS, '').toUpperCase())?.slice(1).join('-');
}
