import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui';

import type { Folder } from '../folders/folders.repository';
import type { Report } from '../report.types';

/** A folder's id, `null` for Unsorted, or `'all'`. */
export type FolderFilter = string | null;

export function filterByFolder(reports: Report[], filter: FolderFilter): Report[] {
  return filter === 'all' ? reports : reports.filter(({ folderId }) => folderId === filter);
}

interface FolderChipsProps {
  folders: Folder[];
  reports: Report[];
  value: FolderFilter;
  onChange: (filter: FolderFilter) => void;
}

export function FolderChips({ folders, reports, value, onChange }: FolderChipsProps): ReactElement {
  const { t } = useTranslation('reports');
  const renderChip = (filter: FolderFilter, name: string, icon?: 'folder'): ReactElement => (
    <Chip
      key={String(filter)}
      icon={icon}
      label={`${name} ${filterByFolder(reports, filter).length}`}
      isSelected={filter === value}
      onPress={() => onChange(filter)}
    />
  );
  return (
    <ChipScroller>
      {renderChip('all', t('folders.all'))}
      {folders.map(({ id, name }) => renderChip(id, name, 'folder'))}
      {folders.length > 0 && renderChip(null, t('folders.unsorted'))}
      <Chip
        icon={folders.length > 0 ? 'pencil' : 'add'}
        label={t('folders.title')}
        onPress={() => router.push('/reports/folders')}
      />
    </ChipScroller>
  );
}
