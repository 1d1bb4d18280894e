import type { CheckReason, Finding } from '../checks/check-result.ts';

function getFindingKey({ concern, foodPath }: Finding): string {
  return JSON.stringify([concern, foodPath[0]?.id]);
}

/** Lists the findings in notes whose concern and food an item or an earlier note has too. */
export function listRepeatedNoteFindings(reasons: readonly CheckReason[]): CheckReason[] {
  const findings = reasons.filter((reason) => reason.code === 'finding');
  const itemKeys = findings.filter(({ evidence }) => evidence !== 'note').map(getFindingKey);
  const noteFindings = findings.filter(({ evidence }) => evidence === 'note');
  const noteKeys = noteFindings.map(getFindingKey);
  return noteFindings.filter((finding, index) => {
    const key = getFindingKey(finding);
    return itemKeys.includes(key) || noteKeys.indexOf(key) < index;
  });
}
