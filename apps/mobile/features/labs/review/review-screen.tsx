import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  DateTimeField,
  DiscardGuard,
  EmptyState,
  LIST_CONTENT_STYLE,
  MissingRecordScreen,
  navigateBack,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { useReportDetail, type ReportDetail } from '@/features/reports';
import { toLocalDate } from '@/lib/dates';

import { useInsertLabValues } from '../labs.queries';
import { EditRowSheet } from './edit-row-sheet';
import { ReviewCard } from './review-card';
import { findSamplingDate, type ReviewRow } from './review-rows';
import { useReview } from './use-review';

function ReviewList({ detail }: { detail: ReportDetail }): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const { result } = detail;
  const review = useReview(detail);
  const insertion = useInsertLabValues();
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const { rows, newValues } = review;
  const openRows = rows.filter(({ isSaved }) => !isSaved);
  const selectedCount = openRows.filter(({ isSelected }) => isSelected).length;

  function saveValues(): void {
    if (!newValues) return showToast({ text: t('review.dateMissing'), isError: true });
    if (newValues.some(({ takenAt }) => takenAt > toLocalDate(new Date()))) {
      return showToast({ text: t('form.futureDate'), isError: true });
    }
    insertion.mutate(newValues, {
      onSuccess: () =>
        showToast({
          text: t('review.saved', { count: newValues.length }),
          action: { label: t('review.show'), onPress: () => router.dismissTo('/labs') },
        }),
    });
  }

  if (!review.savedValuesQuery.data) return <MissingRecordScreen query={review.savedValuesQuery} />;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('review.title')} backIcon="close" />}
      footer={
        openRows.length === 0 ? (
          <Button label={t('common:done')} onPress={navigateBack} />
        ) : (
          <Button
            label={t('review.save', { count: selectedCount })}
            isDisabled={selectedCount === 0}
            isLoading={insertion.isPending}
            onPress={saveValues}
          />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ index }) => String(index)}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap={12} style={{ paddingBottom: 12 }}>
            <Banner text={t(openRows.length === 0 ? 'review.allSaved' : 'review.intro')} />
            {openRows.length > 0 && (
              <>
                <DateTimeField
                  mode="date"
                  label={t('form.date')}
                  hint={findSamplingDate(result) ? undefined : t('review.dateMissing')}
                  value={review.samplingDate}
                  onChange={review.changeSamplingDate}
                />
                <Button
                  variant="text"
                  style={{ alignSelf: 'flex-end' }}
                  label={t(selectedCount > 0 ? 'review.selectNone' : 'review.selectAll')}
                  onPress={() =>
                    review.selectRows(
                      openRows.map(({ index }) => index),
                      selectedCount === 0,
                    )
                  }
                />
              </>
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <ReviewCard
            row={item}
            result={result}
            isSaved={item.isSaved}
            onSelect={(isSelected) => review.selectRows([item.index], isSelected)}
            onEdit={() => setEditedRow(item)}
          />
        )}
      />
      {editedRow && (
        <EditRowSheet
          row={editedRow}
          result={result}
          onSubmit={(reading) => {
            review.editRow(editedRow.index, reading);
            setEditedRow(null);
          }}
          onClose={() => setEditedRow(null)}
        />
      )}
      <DiscardGuard hasChanges={review.hasChanges} isSaved={insertion.isSuccess} />
    </Screen>
  );
}

/** Lets the user check the lab values of a report before they are saved. */
export function LabReviewScreen(): ReactElement {
  const { t } = useTranslation('labs');
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const detailQuery = useReportDetail(reportId);
  const detail = detailQuery.data;
  if (!detail) return <MissingRecordScreen query={detailQuery} />;
  if (detail.result.labValues.length > 0) return <ReviewList detail={detail} />;

  const params = { profileId: detail.report.profileId };
  return (
    <Screen header={<ScreenHeader title={t('review.title')} />}>
      <EmptyState icon="flask" title={t('noMatch.title')} text={t('review.emptyText')}>
        <Button
          icon="add"
          label={t('form.addTitle')}
          onPress={() => router.replace({ pathname: '/labs/new', params })}
        />
      </EmptyState>
    </Screen>
  );
}
