import type { diary as english } from '../en/diary.ts';

export const diary: typeof english = {};
