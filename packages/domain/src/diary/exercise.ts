export const EXERCISE_ACTIVITIES = [
  'walking',
  'running',
  'cycling',
  'swimming',
  'strength',
  'hiking',
  'yoga',
  'other',
] as const;

export type ExerciseActivity = (typeof EXERCISE_ACTIVITIES)[number];

// Approximate metabolic equivalents (MET) at moderate effort.
const KCAL_PER_KG_AND_HOUR: Record<ExerciseActivity, number> = {
  walking: 3.5,
  running: 9,
  cycling: 7,
  swimming: 6,
  strength: 4,
  hiking: 6,
  yoga: 2.5,
  other: 4,
};

export function estimateBurnedKcal(
  activity: ExerciseActivity,
  minutes: number,
  weightKg: number,
): number {
  return Math.round((KCAL_PER_KG_AND_HOUR[activity] * weightKg * minutes) / 60);
}
