import {
  type CheckReason,
  type CheckResult,
  type Finding,
  isWarningLevel,
} from '@photo-calorie/domain';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Row } from '../../components/layout.tsx';
import { useColors } from '../../theme/theme.ts';
import { LevelBadge } from './level-badge.tsx';
import { ReasonView } from './reason-view.tsx';

const COLLAPSED_DOUBT_COUNT = 2;

/** Only doubts collapse. A finding is never hidden behind a tap. */
function listCollapsedReasons({ level, reasons }: CheckResult): CheckReason[] {
  const doubts = reasons.filter((reason) => reason.level === 'notRated');
  return doubts.slice(isWarningLevel(level) ? 0 : COLLAPSED_DOUBT_COUNT);
}

interface CheckCardProps {
  result: CheckResult;
  /** A control below a finding, such as the button that applies its substitute. */
  renderFindingAction?: (finding: Finding) => ReactNode;
}

export function CheckCard({ result, renderFindingAction }: CheckCardProps): ReactNode {
  const { check, level, reasons } = result;
  const { t } = useTranslation('checks');
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenReasons = isExpanded ? [] : listCollapsedReasons(result);
  const checkName = t(`names.${check}`);

  return (
    <Card style={level === 'critical' && { borderWidth: 1.5, borderColor: colors.critical }}>
      <Row
        accessible
        role="heading"
        aria-label={`${checkName}: ${t(`levels.${level}`)}`}
        justify="space-between"
        wraps
      >
        <AppText variant="heading">{checkName}</AppText>
        <LevelBadge level={level} />
      </Row>
      {reasons.length === 0 && <AppText>{t('nothingFound')}</AppText>}
      {reasons.map(
        (reason, index) =>
          !hiddenReasons.includes(reason) && (
            <Fragment key={index}>
              <ReasonView reason={reason} />
              {reason.code === 'finding' && renderFindingAction?.(reason)}
            </Fragment>
          ),
      )}
      {hiddenReasons.length > 0 && (
        <Button
          variant="text"
          label={t('showDoubts', { count: hiddenReasons.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {check === 'allergy' && (
        <AppText variant="caption" color="textMuted">
          {t('allergyDisclaimer')}
        </AppText>
      )}
    </Card>
  );
}
