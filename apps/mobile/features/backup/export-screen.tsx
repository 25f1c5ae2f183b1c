import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  CardList,
  EmptyState,
  FormTextField,
  navigateBack,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';

import { ArchiveErrorBanner } from './archive-error-banner';
import { useExportAllData, useLastExportText } from './backup.queries';

const MIN_PASSWORD_LENGTH = 10;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const exportData = useExportAllData();
  const lastExportText = useLastExportText();
  const schema = z
    .object({
      isProtected: z.boolean(),
      password: z.string().trim(),
      repetition: z.string().trim(),
    })
    .refine(({ isProtected, password }) => !isProtected || password.length >= MIN_PASSWORD_LENGTH, {
      path: ['password'],
      error: t('export.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
    })
    .refine(({ isProtected, password, repetition }) => !isProtected || password === repetition, {
      path: ['repetition'],
      error: t('export.passwordsDiffer'),
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { isProtected: true, password: '', repetition: '' },
  });
  const { field: protectionField } = useController({ control, name: 'isProtected' });
  const submitForm = handleSubmit(({ isProtected, password }) =>
    exportData.mutate(isProtected ? password : null),
  );

  if (exportData.data) {
    return (
      <Screen
        header={<ScreenHeader title={t('export.title')} />}
        footer={
          <>
            <Button label={t('common:done')} onPress={navigateBack} />
            <Button variant="secondary" label={t('export.again')} onPress={exportData.reset} />
          </>
        }
      >
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('export.doneTitle')}
          text={t('export.doneText')}
        />
        {!exportData.data.hasServerData && (
          <Banner tone="warning" icon="cloud-offline" text={t('export.withoutServer')} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('export.title')} />}
      footer={
        <Button
          icon="share-outline"
          label={t(exportData.isPending ? 'working' : 'export.submit')}
          isLoading={exportData.isPending}
          onPress={submitForm}
        />
      }
    >
      {exportData.error && (
        <ArchiveErrorBanner title={t('common:loadFailed')} error={exportData.error} />
      )}
      <EmptyState icon="archive" title={t('export.headline')} text={t('export.text')} />
      <Banner icon="time" text={lastExportText} />
      <CardList>
        <SwitchRow
          icon="key"
          title={t('export.protect')}
          subtitle={t(protectionField.value ? 'export.protectedText' : 'export.unprotectedText')}
          value={protectionField.value}
          onChange={protectionField.onChange}
        />
      </CardList>
      {protectionField.value &&
        (['password', 'repetition'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(name)}
            icon="lock-closed-outline"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="new-password"
          />
        ))}
    </Screen>
  );
}
