import { reportAnswerRoute } from '@photo-calorie/api-contract';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { IconButton } from '../../components/button.tsx';
import { useServices } from '../../services/services.ts';
import { useSession } from '../../services/session/session.ts';

export function ReportButton({ answer }: { answer: string }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { showConfirmation } = useServices();
  const { callApi } = useSession();
  const reportMutation = useMutation({
    mutationFn: () => callApi(reportAnswerRoute, { body: { answer } }),
    onSuccess: () => void toast.success(t('report.sent')),
    onError: () => void toast.error(t('report.failed')),
  });

  async function confirmReport(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('report.title'),
      message: t('report.message'),
      confirmLabel: t('report.confirm'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) reportMutation.mutate();
  }

  return (
    <IconButton
      icon={Flag}
      label={t('report.action')}
      isDisabled={reportMutation.isPending || reportMutation.isSuccess}
      onPress={() => void confirmReport()}
    />
  );
}
