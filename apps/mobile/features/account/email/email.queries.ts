import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '@/lib/api';
import { useDependencies } from '@/lib/dependencies';
import { getLanguage } from '@/lib/i18n';
import { useAppMutation, type Mutation } from '@/lib/query';

import { selectSignInClient, verifyEmailCode } from './email.service';

export interface EmailMutations {
  sendCode: Mutation<void, string>;
  verifyCode: Mutation<{ isExistingAccount: boolean }, Schemas['EmailVerifyRequest']>;
}

/** Both steps share one client, because a code is valid only for the session that requested it. */
export function useEmailMutations(): EmailMutations {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const [signInClient] = useState(() => selectSignInClient(dependencies));
  const sendCode = useAppMutation(
    async (_, email: string) => {
      await signInClient.request('post', '/auth/email/start', {
        body: { email, language: getLanguage() },
      });
    },
    { isErrorInline: true },
  );
  const verifyCode = useAppMutation(
    async (_, request: Schemas['EmailVerifyRequest']) => {
      const result = await verifyEmailCode(dependencies, signInClient, request);
      void queryClient.invalidateQueries();
      return result;
    },
    { isErrorInline: true },
  );
  return { sendCode, verifyCode };
}
