import type { Finding } from '@photo-calorie/domain';

export type FindingGroup = [Finding, ...Finding[]];

/** Groups keep the order of their first findings. Hermes has no Map.groupBy. */
export function groupFindings(
  findings: readonly Finding[],
  getKey: (finding: Finding) => string,
): FindingGroup[] {
  const groupsByKey = new Map<string, FindingGroup>();
  for (const finding of findings) {
    const key = getKey(finding);
    const group = groupsByKey.get(key);
    if (group) group.push(finding);
    else groupsByKey.set(key, [finding]);
  }
  return [...groupsByKey.values()];
}
