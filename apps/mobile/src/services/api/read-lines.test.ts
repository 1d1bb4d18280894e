import { ReadableStream } from 'node:stream/web';
import { readLines } from './read-lines.ts';

async function readByteByByte(text) {
  const lines = [];
  const chunks = [...Buffer.from(text)].map((byte) => Uint8Array.of(byte));
  await readLines(ReadableStream.from(chunks), (line) => lines.push(line));
  return lines;
}

describe('readLines', () => {
  it('joins lines and characters that span chunks', async () => {
    expect(await readByteByByte('Nüsse\n🥜\n')).toEqual(['Nüsse', '🥜']);
  });

  it('drops a truncated last line', async () => {
    expect(await readByteByByte('{}\n{"ty')).toEqual(['{}']);
  });
});
