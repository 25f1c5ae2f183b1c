import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  ListRow,
  ProgressBar,
  Row,
  Text,
  type Action,
  type IconName,
} from '@/components/ui';
import { ConsentSheet, useHasConsent } from '@/features/account';
import { openCreditsForTranslation } from '@/features/credits';
import type { AppErrorCode } from '@/lib/app-error';
import { getErrorCodeText, getErrorText } from '@/lib/i18n';
import { useAppMutation, useIsOnline } from '@/lib/query';
import type { Tone } from '@/lib/theme';

import { DeleteReportSheet } from '../delete-report-sheet';
import type { Report } from '../report.types';
import { useLanguagePairLabel } from '../use-language-pair-label';
import { restartJob } from './jobs.service';
import { isPageError } from './page-errors';
import { useUploadProgress } from './upload-progress';

const STATUS_APPEARANCES: Record<Report['status'], { icon: IconName; tone: Tone }> = {
  uploading: { icon: 'cloud-upload', tone: 'primary' },
  queued: { icon: 'time', tone: 'primary' },
  processing: { icon: 'sparkles', tone: 'primary' },
  done: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  refunded: { icon: 'return-up-back', tone: 'warning' },
};

function getJobText(
  t: TFunction<'reports'>,
  report: Report,
  isOnline: boolean,
  uploadError: unknown,
): string {
  const { status, errorCode, errorPage, uploadedFileCount, fileCount } = report;
  if (errorCode)
    return `${getErrorCodeText(errorCode, errorPage)} ${t(status === 'refunded' ? 'job.creditReturned' : 'job.pagesKept')}`;
  if (!isOnline) return t('job.waitingForConnection');
  if (status !== 'uploading') return t(status === 'queued' ? 'job.queued' : 'job.processing');
  if (uploadError) return `${getErrorText(uploadError)} ${t('job.retrying')}`;
  return t('job.uploading', {
    current: Math.min(uploadedFileCount + 1, fileCount),
    total: fileCount,
  });
}

/** A report that has no result yet: its progress, or why it stopped and what to do. */
export function JobCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tCommon } = useTranslation();
  const isOnline = useIsOnline();
  const uploadProgress = useUploadProgress(report.id);
  const languagePairLabel = useLanguagePairLabel(report);
  const restart = useAppMutation(({ database }) => restartJob(database, report.id));
  const hasConsent = useHasConsent();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const { status, errorCode } = report;
  // Offline, the server could finish and charge a submitted job before its deletion arrives.
  const isCancellable = isOnline || status === 'uploading';
  const { icon, tone } = STATUS_APPEARANCES[status];
  const text = getJobText(t, report, isOnline, uploadProgress?.error);
  const uploadPercent =
    (100 * (report.uploadedFileCount + (uploadProgress?.fraction ?? 0))) / report.fileCount;

  // A live region would reach Android only.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  function restartFromPages(): void {
    setIsAskingConsent(false);
    restart.mutate();
  }

  function getRecoveryAction(code: AppErrorCode): Action {
    if (code === 'insufficient_credits')
      return { label: t('getCredits'), onPress: openCreditsForTranslation };
    if (isPageError(code))
      return {
        label: t('job.changePages'),
        onPress: () => router.push(`/reports/${report.id}/pages`),
      };
    return {
      label: t('job.retry'),
      onPress: hasConsent ? restartFromPages : () => setIsAskingConsent(true),
    };
  }

  return (
    <Card testID="job-card">
      <Column style={{ marginVertical: -12 }}>
        <ListRow
          icon={icon}
          tone={tone}
          title={report.title ?? t('job.title')}
          subtitle={languagePairLabel}
          trailing={<Badge label={t(`status.${status}`)} tone={tone} />}
        />
      </Column>
      {!errorCode && (
        <ProgressBar
          label={text}
          percent={status === 'uploading' ? Math.min(uploadPercent, 100) : report.progressPercent}
        />
      )}
      <Row justify="space-between" isWrapping gap={12}>
        <Text variant="label" weight={500} color={errorCode ? 'text' : 'secondary'}>
          {text}
        </Text>
        {!errorCode && isCancellable && (
          <Button
            variant="text"
            label={tCommon('cancel')}
            onPress={() => setIsDeleting(true)}
            style={{ marginVertical: -12 }}
          />
        )}
      </Row>
      {errorCode && (
        <Row gap={8} isWrapping>
          <Button
            variant="secondary"
            size="compact"
            label={tCommon('delete')}
            onPress={() => setIsDeleting(true)}
            style={{ flexGrow: 1 }}
          />
          <Button
            variant="primary"
            size="compact"
            {...getRecoveryAction(errorCode)}
            isLoading={restart.isPending}
            style={{ flexGrow: 1 }}
          />
        </Row>
      )}
      {isAskingConsent && (
        <ConsentSheet onConsent={restartFromPages} onClose={() => setIsAskingConsent(false)} />
      )}
      {isDeleting && (
        <DeleteReportSheet reportId={report.id} onClose={() => setIsDeleting(false)} />
      )}
    </Card>
  );
}
