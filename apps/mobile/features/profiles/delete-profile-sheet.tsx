import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, navigateBack, Sheet, Text } from '@/components/ui';
import { useAppMutation } from '@/lib/query';

import { useProfiles } from './profiles.queries';
import { deleteProfile, type Profile } from './profiles.repository';

export function DeleteProfileSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const isOnlyProfile = useProfiles().data?.length === 1;
  const deletion = useAppMutation(({ database }) => deleteProfile(database, profile.id));

  function confirmDeletion(): void {
    deletion.mutate();
    onClose();
    navigateBack();
  }

  if (isOnlyProfile) {
    return (
      <Sheet title={t('delete.action')} onClose={onClose}>
        <Text variant="reading">{t('delete.onlyProfile')}</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('delete.title', { name: profile.displayName })}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
