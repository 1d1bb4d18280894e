import { randomUUID } from 'node:crypto';

export function buildLabValue(overrides = {}) {
  return {
    id: randomUUID(),
    sampledOn: '2027-03-10',
    markerName: 'Glucose',
    value: 92,
    comparator: null,
    unit: 'mg/dL',
    referenceText: '70 - 99',
    refLow: 70,
    refHigh: 99,
    isRefExclusive: false,
    ...overrides,
  };
}

/** Each row is `[marker, value, unit, reference]`. */
export function buildLabReply(rows, samplingDate = '10.03.2027') {
  return {
    samplingDate,
    rows: rows.map(([marker, value, unit = '', reference = '']) => ({
      marker,
      value,
      unit,
      reference,
    })),
  };
}
