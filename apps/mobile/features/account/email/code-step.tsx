import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '@/components/ui';
import { hasErrorCode } from '@/lib/app-error';
import { getErrorText, isolateLeftToRight } from '@/lib/i18n';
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
  if (!isWaiting) return <Button variant="text" label={t('code.resend')} onPress={onPress} />;
  return (
    <Text variant="label" color="secondary" isCentered style={{ paddingVertical: 12 }}>
      {t('code.resendLater')}
    </Text>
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

  function submitCode(digits: string, confirmSwitch = isSignIn): void {
    if (digits.length !== CODE_LENGTH || verifyCode.isPending) return;
    verifyCode.mutate({ email, code: digits, confirmSwitch }, { onSuccess: onVerified });
  }

  /** The last digit submits the code, since the number pad of iOS has no return key. */
  function changeCode(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits !== code) submitCode(digits);
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t('code.submit')}
          isDisabled={code.length !== CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <EmptyState
        icon="mail-unread"
        title={t('code.title')}
        text={t('code.text', { email: isolateLeftToRight(email) })}
      />
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={verifyCode.error && !needsConfirmation ? getErrorText(verifyCode.error) : undefined}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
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
          onConfirm={() => submitCode(code, true)}
          onClose={verifyCode.reset}
        />
      )}
    </Screen>
  );
}
