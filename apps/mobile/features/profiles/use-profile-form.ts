import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

interface ProfileFormValues {
  displayName: string;
}

export function useProfileForm(): UseFormReturn<ProfileFormValues> {
  const { t } = useTranslation(['profiles', 'common']);
  const schema = z.object({
    displayName: z
      .string()
      .trim()
      .min(1, t('form.nameRequired'))
      .max(MAX_NAME_LENGTH, t('common:tooLong', { limit: MAX_NAME_LENGTH })),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues: { displayName: '' } });
}
