import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  EmptyState,
  ListRow,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
  TextField,
} from '@/components/ui';
import { useProfiles } from '@/features/profiles';

import { ArchiveErrorBanner } from './archive-error-banner';
import { useImportArchive, usePickArchive, type ArchiveFile } from './backup.queries';

function ImportSheet({ file, onClose }: { file: ArchiveFile; onClose: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const [password, setPassword] = useState('');
  const importFile = useImportArchive(file);
  const hasProfile = Boolean(useProfiles().data?.length);

  // The picker's copy outlives a failed import, so that another password can be tried.
  useEffect(() => () => file.content.delete(), [file]);

  // At first launch, the navigator opens Home by itself once a profile exists.
  function startImport(): void {
    importFile.mutate(password || null, { onSuccess: () => hasProfile && router.dismissTo('/') });
  }

  return (
    <Sheet
      title={t('import.title')}
      onClose={() => !importFile.isPending && onClose()}
      footer={
        <Button
          label={t(importFile.isPending ? 'working' : 'import.submit')}
          isLoading={importFile.isPending}
          onPress={startImport}
        />
      }
    >
      <Text color="secondary">{file.name}</Text>
      {file.isEncrypted && (
        <TextField
          label={t('password')}
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoFocus
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={startImport}
        />
      )}
      {importFile.error && (
        <ArchiveErrorBanner title={t('import.failed')} error={importFile.error} />
      )}
    </Sheet>
  );
}

export function ImportDataScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const pickArchive = usePickArchive();
  return (
    <Screen
      header={<ScreenHeader title={t('import.title')} />}
      footer={
        <Button
          icon="folder-open"
          label={t('import.chooseFile')}
          isLoading={pickArchive.isPending}
          onPress={() => pickArchive.mutate()}
        />
      }
    >
      {pickArchive.error && (
        <ArchiveErrorBanner title={t('import.failed')} error={pickArchive.error} />
      )}
      <EmptyState icon="download" title={t('import.headline')} text={t('import.text')}>
        <CardList>
          <ListRow
            icon="phone-portrait"
            title={t('import.sourceTitle')}
            subtitle={t('import.sourceText')}
          />
          <ListRow
            icon="shield-checkmark"
            title={t('import.mergeTitle')}
            subtitle={t('import.mergeText')}
          />
          <ListRow
            icon="mail"
            title={t('import.creditsTitle')}
            subtitle={t('import.creditsText')}
          />
        </CardList>
      </EmptyState>
      {pickArchive.data && <ImportSheet file={pickArchive.data} onClose={pickArchive.reset} />}
    </Screen>
  );
}
