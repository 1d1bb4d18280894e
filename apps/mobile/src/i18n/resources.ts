import * as de from './de/index.ts';
import * as en from './en/index.ts';

/** One namespace a feature. Each German file has the English one's type, so their keys are equal. */
export const RESOURCES = { en, de: de satisfies typeof en };
