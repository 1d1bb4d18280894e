import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { IconButton } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useAccount } from '../accounts/account-queries.ts';
import { SignOutButton } from '../settings/sign-out-button.tsx';
import { DeletionSection } from './deletion-section.tsx';

/** For the steps after sign-in, from which Settings cannot be reached. `children` add options. */
export function AccountOptionsButton({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('accountData');
  const { email } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('accountOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('account')} onClose={() => setIsOpen(false)}>
          {children}
          <Card>
            {email && <AppText isCentered>{email}</AppText>}
            <SignOutButton />
          </Card>
          <DeletionSection />
        </Sheet>
      )}
    </>
  );
}
