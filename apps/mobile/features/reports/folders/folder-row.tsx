import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Icon, ListRow, MenuSheet, type MenuAction } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { NameSheet } from '../filing/name-sheet';
import {
  deleteFolder,
  MAX_FOLDER_NAME_LENGTH,
  moveFolder,
  renameFolder,
  type Folder,
} from './folders.repository';

interface FolderRowProps {
  folder: Folder;
  /** All folders of the profile, in their order. */
  folders: Folder[];
}

export function FolderRow({ folder, folders }: FolderRowProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const rename = useAppMutation(({ database }, name: string) =>
    renameFolder(database, folder.id, name),
  );
  const move = useAppMutation(({ database }, toIndex: number) =>
    moveFolder(database, folder, toIndex),
  );
  const deletion = useAppMutation(({ database }) => deleteFolder(database, folder.id));

  const index = folders.indexOf(folder);
  const otherNames = folders.filter((other) => other !== folder).map(({ name }) => name);
  const actions: (MenuAction | false)[] = [
    { title: t('filing.rename'), icon: 'pencil', onPress: () => setOpenSheet('rename') },
    index > 0 && {
      title: t('folders.moveUp'),
      icon: 'arrow-up',
      trailing: null,
      onPress: () => move.mutate(index - 1),
    },
    index < folders.length - 1 && {
      title: t('folders.moveDown'),
      icon: 'arrow-down',
      trailing: null,
      onPress: () => move.mutate(index + 1),
    },
    {
      title: t('common:delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <ListRow
        icon="folder"
        title={folder.name}
        subtitle={t('folders.reportCount', { count: folder.reportCount })}
        trailing={<Icon name="ellipsis-horizontal" color="secondary" />}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={folder.name}
          actions={actions.filter((action) => action !== false)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title={t('filing.rename')}
          initialName={folder.name}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          takenNames={[...otherNames, t('folders.unsorted')]}
          saveName={rename}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('folders.deleteTitle')}
          message={t('folders.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
