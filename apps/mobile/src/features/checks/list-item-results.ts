import {
  type CheckReason,
  type CheckResult,
  getHighestLevel,
  isWarningLevel,
  sortBySeverity,
} from '@photo-calorie/domain';
import { listMainSources } from './list-main-sources.ts';

function listSubjects(reason: CheckReason): string[] {
  if (reason.code === 'amount') return listMainSources(reason).map(({ subject }) => subject);
  return reason.code === 'finding' ? [reason.subject] : [];
}

/** Narrows `results` to the warnings that name one item, the most severe first. */
export function listItemResults(results: readonly CheckResult[], itemName: string): CheckResult[] {
  const itemResults = results.map(({ check, reasons }) => {
    const itemReasons = reasons.filter((reason) => listSubjects(reason).includes(itemName));
    return { check, level: getHighestLevel(itemReasons), reasons: itemReasons };
  });
  return sortBySeverity(itemResults.filter(({ level }) => isWarningLevel(level)));
}
