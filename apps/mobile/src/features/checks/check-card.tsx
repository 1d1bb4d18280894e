import {
  type CheckReason,
  type CheckResult,
  type Finding,
  hasAllergies,
  isWarningLevel,
} from '@photo-calorie/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { SPACING, useColors } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { groupFindings } from './group-findings.ts';
import { ItemFindings } from './item-findings.tsx';
import { LevelBadge } from './level-badge.tsx';
import { isFromLongNote } from './quoted-text.ts';
import { ReasonView } from './reason-view.tsx';

const VISIBLE_DOUBT_COUNT = 2;

/** Only doubts collapse. A finding is never hidden behind a tap. */
function listCollapsedReasons({ level, reasons }: CheckResult): CheckReason[] {
  const doubts = reasons.filter((reason) => reason.level === 'notRated');
  const excessDoubts = doubts.slice(isWarningLevel(level) ? 0 : VISIBLE_DOUBT_COUNT);
  // One doubt is no higher than the control that would reveal it.
  return excessDoubts.length > 1 ? excessDoubts : [];
}

/** Long notes are not quoted, so a group for each would repeat the same sentence. */
function getSubjectKey(finding: Finding): string {
  return isFromLongNote(finding) ? 'longNotes' : `subject:${finding.subject}`;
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
  const { profile } = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenReasons = isExpanded ? [] : listCollapsedReasons(result);
  const findings = reasons.filter((reason) => reason.code === 'finding');
  const plainReasons = reasons.filter((reason) => reason.code !== 'finding');
  const hasNoAllergies = check === 'allergy' && profile !== null && !hasAllergies(profile);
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
      {hasNoAllergies && <AppText>{t('noAllergies')}</AppText>}
      {!hasNoAllergies && reasons.length === 0 && <AppText>{t('nothingFound')}</AppText>}
      {groupFindings(findings, getSubjectKey).map((group) => (
        <ItemFindings
          key={getSubjectKey(group[0])}
          findings={group}
          renderAction={renderFindingAction}
        />
      ))}
      {plainReasons.map(
        (reason, index) =>
          !hiddenReasons.includes(reason) && <ReasonView key={index} reason={reason} />,
      )}
      {hiddenReasons.length > 0 && (
        <Touchable role="button" onPress={() => setIsExpanded(true)} style={styles.expander}>
          <AppText variant="caption" color="notRated">
            {t('showDoubts', { count: hiddenReasons.length })}
          </AppText>
          <Icon source={ChevronDown} color="notRated" size={16} />
        </Touchable>
      )}
      {check === 'allergy' && (
        <AppText variant="caption" color="textMuted">
          {t('allergyDisclaimer')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
  },
});
