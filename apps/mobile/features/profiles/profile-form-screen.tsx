import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  FormTextField,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import type { Mutation } from '@/lib/query';

import { useCreateProfile, useProfile, useUpdateProfile } from './profiles.queries';
import type { ProfileInput } from './profiles.repository';
import { useProfileForm } from './use-profile-form';

interface ProfileFormProps {
  title: string;
  profile?: ProfileInput;
  saving: Mutation<void, ProfileInput>;
}

function ProfileForm({ title, profile, saving }: ProfileFormProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const { control, handleSubmit, formState } = useProfileForm(profile);
  const submitForm = handleSubmit((values) => saving.mutate(values));
  return (
    <Screen
      header={<ScreenHeader title={title} backIcon="close" />}
      footer={<Button label={t('common:save')} onPress={submitForm} isLoading={saving.isPending} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoFocus={!profile}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('fields.birthYear')}
        icon="calendar-outline"
        inputMode="numeric"
        hint={t('form.optionalHint')}
      />
      <FormTextField control={control} name="allergies" label={t('fields.allergies')} multiline />
      <FormTextField control={control} name="conditions" label={t('fields.conditions')} multiline />
      <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saving.isSuccess} />
    </Screen>
  );
}

export function NewProfileScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  return <ProfileForm title={t('add')} saving={useCreateProfile()} />;
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useProfile(profileId);
  const updateProfile = useUpdateProfile(profileId);
  return profile ? (
    <ProfileForm title={t('edit')} profile={profile} saving={updateProfile} />
  ) : (
    <MissingRecordScreen />
  );
}
