import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardListItem,
  Chip,
  ChipScroller,
  Column,
  EmptyState,
  LIST_CONTENT_STYLE,
  Row,
  SearchField,
  Text,
} from '@/components/ui';
import { useCurrentTime } from '@/features/medications';
import { useCanEditCategory, useSharedRecordIds } from '@/features/sharing';

import { getExpiryStatus } from '../expiry';
import { useSupplyDayCounts } from '../pharmacy.queries';
import type { StockEntry } from '../pharmacy.types';
import { groupByLocation, matchesSearch } from '../stock-rules';
import { SharedQuantitySheet } from './shared-quantity-sheet';
import { StockRow } from './stock-row';

const FILTERS = ['all', 'expired', 'expiring'] as const;
type Filter = (typeof FILTERS)[number];

export function StockList({
  entries,
  banner,
}: {
  entries: StockEntry[];
  banner: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['pharmacy', 'common']);
  const now = useCurrentTime();
  const getSupplyDayCount = useSupplyDayCounts(now);
  const sharedRecordIds = useSharedRecordIds();
  const canEditShared = useCanEditCategory('pharmacy');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [editedEntry, setEditedEntry] = useState<StockEntry | null>(null);

  const matchingEntries = entries.filter((entry) => matchesSearch(entry, searchText));
  const listEntries = (selected: Filter): StockEntry[] =>
    matchingEntries.filter(
      ({ expiry }) => selected === 'all' || getExpiryStatus(expiry, now) === selected,
    );
  const rows = groupByLocation(listEntries(filter)).flatMap((group) =>
    group.entries.map((entry, index) => ({ group, entry, index })),
  );

  function getPressHandler(entry: StockEntry): (() => void) | undefined {
    if (entry.ownerName === undefined) return () => router.push(`/pharmacy/${entry.id}`);
    return canEditShared ? () => setEditedEntry(entry) : undefined;
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <Column gap={12}>
            {banner}
            <SearchField
              label={t('common:search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipScroller>
              <Row role="radiogroup" aria-label={t('title')} gap={8}>
                {FILTERS.map((option) => (
                  <Chip
                    key={option}
                    label={t(`filter.${option}`, { total: listEntries(option).length })}
                    isSelected={option === filter}
                    onPress={() => setFilter(option)}
                  />
                ))}
              </Row>
            </ChipScroller>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title={t('noMatch.title')} text={t('noMatch.text')} />
        }
        renderItem={({ item: { group, entry, index } }) => (
          <>
            {index === 0 && (
              <Text role="heading" variant="section" style={{ paddingTop: 20, paddingBottom: 10 }}>
                {group.location ?? t('noLocation')}
              </Text>
            )}
            <CardListItem index={index} itemCount={group.entries.length}>
              <StockRow
                entry={entry}
                expiryStatus={getExpiryStatus(entry.expiry, now)}
                supplyDayCount={getSupplyDayCount(entry)}
                isShared={entry.ownerName !== undefined || sharedRecordIds.has(entry.id)}
                onPress={getPressHandler(entry)}
              />
            </CardListItem>
          </>
        )}
      />
      {editedEntry && (
        <SharedQuantitySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
