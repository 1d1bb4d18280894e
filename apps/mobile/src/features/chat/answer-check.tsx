import {
  type CheckResult,
  hasUncheckedHealthDetails,
  type HealthProfile,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { SPACING } from '../../theme/theme.ts';
import { CheckCard } from '../checks/check-card.tsx';
import { LevelBadge } from '../checks/level-badge.tsx';

interface AnswerCheckProps {
  result: CheckResult;
  profile: HealthProfile;
}

/** Compact, so that warnings stand out. */
function NotRatedCard(): ReactNode {
  const { t } = useTranslation(['chat', 'checks']);
  const title = t('checks:names.allergy');
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row
        accessible
        role="heading"
        aria-label={`${title}: ${t('checks:levels.notRated')}`}
        justify="space-between"
        wraps
      >
        <AppText variant="label">{title}</AppText>
        <LevelBadge level="notRated" />
      </Row>
      <AppText variant="caption" color="textMuted">
        {t('check.notRated')}
      </AppText>
    </Card>
  );
}

/** Without allergies there is no card: a green badge would seem to approve the whole answer. */
export function AnswerCheck({ result, profile }: AnswerCheckProps): ReactNode {
  const { t } = useTranslation('chat');
  const hasReasons = result.reasons.length > 0;
  const notes = [
    hasReasons && t('check.scope'),
    result.level === 'unremarkable' && t('check.noAllergies'),
    hasUncheckedHealthDetails(profile) && t('check.allergiesOnly'),
  ].filter(Boolean);

  return (
    <Column gap="sm">
      {hasReasons && <CheckCard result={result} />}
      {!hasReasons && result.level === 'notRated' && <NotRatedCard />}
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
    </Column>
  );
}
