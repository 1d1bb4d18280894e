import { MAX_MEAL_NAME_LENGTH, MEAL_SLOTS, SERVINGS_RANGE } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/chip.tsx';
import { Row } from '../../components/layout.tsx';
import { Section } from '../../components/section.tsx';
import { TextField } from '../../components/text-field.tsx';
import type { DraftProblem, DraftValues } from './draft-review.ts';

export interface DraftFieldProps {
  values: DraftValues;
  onChange: (changes: Partial<DraftValues>) => void;
}

interface TitleAndServingsFieldsProps extends DraftFieldProps {
  problems: DraftProblem[];
  hasStatedServings: boolean;
}

export function TitleAndServingsFields(props: TitleAndServingsFieldsProps): ReactNode {
  const { values, onChange, problems, hasStatedServings } = props;
  const { t } = useTranslation('recipeImports');
  const hasServingsError =
    problems.includes('servings') && (hasStatedServings || values.servingsText !== '');

  return (
    <>
      <TextField
        label={t('review.recipeTitle')}
        errorMessage={problems.includes('title') ? t('review.titleMissing') : undefined}
        value={values.title}
        onChangeText={(title) => onChange({ title })}
        maxLength={MAX_MEAL_NAME_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.title}
      />
      <TextField
        label={t('review.servings')}
        hint={hasStatedServings ? t('review.servingsHint') : t('review.servingsNotStated')}
        errorMessage={
          hasServingsError ? t('review.servingsOutOfRange', { ...SERVINGS_RANGE }) : undefined
        }
        value={values.servingsText}
        onChangeText={(servingsText) => onChange({ servingsText })}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.servings}
      />
    </>
  );
}

export function MealSlotsField({ values: { mealSlots }, onChange }: DraftFieldProps): ReactNode {
  const { t } = useTranslation(['recipeImports', 'meals']);
  return (
    <Section title={t('review.mealSlots')}>
      <Row wraps>
        {MEAL_SLOTS.map((slot) => {
          const isSelected = mealSlots.includes(slot);
          const otherSlots = mealSlots.filter((otherSlot) => otherSlot !== slot);
          return (
            <Chip
              key={slot}
              label={t(`meals:slots.${slot}`)}
              isSelected={isSelected}
              onPress={() =>
                onChange({ mealSlots: isSelected ? otherSlots : [...otherSlots, slot] })
              }
            />
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 50 },
  servings: { width: 112 },
});
