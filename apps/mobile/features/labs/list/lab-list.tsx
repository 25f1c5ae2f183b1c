import { FlashList } from '@shopify/flash-list';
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
  SectionHeader,
} from '@/components/ui';
import { useLanguage } from '@/lib/i18n';

import { listSearchNames } from '../analytes/analyte-lookup';
import { isOutsideRange } from '../lab-status';
import type { LabValue } from '../lab.types';
import { normalizeName } from '../series';
import { LabValueRow } from './lab-value-row';

interface LabListProps {
  latestValues: LabValue[];
  headerAction?: ReactNode;
}

export function LabList({ latestValues, headerAction }: LabListProps): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const [isFiltered, setIsFiltered] = useState(false);

  const searchName = normalizeName(searchText);
  const matchingValues = latestValues.filter(
    (labValue) =>
      searchName === '' ||
      listSearchNames(labValue, language).some((name) => name.includes(searchName)),
  );
  const outsideValues = matchingValues.filter(isOutsideRange);
  const visibleValues = isFiltered ? outsideValues : matchingValues;

  return (
    <FlashList
      data={visibleValues}
      keyExtractor={({ seriesKey }) => seriesKey}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Column gap={12} style={{ paddingBottom: 14 }}>
          <SectionHeader variant="title" title={t('title')} trailing={headerAction} />
          <SearchField label={t('common:search')} value={searchText} onChangeText={setSearchText} />
          <ChipScroller>
            <Row role="radiogroup" aria-label={t('title')} gap={8}>
              <Chip
                label={t('filter.all', { total: matchingValues.length })}
                isSelected={!isFiltered}
                onPress={() => setIsFiltered(false)}
              />
              <Chip
                label={t('filter.outside', { total: outsideValues.length })}
                isSelected={isFiltered}
                onPress={() => setIsFiltered(true)}
              />
            </Row>
          </ChipScroller>
        </Column>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title={t('noMatch.title')} text={t('noMatch.text')} />
      }
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={visibleValues.length}>
          <LabValueRow labValue={item} />
        </CardListItem>
      )}
    />
  );
}
