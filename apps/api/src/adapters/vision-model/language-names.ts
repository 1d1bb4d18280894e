import type { Language } from '@photo-calorie/domain';

export const LANGUAGE_NAMES: Record<Language, string> = { de: 'German', en: 'English' };
