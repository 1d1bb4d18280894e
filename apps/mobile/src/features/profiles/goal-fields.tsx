import { GOALS } from '@photo-calorie/domain';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { ListCard } from '../../components/card.tsx';
import { Field } from '../../components/field.tsx';
import { Column } from '../../components/layout.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SourcesButton } from '../settings/sources-button.tsx';
import { LiveTargetCard } from './live-target.tsx';
import type { ProfileFieldsProps } from './profile-form.ts';

const GOAL_ICONS = { lose: TrendingDown, maintain: MoveRight, gain: TrendingUp };
const RATES_KG_PER_WEEK = [0.25, 0.5, 0.75, 1];

export function GoalFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { formatAmount } = useFormatters();
  const { field: goalField } = useController({ control, name: 'goal' });
  const { field: rateField } = useController({ control, name: 'rateKgPerWeek' });

  return (
    <>
      <ListCard role="radiogroup">
        {GOALS.map((goal) => (
          <OptionRow
            key={goal}
            role="radio"
            icon={GOAL_ICONS[goal]}
            title={t(`goals.${goal}`)}
            isSelected={goalField.value === goal}
            onPress={() => goalField.onChange(goal)}
          />
        ))}
      </ListCard>
      {goalField.value !== 'maintain' && (
        <Field label={t('rate')}>
          <SegmentedControl
            label={t('rate')}
            values={RATES_KG_PER_WEEK}
            selectedValue={rateField.value}
            getLabel={(rate) => formatAmount(rate, 'kg', 2)}
            onSelect={rateField.onChange}
          />
        </Field>
      )}
      <LiveTargetCard control={control} />
      <Column>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('target.method')}
        </AppText>
        <SourcesButton />
      </Column>
    </>
  );
}
