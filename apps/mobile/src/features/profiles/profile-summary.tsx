import { calculateCalorieTarget, isAllergen, type Profile } from '@photo-calorie/domain';
import Activity from 'lucide-react-native/icons/activity';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Salad from 'lucide-react-native/icons/salad';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/card.tsx';
import type { IconSource } from '../../components/icon.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useToday } from '../accounts/use-today.ts';
import { ACTIVITY_NAMES } from './activity-fields.tsx';
import { PROFILE_TOPICS, type ProfileTopic } from './profile-form.ts';

const TOPIC_ICONS: Record<ProfileTopic, IconSource> = {
  body: UserRound,
  activity: Activity,
  goal: Target,
  allergies: WheatOff,
  health: HeartPulse,
  preferences: Salad,
};

interface ProfileSummaryProps {
  profile: Profile;
  onOpenTopic: (topic: ProfileTopic) => void;
}

export function ProfileSummary({ profile, onOpenTopic }: ProfileSummaryProps): ReactNode {
  const { t } = useTranslation(['profiles', 'checks']);
  const { formatAmount } = useFormatters();
  const target = calculateCalorieTarget(profile, useToday());

  const valuesByTopic: Record<ProfileTopic, string[]> = {
    body: [formatAmount(profile.heightCm, 'cm'), formatAmount(profile.weightKg, 'kg', 1)],
    activity: [t(`activities.${ACTIVITY_NAMES[profile.activityFactor]}.title`)],
    goal: [
      t(`goals.${profile.goal}`),
      formatAmount(target.kcal, 'kcal'),
      ...(target.limit ? [t('target.limited')] : []),
    ],
    allergies: profile.allergens.map((text) =>
      isAllergen(text) ? t(`checks:allergens.${text}`) : text,
    ),
    health: [
      ...profile.conditions.map((condition) => t(`conditions.${condition}`)),
      ...profile.medications.map((medication) => t(`medications.${medication}.title`)),
    ],
    preferences: [
      ...profile.diets.map((diet) => t(`diets.${diet}`)),
      ...(profile.dislikes.length > 0
        ? [t('dislikeCount', { count: profile.dislikes.length })]
        : []),
    ],
  };

  return (
    <ListCard>
      {PROFILE_TOPICS.map((topic) => (
        <ListRow
          key={topic}
          icon={TOPIC_ICONS[topic]}
          title={t(`topics.${topic}.title`)}
          subtitle={valuesByTopic[topic].join(' · ') || t('none')}
          onPress={() => onOpenTopic(topic)}
        />
      ))}
    </ListCard>
  );
}
