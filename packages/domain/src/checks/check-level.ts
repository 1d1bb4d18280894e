/** From the most to the least severe. */
const CHECK_LEVELS = ['critical', 'noteworthy', 'notRated', 'unremarkable'] as const;

export type CheckLevel = (typeof CHECK_LEVELS)[number];
export type WarningLevel = Extract<CheckLevel, 'critical' | 'noteworthy'>;

interface Rated {
  level: CheckLevel;
}

export function isWarningLevel(level: CheckLevel): level is WarningLevel {
  return level === 'critical' || level === 'noteworthy';
}

export function isMoreSevere(level: CheckLevel, otherLevel: CheckLevel): boolean {
  return CHECK_LEVELS.indexOf(level) < CHECK_LEVELS.indexOf(otherLevel);
}

export function sortBySeverity<Value extends Rated>(values: readonly Value[]): Value[] {
  return [...values].sort(
    (left, right) => CHECK_LEVELS.indexOf(left.level) - CHECK_LEVELS.indexOf(right.level),
  );
}

export function getHighestLevel(values: readonly Rated[]): CheckLevel {
  return sortBySeverity(values)[0]?.level ?? 'unremarkable';
}
