import type { Role } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column, Row } from '../../components/layout.tsx';
import type { AppleSignIn } from '../../services/services.ts';
import { useColors } from '../../theme/theme.ts';
import { useAppleSignInMutation } from './auth-mutations.ts';
import type { SignInHandler } from './auth-params.ts';

interface AppleSignInButtonProps {
  appleSignIn: AppleSignIn;
  role: Role;
  onSignedIn: SignInHandler;
}

export function AppleSignInButton({
  appleSignIn,
  role,
  onSignedIn,
}: AppleSignInButtonProps): ReactNode {
  const { t } = useTranslation('auth');
  const signInMutation = useAppleSignInMutation(appleSignIn, onSignedIn);
  const lineStyle = { flex: 1, height: 1, backgroundColor: useColors().separator };

  // Apple's button has no disabled state.
  function startSignIn(): void {
    if (!signInMutation.isPending) signInMutation.mutate(role);
  }

  return (
    <Column gap="md">
      <appleSignIn.Button onPress={startSignIn} />
      <ErrorNotice error={signInMutation.error} />
      <Row gap="md">
        <View style={lineStyle} />
        <AppText variant="caption" color="textMuted" aria-live="polite">
          {t(signInMutation.isPending ? 'signingInWithApple' : 'orUseEmail')}
        </AppText>
        <View style={lineStyle} />
      </Row>
    </Column>
  );
}
