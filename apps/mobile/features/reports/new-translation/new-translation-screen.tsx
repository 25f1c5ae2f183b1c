import { router } from 'expo-router';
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
import { useActiveProfile } from '@/features/profiles';
import type { Schemas } from '@/lib/api';
import { useLanguage } from '@/lib/i18n';
import { useAppMutation, useIsOnline } from '@/lib/query';
import { updatePreferences, usePreferences } from '@/store/preferences';

import { requestTranslation } from '../jobs/jobs.service';
import { LanguagePicker } from './language-picker';
import { PagePicker } from './page-picker';
import { usePages } from './use-pages';

export function NewTranslationScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const profile = useActiveProfile();
  const pageList = usePages();
  const creditCount = useCreditBalance();
  const hasConsent = useHasConsent();
  const translatorType = useTranslatorType();
  const isOnline = useIsOnline();
  const interfaceLanguage = useLanguage();
  const targetLang = usePreferences((state) => state.targetLanguage) ?? interfaceLanguage;
  const [sourceLang, setSourceLang] = useState<Schemas['SourceLanguage']>('auto');
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const submission = useAppMutation(({ database }) =>
    requestTranslation(database, {
      profileId: profile.id,
      sourceLang,
      targetLang,
      files: pageList.pages,
    }),
  );

  const hasPages = pageList.pages.length > 0;
  // Offline, no credit can be bought, so the pages are queued and wait for one.
  const canSubmit = creditCount > 0 || !isOnline;

  function submitPages(): void {
    setIsAskingConsent(false);
    submission.mutate();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('new.title')} backIcon="close" />}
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
              isDisabled={!hasPages || pageList.addPages.isPending || submission.isSuccess}
              isLoading={submission.isPending}
              onPress={hasConsent ? submitPages : () => setIsAskingConsent(true)}
            />
          ) : (
            <Button icon="ticket" label={t('getCredits')} onPress={() => router.push('/credits')} />
          )}
        </>
      }
    >
      <OfflineBanner text={t('offline')} />
      <PagePicker pageList={pageList} />
      <LanguagePicker
        sourceLang={sourceLang}
        targetLang={targetLang}
        onSourceChange={setSourceLang}
        onTargetChange={(targetLanguage) => updatePreferences({ targetLanguage })}
      />
      {translatorType && (
        <Banner
          icon="book"
          title={t('new.resultKindTitle')}
          text={t(`new.resultKind.${translatorType}`)}
        />
      )}
      <Banner icon="shield-checkmark" text={t('new.privacy')} />
      {isAskingConsent && (
        <ConsentSheet onConsent={submitPages} onClose={() => setIsAskingConsent(false)} />
      )}
      <DiscardGuard hasChanges={hasPages} isSaved={submission.isSuccess} />
    </Screen>
  );
}
