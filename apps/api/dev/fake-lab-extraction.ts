import type { LabExtraction } from '../src/adapters/vision-model/extract-lab-values.ts';

/** The same page for every photo. Its first row says so, and having no number is never saved. */
export function createFakeLabReply(): LabExtraction {
  return {
    samplingDate: '01.01.2020',
    rows: [
      {
        marker: 'SAMPLE REPORT, not read from your photo',
        value: 'sample',
        unit: '',
        reference: '',
      },
      { marker: 'Sample marker', value: '12,3', unit: 'mg/l', reference: '10 - 20' },
      { marker: 'Hämoglobin', value: '11,1 -', unit: 'g/dl', reference: '12,0 - 16,0' },
      { marker: 'Leukozyten', value: '5.555', unit: '/µl', reference: '4.000 - 10.000' },
      { marker: 'Cholesterin gesamt', value: '222 +', unit: 'mg/dl', reference: 'bis 200' },
      { marker: 'CRP', value: '<0,5', unit: 'mg/dl', reference: '<0,5' },
      { marker: 'Ambiguous sample marker', value: '1.234', unit: 'U/l', reference: '' },
    ],
  };
}
