import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STACK_SCREEN_OPTIONS, ThemedNavigation } from '../../navigation/themed-navigation.tsx';
import type { AuthParamList, SignInHandler } from './auth-params.ts';
import { CodeScreen } from './code-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

const AuthStack = createNativeStackNavigator<AuthParamList>();

export function SignInFlow({ onSignedIn }: { onSignedIn: SignInHandler }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemedNavigation>
      <AuthStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <AuthStack.Screen name="Welcome" options={{ headerShown: false, title: t('back') }}>
          {(props) => <WelcomeScreen {...props} onSignedIn={onSignedIn} />}
        </AuthStack.Screen>
        <AuthStack.Screen name="Code" options={{ title: '' }}>
          {(props) => <CodeScreen {...props} onSignedIn={onSignedIn} />}
        </AuthStack.Screen>
      </AuthStack.Navigator>
    </ThemedNavigation>
  );
}
