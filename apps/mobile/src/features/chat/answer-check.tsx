import { checkAnswer, type FoodCatalog, type HealthProfile } from '@photo-calorie/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { SPACING } from '../../theme/theme.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { LevelBadge } from '../checks/level-badge.tsx';

export interface AnswerCheckProps {
  answer: string;
  profile: HealthProfile;
  catalog: FoodCatalog;
}

/** The allergy card of an answer. Without a finding it is compact, so that warnings stand out. */
export function AnswerCheck({ answer, profile, catalog }: AnswerCheckProps): ReactNode {
  const { t } = useTranslation(['chat', 'checks']);
  const result = useMemo(() => checkAnswer(answer, profile, catalog), [answer, profile, catalog]);

  if (result.reasons.length > 0) {
    return (
      <Column gap="sm">
        <CheckCard result={result} />
        <AppText variant="caption" color="textMuted">
          {t('check.scope')}
        </AppText>
      </Column>
    );
  }

  const title = t('checks:names.allergy');
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row
        accessible
        role="heading"
        aria-label={`${title}: ${t(`checks:levels.${result.level}`)}`}
        justify="space-between"
        wraps
      >
        <AppText variant="label">{title}</AppText>
        <LevelBadge level={result.level} />
      </Row>
      <AppText variant="caption" color="textMuted">
        {t(result.level === 'unremarkable' ? 'check.noAllergies' : 'check.notRated')}
      </AppText>
    </Card>
  );
}
