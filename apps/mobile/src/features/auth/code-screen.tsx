import { type Role, SIGN_IN_CODE_LENGTH } from '@photo-calorie/api-contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column } from '../../components/layout.tsx';
import { Notice } from '../../components/notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useErrorMessage } from '../../i18n/use-error-message.ts';
import { getErrorCode } from '../../services/app-error.ts';
import { DISPLAY_FONT_FAMILY } from '../../theme/theme.ts';
import { useCodeSignInMutation, useRequestCodeMutation } from './auth-mutations.ts';
import type { SentCode, SignInHandler } from './auth-params.ts';
import { useResendCountdown } from './use-resend-countdown.ts';

interface CodeScreenProps {
  sentCode: SentCode;
  role: Role;
  onCodeSent: (sentCode: SentCode) => void;
  onSignedIn: SignInHandler;
}

export function CodeScreen({ sentCode, role, onCodeSent, onSignedIn }: CodeScreenProps): ReactNode {
  const { email, challengeId } = sentCode;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const signInMutation = useCodeSignInMutation(onSignedIn);
  const requestCodeMutation = useRequestCodeMutation(onCodeSent);
  const secondsUntilResend = useResendCountdown(sentCode);
  const [code, setCode] = useState('');
  // Sending a rejected code again would only use up an attempt.
  const isRejected = ['invalidCode', 'expiredCode'].includes(getErrorCode(signInMutation.error));

  function changeCode(text: string): void {
    // A pasted code may have spaces or words around it.
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;

    setCode(digits);
    if (digits.length < SIGN_IN_CODE_LENGTH) signInMutation.reset();
    else signInMutation.mutate({ challengeId, role, code: digits });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('signIn')}
          onPress={() => signInMutation.mutate({ challengeId, role, code })}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || isRejected}
          isLoading={signInMutation.isPending}
        />
      }
    >
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {t('codeTitle')}
        </AppText>
        <Column accessible>
          <AppText color="textMuted">{t('codeSent')}</AppText>
          <AppText variant="label">{email}</AppText>
        </Column>
      </Column>
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        errorMessage={signInMutation.error ? getErrorMessage(signInMutation.error) : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      {requestCodeMutation.isSuccess && code === '' && <Notice message={t('newCodeSent')} />}
      <ErrorNotice error={requestCodeMutation.error} />
      {secondsUntilResend > 0 ? (
        <AppText color="textMuted" isCentered style={styles.countdown}>
          {t('newCodeIn', { seconds: secondsUntilResend })}
        </AppText>
      ) : (
        <Button
          variant="secondary"
          label={t('sendNewCode')}
          onPress={() => requestCodeMutation.mutate(email, { onSuccess: () => changeCode('') })}
          isLoading={requestCodeMutation.isPending}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
