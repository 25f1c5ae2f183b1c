import { useQueryClient } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import type { OpenedFile } from '@/lib/device';
import { useFormatter } from '@/lib/i18n';
import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';

import { isEncrypted } from './archive/encryption';
import { assertArchiveSize } from './archive/zip-archive';
import { exportAllData, storedLastExportDate, type ExportResult } from './export.service';
import { importArchive } from './import.service';

export interface ArchiveFile {
  name: string;
  isEncrypted: boolean;
  content: OpenedFile;
}

export function useLastExportText(): string {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const date = useLocalQuery(['last-export-date'], storedLastExportDate.get).data;
  return date ? t('export.lastDate', { date: formatDate(date) }) : t('export.never');
}

export function useExportAllData(): Mutation<ExportResult, string | null> {
  return useAppMutation(
    (dependencies, password) => exportAllData(dependencies, password, new Date()),
    { isErrorInline: true },
  );
}

/** Succeeds with `null` when the user cancels. The caller deletes `content`. */
export function usePickArchive(): Mutation<ArchiveFile | null> {
  return useAppMutation(
    async ({ device }) => {
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      if (!asset) return null;
      const content = await device.files.openFile(asset.uri);
      try {
        assertArchiveSize(content.size);
        return { name: asset.name, isEncrypted: await isEncrypted(content), content };
      } catch (error) {
        content.delete();
        throw error;
      }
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
      const insertedRowCount = await importArchive(database, file.content, password);
      void queryClient.invalidateQueries({ queryKey: ['household'] });
      showToast({ text: t(insertedRowCount > 0 ? 'import.done' : 'import.nothingNew') });
    },
    { isErrorInline: true },
  );
}
