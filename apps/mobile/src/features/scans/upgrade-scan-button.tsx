import { listSkippedChecks, type Meal } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { getErrorCode } from '../../services/app-error.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { useQuotaPaywall } from '../subscriptions/use-quota-paywall.ts';
import { useUpgradeScanMutation } from './scan-queries.ts';

interface UpgradeScanButtonProps {
  meal: Meal;
  scanId: string;
  onUpgraded: () => void;
}

/** Runs the checks that a quick scan skipped. Shows nothing if it skipped none. */
export function UpgradeScanButton({ meal, scanId, onUpgraded }: UpgradeScanButtonProps): ReactNode {
  const { t } = useTranslation('scans');
  const openQuotaPaywall = useQuotaPaywall('meal');
  const showErrorToast = useErrorToast();
  const { profile } = useAccount();
  const upgradeMutation = useUpgradeScanMutation();
  if (!profile || listSkippedChecks(meal, profile).length === 0) return null;

  function upgradeScan(): void {
    upgradeMutation.mutate(scanId, {
      onSuccess: onUpgraded,
      onError: (error) => {
        if (getErrorCode(error) === 'quotaExceeded') openQuotaPaywall();
        else showErrorToast(error);
      },
    });
  }

  return (
    <Button
      variant="secondary"
      label={t('upgrade')}
      onPress={upgradeScan}
      isLoading={upgradeMutation.isPending}
    />
  );
}
