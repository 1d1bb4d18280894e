import type { Profile } from '@photo-calorie/domain';
import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { ActionScreen } from '../../components/action-screen.tsx';
import { Button, IconButton } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import { Column, Row } from '../../components/layout.tsx';
import { ProgressBar } from '../../components/progress-bar.tsx';
import { SPACING } from '../../theme/theme.ts';
import { AccountOptionsButton } from '../account-data/account-options-button.tsx';
import { LiveTargetRow } from './live-target.tsx';
import { PROFILE_TOPICS, type ProfileTopic } from './profile-form.ts';
import { useSaveProfileMutation } from './profile-mutations.ts';
import { ProfileTopicFields } from './profile-topic-fields.tsx';
import { SkipProfileRow } from './skip-profile-row.tsx';

const DEFAULT_VALUES: DefaultValues<Profile> = {
  birthDate: '',
  activityFactor: 1.375,
  goal: 'maintain',
  rateKgPerWeek: 0.5,
  allergens: [],
  conditions: [],
  medications: [],
  diets: [],
  dislikes: [],
};

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const saveProfileMutation = useSaveProfileMutation();
  const { control, handleSubmit } = useForm<Profile>({ defaultValues: DEFAULT_VALUES });
  const [topic, setTopic] = useState<ProfileTopic>('body');
  const topicIndex = PROFILE_TOPICS.indexOf(topic);
  const previousTopic = PROFILE_TOPICS[topicIndex - 1];
  const nextTopic = PROFILE_TOPICS[topicIndex + 1];
  const stepNumber = topicIndex + 1;
  const stepCount = PROFILE_TOPICS.length;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (previousTopic) setTopic(previousTopic);
      return previousTopic !== undefined;
    });
    return () => subscription.remove();
  }, [isFocused, previousTopic]);

  const submitStep = handleSubmit((profile) => {
    if (nextTopic) setTopic(nextTopic);
    else saveProfileMutation.mutate(profile);
  });

  return (
    // The key resets the scroll position for each step.
    <ActionScreen
      key={topic}
      isHeaderless
      aboveFooter={<LiveTargetRow control={control} topic={topic} />}
      footer={
        <>
          <ErrorNotice error={saveProfileMutation.error} />
          <Row>
            {previousTopic && (
              <IconButton
                variant="secondary"
                icon={ChevronLeft}
                label={t('common:back')}
                onPress={() => setTopic(previousTopic)}
              />
            )}
            <Column fills>
              <Button
                label={nextTopic ? t('next') : t('finish')}
                onPress={() => void submitStep()}
                isLoading={saveProfileMutation.isPending}
              />
            </Column>
          </Row>
        </>
      }
    >
      <Row gap="md" style={{ marginVertical: -SPACING.sm }}>
        <Column fills>
          <ProgressBar
            label={t('setupTitle')}
            valueText={t('step', { stepNumber, stepCount })}
            ratio={stepNumber / stepCount}
          />
        </Column>
        <AccountOptionsButton>
          <SkipProfileRow />
        </AccountOptionsButton>
      </Row>
      <ProfileTopicFields topic={topic} control={control} />
    </ActionScreen>
  );
}
