import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createProfileSchema, type ProfileFormValues } from './profile-rules';
import type { ProfileInput } from './profiles.repository';

export function useProfileForm(
  profile?: ProfileInput,
): UseFormReturn<ProfileFormValues, unknown, ProfileInput> {
  const { t } = useTranslation(['profiles', 'common']);
  return useForm({
    resolver: zodResolver(createProfileSchema(t, new Date())),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      birthYear: profile?.birthYear?.toString() ?? '',
      allergies: profile?.allergies ?? '',
      conditions: profile?.conditions ?? '',
      notes: profile?.notes ?? '',
    },
  });
}
