import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Notice } from '../../components/notice.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { useSession } from '../../services/session/session.ts';
import { DeletionSection } from './deletion-section.tsx';
import { ExportSection } from './export-section.tsx';

/** Offers export and deletion once, after the health consent was withdrawn on any device. */
export function WithdrawalSheet(): ReactNode {
  const { t } = useTranslation('accountData');
  const { withdrawal } = useSession();
  const [isClosed, setIsClosed] = useState(false);
  if (!withdrawal || isClosed) return null;

  const { discardedWriteCount } = withdrawal;
  return (
    <Sheet title={t('withdrawal.title')} onClose={() => setIsClosed(true)}>
      <AppText>{t('withdrawal.text')}</AppText>
      {discardedWriteCount > 0 && (
        <Notice message={t('withdrawal.discarded', { count: discardedWriteCount })} />
      )}
      <ExportSection />
      <DeletionSection />
    </Sheet>
  );
}
