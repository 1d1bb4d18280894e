import { emailSchema, type Role } from '@photo-calorie/api-contract';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Field } from '../../components/field.tsx';
import { Column } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useServices } from '../../services/services.ts';
import { useHasLargeText } from '../../theme/theme.ts';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { AppleSignInButton } from './apple-sign-in-button.tsx';
import { useRequestCodeMutation } from './auth-mutations.ts';
import type { AuthScreenProps, SentCode, SignInHandler } from './auth-params.ts';
import { getSecondsUntilResend } from './use-resend-countdown.ts';
import { WelcomeIllustration } from './welcome-illustration.tsx';

const ROLES: Role[] = ['member', 'coach'];

/** While the API would refuse a second code for the address, the first is still valid. */
function canReuseCode(sentCode: SentCode, email: string, now: Date): boolean {
  const isSameAddress = sentCode.email.toLowerCase() === email.toLowerCase();
  return isSameAddress && getSecondsUntilResend(sentCode, now) > 0;
}

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation('auth');
  const hasLargeText = useHasLargeText();
  return (
    <Column justify="center" gap="lg" style={{ flexGrow: 1 }}>
      {!hasLargeText && <WelcomeIllustration />}
      <Column gap="sm">
        <AppText variant="title" role="heading" isCentered>
          {t('headline')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('introduction')}
        </AppText>
      </Column>
    </Column>
  );
}

interface WelcomeScreenProps extends AuthScreenProps<'Welcome'> {
  lastSentCode: SentCode | null;
  onCodeSent: (sentCode: SentCode) => void;
  onSignedIn: SignInHandler;
}

export function WelcomeScreen(props: WelcomeScreenProps): ReactNode {
  const { navigation, lastSentCode, onCodeSent, onSignedIn } = props;
  const { t } = useTranslation('auth');
  const { appleSignIn, getTime } = useServices();
  const requestCodeMutation = useRequestCodeMutation(onCodeSent);
  const [role, setRole] = useState<Role>('member');
  const [emailText, setEmailText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const emailInputRef = useRef<TextInput>(null);
  const email = emailText.trim();
  const isEmailValid = emailSchema.allows(email);

  function openCodeScreen(): void {
    navigation.navigate('Code', { role });
  }

  function requestCode(): void {
    setWasSubmitted(true);
    if (!isEmailValid) {
      emailInputRef.current?.focus();
    } else if (lastSentCode && canReuseCode(lastSentCode, email, getTime())) {
      openCodeScreen();
    } else if (!requestCodeMutation.isPending) {
      requestCodeMutation.mutate(email, { onSuccess: openCodeScreen });
    }
  }

  return (
    <Screen
      isHeaderless
      footer={
        <>
          <ErrorNotice error={requestCodeMutation.error} />
          <Button
            label={t('sendCode')}
            onPress={requestCode}
            isLoading={requestCodeMutation.isPending}
          />
        </>
      }
    >
      <WelcomeHeader />
      <Field label={t('roleLabel')} hint={role === 'coach' ? t('coachHint') : undefined}>
        <SegmentedControl
          label={t('roleLabel')}
          values={ROLES}
          selectedValue={role}
          getLabel={(value) => t(`roles.${value}`)}
          onSelect={setRole}
        />
      </Field>
      <Column gap="xs">
        {appleSignIn && (
          <AppleSignInButton appleSignIn={appleSignIn} role={role} onSignedIn={onSignedIn} />
        )}
        <TextField
          ref={emailInputRef}
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          errorMessage={wasSubmitted && !isEmailValid ? t('invalidEmail') : undefined}
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={requestCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <LegalLinks />
      </Column>
    </Screen>
  );
}
