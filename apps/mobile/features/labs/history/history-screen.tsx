import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardListItem,
  Column,
  IconButton,
  LIST_CONTENT_STYLE,
  MissingRecordScreen,
  navigateBack,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { useHouseholdState, useSharedRecordIds } from '@/features/sharing';
import { useLanguage } from '@/lib/i18n';

import { getParameterName } from '../analytes/analyte-lookup';
import type { LabValue } from '../lab.types';
import { useSeriesValues, useSharedLabValues } from '../labs.queries';
import { HistoryRow } from './history-row';
import { SeriesOverview } from './series-overview';

type HistoryParams = Record<'profileId' | 'seriesKey', string>;

interface SeriesHistoryProps {
  labValues: LabValue[];
  latestValue: LabValue;
  headerAction?: ReactNode;
}

function SeriesHistory({ labValues, latestValue, headerAction }: SeriesHistoryProps): ReactElement {
  const { t } = useTranslation('labs');
  const title = getParameterName(latestValue, useLanguage());
  const sharedRecordIds = useSharedRecordIds();
  return (
    <Screen header={<ScreenHeader title={title} trailing={headerAction} />} isScrollable={false}>
      <FlashList
        data={labValues}
        extraData={sharedRecordIds}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap={20} style={{ paddingBottom: 12 }}>
            <SeriesOverview key={latestValue.id} labValues={labValues} latestValue={latestValue} />
            <SectionHeader title={t('history.title')} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={labValues.length}>
            <HistoryRow labValue={item} isShared={sharedRecordIds.has(item.id)} />
          </CardListItem>
        )}
      />
    </Screen>
  );
}

export function LabHistoryScreen(): ReactElement {
  const { t } = useTranslation('labs');
  const { profileId, seriesKey } = useLocalSearchParams<HistoryParams>();
  const valuesQuery = useSeriesValues(profileId, seriesKey);
  const labValues = valuesQuery.data;
  const isEmpty = labValues?.length === 0 && !valuesQuery.isFetching;

  // The series ends when its last value is deleted, or gets another name or unit.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) navigateBack();
    }, [isEmpty]),
  );

  if (!labValues?.[0]) return <MissingRecordScreen query={valuesQuery} />;
  return (
    <SeriesHistory
      labValues={labValues}
      latestValue={labValues[0]}
      headerAction={
        <IconButton
          icon="add"
          label={t('form.addTitle')}
          onPress={() => router.push({ pathname: '/labs/new', params: { profileId, seriesKey } })}
        />
      }
    />
  );
}

export function SharedLabHistoryScreen(): ReactElement {
  const { profileId, seriesKey } = useLocalSearchParams<HistoryParams>();
  const householdQuery = useHouseholdState();
  const sharedValues = useSharedLabValues(profileId);
  const labValues = useMemo(
    () => sharedValues.filter((labValue) => labValue.seriesKey === seriesKey),
    [sharedValues, seriesKey],
  );
  if (!labValues[0]) return <MissingRecordScreen query={householdQuery} />;
  return <SeriesHistory labValues={labValues} latestValue={labValues[0]} />;
}
