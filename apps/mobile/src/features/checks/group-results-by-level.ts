import type { CheckKind, CheckLevel, CheckResult } from '@photo-calorie/domain';
import { groupByKey } from './group-by-key.ts';

interface LevelGroup {
  level: CheckLevel;
  checks: CheckKind[];
}

/** Keeps the order of `results`. Unremarkable is omitted unless it is the only level. */
export function groupResultsByLevel(results: readonly CheckResult[]): LevelGroup[] {
  const groups = groupByKey(results, ({ level }) => level).map((group) => ({
    level: group[0].level,
    checks: group.map(({ check }) => check),
  }));
  return groups.length > 1 ? groups.filter(({ level }) => level !== 'unremarkable') : groups;
}
