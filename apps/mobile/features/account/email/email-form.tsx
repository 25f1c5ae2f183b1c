import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  EmptyState,
  FormTextField,
  OfflineBanner,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { getErrorText } from '@/lib/i18n';

import { CodeStep } from './code-step';
import { useEmailMutations } from './email.queries';

const MAX_EMAIL_LENGTH = 254;

interface EmailFormProps {
  purpose: 'link' | 'signIn';
  onVerified: (result: { isExistingAccount: boolean }) => void;
}

/** Asks for an address, then for the code that was sent to it. */
export function EmailForm({ purpose, onVerified }: EmailFormProps): ReactElement {
  const { t } = useTranslation(['account', 'backup', 'common']);
  const { sendCode, verifyCode } = useEmailMutations();
  const [recipient, setRecipient] = useState<string | null>(null);
  const error = t('email.invalid');
  const schema = z.object({
    email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, error).pipe(z.email(error)),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => {
    verifyCode.reset();
    // A user who only went back a step can still use the code that was sent.
    if (sendCode.isSuccess && sendCode.variables === email) setRecipient(email);
    else sendCode.mutate(email, { onSuccess: () => setRecipient(email) });
  });

  function finishVerification(result: { isExistingAccount: boolean }): void {
    const linkedText = t(purpose === 'signIn' ? 'signIn.newAccount' : 'link.done');
    showToast({ text: result.isExistingAccount ? t('signIn.done') : linkedText });
    onVerified(result);
  }

  if (recipient !== null) {
    return (
      <CodeStep
        email={recipient}
        isSignIn={purpose === 'signIn'}
        sendCode={sendCode}
        verifyCode={verifyCode}
        onVerified={finishVerification}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('email.submit')} isLoading={sendCode.isPending} onPress={submitForm} />
      }
    >
      <OfflineBanner text={t('common:needsConnection')} />
      <EmptyState icon="mail" title={t(`${purpose}.title`)} text={t(`${purpose}.text`)} />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        returnKeyType="send"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {sendCode.error && <Banner tone="danger" text={getErrorText(sendCode.error)} />}
      <Banner icon="archive" text={t('backup:exportOnly')} />
    </Screen>
  );
}
