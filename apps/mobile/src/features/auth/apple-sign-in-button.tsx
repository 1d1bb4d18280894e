import type { Role } from '@photo-calorie/api-contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import type { AppleSignIn } from '../../services/services.ts';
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

  // Apple's button has no disabled state.
  function startSignIn(): void {
    if (!signInMutation.isPending) signInMutation.mutate(role);
  }

  return (
    <Column gap="md">
      <appleSignIn.Button onPress={startSignIn} />
      <ErrorNotice error={signInMutation.error} />
      <AppText variant="caption" color="textMuted" aria-live="polite" isCentered>
        {t(signInMutation.isPending ? 'signingInWithApple' : 'orUseEmail')}
      </AppText>
    </Column>
  );
}
