import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, FormTextField, Screen, ScreenHeader } from '@/components/ui';

import { useCreateProfile } from './profiles.queries';
import { useProfileForm } from './use-profile-form';

export function NewProfileScreen(): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const { control, handleSubmit, formState } = useProfileForm();
  const createProfile = useCreateProfile();
  const submitForm = handleSubmit((values) => createProfile.mutate(values));
  return (
    <Screen
      header={<ScreenHeader title={t('add')} backIcon="close" />}
      footer={
        <Button label={t('common:save')} onPress={submitForm} isLoading={createProfile.isPending} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('form.name')}
        icon="person-outline"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasChanges={formState.isDirty} isSaved={createProfile.isSuccess} />
    </Screen>
  );
}
