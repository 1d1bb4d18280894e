import { matchFoods } from '../src/matching/match-foods.ts';
import { buildMeal, catalog, runCheck } from './builders.ts';

export function listFoodIds(text) {
  return matchFoods(text, catalog).matches.map(({ food }) => food.id);
}

export function getAllergyLevel(name, allergen) {
  return runCheck('allergy', buildMeal([{ name }]), { allergens: [allergen] }).level;
}

export function getPresence(text, trigger) {
  const sources = matchFoods(text, catalog)
    .matches.filter(({ clearedTriggers }) => !clearedTriggers.includes(trigger))
    .flatMap(({ triggerSources }) => triggerSources.get(trigger) ?? []);
  if (sources.length === 0) return 'absent';
  return sources.some(({ isCertain }) => isCertain) ? 'certain' : 'possible';
}
