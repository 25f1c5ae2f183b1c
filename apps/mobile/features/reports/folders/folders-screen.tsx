import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, EmptyState, QueryFallback, Screen, ScreenHeader } from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';
import { useAppMutation } from '@/lib/query';

import { NameSheet } from '../filing/name-sheet';
import { FolderRow } from './folder-row';
import { useFolders } from './folders.queries';
import { insertFolder, MAX_FOLDER_NAME_LENGTH } from './folders.repository';

export function FoldersScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const profileId = useActiveProfile().id;
  const foldersQuery = useFolders(profileId);
  const folders = foldersQuery.data ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const creation = useAppMutation(({ database }, name: string) =>
    insertFolder(database, profileId, name),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('folders.title')} />}
      footer={<Button icon="add" label={t('folders.new')} onPress={() => setIsCreating(true)} />}
    >
      {!foldersQuery.data && <QueryFallback query={foldersQuery} />}
      {foldersQuery.data?.length === 0 && (
        <EmptyState icon="folder" title={t('folders.emptyTitle')} text={t('folders.emptyText')} />
      )}
      {folders.length > 0 && (
        <CardList>
          {folders.map((folder) => (
            <FolderRow key={folder.id} folder={folder} folders={folders} />
          ))}
        </CardList>
      )}
      {isCreating && (
        <NameSheet
          title={t('folders.new')}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          takenNames={[...folders.map(({ name }) => name), t('folders.unsorted')]}
          saveName={creation}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
