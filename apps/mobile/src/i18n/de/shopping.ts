import type { shopping as english } from '../en/shopping.ts';

export const shopping: typeof english = {};
