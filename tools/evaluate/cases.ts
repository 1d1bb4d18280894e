import { createHash } from 'node:crypto';
import { type } from 'arktype';
import { InputError } from './input-error.ts';

export const SPLITS = ['development', 'held-out'] as const;

export type Split = (typeof SPLITS)[number];
export type CaseSchema<Case> = (value: unknown) => Case | type.errors;

const parseJson = type('string.json.parse');

/** Holds out one case in three. The id decides, so that a case never moves when a file changes. */
export function getSplit(caseId: string): Split {
  const hash = createHash('sha256').update(caseId).digest().readUInt32BE();
  return hash % 3 === 0 ? 'held-out' : 'development';
}

/** Parses UTF-8 JSON Lines. Throws an `InputError` that names the first invalid line. */
export function parseCases<Case>(bytes: Uint8Array, caseSchema: CaseSchema<Case>): Case[] {
  const lines = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];

    const json = parseJson(line);
    if (json instanceof type.errors) {
      throw new InputError(`line ${index + 1} must be one JSON object in UTF-8`);
    }
    const parsedCase = caseSchema(json);
    if (parsedCase instanceof type.errors) {
      throw new InputError(`line ${index + 1}: ${parsedCase.summary.replaceAll('\n', '; ')}`);
    }
    return [parsedCase];
  });
}
