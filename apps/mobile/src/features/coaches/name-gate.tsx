import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Button } from '../../components/button.tsx';
import { useAccount } from '../accounts/account-queries.ts';
import { DisplayNameSheet } from '../accounts/display-name-sheet.tsx';

/** Asks for the display name in place of `children`, because the other side of a link sees it. */
export function NameGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('coaches');
  const { displayName, role } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {displayName.trim() ? (
        children
      ) : (
        <>
          <AppText variant="caption" color="textMuted" isCentered>
            {t(`name.${role}`)}
          </AppText>
          <Button label={t('name.add')} onPress={() => setIsSheetOpen(true)} />
        </>
      )}
      {isSheetOpen && <DisplayNameSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
