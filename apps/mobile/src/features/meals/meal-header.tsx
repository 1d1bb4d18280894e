import { type Meal, PORTION_ERROR_FACTORS, sumNutrients } from '@photo-calorie/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { RADIUS } from '../../theme/theme.ts';

function CalorieFigure({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation('meals');
  const { formatNumber } = useFormatters();
  const { amount, isComplete } = sumNutrients(meal.items).kcal;
  if (!isComplete && amount === 0) return <AppText color="textMuted">{t('kcalUnknown')}</AppText>;

  const isEstimate = isComplete && !meal.isPortionConfirmed;
  return (
    <Column accessible>
      <Row align="baseline" gap="xs" wraps>
        {isEstimate && <AppText color="textMuted">{t('about')}</AppText>}
        {!isComplete && <AppText color="textMuted">{t('atLeast')}</AppText>}
        <AppText variant="numeral">{formatNumber(amount)}</AppText>
        <AppText color="textMuted">kcal</AppText>
      </Row>
      {isEstimate && (
        <AppText variant="caption" color="textMuted">
          {t('kcalRange', {
            low: formatNumber(amount * PORTION_ERROR_FACTORS.low),
            high: formatNumber(amount * PORTION_ERROR_FACTORS.high),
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
  return (
    <Column>
      <Row justify="space-between">
        <AppText variant="heading" role="heading">
          {meal.name}
        </AppText>
        {onRename && <IconButton icon={Pencil} label={t('rename')} onPress={onRename} />}
      </Row>
      <Row>
        <Column fills>
          <CalorieFigure meal={meal} />
        </Column>
        {photoUri && <Image source={{ uri: photoUri }} style={styles.photo} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 68, height: 68, borderRadius: RADIUS.control },
});
