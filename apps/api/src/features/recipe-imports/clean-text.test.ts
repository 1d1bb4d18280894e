import { describe, expect, it } from 'vitest';
import { cleanText } from './clean-text.ts';

describe('cleanText', () => {
  it.each(['\r\n', '\r', '\v', '\f', '\u0085', '\u2028'])(
    'reads %j as a line break',
    (separator) => {
      expect(cleanText(`Reis${separator}Sesam`)).toBe('Reis\nSesam');
    },
  );

  it.each(['\u00ad', '\u200b', '\0'])('removes %j from a word', (character) => {
    expect(cleanText(`Erd${character}nuss`)).toBe('Erdnuss');
  });
});
