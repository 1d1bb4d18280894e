import { type Meal, PORTION_ERROR_FACTORS, sumNutrients } from '@photo-calorie/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS, SPACING, useHasLargeText } from '../../theme/theme.ts';

const MAX_TYPED_NAME_LINE_COUNT = 2;

function CalorieFigure({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation('meals');
  const { formatAmount, formatNumber } = useFormatters();
  const { amount, isComplete } = sumNutrients(meal.items).kcal;
  if (!isComplete && amount === 0) return <AppText color="textMuted">{t('kcalUnknown')}</AppText>;

  const isEstimate = isComplete && !meal.isPortionConfirmed && amount > 0;
  return (
    <Column accessible>
      <Row align="baseline" gap="xs" wraps>
        {isEstimate && <AppText color="textMuted">{t('about')}</AppText>}
        {!isComplete && <AppText color="textMuted">{t('atLeast')}</AppText>}
        <Row align="baseline" gap="xs">
          <AppText variant="numeral">{formatNumber(amount)}</AppText>
          <AppText color="textMuted">kcal</AppText>
        </Row>
      </Row>
      {isEstimate && (
        <AppText variant="caption" color="textMuted">
          {t('kcalRange', {
            low: formatNumber(amount * PORTION_ERROR_FACTORS.low),
            high: formatAmount(amount * PORTION_ERROR_FACTORS.high, 'kcal'),
          })}
        </AppText>
      )}
    </Column>
  );
}

interface MealHeaderProps {
  meal: Meal;
  photoUri?: string;
  onRename?: () => void;
}

export function MealHeader({ meal, photoUri, onRename }: MealHeaderProps): ReactNode {
  const { t } = useTranslation('meals');
  const hasLargeText = useHasLargeText();
  // A typed meal's name repeats its items, and a label has dozens.
  const nameLineCount = meal.source === 'text' ? MAX_TYPED_NAME_LINE_COUNT : undefined;
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Column fills>
          <AppText variant="heading" role="heading" numberOfLines={nameLineCount}>
            {meal.name}
          </AppText>
        </Column>
        {onRename && (
          <View style={styles.renameButton}>
            <IconButton icon={Pencil} label={t('rename')} onPress={onRename} />
          </View>
        )}
      </Row>
      <Row>
        <Column fills>
          <CalorieFigure meal={meal} />
        </Column>
        {photoUri && !hasLargeText && <Image source={{ uri: photoUri }} style={styles.photo} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  renameButton: { margin: -SPACING.sm },
  photo: { width: 68, height: 68, borderRadius: RADIUS.control },
});
