import type { RecipeFilters } from '@photo-calorie/api-contract';
import { MEAL_SLOTS } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/chip.tsx';
import { SPACING } from '../../theme/theme.ts';

const DURATION_LIMITS_MINUTES = [15, 30, 45];

interface RecipeFilterBarProps {
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
}

export function RecipeFilterBar({ filters, onChange }: RecipeFilterBarProps): ReactNode {
  const { t } = useTranslation(['recipes', 'meals']);

  function renderChip<Name extends keyof RecipeFilters>(
    name: Name,
    value: RecipeFilters[Name],
    label: string,
  ): ReactNode {
    const isSelected = filters[name] === value;
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filters, [name]: isSelected ? undefined : value })}
      />
    );
  }

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {renderChip('fitsProfile', 'true', t('search.fitsProfile'))}
        {renderChip('isImported', 'true', t('search.isImported'))}
        {DURATION_LIMITS_MINUTES.map((count) =>
          renderChip('maxMinutes', String(count), t('search.maxMinutes', { count })),
        )}
        {MEAL_SLOTS.map((slot) => renderChip('slot', slot, t(`meals:slots.${slot}`)))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
