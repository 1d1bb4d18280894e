import type { Finding } from '@photo-calorie/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

interface ConcernTexts {
  getConcernName: (finding: Finding) => string;
  /** Names each concern once: "wheat and egg". */
  formatConcerns: (findings: readonly Finding[]) => string;
}

export function useConcernTexts(): ConcernTexts {
  const { t } = useTranslation('checks');
  const { formatList } = useFormatters();

  function getConcernName({ concern }: Finding): string {
    return concern.kind === 'trigger' ? t(`triggers.${concern.trigger}`) : concern.text;
  }

  return {
    getConcernName,
    formatConcerns: (findings) => formatList([...new Set(findings.map(getConcernName))]),
  };
}
