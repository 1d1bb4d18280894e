import {
  type CheckKind,
  type CheckLevel,
  type CheckResult,
  hasAllergies,
  type HealthProfile,
  listSkippedChecks,
  type Meal,
  sortBySeverity,
} from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../../theme/theme.ts';
import { groupResultsByLevel } from './group-results-by-level.ts';
import { LEVEL_ICONS } from './level-icons.ts';
import { useAllergySummaryText } from './use-allergy-summary-text.ts';

interface BannerProps {
  level: CheckLevel;
  title: string;
  message: string;
  isFilled?: boolean;
}

function Banner({ level, title, message, isFilled }: BannerProps): ReactNode {
  const colors = useColors();
  // With large text, a long word of the message needs the whole width.
  const isIconInTitle = useHasLargeText();
  const contentColor = isFilled ? 'surface' : level;
  const backgroundColor = isFilled ? colors[level] : colors[`${level}Soft`];
  const icon = <Icon source={LEVEL_ICONS[level]} color={contentColor} />;
  return (
    <Row accessible aria-live="polite" gap="md" style={[styles.banner, { backgroundColor }]}>
      {!isIconInTitle && icon}
      <Column fills>
        <Row>
          {isIconInTitle && icon}
          <AppText variant="captionStrong" color={contentColor}>
            {title}
          </AppText>
        </Row>
        <AppText variant={level === 'unremarkable' ? 'caption' : 'label'} color={contentColor}>
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

interface CheckSummaryProps {
  meal: Meal;
  profile: HealthProfile;
  results: readonly CheckResult[];
}

/** The levels that must be visible without scrolling. The allergy check has its own banner. */
export function CheckSummary({ meal, profile, results }: CheckSummaryProps): ReactNode {
  const { t } = useTranslation('checks');
  const describeAllergyResult = useAllergySummaryText();
  const formatNames = (checks: readonly CheckKind[]): string =>
    checks.map((check) => t(`names.${check}`)).join(', ');
  const banners: BannerProps[] = [];

  const allergyResult = results.find(({ check }) => check === 'allergy');
  if (allergyResult && hasAllergies(profile)) {
    const { level } = allergyResult;
    banners.push({
      level,
      title: `${t(`levels.${level}`)}: ${t('names.allergy')}`,
      message: describeAllergyResult(allergyResult),
      isFilled: level === 'critical',
    });
  }

  const healthResults = results.filter((result) => result !== allergyResult);
  for (const { level, checks } of groupResultsByLevel(healthResults)) {
    banners.push({ level, title: t(`levels.${level}`), message: formatNames(checks) });
  }

  const skippedChecks = listSkippedChecks(meal, profile);
  if (skippedChecks.length > 0) {
    const message = formatNames(skippedChecks);
    banners.push({ level: 'notRated', title: t('summary.skipped'), message });
  }

  if (banners.length === 0) return null;
  return (
    <Column style={styles.summary}>
      {sortBySeverity(banners).map((banner, index) => (
        <Banner key={index} {...banner} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, borderRadius: RADIUS.surface, overflow: 'hidden' },
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
