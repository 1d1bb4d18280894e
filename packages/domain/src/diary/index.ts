export * from './daily-references.ts';
export * from './day-totals.ts';
export * from './entry-content.ts';
export * from './exercise.ts';
export * from './trends.ts';
export * from './usual-portions.ts';
