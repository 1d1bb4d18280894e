import { type } from 'arktype';
import { calendarDateSchema } from '../dates/calendar-date.ts';
import { createNumberSchema } from '../text/number-range.ts';

export const LAB_CELL_MAX_LENGTHS = { marker: 80, value: 40, unit: 30, reference: 120 } as const;

/** One row of a report as text, transcribed by the model or typed by the user. */
export const labRowSchema = type({
  marker: type.string.atMostLength(LAB_CELL_MAX_LENGTHS.marker),
  value: type.string.atMostLength(LAB_CELL_MAX_LENGTHS.value),
  unit: type.string.atMostLength(LAB_CELL_MAX_LENGTHS.unit),
  reference: type.string.atMostLength(LAB_CELL_MAX_LENGTHS.reference),
});

const labNumberSchema = createNumberSchema({ min: -1e9, max: 1e9 });

export const labMeasurementSchema = type({
  sampledOn: calendarDateSchema,
  /** The name of a known marker, or the printed name of any other. */
  markerName: labRowSchema.get('marker').atLeastLength(1),
  value: labNumberSchema,
  comparator: "'<' | '<=' | '>' | '>=' | null",
  /** Empty for a value without a unit. */
  unit: labRowSchema.get('unit'),
  /** The range as printed, also when its bounds could not be parsed. */
  referenceText: labRowSchema.get('reference'),
  refLow: labNumberSchema.or('null'),
  refHigh: labNumberSchema.or('null'),
  /** True for ranges such as "< 200", whose bound is outside the range. */
  isRefExclusive: 'boolean',
});

export type LabRow = typeof labRowSchema.infer;
export type LabMeasurement = typeof labMeasurementSchema.infer;
export type LabComparator = NonNullable<LabMeasurement['comparator']>;
export type LabRange = Pick<LabMeasurement, 'refLow' | 'refHigh' | 'isRefExclusive'>;
