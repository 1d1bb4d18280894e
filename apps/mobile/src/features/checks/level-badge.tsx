import type { CheckLevel, CheckResult } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Row } from '../../components/layout.tsx';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { groupResultsByLevel } from './group-results-by-level.ts';
import { LEVEL_ICONS } from './level-icons.ts';

/** A level is always word, icon and colour. */
export function LevelBadge({ level }: { level: CheckLevel }): ReactNode {
  const { t } = useTranslation('checks');
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${level}Soft`] }]}>
      <Icon source={LEVEL_ICONS[level]} color={level} size={15} />
      <AppText variant="captionStrong" color={level}>
        {t(`levels.${level}`)}
      </AppText>
    </Row>
  );
}

/** For a list row: each level of `results`, and the checks that have it. */
export function LevelSummary({
  results = [],
}: {
  results: readonly CheckResult[] | undefined;
}): ReactNode {
  const { t } = useTranslation('checks');
  return groupResultsByLevel(results).map(({ level, checks }) => (
    <Row key={level} wraps style={styles.summary}>
      <LevelBadge level={level} />
      <AppText variant="caption" color="textMuted">
        {checks.map((check) => t(`names.${check}`)).join(', ')}
      </AppText>
    </Row>
  ));
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  summary: { marginTop: SPACING.xs, rowGap: SPACING.xs },
});
