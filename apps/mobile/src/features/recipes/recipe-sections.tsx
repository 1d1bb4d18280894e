import {
  type CheckResult,
  type Recipe,
  type ScaledLine,
  SERVINGS_RANGE,
} from '@photo-calorie/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Section } from '../../components/section.tsx';
import { SPACING, TEXT_STYLES, useHasLargeText } from '../../theme/theme.ts';
import { LevelSummary } from '../checks/level-badge.tsx';
import { QuantityStepper } from './quantity-stepper.tsx';
import { RecipePlate } from './recipe-plate.tsx';
import { useAmountText } from './use-amount-text.ts';
import { useRecipeTexts } from './use-recipe-texts.ts';

interface RecipeHeaderProps {
  recipe: Recipe;
  checks: readonly CheckResult[];
}

/** Repeats the highest level, because most check cards come after the steps. */
export function RecipeHeader({ recipe, checks }: RecipeHeaderProps): ReactNode {
  const { t } = useTranslation('recipes');
  const { describeRecipe } = useRecipeTexts();
  const tagNames = recipe.tags.map((tag) => t(`tags.${tag}`));
  return (
    <Column align="center" gap="sm">
      <RecipePlate recipe={recipe} size={88} />
      <AppText variant="title" role="heading" isCentered>
        {recipe.title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {describeRecipe(recipe, tagNames)}
      </AppText>
      <LevelSummary results={checks.filter(({ level }) => level !== 'unremarkable')} />
    </Column>
  );
}

function IngredientRow({ line: { amount, text } }: { line: ScaledLine }): ReactNode {
  const formatAmount = useAmountText();
  const hasLargeText = useHasLargeText();

  // Beside a column of amounts, long German words would break in the middle.
  if (hasLargeText) {
    return (
      <AppText>
        {amount && <AppText variant="label">{formatAmount(amount)} </AppText>}
        {text}
      </AppText>
    );
  }
  return (
    <Row accessible align="flex-start" gap="md">
      <AppText variant="label" style={styles.amount}>
        {amount && formatAmount(amount)}
      </AppText>
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

interface IngredientsSectionProps {
  lines: readonly ScaledLine[];
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function IngredientsSection({
  lines,
  servings,
  onChangeServings,
}: IngredientsSectionProps): ReactNode {
  const { t } = useTranslation('recipes');
  return (
    <Section title={t('ingredients')}>
      <Card>
        <QuantityStepper
          label={t('servingCount')}
          value={servings}
          range={SERVINGS_RANGE}
          onChange={onChangeServings}
        />
        {lines.map((line, index) => (
          <IngredientRow key={index} line={line} />
        ))}
      </Card>
    </Section>
  );
}

interface StepsSectionProps {
  steps: readonly string[];
  description?: string;
  substitutionNotes?: readonly string[];
}

export function StepsSection({
  steps,
  description,
  substitutionNotes = [],
}: StepsSectionProps): ReactNode {
  const { t } = useTranslation('recipes');
  if (steps.length === 0) return null;

  return (
    <Section title={t('steps')} description={description}>
      {substitutionNotes.length > 0 && (
        <Notice icon={ArrowRightLeft} message={substitutionNotes.join('\n')} />
      )}
      <Card style={styles.steps}>
        {steps.map((step, index) => (
          <Row key={index} accessible align="flex-start">
            <AppText variant="heading" color="accent" style={styles.stepNumber}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{step}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: '28%', maxWidth: '55%', textAlign: 'right' },
  text: { flex: 1 },
  steps: { gap: SPACING.lg },
  stepNumber: { minWidth: SPACING.xl, lineHeight: TEXT_STYLES.body.lineHeight },
});
