import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onAccent', background: 'accent' },
  secondary: { content: 'accent', background: 'accentSoft' },
  text: { content: 'accent' },
  destructive: { content: 'critical' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && !hasLargeText && <Icon source={icon} color={content} size={20} />}
      <AppText variant="label" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isLoading'> {
  icon: IconSource;
}

/** Shows only the icon; screen readers read `label`. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'text',
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { content, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        background && [styles.filledIconButton, { backgroundColor: colors[background] }],
      ]}
    >
      <Icon source={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    // A pill for one line; a larger radius would cut into a wrapped label.
    borderRadius: 30,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.lg },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  filledIconButton: { width: 52, height: 52 },
});
