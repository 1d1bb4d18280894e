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

/** Keeps one finding for each concern and item, and the dish name's only if no item has it. */
export function removeRepeatedFindings(findings: readonly Finding[]): Finding[] {
  const subjectsByConcern = new Map<string, Set<string>>();
  return sortBySeverity(findings).filter(({ concern, subject, evidence }) => {
    const concernKey = concern.kind === 'trigger' ? concern.trigger : concern.text;
    const subjects = subjectsByConcern.get(concernKey) ?? new Set();
    const isRepeated = subjects.has(subject) || (evidence === 'dishName' && subjects.size > 0);
    subjectsByConcern.set(concernKey, subjects.add(subject));
    return !isRepeated;
  });
}
