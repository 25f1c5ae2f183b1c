import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ListRow,
  MissingRecordScreen,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { KIND_APPEARANCES, ReportContent } from '@/features/reports';
import {
  SharedBadge,
  useHouseholdState,
  useSharedItems,
  type SharedItem,
} from '@/features/sharing';
import { useFormatter } from '@/lib/i18n';

export function SharedReportsTab({ items }: { items: SharedItem<'reports'>[] }): ReactElement {
  const { t } = useTranslation('sharing');
  const { formatDate } = useFormatter();
  return (
    <ScrollContent>
      <SectionHeader variant="title" title={t('categories.reports')} />
      <CardList>
        {items.map(({ id, ownerName, updatedAt, payload: { title, result } }) => (
          <ListRow
            key={id}
            {...KIND_APPEARANCES[result.documentKind]}
            title={title}
            titleLanguage={result.targetLang}
            subtitle={`${formatDate(result.documentDate ?? updatedAt)} · ${t('sharedBy', { name: ownerName })}`}
            onPress={() => router.push(`/household/reports/${id}`)}
          />
        ))}
      </CardList>
    </ScrollContent>
  );
}

export function SharedReportScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const householdQuery = useHouseholdState();
  const item = useSharedItems('reports').find(({ id }) => id === itemId);
  if (!item) return <MissingRecordScreen query={householdQuery} />;
  return (
    <Screen header={<ScreenHeader title={item.profileName} />}>
      <Row>
        <SharedBadge ownerName={item.ownerName} />
      </Row>
      <ReportContent title={item.payload.title} result={item.payload.result} />
    </Screen>
  );
}
