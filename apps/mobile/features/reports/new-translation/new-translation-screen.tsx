import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DiscardGuard,
  OfflineBanner,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import {
  ConsentSheet,
  useCreditBalance,
  useHasConsent,
  useTranslatorType,
} from '@/features/account';
import { openCreditsForTranslation } from '@/features/credits';
import { useInitialProfile } from '@/features/profiles';
import type { Schemas } from '@/lib/api';
import type { AppErrorCode } from '@/lib/app-error';
import { getErrorCodeText, useLanguage, type LanguageCode } from '@/lib/i18n';
import { useAppMutation, useIsOnline } from '@/lib/query';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { requestTranslation, restartJobWithPages } from '../jobs/jobs.service';
import type { Report } from '../report.types';
import { LanguagePicker } from './language-picker';
import { PagePicker } from './page-picker';
import type { Page } from './pick-pages';
import { usePages } from './use-pages';

export interface FailedJob {
  report: Report;
  errorCode: AppErrorCode;
  keptPages: Page[];
  /** Where the file that caused the failure was, if one was identified. */
  removedIndex: number | null;
}

export function NewTranslationScreen(): ReactElement {
  return <TranslationForm />;
}

/** Starts a translation, or with `failedJob` sends that report again with changed pages. */
export function TranslationForm({ failedJob }: { failedJob?: FailedJob }): ReactElement {
  const { t } = useTranslation('reports');
  const profile = useInitialProfile();
  const pageList = usePages(failedJob?.keptPages, failedJob?.removedIndex);
  const creditCount = useCreditBalance();
  const hasConsent = useHasConsent();
  const translatorType = useTranslatorType();
  const isOnline = useIsOnline();
  const interfaceLanguage = useLanguage();
  const preferredLanguage = usePreferences((state) => state.targetLanguage) ?? interfaceLanguage;
  const [targetLang, setTargetLang] = useState(failedJob?.report.targetLang ?? preferredLanguage);
  const [sourceLang, setSourceLang] = useState<Schemas['SourceLanguage']>(
    failedJob?.report.sourceLang ?? 'auto',
  );
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const submission = useAppMutation(async ({ database }) => {
    const request = { profileId: profile.id, sourceLang, targetLang, files: pageList.pages };
    if (failedJob) await restartJobWithPages(database, failedJob.report.id, request);
    else await requestTranslation(database, request);
  });

  const hasPages = pageList.pages.length > 0;
  const hasChangedPages = pageList.pages !== failedJob?.keptPages;
  const wouldFailAgain =
    !hasChangedPages &&
    failedJob.removedIndex === null &&
    sourceLang === failedJob.report.sourceLang;
  // Offline, no credit can be bought, so the pages are queued and wait for one.
  const canSubmit = creditCount > 0 || !isOnline;

  function selectTargetLanguage(targetLanguage: LanguageCode): void {
    setTargetLang(targetLanguage);
    updatePreferences({ targetLanguage });
  }

  function submitPages(): void {
    setIsAskingConsent(false);
    submission.mutate();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t(failedJob ? 'job.changePages' : 'new.title')} backIcon="close" />
      }
      footer={
        <>
          <Row justify="space-between" isWrapping gap={4}>
            <Text variant="caption" color="secondary">
              {t('new.refundPromise')}
            </Text>
            <Text variant="label" weight={700}>
              {t('new.balance', { quantity: creditCount })}
            </Text>
          </Row>
          {canSubmit ? (
            <Button
              icon="sparkles"
              label={t('new.submit')}
              isDisabled={
                !hasPages || wouldFailAgain || pageList.addPages.isPending || submission.isSuccess
              }
              isLoading={submission.isPending}
              onPress={hasConsent ? submitPages : () => setIsAskingConsent(true)}
            />
          ) : (
            <Button icon="ticket" label={t('getCredits')} onPress={openCreditsForTranslation} />
          )}
        </>
      }
    >
      <OfflineBanner text={t('offline')} />
      {failedJob && !hasChangedPages && (
        <Banner
          tone="warning"
          title={getErrorCodeText(failedJob.errorCode, failedJob.report.errorPage)}
          text={t(failedJob.removedIndex === null ? 'new.changeHint' : 'new.replaceHint')}
        />
      )}
      <PagePicker pageList={pageList} />
      <LanguagePicker
        sourceLang={sourceLang}
        targetLang={targetLang}
        onSourceChange={setSourceLang}
        onTargetChange={selectTargetLanguage}
      />
      {translatorType && (
        <Banner
          icon="book"
          title={t('new.resultKindTitle')}
          text={t(`new.resultKind.${translatorType}`)}
        />
      )}
      <Banner tone="neutral" icon="shield-checkmark" text={t('new.privacy')} />
      {isAskingConsent && (
        <ConsentSheet onConsent={submitPages} onClose={() => setIsAskingConsent(false)} />
      )}
      <DiscardGuard hasChanges={hasPages && hasChangedPages} isSaved={submission.isSuccess} />
    </Screen>
  );
}
