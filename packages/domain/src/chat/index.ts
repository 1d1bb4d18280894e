export * from './acute-symptoms.ts';
export * from './check-answer.ts';
export { parseAnswer } from './parse-answer.ts';
