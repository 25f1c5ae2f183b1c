import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/lib/query';

import { listFolders, type Folder } from './folders.repository';

export function useFolders(profileId: string): UseQueryResult<Folder[]> {
  return useLocalQuery(['folders', profileId], (database) => listFolders(database, profileId));
}
