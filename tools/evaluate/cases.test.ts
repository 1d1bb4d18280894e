import { type } from 'arktype';
import { expect, it } from 'vitest';
import { getSplit, parseCases } from './cases.ts';

function parseText(text) {
  return parseCases(Buffer.from(text), type({ id: 'string' }));
}

it('accepts a byte order mark, CRLF and blank lines', () => {
  expect(parseText('\uFEFF{"id":"a"}\r\n \r\n{"id":"b"}\r\n')).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it.each([
  ['{"id":"a"}\n\n{"id":', 'line 3 must be one JSON object'],
  ['{"id":1}', 'line 1: id must be a string'],
])('names the invalid line of %j', (text, expected) => {
  expect(() => parseText(text)).toThrow(expected);
});

it('holds out a third of the ids', () => {
  const ids = Array.from({ length: 3000 }, (_, index) => `case-${index}`);

  const heldOutIds = ids.filter((id) => getSplit(id) === 'held-out');

  expect(heldOutIds.length / ids.length).toBeCloseTo(1 / 3, 1);
});
