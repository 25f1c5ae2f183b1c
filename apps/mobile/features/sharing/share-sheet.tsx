import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmSheet,
  OfflineState,
  QueryFallback,
  Sheet,
  Text,
} from '@/components/ui';
import { ConsentSheet, useHasConsent } from '@/features/account';
import { useIsOnline } from '@/lib/query';

import { canEditCategory, listReaders } from './sharing-rules';
import { useHouseholdState } from './sharing.queries';
import type { Category, Household } from './sharing.types';

interface ShareSheetProps {
  category: Category;
  onConfirm: () => void;
  onClose: () => void;
}

export function getReadersText(
  t: TFunction<'sharing'>,
  household: Household,
  category: Category,
): string {
  const names = listReaders(household, category).map(({ displayName }) => displayName);
  return names.length > 0
    ? t('switch.visibleTo', { names: names.join(', ') })
    : t('switch.visibleToNobody');
}

/** Asks for consent where it is missing, then says who will see the item. */
export function ShareSheet({ category, onConfirm, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const householdQuery = useHouseholdState();
  const isOnline = useIsOnline();
  const hasConsent = useHasConsent();
  const household = householdQuery.data?.household;

  function openInvite(): void {
    onClose();
    router.push('/household/invite');
  }

  if (!isOnline) {
    return (
      <Sheet title={t('switch.title')} onClose={onClose}>
        <OfflineState />
      </Sheet>
    );
  }
  if (household === null) {
    return (
      <Sheet
        title={t('noHousehold.title')}
        onClose={onClose}
        footer={<Button icon="person-add" label={t('noHousehold.action')} onPress={openInvite} />}
      >
        <Text variant="reading">{t('noHousehold.text')}</Text>
      </Sheet>
    );
  }
  if (!household || !canEditCategory(household, category)) {
    return (
      <Sheet title={t('switch.title')} onClose={onClose}>
        {household ? (
          <Text variant="reading">{t('switch.notAllowed')}</Text>
        ) : (
          <QueryFallback query={householdQuery} />
        )}
      </Sheet>
    );
  }
  if (!hasConsent) return <ConsentSheet onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t('switch.title')}
      message={t('confirm.message')}
      confirmLabel={t('confirm.action')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Banner icon="people" text={getReadersText(t, household, category)} />
      {category === 'reports' && (
        <Banner tone="neutral" icon="lock-closed" text={t('confirm.reportNote')} />
      )}
    </ConfirmSheet>
  );
}
