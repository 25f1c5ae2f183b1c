import { useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import { ArchiveError } from './archive/archive-error';
import { MAX_ARCHIVE_BYTES } from './archive/zip-archive';
import { exportAllData, storedLastExportDate } from './export.service';
import { importArchive } from './import.service';

export interface ArchiveFile {
  name: string;
  bytes: Uint8Array;
}

export function useLastExportText(): string {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const date = useLocalQuery(['last-export-date'], storedLastExportDate.get).data;
  return date ? t('export.lastDate', { date: formatDate(date) }) : t('export.never');
}

export function useExportAllData(): Mutation<{ hasServerData: boolean }, string | null> {
  return useAppMutation(
    (dependencies, password) => exportAllData(dependencies, password, new Date()),
    { isErrorInline: true },
  );
}

/** Succeeds with `null` when the user cancels. */
export function usePickArchive(): Mutation<ArchiveFile | null> {
  return useAppMutation(
    async ({ device }) => {
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      if (!asset) return null;
      if ((asset.size ?? 0) > MAX_ARCHIVE_BYTES) {
        throw new ArchiveError('too_large', `${asset.size} bytes exceed ${MAX_ARCHIVE_BYTES}`);
      }
      return { name: asset.name, bytes: await device.files.takeFile(asset.uri) };
    },
    { isErrorInline: true },
  );
}

/** Shows its own toast, since an import at first launch unmounts the screen that started it. */
export function useImportArchive(file: ArchiveFile): Mutation<void, string | null> {
  const { t } = useTranslation('backup');
  const queryClient = useQueryClient();
  return useAppMutation(
    async ({ database }, password) => {
      const insertedRowCount = await importArchive(database, file.bytes, password);
      void queryClient.invalidateQueries({ queryKey: ['household'] });
      showToast({ text: t(insertedRowCount > 0 ? 'import.done' : 'import.nothingNew') });
    },
    { isErrorInline: true },
  );
}
