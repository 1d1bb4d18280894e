import { KCAL_PER_GRAM } from '../nutrients/nutrients.ts';

export const MACRO_KEYS = ['protein', 'carbs', 'fat', 'fibre'] as const;

export type MacroKey = (typeof MACRO_KEYS)[number];

const ENERGY_SHARES = { protein: 0.2, carbs: 0.5, fat: 0.3 };
const FIBRE_TARGET_GRAMS = 30;

export function calculateMacroTargetGrams(targetKcal: number): Record<MacroKey, number> {
  return {
    protein: Math.round((targetKcal * ENERGY_SHARES.protein) / KCAL_PER_GRAM.protein),
    carbs: Math.round((targetKcal * ENERGY_SHARES.carbs) / KCAL_PER_GRAM.carbs),
    fat: Math.round((targetKcal * ENERGY_SHARES.fat) / KCAL_PER_GRAM.fat),
    fibre: FIBRE_TARGET_GRAMS,
  };
}
