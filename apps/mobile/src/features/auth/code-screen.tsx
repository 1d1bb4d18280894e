import { SIGN_IN_CODE_LENGTH } from '@photo-calorie/api-contract';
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
import { DISPLAY_FONT_FAMILY } from '../../theme/theme.ts';
import { useCodeSignInMutation, useRequestCodeMutation } from './auth-mutations.ts';
import type { AuthScreenProps, SentCode, SignInHandler } from './auth-params.ts';

interface CodeScreenProps extends AuthScreenProps<'Code'> {
  onCodeSent: (sentCode: SentCode) => void;
  onSignedIn: SignInHandler;
}

export function CodeScreen({
  route,
  navigation,
  onCodeSent,
  onSignedIn,
}: CodeScreenProps): ReactNode {
  const { email, role, challengeId } = route.params;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const signInMutation = useCodeSignInMutation(onSignedIn);
  const requestCodeMutation = useRequestCodeMutation(onCodeSent);
  const [code, setCode] = useState('');

  function changeCode(text: string): void {
    // A pasted code may have spaces or words around it.
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      signInMutation.mutate({ challengeId, role, code: digits });
    }
  }

  function requestNewCode(): void {
    setCode('');
    signInMutation.reset();
    requestCodeMutation.mutate(email, {
      onSuccess: (sentCode) => navigation.setParams({ challengeId: sentCode.challengeId }),
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('signIn')}
          onPress={() => signInMutation.mutate({ challengeId, role, code })}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signInMutation.isPending}
        />
      }
    >
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {t('codeTitle')}
        </AppText>
        <AppText color="textMuted">{t('codeSent', { email })}</AppText>
      </Column>
      <TextField
        label={t('code')}
        errorMessage={signInMutation.error ? getErrorMessage(signInMutation.error) : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        variant="text"
        label={t('sendNewCode')}
        onPress={requestNewCode}
        isLoading={requestCodeMutation.isPending}
      />
      {requestCodeMutation.isSuccess && <Notice message={t('newCodeSent')} />}
      <ErrorNotice error={requestCodeMutation.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
