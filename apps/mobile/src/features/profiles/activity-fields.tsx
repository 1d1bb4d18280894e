import { ACTIVITY_FACTORS, type ActivityFactor } from '@photo-calorie/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import { OptionRow } from '../../components/list-row.tsx';
import type { ProfileFieldsProps } from './profile-form.ts';

export const ACTIVITY_NAMES = {
  1.2: 'sedentary',
  1.375: 'light',
  1.55: 'moderate',
  1.725: 'high',
  1.9: 'extreme',
} as const satisfies Record<ActivityFactor, string>;

const ACTIVITY_ICONS = {
  sedentary: Armchair,
  light: Footprints,
  moderate: Bike,
  high: Dumbbell,
  extreme: Flame,
};

export function ActivityFields({ control }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('profiles');
  const { field } = useController({ control, name: 'activityFactor' });
  return (
    <ListCard role="radiogroup">
      {ACTIVITY_FACTORS.map((factor) => (
        <OptionRow
          key={factor}
          role="radio"
          icon={ACTIVITY_ICONS[ACTIVITY_NAMES[factor]]}
          title={t(`activities.${ACTIVITY_NAMES[factor]}.title`)}
          subtitle={t(`activities.${ACTIVITY_NAMES[factor]}.example`)}
          isSelected={field.value === factor}
          onPress={() => field.onChange(factor)}
        />
      ))}
    </ListCard>
  );
}
