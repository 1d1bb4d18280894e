import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value | null | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** Uses smaller text, so that four words fit on a narrow phone. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  const { label, values, selectedValue, getLabel, onSelect, isCompact } = props;
  const colors = useColors();
  const hasTwoColumns = useHasLargeText() && values.length === 4;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              hasTwoColumns && styles.halfWidth,
              isSelected && { backgroundColor: colors.surface, borderColor: colors.accent },
            ]}
          >
            <AppText
              variant={isCompact ? 'captionStrong' : 'label'}
              color={isSelected ? 'accent' : 'textMuted'}
              isCentered
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  halfWidth: { minWidth: '50%' },
});
