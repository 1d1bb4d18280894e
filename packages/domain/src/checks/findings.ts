import type { Source } from '../foods/food-contents.ts';
import { toFoodReference } from '../foods/food.ts';
import type { Trigger } from '../foods/triggers.ts';
import { sortBySeverity, type WarningLevel } from './check-level.ts';
import type { Concern, Evidence, Finding } from './check-result.ts';
import { hasLowConfidence, type Mention } from './mentions.ts';

/** The level that each trigger gives when it is certain. */
export type TriggerLevels = Partial<Record<Trigger, WarningLevel>>;

export interface TriggerRule {
  triggerLevels: TriggerLevels;
  /** Whether an item below 0.8 confidence is at most Noteworthy and prevents an all-clear. */
  requiresConfidence: boolean;
}

export function getEvidence(
  mention: Mention,
  source: Source,
  requiresConfidence: boolean,
): Evidence {
  if (mention.origin !== 'item') return mention.origin;
  if (!source.isCertain) return 'mayContain';
  if (requiresConfidence && mention.item && hasLowConfidence(mention.item)) return 'uncertainItem';
  return 'contains';
}

interface FindingInput {
  mention: Mention;
  source: Source;
  concern: Concern;
  evidence: Evidence;
  certainLevel: WarningLevel;
}

export function createFinding({
  mention,
  source,
  concern,
  evidence,
  certainLevel,
}: FindingInput): Finding {
  return {
    code: 'finding',
    level: evidence === 'contains' ? certainLevel : 'noteworthy',
    concern,
    evidence,
    subject: mention.subject,
    foodPath: source.foodPath.map(toFoodReference),
    substitute: null,
  };
}

function findInMention(mention: Mention, rule: TriggerRule): Finding[] {
  const findings: Finding[] = [];
  for (const match of mention.textMatch.matches) {
    for (const [trigger, source] of match.triggerSources) {
      const certainLevel = rule.triggerLevels[trigger];
      if (!certainLevel) continue;

      const isCleared = match.clearedTriggers.includes(trigger);
      if (isCleared && !mention.isFromModel) continue;

      const evidence = isCleared
        ? 'unverifiedQualifier'
        : getEvidence(mention, source, rule.requiresConfidence);
      const concern: Concern = { kind: 'trigger', trigger };
      findings.push(createFinding({ mention, source, concern, evidence, certainLevel }));
    }
  }
  return findings;
}

export function findTriggers(mentions: readonly Mention[], rule: TriggerRule): Finding[] {
  const findings: Finding[] = [];
  // This is the hot path of all checks, and flatMap is several times slower.
  for (const mention of mentions) findings.push(...findInMention(mention, rule));
  return findings;
}

/** Both findings have the same concern. */
function repeatsFinding(finding: Finding, earlierFinding: Finding): boolean {
  if (finding.subject === earlierFinding.subject || finding.evidence === 'dishName') return true;
  return finding.evidence === 'note' && finding.foodPath[0]?.id === earlierFinding.foodPath[0]?.id;
}

/**
 * Keeps one finding for each concern and item. A dish name's finding must add a concern, and a
 * note's must add a concern or a food.
 */
export function removeRepeatedFindings(findings: readonly Finding[]): Finding[] {
  const keptFindingsByConcern = new Map<string, Finding[]>();
  return sortBySeverity(findings).filter((finding) => {
    const { concern } = finding;
    const concernKey = concern.kind === 'trigger' ? concern.trigger : concern.text;
    const keptFindings = keptFindingsByConcern.get(concernKey) ?? [];
    if (keptFindings.some((keptFinding) => repeatsFinding(finding, keptFinding))) return false;

    keptFindingsByConcern.set(concernKey, [...keptFindings, finding]);
    return true;
  });
}
