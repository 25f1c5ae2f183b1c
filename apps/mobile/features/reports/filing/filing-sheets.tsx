import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, OptionSheet, showToast, Text } from '@/components/ui';
import { useProfiles, type Profile } from '@/features/profiles';
import { useAppMutation } from '@/lib/query';

import { useFolders } from '../folders/folders.queries';
import { insertFolder, MAX_FOLDER_NAME_LENGTH } from '../folders/folders.repository';
import type { Report } from '../report.types';
import {
  MAX_TITLE_LENGTH,
  moveReportToFolder,
  moveReportToProfile,
  renameReport,
} from './filing.repository';
import { NameSheet } from './name-sheet';

interface FilingSheetProps {
  report: Report;
  onClose: () => void;
}

export function RenameReportSheet({ report, onClose }: FilingSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const rename = useAppMutation(({ database }, title: string) =>
    renameReport(database, report.id, title),
  );
  return (
    <NameSheet
      title={t('filing.rename')}
      initialName={report.title ?? ''}
      maxLength={MAX_TITLE_LENGTH}
      saveName={rename}
      onClose={onClose}
    />
  );
}

export function MoveToFolderSheet({ report, onClose }: FilingSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const folders = useFolders(report.profileId).data ?? [];
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const options = [
    ...folders.map(({ id, name }) => ({ value: id, title: name, icon: 'folder' as const })),
    { value: null, title: t('folders.unsorted'), icon: 'file-tray' as const },
  ];
  const announceMove = (name?: string): void => showToast({ text: t('filing.moved', { name }) });
  const move = useAppMutation(async ({ database }, folderId: string | null) => {
    await moveReportToFolder(database, report.id, folderId);
    announceMove(options.find(({ value }) => value === folderId)?.title);
  });
  const moveToNewFolder = useAppMutation(async ({ database }, name: string) => {
    await database.runTransaction(async (transaction) => {
      const folderId = await insertFolder(transaction, report.profileId, name);
      await moveReportToFolder(transaction, report.id, folderId);
    });
    announceMove(name);
  });

  if (isCreatingFolder) {
    return (
      <NameSheet
        title={t('folders.new')}
        maxLength={MAX_FOLDER_NAME_LENGTH}
        takenNames={options.map(({ title }) => title)}
        saveName={moveToNewFolder}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet<string | null>
      title={t('filing.moveToFolder')}
      options={options}
      value={report.folderId}
      onSelect={(folderId) => move.mutate(folderId)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('folders.new')}
          onPress={() => setIsCreatingFolder(true)}
        />
      }
    />
  );
}

export function MoveToProfileSheet({ report, onClose }: FilingSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const profiles = useProfiles().data ?? [];
  const move = useAppMutation(async ({ database }, { id, displayName }: Profile) => {
    await moveReportToProfile(database, report.id, id);
    showToast({ text: t('filing.moved', { name: displayName }) });
  });

  function moveToProfile(profileId: string): void {
    const profile = profiles.find(({ id }) => id === profileId);
    if (profile && profileId !== report.profileId) move.mutate(profile);
  }

  return (
    <OptionSheet
      title={t('filing.moveToProfile')}
      options={profiles.map(({ id, displayName, colorIndex }) => ({
        value: id,
        title: displayName,
        leading: <Avatar name={displayName} colorIndex={colorIndex} />,
      }))}
      value={report.profileId}
      onSelect={moveToProfile}
      onClose={onClose}
    >
      <Text color="secondary">{t('filing.moveToProfileHint')}</Text>
    </OptionSheet>
  );
}
