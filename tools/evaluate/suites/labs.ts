import { getLabMarker, labRowSchema, parseLabRow } from '@photo-calorie/domain';
import { type } from 'arktype';
import { scoreShare } from '../scores.ts';
import type { Suite } from '../suite.ts';

const NUMBER_FIELDS = ['value', 'refLow', 'refHigh'] as const;
const RESULT_FIELDS = ['markerName', 'comparator', 'unit', ...NUMBER_FIELDS] as const;

const resultSchema = type({
  markerName: 'string | null',
  value: 'number | null',
  comparator: 'string | null',
  unit: 'string | null',
  refLow: 'number | null',
  refHigh: 'number | null',
});

const caseSchema = labRowSchema.merge({ id: 'string', 'expected?': resultSchema });

export const labsSuite: Suite<typeof caseSchema.infer, typeof resultSchema.infer> = {
  caseSchema,

  runCase(row) {
    const { markerName, value, comparator, unit, refLow, refHigh } = parseLabRow(row);
    // A result line has null for an unknown marker and for a missing unit.
    return {
      markerName: getLabMarker(markerName)?.name ?? null,
      value,
      comparator,
      unit: unit || null,
      refLow,
      refHigh,
    };
  },

  scoreOutcomes(outcomes) {
    const rows = outcomes.flatMap(({ testCase: { expected }, result }) =>
      expected ? { expected, result } : [],
    );
    return {
      'exact rows': scoreShare(rows, ({ expected, result }) =>
        RESULT_FIELDS.every((field) => result[field] === expected[field]),
      ),
      // A number that is left for the user to enter is missing, not wrong.
      'rows with a wrong number': scoreShare(rows, ({ expected, result }) =>
        NUMBER_FIELDS.some((field) => result[field] !== null && result[field] !== expected[field]),
      ),
    };
  },
};
