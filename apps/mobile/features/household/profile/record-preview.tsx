import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, Column, QueryFallback, SectionHeader, Text } from '@/components/ui';

const DEFAULT_ROW_LIMIT = 3;

interface RecordPreviewProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  filterItem?: (item: Item) => boolean;
  rowLimit?: number;
  renderRow: (item: Item) => ReactElement;
  onShowAll: () => void;
}

/** The first records of one kind, with a link to their tab. */
export function RecordPreview<Item extends { id: string }>({
  title,
  query,
  filterItem = () => true,
  rowLimit = DEFAULT_ROW_LIMIT,
  renderRow,
  onShowAll,
}: RecordPreviewProps<Item>): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const items = query.data?.filter(filterItem).slice(0, rowLimit);
  const label = t(items?.length ? 'profile.showAll' : 'common:add');
  return (
    <Column gap={4}>
      <SectionHeader
        title={title}
        trailing={
          <Button
            variant="text"
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            onPress={onShowAll}
          />
        }
      />
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && <Text color="secondary">{t('profile.nothingYet')}</Text>}
      {items && items.length > 0 && (
        <CardList>
          {items.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
        </CardList>
      )}
    </Column>
  );
}
