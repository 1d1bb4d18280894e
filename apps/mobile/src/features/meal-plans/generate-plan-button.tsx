import type { MealPlan } from '@photo-calorie/api-contract';
import type { PlanSlot } from '@photo-calorie/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useServices } from '../../services/services.ts';
import { useGeneratePlanMutation } from './meal-plan-queries.ts';

interface GeneratePlanButtonProps {
  plan: MealPlan;
  /** Today's logged slots. */
  keptSlots: PlanSlot[];
}

/** Plans an open week at once, and a planned one after a confirmation. */
export function GeneratePlanButton({ plan, keptSlots }: GeneratePlanButtonProps): ReactNode {
  const { t } = useTranslation(['mealPlans', 'common']);
  const { showConfirmation } = useServices();
  const showError = useErrorToast();
  const { mutate, isPending } = useGeneratePlanMutation(plan.weekStart);
  const generatePlan = (): void => mutate(keptSlots, { onError: showError });

  async function regeneratePlan(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('regenerate.title'),
      message: t('regenerate.message'),
      confirmLabel: t('regenerate.confirm'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) generatePlan();
  }

  if (!plan.isGenerated) {
    return <Button label={t('generate')} isLoading={isPending} onPress={generatePlan} />;
  }
  return (
    <Button
      variant="text"
      icon={RefreshCw}
      label={t('regenerate.label')}
      isLoading={isPending}
      onPress={() => void regeneratePlan()}
    />
  );
}
