import type { Profile } from '@photo-calorie/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionScreen } from '../../components/action-screen.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorNotice } from '../../components/error-notice.tsx';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDiscardGuard } from '../../navigation/use-discard-guard.ts';
import { useAccount } from '../accounts/account-queries.ts';
import { LiveTargetRow } from './live-target.tsx';
import type { ProfileTopic } from './profile-form.ts';
import { useEditProfileMutation } from './profile-mutations.ts';
import { ProfileTopicFields } from './profile-topic-fields.tsx';

interface EditProfileFormProps {
  topic: ProfileTopic;
  initialProfile: Profile;
}

function EditProfileForm({ topic, initialProfile }: EditProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editMutation = useEditProfileMutation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialProfile });
  const markSaved = useDiscardGuard(formState.isDirty);

  function closeScreen(): void {
    markSaved();
    navigation.goBack();
  }

  const submitForm = handleSubmit((profile) => {
    editMutation.mutate({ before: initialProfile, after: profile }, { onSuccess: closeScreen });
  });

  return (
    <ActionScreen
      aboveFooter={<LiveTargetRow control={control} topic={topic} />}
      footer={
        <>
          <ErrorNotice error={editMutation.error} />
          <Button
            label={t('save')}
            onPress={() => void submitForm()}
            isLoading={editMutation.isPending}
          />
        </>
      }
    >
      <ProfileTopicFields topic={topic} control={control} />
    </ActionScreen>
  );
}

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): ReactNode {
  // The edit is compared with the profile that the form started from, not with a reloaded one.
  const [initialProfile] = useState(useAccount().profile);
  if (!initialProfile) return null;
  return <EditProfileForm topic={route.params.topic} initialProfile={initialProfile} />;
}
