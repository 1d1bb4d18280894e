import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Icon, type IconSource } from '../../components/icon.tsx';
import { Touchable } from '../../components/touchable.tsx';
import { SPACING } from '../../theme/theme.ts';

interface MealActionButtonProps {
  icon: IconSource;
  text: string;
  /** For screen readers: names the meal as well as the action. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function MealActionButton(props: MealActionButtonProps): ReactNode {
  const { icon, text, label, isDisabled, onPress } = props;
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon source={icon} color="accent" size={17} />
      <AppText variant="captionStrong" color="accent">
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
