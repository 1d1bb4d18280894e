import { emailSchema, type Role, SIGN_IN_CODE_INTERVAL_SECONDS } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Field } from '../../components/field.tsx';
import { Column } from '../../components/layout.tsx';
import { Logo } from '../../components/logo.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useServices } from '../../services/services.ts';
import { LegalLinks } from '../app-config/legal-links.tsx';
import { AppleSignInButton } from './apple-sign-in-button.tsx';
import { useRequestCodeMutation } from './auth-mutations.ts';
import type { AuthScreenProps, SentCode, SignInHandler } from './auth-params.ts';

const ROLES: Role[] = ['member', 'coach'];

/** The API sends an address no second code within the interval, and the first is still valid. */
function canReuseCode(sentCode: SentCode, email: string, now: Date): boolean {
  const ageSeconds = (now.getTime() - sentCode.sentAt.getTime()) / 1000;
  return (
    sentCode.email.toLowerCase() === email.toLowerCase() &&
    ageSeconds < SIGN_IN_CODE_INTERVAL_SECONDS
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
  const email = emailText.trim();
  const isEmailValid = emailSchema.allows(email);

  function openCodeScreen({ challengeId }: SentCode): void {
    navigation.navigate('Code', { email, role, challengeId });
  }

  function requestCode(): void {
    setWasSubmitted(true);
    if (!isEmailValid) return;
    if (lastSentCode && canReuseCode(lastSentCode, email, getTime())) openCodeScreen(lastSentCode);
    else requestCodeMutation.mutate(email, { onSuccess: openCodeScreen });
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
      <Column align="center" justify="center" gap="md" style={{ flexGrow: 1 }}>
        <Logo size={80} />
        <AppText variant="title" role="heading" isCentered>
          {t('headline')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('introduction')}
        </AppText>
      </Column>
      <Field label={t('roleLabel')} hint={t(`roleHints.${role}`)}>
        <SegmentedControl
          label={t('roleLabel')}
          values={ROLES}
          selectedValue={role}
          getLabel={(value) => t(`roles.${value}`)}
          onSelect={setRole}
        />
      </Field>
      {appleSignIn && (
        <AppleSignInButton appleSignIn={appleSignIn} role={role} onSignedIn={onSignedIn} />
      )}
      <TextField
        label={t('email')}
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
    </Screen>
  );
}
