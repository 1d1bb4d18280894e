import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runSuite } from './suite.ts';
import { allergensSuite } from './suites/allergens.ts';
import { checksSuite } from './suites/checks.ts';
import { recipesSuite } from './suites/recipes.ts';
import { scansSuite } from './suites/scans.ts';

// A developer's own VISION_MODEL_URL must not reach the tests.
vi.mock('@photo-calorie/api/dev/dev-config.ts', () => ({ loadDevConfig: () => ({ model: null }) }));

const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';

async function runCases(suite, cases) {
  const directory = await mkdtemp(join(tmpdir(), 'evaluate-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'cases.jsonl');
  await writeFile(filePath, cases.map((testCase) => JSON.stringify(testCase)).join('\n'));
  await writeFile(join(directory, 'photo.png'), PIXEL_PNG_BASE64, 'base64');

  const { resultLines, sections } = await runSuite(suite, filePath);
  return { resultLines, scores: sections[0].scores };
}

describe('checks', () => {
  const profile = { allergens: ['milk'], conditions: [], medications: ['anticoagulant'] };
  const spinachCase = { id: 'a', name: 'Spinat', grams: 20, profile, check: 'allergy' };

  it('rates the given grams', async () => {
    const { resultLines } = await runCases(checksSuite, [{ ...spinachCase, check: 'medication' }]);

    expect(resultLines).toEqual([{ id: 'a', level: 'noteworthy' }]);
  });

  it('scores an unexpected all-clear', async () => {
    const { scores } = await runCases(checksSuite, [
      { ...spinachCase, expectedLevels: ['critical'] },
      { ...spinachCase, expectedLevels: ['noteworthy', 'unremarkable'] },
    ]);

    expect(Object.values(scores).map(({ basis }) => basis)).toEqual(['1 of 2', '1 of 1']);
  });

  it('refuses a check that the profile does not activate', async () => {
    await expect(runCases(checksSuite, [{ ...spinachCase, check: 'gout' }])).rejects.toThrow(
      'case a: check must be active for its profile, received gout',
    );
  });
});

describe('allergens', () => {
  it.each([
    ['Reis mit Butter', { milk: 'critical', fish: 'unremarkable' }],
    ['', { milk: 'notRated', fish: 'notRated' }],
  ])('rates each allergen of %j on its own', async (text, levelsByAllergen) => {
    const { resultLines } = await runCases(allergensSuite, [{ id: 'a', text }]);

    expect(resultLines).toMatchObject([{ id: 'a', levelsByAllergen }]);
  });
});

describe('recipes', () => {
  const recipeCase = { id: 'a', servings: 2, ingredientLines: ['100 g Zucker', '1 Xylqz'] };

  it('sums the resolved lines for one serving', async () => {
    const { resultLines } = await runCases(recipesSuite, [recipeCase]);

    expect(resultLines).toMatchObject([
      { id: 'a', nutrientsPerServing: { kcal: 200 }, unresolvedLines: ['1 Xylqz'] },
    ]);
  });

  it('scores the lines and the kcal', async () => {
    const { scores } = await runCases(recipesSuite, [{ ...recipeCase, expected: { kcal: 250 } }]);

    expect(scores).toMatchObject({
      'lines resolved': { value: 0.5 },
      'median kcal error': { value: 0.2 },
    });
  });
});

describe('scans', () => {
  const recordedItems = [{ name: 'Butter', grams: 10, kcal: 70 }];
  const scanCase = { id: 'a', photo: 'photo.png', recordedItems };

  it('rates the recorded items as certain', async () => {
    const { resultLines } = await runCases(scansSuite, [scanCase]);

    expect(resultLines).toMatchObject([
      { status: 'done', nutrientTotals: { kcal: 70 }, levelsByAllergen: { milk: 'critical' } },
    ]);
  });

  it('counts all kcal of a failed scan as an error', async () => {
    const failedCase = { ...scanCase, recordedItems: [], expected: { kcal: 300 } };

    const { scores } = await runCases(scansSuite, [failedCase]);

    expect(scores['kcal error'].value).toBe(1);
  });

  it('names a missing photo', async () => {
    await expect(runCases(scansSuite, [{ ...scanCase, photo: 'other.png' }])).rejects.toThrow(
      'case a: cannot load photo other.png',
    );
  });
});
