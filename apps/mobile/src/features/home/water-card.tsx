import type { DiaryDay } from '@photo-calorie/api-contract';
import { sumWaterMl, WATER_GLASS_ML, WATER_GOAL_ML } from '@photo-calorie/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { useErrorToast } from '../../i18n/use-error-message.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useServices } from '../../services/services.ts';
import { useSaveDiaryEntriesMutation } from '../diary/diary-queries.ts';
import { useDeleteEntryMutation, useRecordFactory } from '../diary/entry-mutations.ts';

export function WaterCard({ day: { date, entries } }: { day: DiaryDay }): ReactNode {
  const { t } = useTranslation(['home', 'diary']);
  const { formatAmount, formatNumber } = useFormatters();
  const { playHaptic } = useServices();
  const createRecord = useRecordFactory();
  const saveMutation = useSaveDiaryEntriesMutation();
  const deleteMutation = useDeleteEntryMutation();
  const showError = useErrorToast();
  const totalMl = sumWaterMl(entries);
  const lastEntry = entries.filter(({ type }) => type === 'water').at(-1);

  // Each glass is an entry of its own, so that two devices' glasses add up.
  function addGlass(): void {
    saveMutation.mutate([{ ...createRecord(), type: 'water', date, ml: WATER_GLASS_ML }], {
      onSuccess: () => playHaptic('success'),
      onError: showError,
    });
  }

  function deleteLastEntry(): void {
    if (lastEntry) deleteMutation.mutate(lastEntry, { onError: showError });
  }

  return (
    <Card>
      <Row>
        <Column fills>
          <ProgressBar
            label={t('diary:groups.water')}
            valueText={t('diary:amountOfTarget', {
              amount: formatNumber(totalMl),
              target: formatAmount(WATER_GOAL_ML, 'ml'),
            })}
            ratio={totalMl / WATER_GOAL_ML}
          />
        </Column>
        <IconButton
          icon={Minus}
          label={t('removeWater')}
          onPress={deleteLastEntry}
          isDisabled={!lastEntry || deleteMutation.isPending}
        />
        <IconButton
          variant="secondary"
          icon={Plus}
          label={t('addWater', { ml: WATER_GLASS_ML })}
          onPress={addGlass}
        />
      </Row>
    </Card>
  );
}
