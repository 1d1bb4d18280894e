import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text.tsx';
import { Column } from '../../components/layout.tsx';
import { ActivityFields } from './activity-fields.tsx';
import { AllergyFields } from './allergy-fields.tsx';
import { BodyFields } from './body-fields.tsx';
import { GoalFields } from './goal-fields.tsx';
import { HealthFields } from './health-fields.tsx';
import { PreferenceFields } from './preference-fields.tsx';
import type { ProfileFieldsProps, ProfileTopic, ProfileTopicProps } from './profile-form.ts';

const FIELDS_BY_TOPIC: Record<ProfileTopic, ComponentType<ProfileFieldsProps>> = {
  body: BodyFields,
  activity: ActivityFields,
  goal: GoalFields,
  allergies: AllergyFields,
  health: HealthFields,
  preferences: PreferenceFields,
};

/** One topic of the profile, shared by the setup and by Settings. */
export function ProfileTopicFields({ topic, control }: ProfileTopicProps): ReactNode {
  const { t } = useTranslation('profiles');
  const Fields = FIELDS_BY_TOPIC[topic];
  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {t(`topics.${topic}.heading`)}
        </AppText>
        <AppText color="textMuted">{t(`topics.${topic}.introduction`)}</AppText>
      </Column>
      <Fields control={control} />
    </>
  );
}
