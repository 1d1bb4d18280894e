import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors, useHasLargeText } from '../theme/theme.ts';
import { AppText } from './app-text.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';

interface StateViewProps {
  icon: IconSource;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, error or offline state. */
export function StateView({ icon, title, message, children }: StateViewProps): ReactNode {
  const colors = useColors();
  // With large text, the illustration would push the buttons out of view.
  const hasIllustration = !useHasLargeText();
  return (
    <Column gap="md" justify="center" style={styles.container}>
      {hasIllustration && (
        <View
          style={[
            styles.plate,
            { backgroundColor: colors.surface, borderColor: colors.accentSoft },
          ]}
        >
          <Icon source={icon} color="accent" size={32} />
        </View>
      )}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

export function LoadingView({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column gap="md" justify="center" style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
      {message && (
        <AppText color="textMuted" aria-live="polite" isCentered>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.lg },
  plate: { alignSelf: 'center', padding: SPACING.lg, borderWidth: 8, borderRadius: RADIUS.pill },
});
