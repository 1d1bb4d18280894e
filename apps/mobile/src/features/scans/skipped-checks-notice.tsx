import { listSkippedChecks, type Meal } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { Notice } from '../../components/notice.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { getErrorCode } from '../../services/app-error.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useQuotaPaywall } from '../subscriptions/use-quota-paywall.ts';
import { useUpgradeScanMutation } from './scan-queries.ts';

interface SkippedChecksNoticeProps {
  meal: Meal;
  scanId: string;
  onUpgraded: () => void;
}

/** Names the checks that a quick scan did not run, and offers to run them. */
export function SkippedChecksNotice({
  meal,
  scanId,
  onUpgraded,
}: SkippedChecksNoticeProps): ReactNode {
  const { t } = useTranslation(['scans', 'checks']);
  const openQuotaPaywall = useQuotaPaywall('meal');
  const showErrorToast = useErrorToast();
  const { profile } = useAccount();
  const upgradeMutation = useUpgradeScanMutation();
  const skippedChecks = profile ? listSkippedChecks(meal, profile) : [];
  if (skippedChecks.length === 0) return null;

  function upgradeScan(): void {
    upgradeMutation.mutate(scanId, {
      onSuccess: onUpgraded,
      onError: (error) => {
        if (getErrorCode(error) === 'quotaExceeded') openQuotaPaywall();
        else showErrorToast(error);
      },
    });
  }

  const names = skippedChecks.map((check) => t(`checks:names.${check}`)).join(', ');
  return (
    <Notice title={t('skipped.title', { names })} message={t('skipped.message')}>
      <Button
        variant="text"
        label={t('skipped.upgrade')}
        onPress={upgradeScan}
        isLoading={upgradeMutation.isPending}
      />
    </Notice>
  );
}
