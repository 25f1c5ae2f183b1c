import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ConfirmSheet, ListRow } from '@/components/ui';

import { useGiveConsent } from './account.queries';

interface ConsentSheetProps {
  onConsent?: () => void;
  onClose: () => void;
}

/** Asks for explicit consent to processing health data. A changed text needs a new version. */
export function ConsentSheet({ onConsent, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const giveConsent = useGiveConsent();
  return (
    <ConfirmSheet
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.agree')}
      isLoading={giveConsent.isPending}
      onConfirm={() => giveConsent.mutate(undefined, { onSuccess: onConsent })}
      onClose={onClose}
    >
      <CardList>
        <ListRow
          icon="sparkles"
          title={t('consent.purposeTitle')}
          subtitle={t('consent.purposeText')}
        />
        <ListRow
          icon="lock-closed"
          title={t('consent.storageTitle')}
          subtitle={t('consent.storageText')}
        />
        <ListRow
          icon="hand-left"
          title={t('consent.withdrawalTitle')}
          subtitle={t('consent.withdrawalText')}
        />
      </CardList>
    </ConfirmSheet>
  );
}
