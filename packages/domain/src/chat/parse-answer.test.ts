import { describe, expect, it } from 'vitest';
import { parseAnswer, toPlainText } from './parse-answer.ts';

describe('parseAnswer', () => {
  it.each(['Eat **rice**', 'Eat **rice'])('reads the bold text of %j', (markdown) => {
    expect(parseAnswer(markdown)[0].spans).toEqual([
      { text: 'Eat ', isBold: false },
      { text: 'rice', isBold: true },
    ]);
  });

  it.each([
    ['- Rice', '•'],
    ['  * Rice', '•'],
    ['2. Rice', '2.'],
    ['**Rice**', null],
    ['1.850 kcal', null],
  ])('gives %j the marker %j', (markdown, marker) => {
    expect(parseAnswer(markdown)[0].marker).toBe(marker);
  });
});

describe('toPlainText', () => {
  it.each([
    ['## Dinner\n\n---\nEat *slowly*.', 'Dinner\nEat slowly.'],
    ['2 * 30 g * 3', '2 * 30 g * 3'],
  ])('turns %j into %j', (markdown, text) => {
    expect(toPlainText(markdown)).toBe(text);
  });
});
