import * as AppleAuthentication from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppError } from '../app-error.ts';
import type { AppleCredential, AppleSignIn } from '../services.ts';

const BUTTON_HEIGHT = 52;

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={buttonStyle}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
    />
  );
}

async function showAppleDialog(
  nonce: string,
): Promise<AppleAuthentication.AppleAuthenticationCredential | null> {
  const { EMAIL, FULL_NAME } = AppleAuthentication.AppleAuthenticationScope;
  try {
    return await AppleAuthentication.signInAsync({ nonce, requestedScopes: [EMAIL, FULL_NAME] });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw new AppError('invalidAppleCredential', 'signInAsync failed', { cause: error });
  }
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  const credential = await showAppleDialog(nonce);
  if (!credential) return null;

  const { identityToken, authorizationCode, fullName } = credential;
  if (!identityToken || !authorizationCode) {
    throw new AppError('invalidAppleCredential', 'identityToken or authorizationCode is null');
  }
  const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return { identityToken, authorizationCode, name };
}

export const nativeAppleSignIn: AppleSignIn = { Button: AppleButton, requestCredential };
