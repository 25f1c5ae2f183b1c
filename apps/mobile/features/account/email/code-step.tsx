import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  TextField,
} from '@/components/ui';
import { hasErrorCode } from '@/lib/app-error';
import { getErrorText } from '@/lib/i18n';
import { normalizeDigits } from '@/lib/text-normalization';

import { useAccount } from '../account.queries';
import type { EmailMutations } from './email.queries';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 60_000;

interface CodeStepProps extends EmailMutations {
  email: string;
  /** The user came to sign in, so changing the account needs no confirmation. */
  isSignIn: boolean;
  onVerified: (result: { isExistingAccount: boolean }) => void;
  onBack: () => void;
}

/** The server sends one mail a minute to an address. */
function ResendButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const [isWaiting, setIsWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsWaiting(false), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      variant="text"
      label={t(isWaiting ? 'code.resendLater' : 'code.resend')}
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}

export function CodeStep({
  email,
  isSignIn,
  sendCode,
  verifyCode,
  onVerified,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const currentEmail = useAccount().data?.linkedEmail;
  const [code, setCode] = useState('');
  const needsConfirmation = hasErrorCode(verifyCode.error, 'account_switch_required');

  function submitCode(confirmSwitch: boolean): void {
    if (code.length !== CODE_LENGTH) return;
    verifyCode.mutate({ email, code, confirmSwitch }, { onSuccess: onVerified });
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t('code.submit')}
          isDisabled={code.length !== CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(isSignIn)}
        />
      }
    >
      <EmptyState icon="mail-unread" title={t('code.title')} text={t('code.text', { email })} />
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={verifyCode.error && !needsConfirmation ? getErrorText(verifyCode.error) : undefined}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={(text) =>
          setCode(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onSubmitEditing={() => submitCode(isSignIn)}
      />
      {sendCode.error && <Banner tone="danger" text={getErrorText(sendCode.error)} />}
      <ResendButton key={sendCode.submittedAt} onPress={() => sendCode.mutate(email)} />
      {needsConfirmation && (
        <ConfirmSheet
          title={t('switch.title')}
          message={
            currentEmail
              ? t('switch.fromLinked', { email: currentEmail })
              : t('switch.fromAnonymous')
          }
          confirmLabel={t('signIn.title')}
          onConfirm={() => submitCode(true)}
          onClose={verifyCode.reset}
        />
      )}
    </Screen>
  );
}
