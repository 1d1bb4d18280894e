import type { Profile } from '@photo-calorie/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { LiveTarget } from './live-target.tsx';
import { FIELD_NAMES_BY_TOPIC } from './profile-form.ts';
import { useChangeProfileMutation } from './profile-mutations.ts';
import { ProfileTopicFields } from './profile-topic-fields.tsx';

export function EditProfileScreen({ route, navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { topic } = route.params;
  const { t } = useTranslation();
  const { profile } = useAccount();
  const changeProfileMutation = useChangeProfileMutation();
  const { control, handleSubmit, formState } = useForm<Profile>({
    defaultValues: profile ?? undefined,
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    const changes = Object.fromEntries(
      FIELD_NAMES_BY_TOPIC[topic].map((name) => [name, values[name]]),
    );
    changeProfileMutation.mutate(changes, {
      onSuccess: () => {
        markSaved();
        navigation.goBack();
      },
    });
  });

  return (
    <ActionScreen
      aboveFooter={<LiveTarget control={control} topic={topic} />}
      footer={
        <>
          <ErrorNotice error={changeProfileMutation.error} />
          <Button
            label={t('save')}
            onPress={() => void submitForm()}
            isLoading={changeProfileMutation.isPending}
          />
        </>
      }
    >
      <ProfileTopicFields topic={topic} control={control} />
    </ActionScreen>
  );
}
