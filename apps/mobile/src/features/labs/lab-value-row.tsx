import { formatLabValue, getRangePosition, type ParsedLabRow } from '@photo-calorie/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon } from '../../components/icon.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SPACING, useColors } from '../../theme/theme.ts';

type ShownValue = Omit<ParsedLabRow, 'issue'>;

/** It uses no colour, because the app does not rate lab values. */
export function RangePositionText({ labValue }: { labValue: ShownValue }): ReactNode {
  const { t } = useTranslation('labs');
  const { value } = labValue;
  const position = value === null ? null : getRangePosition({ ...labValue, value });
  if (!position) return null;
  if (position === 'within') {
    return (
      <AppText variant="caption" color="textMuted">
        {t('positions.within')}
      </AppText>
    );
  }
  return (
    <Row gap="xs">
      <Icon source={position === 'above' ? ArrowUp : ArrowDown} size={14} />
      <AppText variant="captionStrong">{t(`positions.${position}`)}</AppText>
    </Row>
  );
}

interface LabValueRowProps {
  title: string;
  labValue: ShownValue;
  /** Shown before the printed range. */
  dateText?: string;
  /** Shown in place of a missing number. */
  valueText?: string;
  /** Highlights the row and replaces the comparison with the range. */
  reviewMessage?: string;
  onPress?: () => void;
}

export function LabValueRow({
  title,
  labValue,
  dateText,
  valueText,
  reviewMessage,
  onPress,
}: LabValueRowProps): ReactNode {
  const { value, comparator, unit, referenceText } = labValue;
  const { t } = useTranslation('labs');
  const { language } = useFormatters();
  const colors = useColors();
  const details = [dateText, referenceText && t('range', { range: referenceText })].filter(Boolean);
  const style = [styles.row, !!reviewMessage && { backgroundColor: colors.accentSoft }];

  const cells = (
    <Column fills gap="xs">
      <Row align="baseline" justify="space-between" wraps>
        <AppText variant="label">{title}</AppText>
        <Row align="baseline" gap="xs" wraps style={styles.amount}>
          {value === null ? (
            <AppText color="textMuted">{valueText}</AppText>
          ) : (
            <AppText variant="heading">{formatLabValue({ value, comparator }, language)}</AppText>
          )}
          {!!unit && (
            <AppText variant="caption" color="textMuted">
              {unit}
            </AppText>
          )}
        </Row>
      </Row>
      {details.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {details.join(' · ')}
        </AppText>
      )}
      {reviewMessage ? (
        <Row gap="xs">
          <Icon source={Pencil} color="accent" size={14} />
          <AppText variant="captionStrong" color="accent">
            {reviewMessage}
          </AppText>
        </Row>
      ) : (
        <RangePositionText labValue={labValue} />
      )}
    </Column>
  );

  if (!onPress) {
    return (
      <View accessible style={style}>
        {cells}
      </View>
    );
  }
  return (
    <Touchable role="button" onPress={() => onPress()} style={style}>
      {cells}
      <Icon source={ChevronRight} color="outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  amount: { flexShrink: 1 },
});
