import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  EmptyState,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';
import { getErrorText } from '@/lib/i18n';
import { useAppMutation } from '@/lib/query';

import { IMPORT_CODE_LENGTH, importTranslation, normalizeImportCode } from './import.service';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const profile = useActiveProfile();
  const schema = z.object({
    code: z
      .string()
      .overwrite(normalizeImportCode)
      .length(IMPORT_CODE_LENGTH, t('import.wrongLength')),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const redemption = useAppMutation(
    (dependencies, code: string) => importTranslation(dependencies, profile.id, code),
    { isErrorInline: true },
  );
  const submitCode = handleSubmit(({ code }) =>
    redemption.mutate(code, {
      onSuccess: (reportId) => router.replace(`/reports/${reportId}`),
      onError: (error) => setError('code', { message: getErrorText(error) }),
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('import.title')} backIcon="close" />}
      footer={
        <Button label={t('import.submit')} isLoading={redemption.isPending} onPress={submitCode} />
      }
    >
      <OfflineBanner text={t('common:needsConnection')} />
      <EmptyState icon="download" title={t('import.heading')} text={t('import.text')} />
      <FormTextField
        control={control}
        name="code"
        label={t('import.code')}
        hint={t('import.hint', { name: profile.displayName })}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
      />
    </Screen>
  );
}
