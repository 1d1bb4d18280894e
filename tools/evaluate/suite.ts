import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { FoodCatalog } from '@photo-calorie/domain';
import { loadFoodCatalog } from '@photo-calorie/domain/catalog';
import { type CaseSchema, getSplit, parseCases, type Split } from './cases.ts';
import { InputError, withInputError } from './input-error.ts';
import type { Scores } from './scores.ts';

export interface SuiteContext {
  catalog: FoodCatalog;
  /** The directory of the case file, to which a case's paths are relative. */
  caseDirectory: string;
}

export interface Outcome<Case, Result> {
  testCase: Case;
  result: Result;
}

export interface Suite<Case extends { id: string }, Result> {
  /** Expected labels are optional: a case without them gets a result line, but is not scored. */
  caseSchema: CaseSchema<Case>;
  runCase: (testCase: Case, context: SuiteContext) => Result | Promise<Result>;
  scoreOutcomes: (outcomes: Outcome<Case, Result>[]) => Scores;
}

export interface Report {
  resultLines: object[];
  sections: { title: string; caseCount: number; scores: Scores }[];
}

/** Without `split`, runs all cases and scores the held-out third a second time on its own. */
export async function runSuite<Case extends { id: string }, Result>(
  suite: Suite<Case, Result>,
  filePath: string,
  split?: Split,
): Promise<Report> {
  const bytes = await withInputError('cannot read the case file', readFile(filePath));
  const cases = parseCases(bytes, suite.caseSchema);
  if (cases.length === 0) throw new InputError(`${filePath} must hold at least one case`);

  const context = { catalog: loadFoodCatalog(), caseDirectory: dirname(filePath) };
  const outcomes: Outcome<Case, Result>[] = [];
  for (const testCase of cases.filter(({ id }) => !split || getSplit(id) === split)) {
    outcomes.push({ testCase, result: await suite.runCase(testCase, context) });
  }

  const heldOutOutcomes = outcomes.filter(({ testCase }) => getSplit(testCase.id) === 'held-out');
  const outcomesByTitle = split
    ? { [split]: outcomes }
    : { all: outcomes, 'held-out': heldOutOutcomes };
  return {
    resultLines: outcomes.map(({ testCase, result }) => ({ id: testCase.id, ...result })),
    sections: Object.entries(outcomesByTitle).map(([title, sectionOutcomes]) => ({
      title,
      caseCount: sectionOutcomes.length,
      scores: suite.scoreOutcomes(sectionOutcomes),
    })),
  };
}
