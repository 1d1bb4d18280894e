import type { NumberRange } from '@photo-calorie/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Row } from '../../components/layout.tsx';
import { RADIUS, SPACING, useColors } from '../../theme/theme.ts';
import { formatFraction } from './format-fraction.ts';

interface QuantityStepperProps {
  label: string;
  value: number;
  range: NumberRange;
  /** 1 or a quarter. A `value` between two steps moves to the next one. */
  step?: number;
  onChange: (value: number) => void;
}

export function QuantityStepper(props: QuantityStepperProps): ReactNode {
  const { label, value, range, step = 1, onChange } = props;
  const { t } = useTranslation('recipes');
  const colors = useColors();
  const valueText = formatFraction(value);
  return (
    <Row justify="space-between" wraps>
      <AppText variant="label">{label}</AppText>
      <Row gap="xs" style={[styles.control, { backgroundColor: colors.surfaceMuted }]}>
        <IconButton
          icon={Minus}
          label={t('decrease', { label })}
          isDisabled={value <= range.min}
          onPress={() => onChange((Math.ceil(value / step) - 1) * step)}
        />
        <AppText
          variant="label"
          aria-label={`${label}: ${valueText}`}
          aria-live="polite"
          isCentered
          style={styles.value}
        >
          {valueText}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('increase', { label })}
          isDisabled={value >= range.max}
          onPress={() => onChange((Math.floor(value / step) + 1) * step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADIUS.pill },
  value: { minWidth: SPACING.xxl },
});
