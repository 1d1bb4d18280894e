import type { CheckResult, Finding } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { groupByKey } from './group-by-key.ts';
import { useConcernTexts } from './use-concern-texts.ts';

/** From the most to the least certain. */
const CERTAINTIES = ['contains', 'mayContain', 'crossReaction'] as const;

function getCertainty({ evidence }: Finding): (typeof CERTAINTIES)[number] {
  return evidence === 'contains' || evidence === 'crossReaction' ? evidence : 'mayContain';
}

function compareCertainty(left: Finding, right: Finding): number {
  return CERTAINTIES.indexOf(getCertainty(left)) - CERTAINTIES.indexOf(getCertainty(right));
}

/** Returns a function that names each allergen of a result once, with its most certain finding. */
export function useAllergySummaryText(): (result: CheckResult) => string {
  const { t } = useTranslation('checks');
  const { getConcernName, formatConcerns } = useConcernTexts();

  return ({ level, reasons }) => {
    if (level === 'notRated' || level === 'unremarkable') return t(`summary.${level}`);

    const findings = reasons.filter((reason) => reason.code === 'finding').sort(compareCertainty);
    const mostCertainFindings = groupByKey(findings, getConcernName).map(([finding]) => finding);
    return groupByKey(mostCertainFindings, getCertainty)
      .map((group) => t(`summary.${getCertainty(group[0])}`, { concern: formatConcerns(group) }))
      .join('\n');
  };
}
