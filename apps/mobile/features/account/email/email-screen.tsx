import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/components/ui';

import { useIsSessionRevoked } from '../account.queries';
import { EmailForm } from './email-form';

export function EmailScreen(): ReactElement {
  return (
    <EmailForm
      purpose={useIsSessionRevoked() ? 'signIn' : 'link'}
      onVerified={({ isExistingAccount }) =>
        isExistingAccount ? router.replace('/settings/restore') : navigateBack()
      }
    />
  );
}
