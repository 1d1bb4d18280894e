import type { ReactNode } from 'react';
import { Button } from '../src/components/button.tsx';
import type { AppleSignIn } from '../src/services/services.ts';

interface FakeAppleIdentity {
  subject: string;
  verifiedEmail: string | null;
}

function FakeAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button variant="secondary" label="Apple (fake)" onPress={onPress} />;
}

/** Issues the tokens that the API's fake verifier accepts. A null identity cancels the dialog. */
export function createFakeAppleSignIn(getIdentity: () => FakeAppleIdentity | null): AppleSignIn {
  return {
    Button: FakeAppleButton,
    requestCredential() {
      const identity = getIdentity();
      return Promise.resolve(
        identity && {
          identityToken: JSON.stringify(identity),
          authorizationCode: 'fake',
          name: '',
        },
      );
    },
  };
}
