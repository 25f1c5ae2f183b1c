import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useAppMutation, type Mutation } from '@/lib/query';
import { updatePreferences } from '@/store/preferences';

import { withdrawConsent } from './withdraw-consent';

export function useWithdrawConsent(): Mutation<void> {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  return useAppMutation(async (dependencies) => {
    await withdrawConsent(dependencies);
    void queryClient.invalidateQueries({ queryKey: ['household'] });
    showToast({ text: t('consent.done') });
  });
}

/** Both directions need authentication: enabling proves that the user can unlock the app. */
export function useSetAppLock(): Mutation<void, boolean> {
  const { t } = useTranslation('settings');
  return useAppMutation(async ({ device }, isAppLockEnabled) => {
    const result = await device.appLock.authenticate(t('lock.prompt'));
    if (result === 'refused') return;
    if (result === 'unavailable' && isAppLockEnabled) {
      showToast({ text: t('lock.unavailable'), isError: true });
      return;
    }
    updatePreferences({ isAppLockEnabled });
  });
}
