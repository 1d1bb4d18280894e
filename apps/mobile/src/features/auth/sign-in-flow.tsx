import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STACK_SCREEN_OPTIONS, ThemedNavigation } from '../../navigation/themed-navigation.tsx';
import type { AuthParamList, SentCode, SignInHandler } from './auth-params.ts';
import { CodeScreen } from './code-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

const AuthStack = createNativeStackNavigator<AuthParamList>();

export function SignInFlow({ onSignedIn }: { onSignedIn: SignInHandler }): ReactNode {
  const { t } = useTranslation();
  const [lastSentCode, setLastSentCode] = useState<SentCode | null>(null);
  return (
    <ThemedNavigation>
      <AuthStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <AuthStack.Screen name="Welcome" options={{ headerShown: false, title: t('back') }}>
          {(props) => (
            <WelcomeScreen
              {...props}
              lastSentCode={lastSentCode}
              onCodeSent={setLastSentCode}
              onSignedIn={onSignedIn}
            />
          )}
        </AuthStack.Screen>
        <AuthStack.Screen name="Code" options={{ title: '' }}>
          {({ route }) =>
            lastSentCode && (
              <CodeScreen
                sentCode={lastSentCode}
                role={route.params.role}
                onCodeSent={setLastSentCode}
                onSignedIn={onSignedIn}
              />
            )
          }
        </AuthStack.Screen>
      </AuthStack.Navigator>
    </ThemedNavigation>
  );
}
