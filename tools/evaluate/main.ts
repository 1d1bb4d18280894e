import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ConfigError } from '@photo-calorie/api/src/config.ts';
import { type Split, SPLITS } from './cases.ts';
import { InputError, withInputError } from './input-error.ts';
import { formatScore } from './scores.ts';
import { type Report, runSuite } from './suite.ts';
import { allergensSuite } from './suites/allergens.ts';
import { checksSuite } from './suites/checks.ts';
import { labsSuite } from './suites/labs.ts';
import { recipesSuite } from './suites/recipes.ts';
import { scansSuite } from './suites/scans.ts';

const RUNNERS_BY_SUITE = new Map<string, (filePath: string, split?: Split) => Promise<Report>>([
  ['checks', (filePath, split) => runSuite(checksSuite, filePath, split)],
  ['allergens', (filePath, split) => runSuite(allergensSuite, filePath, split)],
  ['recipes', (filePath, split) => runSuite(recipesSuite, filePath, split)],
  ['scans', (filePath, split) => runSuite(scansSuite, filePath, split)],
  ['labs', (filePath, split) => runSuite(labsSuite, filePath, split)],
]);

const SUITE_NAMES = [...RUNNERS_BY_SUITE.keys()];
const USAGE = `usage: npm run evaluate -- ${SUITE_NAMES.join('|')} <file> [--output <file>] [--split ${SPLITS.join('|')}]`;

function parseCommandLine(): {
  positionals: string[];
  values: { output?: string; split?: string };
} {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { output: { type: 'string' }, split: { type: 'string' } },
    });
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${USAGE}`, { cause: error });
  }
}

function printScores({ sections }: Report): void {
  for (const { title, caseCount, scores } of sections) {
    console.log(`${title}: ${caseCount} cases`);
    for (const [name, score] of Object.entries(scores)) {
      console.log(`  ${name}: ${formatScore(score)}`);
    }
  }
}

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseCommandLine();
  const [suiteName, filePath, ...extraArguments] = positionals;
  if (!suiteName || !filePath || extraArguments.length > 0) throw new InputError(USAGE);

  const runSelectedSuite = RUNNERS_BY_SUITE.get(suiteName);
  if (!runSelectedSuite) {
    throw new InputError(`suite must be one of ${SUITE_NAMES.join(', ')}, received ${suiteName}`);
  }
  const split = SPLITS.find((name) => name === values.split);
  if (split !== values.split) {
    throw new InputError(`--split must be ${SPLITS.join(' or ')}, received ${values.split}`);
  }

  const report = await runSelectedSuite(filePath, split);
  if (values.output !== undefined) {
    const text = report.resultLines.map((line) => `${JSON.stringify(line)}\n`).join('');
    await withInputError('cannot write --output', writeFile(values.output, text));
  }
  printScores(report);
}

try {
  await runEvaluation();
} catch (error) {
  if (!(error instanceof InputError || error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
