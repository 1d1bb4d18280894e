import {
  type CheckReason,
  type CheckResult,
  type Doubt,
  type EuAllergen,
  type Finding,
  hasAllergies,
  isWarningLevel,
  type Medication,
} from '@photo-calorie/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useColors } from '../../theme/theme.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { AmountView } from './amount-view.tsx';
import { DoubtList } from './doubt-list.tsx';
import { groupByKey } from './group-by-key.ts';
import { ItemFindings } from './item-findings.tsx';
import { LevelBadge } from './level-badge.tsx';
import { isFromLongNote } from './quoted-text.ts';

function isDoubt(reason: CheckReason): reason is Doubt {
  return reason.level === 'notRated' && reason.code !== 'amount';
}

/** Long notes are not quoted, so a group for each would repeat the same sentence. */
function getSubjectKey(finding: Finding): string {
  return isFromLongNote(finding) ? 'longNotes' : `subject:${finding.subject}`;
}

function SeenAllergens({ reason }: { reason: Extract<Doubt, { code: 'noProfile' }> }): ReactNode {
  const { seenAllergens, containedAllergens } = reason;
  const { t } = useTranslation('checks');
  if (seenAllergens.length === 0) return <AppText>{t('noSeenAllergens')}</AppText>;

  const possibleAllergens = seenAllergens.filter(
    (allergen) => !containedAllergens.includes(allergen),
  );
  const formatNames = (allergens: readonly EuAllergen[]): string =>
    allergens.map((allergen) => t(`allergens.${allergen}`)).join(', ');
  return (
    <Column gap="xs">
      {containedAllergens.length > 0 && (
        <AppText variant="label">
          {t('containedAllergens', { names: formatNames(containedAllergens) })}
        </AppText>
      )}
      {possibleAllergens.length > 0 && (
        <AppText>{t('possibleAllergens', { names: formatNames(possibleAllergens) })}</AppText>
      )}
    </Column>
  );
}

function CheckedMedications({ medications }: { medications: readonly Medication[] }): ReactNode {
  const { t } = useTranslation('checks');
  const pairs = medications.map((medication) => t(`medicationPairs.${medication}`)).join(', ');
  return (
    <AppText variant="caption" color="textMuted">
      {t('checkedMedications', { pairs })}
    </AppText>
  );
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
  const findings = reasons.filter((reason) => reason.code === 'finding');
  const amountViews = reasons
    .filter((reason) => reason.code === 'amount')
    .map((reason) => <AmountView key={reason.nutrient} reason={reason} />);
  const isAmountMostSevere = reasons[0]?.code === 'amount';
  const noProfileReason = reasons.find((reason) => reason.code === 'noProfile');
  const medicationsReason = reasons.find((reason) => reason.code === 'checkedMedications');
  const hasNothingToReport = reasons.every((reason) => reason === medicationsReason);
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
      {!hasNoAllergies && hasNothingToReport && <AppText>{t('nothingFound')}</AppText>}
      {isAmountMostSevere && amountViews}
      {groupByKey(findings, getSubjectKey).map((group, index) => (
        <Fragment key={getSubjectKey(group[0])}>
          {index > 0 && (
            <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.separator }} />
          )}
          <ItemFindings findings={group} renderAction={renderFindingAction} />
        </Fragment>
      ))}
      {!isAmountMostSevere && amountViews}
      {noProfileReason && <SeenAllergens reason={noProfileReason} />}
      <DoubtList doubts={reasons.filter(isDoubt)} isCollapsible={isWarningLevel(level)} />
      {medicationsReason && <CheckedMedications medications={medicationsReason.medications} />}
      {check === 'allergy' && (
        <AppText variant="caption" color="textMuted">
          {t('allergyDisclaimer')}
        </AppText>
      )}
    </Card>
  );
}
