import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, FormTextField, Screen, ScreenHeader } from '@/components/ui';
import { useCreateProfile, useProfileForm } from '@/features/profiles';

/** Creating the profile ends first launch; the root navigator then shows Home. */
export function FirstProfileScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'profiles']);
  const { control, handleSubmit } = useProfileForm();
  const createProfile = useCreateProfile();
  const submitForm = handleSubmit((values) => createProfile.mutate(values));
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('firstProfile.start')}
          onPress={submitForm}
          isLoading={createProfile.isPending}
        />
      }
    >
      <EmptyState icon="person" title={t('firstProfile.title')} text={t('firstProfile.text')} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profiles:fields.name')}
        hint={t('firstProfile.hint')}
        icon="person-outline"
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
