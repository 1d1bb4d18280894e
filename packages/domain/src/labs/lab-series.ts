import { getLabMarker } from './lab-markers.ts';
import { convertLabValue, listLabUnits } from './lab-units.ts';
import type { LabMeasurement } from './lab-value.ts';

/** Values that share one axis. */
export interface LabSeries {
  /** Its unit is the axis's unit, and its printed range is the one to draw. */
  latest: LabMeasurement;
  /** Ascending by date. */
  points: Pick<LabMeasurement, 'sampledOn' | 'value' | 'comparator'>[];
  hasConvertedValues: boolean;
}

/** Splits one marker's values into series. A unit without a known conversion gets its own. */
export function listLabSeries(measurements: readonly LabMeasurement[]): LabSeries[] {
  const newestFirst = [...measurements].sort((left, right) =>
    right.sampledOn.localeCompare(left.sampledOn),
  );
  // The key of all convertible units is null.
  const seriesByUnit = new Map<string | null, LabSeries>();

  for (const measurement of newestFirst) {
    const { markerName, sampledOn, comparator, unit } = measurement;
    const marker = getLabMarker(markerName);
    const isConvertible = marker !== undefined && listLabUnits(marker).includes(unit);
    const unitKey = isConvertible ? null : unit;
    const series = seriesByUnit.get(unitKey) ?? {
      latest: measurement,
      points: [],
      hasConvertedValues: false,
    };
    const value = isConvertible
      ? convertLabValue(marker, measurement.value, unit, series.latest.unit)
      : measurement.value;

    series.points.unshift({ sampledOn, value, comparator });
    series.hasConvertedValues ||= unit !== series.latest.unit;
    seriesByUnit.set(unitKey, series);
  }
  return [...seriesByUnit.values()];
}

export function listLatestMeasurements(measurements: readonly LabMeasurement[]): LabMeasurement[] {
  const latestByMarker = new Map<string, LabMeasurement>();
  for (const measurement of measurements) {
    const latest = latestByMarker.get(measurement.markerName);
    if (!latest || measurement.sampledOn > latest.sampledOn) {
      latestByMarker.set(measurement.markerName, measurement);
    }
  }
  return [...latestByMarker.values()];
}
