import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Icon } from './icon.tsx';
import { Touchable } from './touchable.tsx';

const CHECK_SIZE = 14;
const SELECTED_PADDING = 9;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With it the chip is a checkbox, without it a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, colorStyle]}
    >
      {isSelected && (
        <View style={styles.check}>
          <Icon source={Check} color="onAccent" size={CHECK_SIZE} />
        </View>
      )}
      <AppText color={isSelected ? 'onAccent' : 'text'}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    // The check takes this space, so that selecting a chip moves no other under the finger.
    paddingHorizontal: SELECTED_PADDING + (CHECK_SIZE + SPACING.xs) / 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.surface,
    borderWidth: 1,
  },
  check: { width: CHECK_SIZE, alignItems: 'center' },
  selected: { paddingHorizontal: SELECTED_PADDING },
});
