import type { NumberRange } from '../text/number-range.ts';

export interface LabMarker {
  /** The stored name, which is also the English label. */
  name: string;
  germanName: string;
  aliases: string[];
  /** A value in a unit is the value in the first unit times the factor, plus the offset. */
  factorsByUnit: Record<string, number>;
  offsetsByUnit?: Record<string, number>;
  /** In the first unit. It detects misread numbers, is no reference range and is never shown. */
  plausibleRange: NumberRange;
}

const CELL_COUNT_UNITS = { '10^9/L': 1, '/µL': 1000 };
const CHOLESTEROL_UNITS = { 'mg/dL': 1, 'mmol/L': 0.02586 };
const ENZYME_UNITS = { 'U/L': 1, 'µkat/L': 1 / 60 };

export const LAB_MARKERS: readonly LabMarker[] = [
  {
    name: 'Hemoglobin',
    germanName: 'Hämoglobin',
    aliases: ['Hb', 'HGB'],
    factorsByUnit: { 'g/dL': 1, 'mmol/L': 0.6206, 'g/L': 10 },
    plausibleRange: { min: 3, max: 25 },
  },
  {
    name: 'Hematocrit',
    germanName: 'Hämatokrit',
    aliases: ['Hkt', 'HK', 'HCT', 'Haematocrit'],
    factorsByUnit: { '%': 1, 'L/L': 0.01 },
    plausibleRange: { min: 10, max: 75 },
  },
  {
    name: 'Red blood cells',
    germanName: 'Erythrozyten',
    aliases: ['Ery', 'Erys', 'RBC', 'Erythrocytes', 'Erythrozytenzahl', 'Red blood cell count'],
    factorsByUnit: { '10^12/L': 1 },
    plausibleRange: { min: 1, max: 10 },
  },
  {
    name: 'White blood cells',
    germanName: 'Leukozyten',
    aliases: ['Leuko', 'Leukos', 'WBC', 'Leukocytes', 'Leukozytenzahl', 'White blood cell count'],
    factorsByUnit: CELL_COUNT_UNITS,
    plausibleRange: { min: 0.3, max: 300 },
  },
  {
    name: 'Platelets',
    germanName: 'Thrombozyten',
    aliases: ['Thrombo', 'Thrombos', 'PLT', 'Thrombocytes', 'Thrombozytenzahl', 'Platelet count'],
    factorsByUnit: CELL_COUNT_UNITS,
    plausibleRange: { min: 5, max: 2500 },
  },
  {
    name: 'MCV',
    germanName: 'MCV',
    aliases: ['Mittleres Zellvolumen', 'Mittleres Erythrozytenvolumen', 'Mean corpuscular volume'],
    factorsByUnit: { fL: 1 },
    plausibleRange: { min: 45, max: 150 },
  },
  {
    name: 'Glucose',
    germanName: 'Glukose',
    aliases: [
      'Blutzucker',
      'BZ',
      'NBZ',
      'Nüchternblutzucker',
      'Nüchternglukose',
      'Blutglukose',
      'Blood sugar',
      'GLU',
    ],
    factorsByUnit: { 'mg/dL': 1, 'mmol/L': 0.05551 },
    plausibleRange: { min: 20, max: 1500 },
  },
  {
    name: 'HbA1c',
    germanName: 'HbA1c',
    aliases: [
      'Langzeitzucker',
      'Langzeitblutzucker',
      'Hb A1c',
      'Hämoglobin A1c',
      'Hemoglobin A1c',
      'A1c',
    ],
    factorsByUnit: { '%': 1, 'mmol/mol': 10.93 },
    offsetsByUnit: { 'mmol/mol': -23.5 },
    plausibleRange: { min: 3, max: 20 },
  },
  {
    name: 'Total cholesterol',
    germanName: 'Gesamtcholesterin',
    aliases: ['Cholesterin', 'CHOL'],
    factorsByUnit: CHOLESTEROL_UNITS,
    plausibleRange: { min: 40, max: 1500 },
  },
  {
    name: 'LDL cholesterol',
    germanName: 'LDL-Cholesterin',
    aliases: ['LDL', 'LDL-C', 'LDL-Chol'],
    factorsByUnit: CHOLESTEROL_UNITS,
    plausibleRange: { min: 10, max: 1000 },
  },
  {
    name: 'HDL cholesterol',
    germanName: 'HDL-Cholesterin',
    aliases: ['HDL', 'HDL-C', 'HDL-Chol'],
    factorsByUnit: CHOLESTEROL_UNITS,
    plausibleRange: { min: 5, max: 200 },
  },
  {
    name: 'Triglycerides',
    germanName: 'Triglyzeride',
    aliases: ['TG', 'TRIG', 'Neutralfette'],
    factorsByUnit: { 'mg/dL': 1, 'mmol/L': 0.01129 },
    plausibleRange: { min: 15, max: 10000 },
  },
  {
    name: 'Uric acid',
    germanName: 'Harnsäure',
    aliases: ['HS', 'Urat', 'Urate'],
    factorsByUnit: { 'mg/dL': 1, 'µmol/L': 59.48 },
    plausibleRange: { min: 0.5, max: 25 },
  },
  {
    name: 'Urea',
    germanName: 'Harnstoff',
    aliases: ['HST'],
    factorsByUnit: { 'mg/dL': 1, 'mmol/L': 0.1665 },
    plausibleRange: { min: 3, max: 500 },
  },
  {
    name: 'Creatinine',
    germanName: 'Kreatinin',
    aliases: ['Krea'],
    factorsByUnit: { 'mg/dL': 1, 'µmol/L': 88.4 },
    plausibleRange: { min: 0.1, max: 25 },
  },
  {
    name: 'eGFR',
    germanName: 'eGFR',
    aliases: ['GFR', 'Glomeruläre Filtrationsrate'],
    factorsByUnit: { 'mL/min/1.73m²': 1 },
    plausibleRange: { min: 2, max: 200 },
  },
  {
    name: 'ALT',
    germanName: 'GPT (ALT)',
    aliases: ['GPT', 'ALAT', 'SGPT', 'Alanin-Aminotransferase'],
    factorsByUnit: ENZYME_UNITS,
    plausibleRange: { min: 2, max: 10000 },
  },
  {
    name: 'AST',
    germanName: 'GOT (AST)',
    aliases: ['GOT', 'ASAT', 'SGOT', 'Aspartat-Aminotransferase'],
    factorsByUnit: ENZYME_UNITS,
    plausibleRange: { min: 2, max: 10000 },
  },
  {
    name: 'GGT',
    germanName: 'Gamma-GT',
    aliases: ['γ-GT', 'γGT', 'g-GT', 'y-GT', 'Gamma-Glutamyltransferase'],
    factorsByUnit: ENZYME_UNITS,
    plausibleRange: { min: 2, max: 5000 },
  },
  {
    name: 'Alkaline phosphatase',
    germanName: 'Alkalische Phosphatase',
    aliases: ['Alk. Phosphatase', 'AP', 'ALP'],
    factorsByUnit: ENZYME_UNITS,
    plausibleRange: { min: 5, max: 5000 },
  },
  {
    name: 'Total bilirubin',
    germanName: 'Bilirubin gesamt',
    aliases: ['Bili', 'Gesamtbilirubin'],
    factorsByUnit: { 'mg/dL': 1, 'µmol/L': 17.1 },
    plausibleRange: { min: 0.05, max: 50 },
  },
  {
    name: 'CRP',
    germanName: 'CRP',
    aliases: ['C-reaktives Protein', 'C-reactive protein'],
    factorsByUnit: { 'mg/L': 1, 'mg/dL': 0.1 },
    plausibleRange: { min: 0.05, max: 600 },
  },
  {
    name: 'TSH',
    germanName: 'TSH',
    aliases: ['Thyreotropin', 'Thyrotropin'],
    factorsByUnit: { 'mIU/L': 1 },
    plausibleRange: { min: 0.001, max: 200 },
  },
  {
    name: 'Ferritin',
    germanName: 'Ferritin',
    aliases: ['FERR'],
    factorsByUnit: { 'ng/mL': 1, 'µg/L': 1 },
    plausibleRange: { min: 2, max: 20000 },
  },
  {
    name: 'Vitamin D (25-OH)',
    germanName: 'Vitamin D (25-OH)',
    aliases: ['Vitamin D', 'Vitamin D3', '25-OH-Vitamin D3', '25-OH-D', '25-OH-D3', 'Calcidiol'],
    factorsByUnit: { 'ng/mL': 1, 'nmol/L': 2.496, 'µg/L': 1 },
    plausibleRange: { min: 2, max: 250 },
  },
  {
    name: 'Vitamin B12',
    germanName: 'Vitamin B12',
    aliases: ['Cobalamin', 'B12', 'Vitamin B 12'],
    factorsByUnit: { 'pg/mL': 1, 'pmol/L': 0.738, 'ng/L': 1 },
    plausibleRange: { min: 30, max: 10000 },
  },
  {
    name: 'Sodium',
    germanName: 'Natrium',
    aliases: ['Na'],
    factorsByUnit: { 'mmol/L': 1 },
    plausibleRange: { min: 100, max: 190 },
  },
  {
    name: 'Potassium',
    germanName: 'Kalium',
    aliases: ['K'],
    factorsByUnit: { 'mmol/L': 1 },
    plausibleRange: { min: 1.5, max: 10 },
  },
  {
    name: 'INR',
    germanName: 'INR',
    aliases: ['International normalized ratio'],
    factorsByUnit: { '': 1 },
    plausibleRange: { min: 0.5, max: 12 },
  },
  {
    name: 'Prothrombin time (Quick)',
    germanName: 'Quick-Wert',
    aliases: ['TPZ', 'Thromboplastinzeit'],
    factorsByUnit: { '%': 1 },
    plausibleRange: { min: 3, max: 180 },
  },
];

export function getLabMarker(markerName: string): LabMarker | undefined {
  return LAB_MARKERS.find(({ name }) => name === markerName);
}
