import {
  type CheckKind,
  type CheckLevel,
  type CheckResult,
  type Finding,
  getHighestLevel,
  hasAllergies,
  type HealthProfile,
  isMoreSevere,
  listSkippedChecks,
  type Meal,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { LEVEL_ICONS } from './level-icons.ts';
import { useConcernTexts } from './use-concern-texts.ts';

interface BannerProps {
  level: CheckLevel;
  title: string;
  message: string;
  isFilled?: boolean;
}

function Banner({ level, title, message, isFilled }: BannerProps): ReactNode {
  const colors = useColors();
  const contentColor = isFilled ? 'surface' : level;
  const backgroundColor = isFilled ? colors[level] : colors[`${level}Soft`];
  return (
    <Row accessible aria-live="polite" gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon source={LEVEL_ICONS[level]} color={contentColor} />
      <Column fills>
        <AppText variant="captionStrong" color={contentColor}>
          {title}
        </AppText>
        <AppText variant={level === 'unremarkable' ? 'caption' : 'label'} color={contentColor}>
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

function AllergyBanner({ result: { level, reasons } }: { result: CheckResult }): ReactNode {
  const { t } = useTranslation('checks');
  const { getConcernName, formatConcerns } = useConcernTexts();

  /** Names each allergen once, with its most certain finding. */
  function describeFindings(findings: readonly Finding[]): string {
    const certainFindings = findings.filter(({ evidence }) => evidence === 'contains');
    const crossReactions = findings.filter(({ evidence }) => evidence === 'crossReaction');
    const namedConcerns = [...certainFindings, ...crossReactions].map(getConcernName);
    const possibleFindings = findings.filter(
      (finding) => !namedConcerns.includes(getConcernName(finding)),
    );
    const sentenceFindings = [
      ['contains', certainFindings],
      ['mayContain', possibleFindings],
      ['crossReaction', crossReactions],
    ] as const;
    return sentenceFindings
      .filter(([, group]) => group.length > 0)
      .map(([key, group]) => t(`summary.${key}`, { concern: formatConcerns(group) }))
      .join('\n');
  }

  const message =
    level === 'notRated' || level === 'unremarkable'
      ? t(`summary.${level}`)
      : describeFindings(reasons.filter((reason) => reason.code === 'finding'));
  return (
    <Banner
      level={level}
      title={`${t(`levels.${level}`)}: ${t('names.allergy')}`}
      message={message}
      isFilled={level === 'critical'}
    />
  );
}

interface CheckSummaryProps {
  meal: Meal;
  profile: HealthProfile;
  results: readonly CheckResult[];
}

/**
 * The results that must be visible without scrolling. The allergy check has its own banner, so that
 * a more severe result of another check cannot hide it.
 */
export function CheckSummary({ meal, profile, results }: CheckSummaryProps): ReactNode {
  const { t } = useTranslation('checks');
  const allergyResult = results.find(({ check }) => check === 'allergy' && hasAllergies(profile));
  const healthResults = results.filter(({ check }) => check !== 'allergy');
  const skippedChecks = listSkippedChecks(meal, profile);
  if (!allergyResult && healthResults.length === 0 && skippedChecks.length === 0) return null;

  const healthLevel = getHighestLevel(healthResults);
  const mostSevereChecks = healthResults
    .filter(({ level }) => level === healthLevel)
    .map(({ check }) => check);
  const isHealthFirst = !!allergyResult && isMoreSevere(healthLevel, allergyResult.level);
  const formatNames = (checks: readonly CheckKind[]): string =>
    checks.map((check) => t(`names.${check}`)).join(', ');

  return (
    <Column style={styles.summary}>
      {allergyResult && !isHealthFirst && <AllergyBanner result={allergyResult} />}
      {healthResults.length > 0 && (
        <Banner
          level={healthLevel}
          title={t(`levels.${healthLevel}`)}
          message={formatNames(mostSevereChecks)}
        />
      )}
      {allergyResult && isHealthFirst && <AllergyBanner result={allergyResult} />}
      {skippedChecks.length > 0 && (
        <Banner
          level="notRated"
          title={t('summary.skipped')}
          message={formatNames(skippedChecks)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, borderRadius: RADIUS.surface, overflow: 'hidden' },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
