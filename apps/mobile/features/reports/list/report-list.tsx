import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardListItem,
  Column,
  EmptyState,
  IconButton,
  LIST_CONTENT_STYLE,
  OfflineBanner,
  QueryFallback,
  Row,
  RowTransition,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { useLocalQuery } from '@/lib/query';

import { searchReportIds } from '../filing/filing.repository';
import { useFolders } from '../folders/folders.queries';
import { JobCard } from '../jobs/job-card';
import type { Report } from '../report.types';
import { filterByFolder, FolderChips, type FolderFilter } from './folder-chips';
import { ReportRow } from './report-row';
import { ReportsHero } from './reports-hero';

interface ReportListProps {
  profileId: string;
  reports: Report[];
}

export function ReportList({ profileId, reports }: ReportListProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const folders = useFolders(profileId).data ?? [];
  const [selectedFilter, setSelectedFilter] = useState<FolderFilter>('all');
  /** `null` while the search is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const searchQuery = useLocalQuery(
    ['report-search', profileId, searchText],
    (database) => searchReportIds(database, profileId, searchText ?? ''),
    { enabled: isSearching, placeholderData: keepPreviousData, gcTime: 0 },
  );

  // The selected folder may have been deleted since.
  const folderFilter = folders.some(({ id }) => selectedFilter === id || selectedFilter === null)
    ? selectedFilter
    : 'all';
  const doneReports = reports.filter(({ status }) => status === 'done');
  const unfinishedReports = reports.filter(({ status }) => status !== 'done');
  const matchingIds = new Set(searchQuery.data);
  const visibleReports = isSearching
    ? doneReports.filter(({ id }) => searchText === '' || matchingIds.has(id))
    : filterByFolder(doneReports, folderFilter);

  function renderEmptyState(): ReactElement | null {
    if (isSearching && !searchQuery.data) return <QueryFallback query={searchQuery} />;
    if (isSearching)
      return (
        <EmptyState icon="search" title={t('search.emptyTitle')} text={t('search.emptyText')} />
      );
    if (folderFilter === 'all') return null;
    return (
      <EmptyState icon="folder-open" title={t('folders.noReports')} text={t('folders.moveHint')} />
    );
  }

  const searchHeader = (
    <Row gap={8}>
      <Column isFlexible>
        <SearchField
          label={t('search.label')}
          value={searchText ?? ''}
          onChangeText={setSearchText}
          autoFocus
        />
      </Column>
      <IconButton icon="close" label={t('common:close')} onPress={() => setSearchText(null)} />
    </Row>
  );
  const libraryHeader = (
    <>
      <OfflineBanner text={t('offline')} />
      <ReportsHero />
      <SectionHeader
        title={t('listTitle')}
        trailing={
          <Row gap={8}>
            <IconButton
              icon="search"
              label={t('common:search')}
              onPress={() => setSearchText('')}
            />
            <IconButton
              icon="download-outline"
              label={t('import.title')}
              onPress={() => router.push('/import')}
            />
          </Row>
        }
      />
      {doneReports.length > 0 && (
        <FolderChips
          folders={folders}
          reports={doneReports}
          value={folderFilter}
          onChange={setSelectedFilter}
        />
      )}
      {unfinishedReports.map((report) => (
        <RowTransition key={report.id}>
          <JobCard report={report} />
        </RowTransition>
      ))}
    </>
  );

  return (
    <FlashList
      data={visibleReports}
      keyExtractor={({ id }) => id}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={
        <Column gap={12} style={{ paddingBottom: 12 }}>
          {isSearching ? searchHeader : libraryHeader}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={visibleReports.length}>
          <ReportRow report={item} />
        </CardListItem>
      )}
    />
  );
}
