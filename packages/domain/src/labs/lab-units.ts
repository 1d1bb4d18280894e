import type { LabMarker } from './lab-markers.ts';

/** Other notations of the same quantity. "G/l" is giga here only for markers that count cells. */
const ALIASES_BY_UNIT: Record<string, string[]> = {
  '10^12/L': ['Mio/µl', 'Mill/µl', 'Million/µl', 'M/µl', '/pl', 'T/l', 'Tpt/l', '10^6/µl'],
  '10^9/L': [
    '/nl',
    'Tsd/µl',
    'Tausend/µl',
    'Thousand/µl',
    'K/µl',
    'G/l',
    'Gpt/l',
    '10^3/µl',
    '1000/µl',
  ],
  '/µL': ['Zellen/µl', 'cells/µl'],
  '': ['Ratio', 'INR'],
  'mg/dL': ['mg%', 'mg/100 ml'],
  'g/dL': ['g%', 'g/100 ml'],
  '%': ['Vol%'],
  fL: ['µm³'],
  'mmol/mol': ['mmol/mol Hb'],
  'mmol/L': ['mval/l', 'mEq/l'],
  'mL/min/1.73m²': ['ml/min/1.73', 'ml/min/1.73qm', 'ml/min/1.73m² KOF'],
  'U/L': ['IU/l', 'IE/l'],
  'µkat/L': ['µmol/(s·l)', 'µmol/(l·s)', 'µmol/s/l', 'µmol/l/s'],
  'mIU/L': ['mU/l', 'mIE/l', 'µIU/ml', 'µU/ml', 'µIE/ml'],
};

function toUnitKey(unit: string): string {
  return (
    unit
      // NFKC turns superscripts into digits and the micro sign into the Greek letter.
      .normalize('NFKC')
      .toLowerCase()
      .replace(/^% ?(?:of|der|des|vom|d\.|hb).*/, '%')
      .replace(/\u03bc|mc(?=g)/g, 'u')
      .replace(/[\s.,()·*^×-]/g, '')
      .replace(/^x?10e?/, '10')
      .replace(/^1\//, '/')
      .replace(/mm3$/, 'ul')
  );
}

/** Only the litre has two spellings. The case of other letters matters: "G/l" is not "g/l". */
export function normalizeLitreSymbol(unit: string): string {
  return unit.replace(/(\/[dmµnp]?|^f)l$/, '$1L');
}

export function listLabUnits(marker: LabMarker): string[] {
  return Object.keys(marker.factorsByUnit);
}

/** Returns the standard spelling of `printedUnit`, or undefined if `marker` has no such unit. */
export function findLabUnit(marker: LabMarker, printedUnit: string): string | undefined {
  const unitKey = toUnitKey(printedUnit);
  return listLabUnits(marker).find((unit) =>
    [unit, ...(ALIASES_BY_UNIT[unit] ?? [])].map(toUnitKey).includes(unitKey),
  );
}

function getScale(marker: LabMarker, unit: string): { factor: number; offset: number } {
  const factor = marker.factorsByUnit[unit];
  if (factor === undefined) throw new RangeError(`unit must be a unit of ${marker.name}`);
  return { factor, offset: marker.offsetsByUnit?.[unit] ?? 0 };
}

function toFirstUnit(marker: LabMarker, value: number, unit: string): number {
  const { factor, offset } = getScale(marker, unit);
  return (value - offset) / factor;
}

export function convertLabValue(
  marker: LabMarker,
  value: number,
  fromUnit: string,
  toUnit: string,
): number {
  if (fromUnit === toUnit) return value;
  const { factor, offset } = getScale(marker, toUnit);
  return toFirstUnit(marker, value, fromUnit) * factor + offset;
}

export function isPlausibleValue(marker: LabMarker, value: number, unit: string): boolean {
  const firstUnitValue = toFirstUnit(marker, value, unit);
  return firstUnitValue >= marker.plausibleRange.min && firstUnitValue <= marker.plausibleRange.max;
}
