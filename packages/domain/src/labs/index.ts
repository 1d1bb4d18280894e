export * from './lab-draft.ts';
export { getLabMarker } from './lab-markers.ts';
export { formatLabValue } from './lab-numbers.ts';
export { getRangePosition } from './lab-range.ts';
export * from './lab-series.ts';
export { listLabUnits } from './lab-units.ts';
export {
  LAB_CELL_MAX_LENGTHS,
  type LabMeasurement,
  labMeasurementSchema,
  type LabRow,
  labRowSchema,
} from './lab-value.ts';
export * from './marker-names.ts';
export * from './parse-lab-row.ts';
export * from './parse-sampling-date.ts';
